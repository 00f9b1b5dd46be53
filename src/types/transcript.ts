import { z } from 'zod';
import { citePositionSchema } from './cite';
import { calendarDateSchema, confidentialitySchema, idSchema } from './fields';
import { storedFileSchema } from './storedFile';

export const transcriptSchema = z.object({
  id: idSchema,
  /** The name used in cites: "Lee Dep.". */
  name: z.string(),
  date: calendarDateSchema.nullable(),
  witnessId: idSchema.nullable(),
  confidentiality: confidentialitySchema,
  /** Holds the pages and lines, so that opening a case reads no testimony. */
  textFile: storedFileSchema,
  firstPage: z.number(),
  lastPage: z.number(),
  pageCount: z.number(),
  readingPosition: citePositionSchema.nullable(),
});
export type Transcript = z.infer<typeof transcriptSchema>;

export interface TranscriptLine {
  line: number;
  text: string;
}

/** `page` and `line` are the printed numbers, in ascending order. Excerpts leave gaps. */
export interface TranscriptPage {
  page: number;
  lines: TranscriptLine[];
}

export const TRANSCRIPT_FILE_VERSION = 1;

/** `texts[index]` is printed line `firstLine + index`, or null when no line has that number. */
export interface StoredPage {
  page: number;
  firstLine: number;
  texts: (string | null)[];
}

/** The content of `Transcript.textFile`, as UTF-8 JSON. */
export interface TranscriptFile {
  version: typeof TRANSCRIPT_FILE_VERSION;
  pages: StoredPage[];
}

/** What the cover and the running headers say. Every field is a suggestion for the user to confirm. */
export interface TranscriptCover {
  witnessName: string | null;
  date: string | null;
  proceeding: 'deposition' | 'trial' | 'hearing' | null;
  confidentiality: Transcript['confidentiality'];
}

export interface ParsedTranscript {
  /** A page that is printed without line numbers has no lines. At least one page has lines. */
  pages: TranscriptPage[];
  cover: TranscriptCover;
  warnings: string[];
}
