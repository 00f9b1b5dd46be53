import { z } from 'zod';
import { idSchema } from './fields';

/** An item's order is its index in `CaseData.boardItems`. */
export const boardItemSchema = z.object({
  id: idSchema,
  exhibitId: idSchema,
});
export type BoardItem = z.infer<typeof boardItemSchema>;

export const BOARD_ITEM_DEFAULTS: Omit<BoardItem, 'id' | 'exhibitId'> = {};
