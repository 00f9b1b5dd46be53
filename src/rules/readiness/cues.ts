import type { TrialStep } from '../../types/trialStep';

const CUE_COUNT = 3;

/** The next undone steps, with or without cue text. */
export function listNextSteps(steps: readonly TrialStep[]): TrialStep[] {
  return steps.filter(({ done }) => !done).slice(0, CUE_COUNT);
}

/** The current step is the first one that is not done. */
export function getCurrentStep(steps: readonly TrialStep[]): TrialStep | undefined {
  return steps.find(({ done }) => !done);
}
