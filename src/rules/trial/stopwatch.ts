import { millisecondsInMinute } from 'date-fns/constants';
import type { CaseData } from '../../types/caseData';
import type { TrialStep } from '../../types/trialStep';
import { getElapsedMs, roundToMinutes } from '../../utils/durations';
import { updateRecord } from '../records';

/** Actual minutes typed in the Step Form replace the time that the stopwatch had counted. */
function getCountedMs({ actualMin, stopwatchElapsedMs }: TrialStep): number {
  const minutes = actualMin ?? 0;
  return roundToMinutes(stopwatchElapsedMs) === minutes ? stopwatchElapsedMs : minutes * millisecondsInMinute;
}

export function getStopwatchMs(step: TrialStep, now: string): number {
  return getCountedMs(step) + (step.stopwatchStartedAt ? getElapsedMs(step.stopwatchStartedAt, now) : 0);
}

/** At most one stopwatch runs at a time. */
export function findTimedStep(steps: readonly TrialStep[]): TrialStep | undefined {
  return steps.find(({ stopwatchStartedAt }) => stopwatchStartedAt !== null);
}

/** Records the actual minutes of the running stopwatch, if there is one. */
export function stopStopwatch(caseData: CaseData, stoppedAt: string): CaseData {
  const step = findTimedStep(caseData.steps);
  if (!step) return caseData;
  const stopwatchElapsedMs = getStopwatchMs(step, stoppedAt);
  return updateRecord(caseData, 'steps', step.id, {
    stopwatchStartedAt: null,
    stopwatchElapsedMs,
    actualMin: roundToMinutes(stopwatchElapsedMs),
  });
}

export function startStopwatch(caseData: CaseData, stepId: string, now: string): CaseData {
  return updateRecord(stopStopwatch(caseData, now), 'steps', stepId, { stopwatchStartedAt: now });
}

export const CLEARED_STOPWATCH = { stopwatchStartedAt: null, stopwatchElapsedMs: 0, actualMin: null };

export function resetStopwatch(caseData: CaseData, stepId: string): CaseData {
  return updateRecord(caseData, 'steps', stepId, CLEARED_STOPWATCH);
}
