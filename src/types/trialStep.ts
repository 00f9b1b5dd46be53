import { z } from 'zod';
import { idListSchema, idSchema, timestampSchema } from './fields';

/** A step's order is its index in `CaseData.steps`. */
export const trialStepSchema = z.object({
  id: idSchema,
  title: z.string(),
  type: z.enum(['opening', 'witness', 'exhibit', 'argument', 'break', 'other']),
  plannedMin: z.number(),
  actualMin: z.number().nullable(),
  hotCue: z.string(),
  done: z.boolean(),
  witnessId: idSchema.nullable(),
  exhibitIds: idListSchema,
  clipIds: idListSchema,
  trialDay: z.number().nullable(),
  /** Stored so that the stopwatch survives a locked screen or a killed process. */
  stopwatchStartedAt: timestampSchema.nullable(),
});
export type TrialStep = z.infer<typeof trialStepSchema>;

export const TRIAL_STEP_DEFAULTS: Omit<TrialStep, 'id'> = {
  title: '',
  type: 'witness',
  plannedMin: 0,
  actualMin: null,
  hotCue: '',
  done: false,
  witnessId: null,
  exhibitIds: [],
  clipIds: [],
  trialDay: null,
  stopwatchStartedAt: null,
};
