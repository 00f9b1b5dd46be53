import { FindScreen } from '../../screens/find/FindScreen';
import { ImportTranscriptsScreen } from '../../screens/transcriptImport/ImportTranscriptsScreen';
import type { RouteTable } from '../../types/routes/navigation';
import type { TranscriptRouteParams } from '../../types/routes/transcriptRoutes';

export const TRANSCRIPT_ROUTES: RouteTable<TranscriptRouteParams> = {
  ImportTranscripts: { component: ImportTranscriptsScreen },
  Find: { component: FindScreen },
};
