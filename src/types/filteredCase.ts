import type { CaseData } from './caseData';
import type { CiteRange } from './cite';
import type { CourtExhibit, CourtTranscript } from './courtCase';

export type WithheldRecordKind = 'exhibit' | 'file' | 'clip' | 'transcript' | 'event' | 'step' | 'outline';

/** The free-text fields that can read "[withheld]", by the names that the Export screen shows. */
export type NoteKind =
  | 'description'
  | 'source'
  | 'custodian'
  | 'authentication notes'
  | 'foundation notes'
  | 'anticipated objection'
  | 'objection response'
  | 'custody entry'
  | 'flag'
  | 'file name'
  | 'neutral description'
  | 'served objection'
  | 'clip note'
  | 'role'
  | 'notes'
  | 'issue code'
  | 'issue label'
  | 'objection'
  | 'response'
  | 'record note';

/** One line of the Export screen's account of what is withheld. It holds confidential text. */
export interface WithheldItem {
  id: string;
  kind: WithheldRecordKind | NoteKind;
  /** The id of the record that is withheld, or that holds the withheld text. */
  recordId: string;
  title: string;
  reason: string;
}

/** All that the writer of a team export can see of a case. */
export interface FilteredCase {
  caseData: CaseData;
  /** The readiness score of the whole case, withheld items included. */
  score: number | null;
  /** The witnesses whose saved outline was replaced by a generated one. */
  replacedOutlineWitnessIds: ReadonlySet<string>;
  hasWithheldItems: boolean;
}

/** What court lists alone keep of withheld records. */
export interface CourtStubs {
  exhibits: { exhibit: CourtExhibit; isUnofferedImpeachment: boolean }[];
  /** Includes each exhibit that is not confidential but has the file of one that is. */
  withheldFileExhibitIds: ReadonlySet<string>;
  transcripts: CourtTranscript[];
  clipRanges: { transcriptId: string; range: CiteRange }[];
}

export interface Withholding {
  filteredCase: FilteredCase;
  courtStubs: CourtStubs;
  /** For the screen only. No writer receives it. */
  withheldItems: WithheldItem[];
}
