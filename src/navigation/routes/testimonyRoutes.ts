import { ClipFormScreen } from '../../screens/clips/clipForm/ClipFormScreen';
import { AddDesignationsScreen } from '../../screens/clips/designations/AddDesignationsScreen';
import { DesignationFormScreen } from '../../screens/clips/designations/DesignationFormScreen';
import { ReadInScriptScreen } from '../../screens/clips/designations/ReadInScriptScreen';
import { TranscriptReaderScreen } from '../../screens/clips/reader/TranscriptReaderScreen';
import { TranscriptFormScreen } from '../../screens/clips/transcripts/TranscriptFormScreen';
import { EventFormScreen } from '../../screens/timeline/EventFormScreen';
import type { RouteTable } from '../../types/routes/navigation';
import type { TestimonyRouteParams } from '../../types/routes/testimonyRoutes';

export const TESTIMONY_ROUTES: RouteTable<TestimonyRouteParams> = {
  ClipForm: { component: ClipFormScreen },
  TranscriptReader: { component: TranscriptReaderScreen },
  TranscriptForm: { component: TranscriptFormScreen },
  AddDesignations: { component: AddDesignationsScreen },
  DesignationForm: { component: DesignationFormScreen },
  ReadInScript: { component: ReadInScriptScreen },
  EventForm: { component: EventFormScreen },
};
