import { isSameDay } from 'date-fns/isSameDay';
import { isValid } from 'date-fns/isValid';
import { max } from 'date-fns/max';
import { parse } from 'date-fns/parse';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import { ValidationError } from '../../utils/errors';
import { startClock, stopClock } from './clockEdits';
import { getRunningInterval } from './clockTotals';
import { findTimedStep, startStopwatch, stopStopwatch } from './stopwatch';

// "4:30pm", "4pm", "16:30"
const TIME_PATTERNS = ['h:mmaaa', 'haaa', 'H:mm'];

function isFromEarlierDate(startedAt: string | null | undefined, now: string): startedAt is string {
  return !!startedAt && startedAt < now && !isSameDay(startedAt, now);
}

/** Returns when the clock or a stopwatch was last started, if it has run since an earlier local date. */
export function getOvernightStart(
  { clockEntries, steps }: Pick<CaseData, 'clockEntries' | 'steps'>,
  now: string,
): string | undefined {
  return [getRunningInterval(clockEntries)?.startedAt, findTimedStep(steps)?.stopwatchStartedAt]
    .filter((startedAt) => isFromEarlierDate(startedAt, now))
    .sort()
    .at(-1);
}

/** Reads a time on the date of `startedAt`. AM or PM is needed only when both would fall after the start. */
function parseStopTime(text: string, startedAt: string): string {
  const compactText = text
    .toLowerCase()
    .replace(/(\d)\.(\d)/, '$1:$2')
    .replace(/[\s.]/g, '');
  const readings = [compactText, `${compactText}am`, `${compactText}pm`]
    .flatMap((variant) => TIME_PATTERNS.map((pattern) => parse(variant, pattern, startedAt)))
    .filter(isValid);
  if (readings.length === 0) throw new ValidationError({ stopTime: 'Enter a time such as 4:30 PM.' });

  const [stopTime, ...otherTimes] = readings.filter((time) => time >= startOfMinute(startedAt));
  if (!stopTime) throw new ValidationError({ stopTime: 'That is before the clock started.' });
  if (otherTimes.some((time) => time.getTime() !== stopTime.getTime())) {
    throw new ValidationError({ stopTime: 'Add AM or PM.' });
  }
  return max([stopTime, startedAt]).toISOString();
}

/** Stops whatever ran overnight at the time that the user gives. A timer started today keeps running. */
export function stopOvernightClock(caseData: CaseData, stopTimeText: string, { now }: EditContext): CaseData {
  const startedAt = getOvernightStart(caseData, now);
  if (!startedAt) return caseData;
  const stoppedAt = parseStopTime(stopTimeText, startedAt);
  const isClockOvernight = isFromEarlierDate(getRunningInterval(caseData.clockEntries)?.startedAt, now);
  const isStopwatchOvernight = isFromEarlierDate(findTimedStep(caseData.steps)?.stopwatchStartedAt, now);
  const next = isClockOvernight ? stopClock(caseData, stoppedAt) : caseData;
  return isStopwatchOvernight ? stopStopwatch(next, stoppedAt) : next;
}

/** Counts the whole night, and restarts the timers so that the question is not asked again today. */
export function keepOvernightClock(caseData: CaseData, context: EditContext): CaseData {
  const interval = getRunningInterval(caseData.clockEntries);
  const timedStep = findTimedStep(caseData.steps);
  const next = interval ? startClock(caseData, interval.side, context) : caseData;
  return timedStep ? startStopwatch(next, timedStep.id, context.now) : next;
}
