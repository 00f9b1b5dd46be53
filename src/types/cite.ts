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
