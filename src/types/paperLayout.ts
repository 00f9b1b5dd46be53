import { z } from 'zod';
import { idSchema } from './fields';

/** The user's choice of columns for one paper. */
export const paperLayoutSchema = z.object({
  id: idSchema,
  paperKey: z.string(),
  columns: z.array(z.object({ key: z.string(), heading: z.string(), isBlank: z.boolean() })),
});
export type PaperLayout = z.infer<typeof paperLayoutSchema>;
