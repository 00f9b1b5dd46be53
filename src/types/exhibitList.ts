import type { LIST_FIELD_LABELS } from '../constants/exhibitList';
import type { Exhibit } from './exhibit';

/** What a column of an imported list can hold. */
export type ListField = keyof typeof LIST_FIELD_LABELS;

export interface ListColumn {
  /** Empty when the list has no header. */
  heading: string;
  /** Null for a column that is not imported. */
  field: ListField | null;
  /** Among columns of one field, the lowest rank is read first. */
  rank: number;
}

export interface ListRow {
  /** 1-based, as a spreadsheet shows it. */
  rowNumber: number;
  /** Trimmed text by column index. A row can be shorter than the header. */
  cells: string[];
  /** Why the row is no exhibit: a title, a section heading, a total. */
  skipReason?: string;
  /** Why the row's cells cannot be trusted. */
  rejectReason?: string;
  /** The party of the nearest section heading that names one: "Defendant's Exhibits". */
  sectionParty?: Exhibit['offeringParty'];
}

/** One sheet or table, with its header found and its columns guessed. */
export interface ListTable {
  name: string;
  columns: ListColumn[];
  rows: ListRow[];
}

export type DateOrder = 'monthFirst' | 'dayFirst';

export interface ImportOptions {
  /** The prefix of a number typed without one, and of the next numbers when there is no number column. */
  barePrefix: string;
  /** Applies to a date column that does not show its own order. */
  dateOrder: DateOrder;
  allowsLowerConfidentiality: boolean;
}

export interface AcceptedRow {
  outcome: 'new' | 'changed' | 'unchanged';
  rowNumber: number;
  exhibit: Exhibit;
  /** The exhibit before the import. Undefined for a new one. */
  previous: Exhibit | undefined;
  /** The day of the ruling in the exhibit's status, where the list gives one. */
  rulingDate: string | undefined;
  /** The list's confidentiality is below that of `previous`. */
  hasLowerLevel: boolean;
  /** Each value that was not taken as typed, in the user's words. */
  warnings: string[];
}

export interface OmittedRow {
  outcome: 'rejected' | 'skipped';
  rowNumber: number;
  reason: string;
  text: string;
}

export type PlannedRow = AcceptedRow | OmittedRow;
