import type { CaseData } from './caseData';
import type { CourtExhibit, CourtTranscript } from './courtCase';

/** One line of the Export screen's account of what is withheld. It holds confidential text. */
export interface WithheldItem {
  id: string;
  kind: 'exhibit' | 'clip' | 'designation' | 'event' | 'step' | 'outline' | 'note';
  /** The id of the record that is withheld, or that holds the withheld text. */
  recordId: string;
  title: string;
  reason: string;
  /** For a note, the name of the record's field. */
  field?: string;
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
  transcripts: CourtTranscript[];
}

export interface Withholding {
  filteredCase: FilteredCase;
  courtStubs: CourtStubs;
  /** For the screen only. No writer receives it. */
  withheldItems: WithheldItem[];
}
