import type { CaseDetails } from './caseData';
import type { CiteRange } from './cite';
import type { Designation } from './designation';
import type { Attachment, Exhibit, OfferingParty } from './exhibit';
import type { ExhibitNumber } from './numberSeries';
import type { PaperLayout } from './paperLayout';
import type { StoredFile } from './storedFile';
import type { Transcript } from './transcript';
import type { Witness } from './witness';

// These types are the allow-list of court documents. A field added to a record stays out until it is named here.

export type CaseCaption = Pick<
  CaseDetails,
  'name' | 'court' | 'docketNumber' | 'plaintiffs' | 'defendants' | 'judge' | 'ourSide'
>;

export interface CourtRuling {
  kind: 'admitted' | 'admittedLimited' | 'reserved' | 'excluded' | 'withdrawn';
  /** Null when the record has no date for the ruling. */
  date: string | null;
  trialDay: number | null;
}

/** An attachment without its original file name. */
export type CourtFile = Pick<Attachment, keyof StoredFile | 'mimeType' | 'kind' | 'pageCount' | 'rendition'>;

type AllowedExhibitField =
  | keyof ExhibitNumber
  | 'id'
  | 'date'
  | 'batesStart'
  | 'batesEnd'
  | 'confidentiality'
  | 'plannedUse'
  | 'servedObjection';

export interface CourtExhibit extends Pick<Exhibit, AllowedExhibitField> {
  /** The neutral description, or else a non-confidential title, or else "Confidential document". */
  description: string;
  /** The offering party, or else the party that the prefix implies, or else our side. */
  party: OfferingParty;
  sponsorName: string;
  /** The date of the first record entry made in court. */
  markedDate: string | null;
  offeredDate: string | null;
  ruling: CourtRuling | null;
  file: CourtFile | null;
  /** `file` is null because the exhibit is confidential, or has the same file as one that is. */
  isWithheld: boolean;
}

export type CourtWitness = Pick<Witness, 'id' | 'name' | 'role' | 'callPlan' | 'appearance'> & {
  /** Whether the witness belongs on our side's list. */
  isListed: boolean;
};

export type CourtDesignation = Pick<
  Designation,
  | keyof CiteRange
  | 'id'
  | 'transcriptId'
  | 'party'
  | 'kind'
  | 'objection'
  | 'response'
  | 'ruling'
  | 'rulingRanges'
>;

export interface CourtTranscript extends Pick<
  Transcript,
  'id' | 'name' | 'date' | 'confidentiality' | 'textFile'
> {
  /** The testimony, objections and responses of a withheld transcript read "[withheld]". */
  isWithheld: boolean;
  /** The ranges of withheld clips, whose testimony reads "[withheld]" although the transcript does not. */
  withheldRanges: CiteRange[];
  designations: CourtDesignation[];
}

/** All that the writer of a court paper, a binder or a jury set can see of a case. */
export interface CourtCase {
  caseId: string;
  caption: CaseCaption;
  /** In number order. */
  exhibits: CourtExhibit[];
  witnesses: CourtWitness[];
  /** The transcripts that have designations. */
  transcripts: CourtTranscript[];
  paperLayouts: PaperLayout[];
  /** Impeachment-only exhibits that have not been offered and are not in `exhibits`. Never printed. */
  omittedImpeachmentCount: number;
}

/** One transcript's read-in script. */
export interface CourtScript {
  passages: { range: CiteRange; sideLabel: string; text: string }[];
  pendingRulingCount: number;
  lineShares: string[];
}
