import { z } from 'zod';
import { citeRangeSchema, type CiteRange } from './cite';
import { calendarDateSchema, confidentialitySchema, idListSchema, idSchema } from './fields';

export const clipSchema = citeRangeSchema.extend({
  id: idSchema,
  source: z.string(),
  date: calendarDateSchema.nullable(),
  text: z.string(),
  issueIds: idListSchema,
  /** Who spoke. */
  witnessId: idSchema.nullable(),
  note: z.string(),
  /** Never below the level of the clip's transcript. */
  confidentiality: confidentialitySchema,
  /** Null for a clip typed by hand. */
  transcriptId: idSchema.nullable(),
});
export type Clip = z.infer<typeof clipSchema>;

export const CLIP_DEFAULTS: Omit<Clip, 'id' | keyof CiteRange> = {
  source: '',
  date: null,
  text: '',
  issueIds: [],
  witnessId: null,
  note: '',
  confidentiality: 'none',
  transcriptId: null,
};
