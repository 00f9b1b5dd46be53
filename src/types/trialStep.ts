import { z } from 'zod';
import { idListSchema, idSchema, timestampSchema } from './fields';
import { chargedSideSchema } from './trialClock';

/** Lines are named by keys derived from their text, so that an edit of the outline cannot shift them. */
const outlineProgressSchema = z.object({
  /** In the order of ticking. */
  tickKeys: z.array(z.string()),
  /** The keys of the first visible line. */
  positionKeys: z.array(z.string()),
});
export type OutlineProgress = z.infer<typeof outlineProgressSchema>;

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
  /** Set when a confidential source is deleted. It keeps the record withheld until its text is edited. */
  hasDeletedConfidentialSource: z.boolean().optional(),
  trialDay: z.number().nullable(),
  /** Stored so that the stopwatch survives a locked screen or a killed process. */
  stopwatchStartedAt: timestampSchema.nullable(),
  /** The time counted before `stopwatchStartedAt`. `actualMin` is this value, rounded. */
  stopwatchElapsedMs: z.number(),
  /** Ignored for a break, which is never charged. */
  chargedSide: chargedSideSchema,
  outlineProgress: outlineProgressSchema.nullable(),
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
  stopwatchElapsedMs: 0,
  chargedSide: 'us',
  outlineProgress: null,
};
