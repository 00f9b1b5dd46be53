import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

const clockSideSchema = z.enum(['us', 'them']);

/** The clock is a log: intervals of running time, budget changes and the clerk's adjustments. */
export const clockEntrySchema = z.discriminatedUnion('kind', [
  z.object({
    id: idSchema,
    kind: z.literal('interval'),
    side: z.enum([...clockSideSchema.options, 'notCharged']),
    startedAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
    witnessId: idSchema.nullable(),
  }),
  z.object({
    id: idSchema,
    kind: z.enum(['budget', 'adjustment']),
    side: clockSideSchema,
    minutes: z.number(),
    loggedAt: timestampSchema,
  }),
]);
export type ClockEntry = z.infer<typeof clockEntrySchema>;
