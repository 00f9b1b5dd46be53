import type { CompositeNavigationProp, NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabName = 'Center' | 'Exhibits' | 'Witnesses' | 'Clips' | 'Timeline' | 'TrialRun' | 'Export';
export type TabParams = Record<TabName, undefined>;

export interface BoardParams {
  /** Defaults to the first board item. */
  exhibitId?: string;
  page?: string;
  /** `blank` starts with Blank on, and `empty` starts with no exhibit. */
  display?: 'blank' | 'empty';
}

/** Params appear in the browser's address and history, so they are strings and hold no case text. */
type CaseStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EditCase: { section?: 'caption' } | undefined;
  Flags: undefined;

  ExhibitForm: { exhibitId?: string } | undefined;
  FileCheck: undefined;
  WitnessProfile: { witnessId?: string } | undefined;
  /** The exhibits and clips behind a coverage row (`issueId`) or a matrix cell (both ids). */
  LinkedItems: { issueId: string; witnessId?: string };

  ImportExhibits: undefined;
  AttachFiles: undefined;
  Numbering: undefined;
  /** With no `prefix`, the form adds a series. */
  SeriesForm: { prefix?: string } | undefined;
  Renumber: undefined;

  ImportTranscripts: undefined;
  Find: undefined;

  ClipForm: { clipId?: string } | undefined;
  /** `cite` is the position or range to scroll to and mark: "45:12", "45:12–46:3". */
  TranscriptReader: { transcriptId: string; cite?: string };
  TranscriptForm: { transcriptId: string };
  AddDesignations: { transcriptId?: string } | undefined;
  DesignationForm: { designationId: string };
  ReadInScript: { transcriptId: string };
  EventForm: { eventId?: string } | undefined;

  ExhibitViewer: { exhibitId: string; page?: string };
  BoardSetup: undefined;
  Board: BoardParams | undefined;

  StepForm: { stepId?: string } | undefined;
  RunMode: undefined;
  Record: undefined;
  RecordLog: undefined;
  RecordEntryForm: { entryId: string };
  CompareWithClerk: undefined;
  BeforeYouRest: undefined;

  /** `subjectId` preselects the party, witness or transcript. */
  ExportPaper: { paperKey: string; subjectId?: string };
  PaperColumns: { paperKey: string };

  Binder: undefined;
  JurySet: undefined;
  Backup: undefined;
};

export type RootStackParams = {
  CaseList: undefined;
  NewCase: undefined;
  Restore: undefined;
  About: undefined;
  Case: { caseId: string; screen?: keyof CaseStackParams };
};

export type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<CaseStackParams>,
  NativeStackNavigationProp<RootStackParams>
>;

type AllParams = RootStackParams & CaseStackParams & TabParams;

export interface ScreenProps<Name extends keyof AllParams> {
  navigation: AppNavigation;
  route: RouteProp<AllParams, Name>;
}

export type CaseRouteTable = {
  [Name in keyof CaseStackParams]: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
    /** Fit for the courtroom: it stays visible while the screen is mirrored, and has no case-wide shortcuts. */
    isPublic?: boolean;
  };
};
