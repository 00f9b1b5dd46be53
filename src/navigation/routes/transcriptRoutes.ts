import type { TranscriptRouteParams } from '../../types/routes/transcriptRoutes';
import type { RouteTable } from '../../types/routes/navigation';

export const TRANSCRIPT_ROUTES: RouteTable<TranscriptRouteParams> = {};
