import { z } from 'zod';
import { flagSchema, idListSchema, idSchema } from './fields';

export const witnessSchema = z.object({
  id: idSchema,
  name: z.string(),
  role: z.string(),
  side: z.enum(['ours', 'opposing', 'neutral']),
  examType: z.enum(['direct', 'cross']),
  prepStatus: z.enum(['notStarted', 'inProgress', 'ready']),
  notes: z.string(),
  exhibitIds: idListSchema,
  /** The clips used with this witness, which can be another person's testimony. */
  clipIds: idListSchema,
  flag: flagSchema,
  outline: z.string(),
  outlineEdited: z.boolean(),
  /** The generator's output when `outline` was last generated. A different output means changed sources. */
  generatedOutline: z.string(),
  /** Every exhibit and clip that the saved outline drew on, including those unlinked since. */
  outlineSourceIds: idListSchema,
  /** Set when a confidential source is deleted, because its text remains in `outline`. */
  outlineHasDeletedConfidentialSource: z.boolean(),
  callPlan: z.enum(['will', 'may']).nullable(),
  appearance: z.enum(['live', 'deposition']).nullable(),
});
export type Witness = z.infer<typeof witnessSchema>;

export const WITNESS_DEFAULTS: Omit<Witness, 'id'> = {
  name: '',
  role: '',
  side: 'ours',
  examType: 'direct',
  prepStatus: 'notStarted',
  notes: '',
  exhibitIds: [],
  clipIds: [],
  flag: { open: false, text: '' },
  outline: '',
  outlineEdited: false,
  generatedOutline: '',
  outlineSourceIds: [],
  outlineHasDeletedConfidentialSource: false,
  callPlan: null,
  appearance: null,
};
