import { z } from 'zod';

/** Printed page and line numbers, inclusive at both ends. */
export const citeRangeSchema = z.object({
  startPage: z.number(),
  startLine: z.number(),
  endPage: z.number(),
  endLine: z.number(),
});
export type CiteRange = z.infer<typeof citeRangeSchema>;

export const citePositionSchema = z.object({ page: z.number(), line: z.number() });
export type CitePosition = z.infer<typeof citePositionSchema>;

/** `other` is colloquy, a parenthetical or front matter. */
export type LineRole = 'question' | 'answer' | 'other';

export interface CitedLine extends CitePosition {
  text: string;
  role: LineRole;
  /** True on the first line of a question, an answer or another speaker's words. */
  startsTurn: boolean;
}

export interface CiteListEntry {
  range: CiteRange;
  /** The text after the cite, usually an objection. */
  remark: string;
}

interface RejectedCite {
  text: string;
  reason: string;
}

export interface CiteList {
  entries: CiteListEntry[];
  rejected: RejectedCite[];
}
