import { z } from 'zod';
import { idSchema } from './fields';

const markSchema = z.object({
  kind: z.enum(['highlight', 'stroke', 'callout']),
  pageNumber: z.number(),
  /** In page coordinates: the path of a stroke, or two opposite corners of a highlight or callout. */
  points: z.array(z.object({ x: z.number(), y: z.number() })),
});
export type Mark = z.infer<typeof markSchema>;

/** `sha256` identifies the attachment that was marked. The marks apply to no other file. */
const markupSchema = z.object({ sha256: z.string(), marks: z.array(markSchema) });
export type Markup = z.infer<typeof markupSchema>;

/** An item's order is its index in `CaseData.boardItems`. */
export const boardItemSchema = z.object({
  id: idSchema,
  exhibitId: idSchema,
  markup: markupSchema.nullable(),
});
export type BoardItem = z.infer<typeof boardItemSchema>;

export const BOARD_ITEM_DEFAULTS: Omit<BoardItem, 'id' | 'exhibitId'> = { markup: null };
