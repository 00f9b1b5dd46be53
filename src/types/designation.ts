import { z } from 'zod';
import { citeRangeSchema, type CiteRange } from './cite';
import { idSchema, partySchema } from './fields';

/** A designation has the confidentiality level of its transcript. */
export const designationSchema = citeRangeSchema.extend({
  id: idSchema,
  transcriptId: idSchema,
  party: partySchema,
  kind: z.enum(['designation', 'counter']),
  objection: z.string(),
  response: z.string(),
  /** Null with an objection means that the ruling is pending. `withdrawn` withdraws the designation. */
  ruling: z.enum(['sustained', 'overruled', 'withdrawn']).nullable(),
  /** The parts of the range that `ruling` covers. Empty means the whole range. */
  rulingRanges: z.array(citeRangeSchema),
});
export type Designation = z.infer<typeof designationSchema>;

/** Who designates, and whether as a designation or a counter. */
export type Designator = Pick<Designation, 'party' | 'kind'>;

export const DESIGNATION_DEFAULTS: Omit<Designation, 'id' | 'transcriptId' | keyof CiteRange> = {
  party: 'plaintiff',
  kind: 'designation',
  objection: '',
  response: '',
  ruling: null,
  rulingRanges: [],
};
