import type { TrialStep } from '../../types/trialStep';

function sumPlannedMin(steps: readonly TrialStep[]): number {
  return steps.reduce((total, { plannedMin }) => total + plannedMin, 0);
}

/** Both totals are in planned minutes, so that their difference is what remains. */
export function getStepTotals(steps: readonly TrialStep[]): { plannedMin: number; doneMin: number } {
  return { plannedMin: sumPlannedMin(steps), doneMin: sumPlannedMin(steps.filter(({ done }) => done)) };
}
