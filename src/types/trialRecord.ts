import { z } from 'zod';
import { calendarDateSchema, idSchema, timestampSchema } from './fields';

/** One thing that happened to an exhibit in court. Entries are in logging order. */
export const recordEntrySchema = z.object({
  id: idSchema,
  exhibitId: idSchema,
  /** `reopened` logs a status change from Admitted, Excluded or Withdrawn to a preparation status. */
  kind: z.enum([
    'shown',
    'offered',
    'admitted',
    'admittedLimited',
    'reserved',
    'excluded',
    'withdrawn',
    'reopened',
  ]),
  loggedAt: timestampSchema,
  /** The local date at `loggedAt`, stored so that papers print the same date in every time zone. */
  date: calendarDateSchema,
  /** The entry only mirrors a status set out of court, so `date` is not the date of the ruling. */
  isUndated: z.boolean().optional(),
  trialDay: z.number().nullable(),
  witnessId: idSchema.nullable(),
  note: z.string(),
  /** The status that the exhibit returns to when its last ruling is deleted. */
  preparationStatus: z.enum(['draft', 'needsFoundation', 'ready']).optional(),
});
export type RecordEntry = z.infer<typeof recordEntrySchema>;

export const courtDaySchema = z.object({
  id: idSchema,
  trialDay: z.number(),
  date: calendarDateSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
});
export type CourtDay = z.infer<typeof courtDaySchema>;
