import { z } from 'zod';
import { idSchema } from './fields';

const columnSettingSchema = z.object({
  /** The key of one of the paper's columns. Any other key is a blank column that the user added. */
  key: z.string(),
  heading: z.string(),
  /** A `blank` column prints its heading over empty cells. */
  mode: z.enum(['filled', 'blank', 'hidden']),
});
export type ColumnSetting = z.infer<typeof columnSettingSchema>;

/** The user's choice of columns for one paper, in print order. */
export const paperLayoutSchema = z.object({
  id: idSchema,
  paperKey: z.string(),
  columns: z.array(columnSettingSchema),
});
export type PaperLayout = z.infer<typeof paperLayoutSchema>;
