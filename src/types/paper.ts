import type { CaseCaption } from './courtCase';

export type PaperFileType = 'pdf' | 'docx' | 'xlsx';

export interface PaperColumn {
  heading: string;
  /** The minimum width in points, at the default font size. */
  width: number;
  /** Whether the column takes a share of the page's remaining width. */
  isFlexible?: boolean;
}

interface PaperSection {
  /** Empty for a table that has no subheadings. */
  heading: string;
  rows: string[][];
}

export interface PaperTable {
  kind: 'table';
  columns: PaperColumn[];
  sections: PaperSection[];
}

export interface PaperText {
  kind: 'text';
  paragraphs: { text: string; style: 'heading' | 'bullet' | 'plain' }[];
}

/** The one model that the PDF, DOCX and XLSX encoders write. */
export interface Paper<Body = PaperTable | PaperText> {
  caption: CaseCaption;
  title: string;
  /** Printed at the top of every page, and added to the file name. */
  legends: string[];
  /** Printed once, under the title. */
  notes: string[];
  body: Body;
}
