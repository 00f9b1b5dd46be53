import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

const clockSideSchema = z.enum(['us', 'them']);
export type ClockSide = z.infer<typeof clockSideSchema>;

export const chargedSideSchema = z.enum([...clockSideSchema.options, 'notCharged']);
export type ChargedSide = z.infer<typeof chargedSideSchema>;

const clockIntervalSchema = z.object({
  id: idSchema,
  kind: z.literal('interval'),
  side: chargedSideSchema,
  startedAt: timestampSchema,
  /** Null while the clock is running. */
  endedAt: timestampSchema.nullable(),
  /** The step that was current. It can name a step that has since been deleted. */
  stepId: idSchema.nullable(),
});
export type ClockInterval = z.infer<typeof clockIntervalSchema>;

/** The clock is a log: intervals of running time, budget changes and the clerk's adjustments. */
export const clockEntrySchema = z.discriminatedUnion('kind', [
  clockIntervalSchema,
  z.object({
    id: idSchema,
    kind: z.enum(['budget', 'adjustment']),
    side: clockSideSchema,
    /** The side's whole new budget, or the signed amount that an adjustment adds to its used time. */
    minutes: z.number(),
    loggedAt: timestampSchema,
  }),
]);
export type ClockEntry = z.infer<typeof clockEntrySchema>;
