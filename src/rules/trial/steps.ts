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

function sumPlannedMin(steps: readonly TrialStep[]): number {
  return steps.reduce((total, { plannedMin }) => total + plannedMin, 0);
}

/** Both totals are in planned minutes, so that their difference is what remains. */
export function getStepTotals(steps: readonly TrialStep[]): { plannedMin: number; doneMin: number } {
  return { plannedMin: sumPlannedMin(steps), doneMin: sumPlannedMin(steps.filter(({ done }) => done)) };
}
