import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import type { TrialStep } from '../../types/trialStep';
import { moveRecord, updateRecord } from '../records';
import { startClock } from './clockEdits';
import { getChargedSide, getRunningInterval } from './clockTotals';
import { getCurrentStep } from './steps';
import { CLEARED_STOPWATCH, findTimedStep, startStopwatch, stopStopwatch } from './stopwatch';

/** When an edit changes the current step, a running stopwatch and a running clock move on to the new one. */
export function syncTimers(previous: CaseData, edited: CaseData, context: EditContext): CaseData {
  const step = getCurrentStep(edited.steps);
  if (step?.id === getCurrentStep(previous.steps)?.id) return edited;
  let next = edited;
  if (findTimedStep(next.steps)) {
    next = step ? startStopwatch(next, step.id, context.now) : stopStopwatch(next, context.now);
  }
  if (getRunningInterval(next.clockEntries)) {
    next = startClock(next, step ? getChargedSide(step) : 'notCharged', context);
  }
  return next;
}

export function setStepDone(
  caseData: CaseData,
  stepId: string,
  done: boolean,
  context: EditContext,
): CaseData {
  return syncTimers(caseData, updateRecord(caseData, 'steps', stepId, { done }), context);
}

export function moveStep(
  caseData: CaseData,
  stepId: string,
  targetIndex: number,
  context: EditContext,
): CaseData {
  return syncTimers(caseData, moveRecord(caseData, 'steps', stepId, targetIndex), context);
}

/** Takes an undone step out of order, by moving it in front of the current one. */
export function makeStepCurrent(caseData: CaseData, stepId: string, context: EditContext): CaseData {
  const currentIndex = caseData.steps.findIndex(({ done }) => !done);
  return moveStep(caseData, stepId, currentIndex, context);
}

export function hasRunProgress(steps: readonly TrialStep[]): boolean {
  return steps.some(
    (step) => step.done || step.actualMin !== null || !!step.outlineProgress?.tickKeys.length,
  );
}

/** Clears what a rehearsal leaves on the steps. The record and the clock stay. */
export function resetRun(caseData: CaseData): CaseData {
  const steps = caseData.steps.map((step) => ({
    ...step,
    ...CLEARED_STOPWATCH,
    done: false,
    outlineProgress: null,
  }));
  return { ...caseData, steps };
}
