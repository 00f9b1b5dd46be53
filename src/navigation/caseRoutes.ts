import { AttachFilesScreen } from '../screens/attaching/AttachFilesScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { BinderScreen } from '../screens/binder/BinderScreen';
import { JurySetScreen } from '../screens/binder/JurySetScreen';
import { BoardScreen } from '../screens/board/BoardScreen';
import { BoardSetupScreen } from '../screens/board/setup/BoardSetupScreen';
import { EditCaseScreen } from '../screens/cases/EditCaseScreen';
import { FlagsScreen } from '../screens/center/FlagsScreen';
import { ClipFormScreen } from '../screens/clips/clipForm/ClipFormScreen';
import { AddDesignationsScreen } from '../screens/clips/designations/AddDesignationsScreen';
import { DesignationFormScreen } from '../screens/clips/designations/DesignationFormScreen';
import { ReadInScriptScreen } from '../screens/clips/designations/ReadInScriptScreen';
import { TranscriptReaderScreen } from '../screens/clips/reader/TranscriptReaderScreen';
import { TranscriptFormScreen } from '../screens/clips/transcripts/TranscriptFormScreen';
import { FileCheckScreen } from '../screens/exhibits/FileCheckScreen';
import { ExhibitFormScreen } from '../screens/exhibits/form/ExhibitFormScreen';
import { PaperColumnsScreen } from '../screens/export/PaperColumnsScreen';
import { PaperScreen } from '../screens/export/PaperScreen';
import { FindScreen } from '../screens/find/FindScreen';
import { ImportExhibitsScreen } from '../screens/importing/ImportExhibitsScreen';
import { LinkedItemsScreen } from '../screens/links/LinkedItemsScreen';
import { NumberingScreen } from '../screens/numbering/NumberingScreen';
import { RenumberScreen } from '../screens/numbering/RenumberScreen';
import { SeriesFormScreen } from '../screens/numbering/SeriesFormScreen';
import { EventFormScreen } from '../screens/timeline/EventFormScreen';
import { ImportTranscriptsScreen } from '../screens/transcriptImport/ImportTranscriptsScreen';
import { BeforeYouRestScreen } from '../screens/trialRun/record/BeforeYouRestScreen';
import { CompareWithClerkScreen } from '../screens/trialRun/record/CompareWithClerkScreen';
import { RecordEntryFormScreen } from '../screens/trialRun/record/RecordEntryFormScreen';
import { RecordLogScreen } from '../screens/trialRun/record/RecordLogScreen';
import { RecordScreen } from '../screens/trialRun/record/RecordScreen';
import { RunModeScreen } from '../screens/trialRun/runMode/RunModeScreen';
import { StepFormScreen } from '../screens/trialRun/steps/StepFormScreen';
import { ExhibitViewerScreen } from '../screens/viewer/ExhibitViewerScreen';
import { WitnessProfileScreen } from '../screens/witnesses/profile/WitnessProfileScreen';
import type { CaseRouteTable } from '../types/navigation';
import { CaseTabs } from './CaseTabs';

export const CASE_ROUTES: CaseRouteTable = {
  Tabs: { component: CaseTabs },
  EditCase: { component: EditCaseScreen },
  Flags: { component: FlagsScreen },

  ExhibitForm: { component: ExhibitFormScreen },
  FileCheck: { component: FileCheckScreen },
  WitnessProfile: { component: WitnessProfileScreen },
  LinkedItems: { component: LinkedItemsScreen },

  ImportExhibits: { component: ImportExhibitsScreen },
  AttachFiles: { component: AttachFilesScreen },
  Numbering: { component: NumberingScreen },
  SeriesForm: { component: SeriesFormScreen },
  Renumber: { component: RenumberScreen },

  ImportTranscripts: { component: ImportTranscriptsScreen },
  Find: { component: FindScreen },

  ClipForm: { component: ClipFormScreen },
  TranscriptReader: { component: TranscriptReaderScreen },
  TranscriptForm: { component: TranscriptFormScreen },
  AddDesignations: { component: AddDesignationsScreen },
  DesignationForm: { component: DesignationFormScreen },
  ReadInScript: { component: ReadInScriptScreen },
  EventForm: { component: EventFormScreen },

  // On the viewer and the board, a swipe to the right turns back, so the iOS swipe that leaves a screen is off.
  ExhibitViewer: { component: ExhibitViewerScreen, options: { gestureEnabled: false } },
  BoardSetup: { component: BoardSetupScreen },
  Board: {
    component: BoardScreen,
    options: { gestureEnabled: false, animation: 'none', autoHideHomeIndicator: true },
    isPublic: true,
  },

  StepForm: { component: StepFormScreen },
  RunMode: { component: RunModeScreen },
  Record: { component: RecordScreen },
  RecordLog: { component: RecordLogScreen },
  RecordEntryForm: { component: RecordEntryFormScreen },
  CompareWithClerk: { component: CompareWithClerkScreen },
  BeforeYouRest: { component: BeforeYouRestScreen },

  ExportPaper: { component: PaperScreen },
  PaperColumns: { component: PaperColumnsScreen },

  Binder: { component: BinderScreen },
  JurySet: { component: JurySetScreen },
  Backup: { component: BackupScreen },
};
