import type { CourtCase, CourtScript, CourtTranscript } from './courtCase';
import type { ExportOptions } from './exportFormat';
import type { FilteredCase, WithheldItem } from './filteredCase';
import type { Paper, PaperColumn, PaperFileType } from './paper';

export interface ColumnDefinition extends PaperColumn {
  key: string;
  isHiddenByDefault?: boolean;
}

export interface DataColumn<Item> extends ColumnDefinition {
  formatCell: (item: Item, index: number) => string;
}

/** The party, witness or transcript that one copy of a paper covers. */
export interface PaperSubject {
  id: string;
  label: string;
}

interface PaperRequest {
  paperKey: string;
  /** Empty for a paper that has no subjects. */
  subjectId: string;
  loadScript: (transcript: CourtTranscript) => Promise<CourtScript>;
}

export interface SourcePaperDefinition<Source> {
  key: string;
  name: string;
  summary: string;
  /** The first is the default. */
  fileTypes: [PaperFileType, ...PaperFileType[]];
  /** Empty for a paper that is not a table. */
  columns: readonly ColumnDefinition[];
  /** The singular and plural of what one row or paragraph is. */
  rowNouns: [string, string];
  /** Says what to do when the paper has no rows. */
  emptyMessage: string;
  /** The first subject listed is the default. */
  subjects?: { label: string; listSubjects: (source: Source) => PaperSubject[] };
  /** The options that the screen offers for this paper. */
  optionNames: (keyof ExportOptions)[];
  /** The kinds of withheld item that can change this paper, and what it holds in their place. */
  withheld: { kinds: WithheldItem['kind'][]; explanation: string };
  buildPaper: (source: Source, request: PaperRequest) => Paper | Promise<Paper>;
}

export type TeamPaperDefinition = SourcePaperDefinition<FilteredCase> & { audience: 'team' };
export type CourtPaperDefinition = SourcePaperDefinition<CourtCase> & { audience: 'court' };
export type PaperDefinition = TeamPaperDefinition | CourtPaperDefinition;
