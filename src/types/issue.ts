import { z } from 'zod';
import { idSchema } from './fields';

export const issueSchema = z.object({
  id: idSchema,
  /** The short name shown on tags and in exports, such as "Breach". */
  code: z.string(),
  /** An optional longer wording. */
  label: z.string(),
});
export type Issue = z.infer<typeof issueSchema>;
