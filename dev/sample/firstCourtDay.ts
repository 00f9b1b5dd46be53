import { addMinutes } from 'date-fns/addMinutes';
import { logRecordEntry } from '../../src/rules/trial/recordEntries';
import { applyClerkFigure, setBudget, startClock, stopClock } from '../../src/rules/trial/clockEdits';
import { endCourtDay, startCourtDay } from '../../src/rules/trial/courtDays';
import { setStepDone } from '../../src/rules/trial/stepEdits';
import type { CaseData } from '../../src/types/caseData';
import type { EditContext } from '../../src/types/edit';
import type { RecordEntry } from '../../src/types/trialRecord';
import { toCalendarDate } from '../../src/utils/calendarDates';

const BUDGET = { hours: '6', minutes: '' };
const CLERK_FIGURE = { basis: 'used', hours: '2', minutes: '30' } as const;
const ENTRY_INTERVAL_MIN = 4;

type SampleEntry = Pick<RecordEntry, 'exhibitId' | 'kind'> & Partial<Pick<RecordEntry, 'note'>>;

/** PX-6 is never offered and PX-4 has no ruling, so that "Before you rest" has findings. */
const ENTRIES_BY_STEP_ID: Record<string, SampleEntry[]> = {
  'pena-direct': [
    { exhibitId: 'px-1', kind: 'offered' },
    { exhibitId: 'px-1', kind: 'admitted', note: 'No objection.' },
    { exhibitId: 'px-1', kind: 'shown' },
    { exhibitId: 'px-2', kind: 'offered' },
    { exhibitId: 'px-2', kind: 'admitted' },
    { exhibitId: 'px-6', kind: 'shown' },
  ],
  'pena-cross': [
    { exhibitId: 'dx-101', kind: 'offered' },
    { exhibitId: 'dx-101', kind: 'admittedLimited', note: 'For the rate only, not the released value.' },
  ],
  'nguyen-direct': [
    { exhibitId: 'px-4', kind: 'offered' },
    { exhibitId: 'px-4', kind: 'reserved', note: 'The court wants to see the logger download first.' },
  ],
};

/** Runs the steps of trial day 1 through the app's rules, so that the record and the clock agree. */
export function runFirstCourtDay(
  plannedCase: CaseData,
  startTime: Date,
  createId: EditContext['createId'],
): CaseData {
  function createContext(elapsedMin: number): EditContext {
    const time = addMinutes(startTime, elapsedMin);
    return { now: time.toISOString(), today: toCalendarDate(time), createId };
  }

  let elapsedMin = 0;
  let caseData = startCourtDay(plannedCase, { trialDay: '1' }, createContext(elapsedMin));
  caseData = setBudget(caseData, 'us', BUDGET, createContext(elapsedMin));
  caseData = setBudget(caseData, 'them', BUDGET, createContext(elapsedMin));

  for (const step of plannedCase.steps.filter(({ trialDay }) => trialDay === 1)) {
    caseData = startClock(caseData, step.chargedSide, createContext(elapsedMin));
    for (const [index, entry] of (ENTRIES_BY_STEP_ID[step.id] ?? []).entries())
      caseData = logRecordEntry(
        caseData,
        entry,
        createContext(elapsedMin + (index + 1) * ENTRY_INTERVAL_MIN),
      );
    elapsedMin += step.actualMin ?? step.plannedMin;
    const endContext = createContext(elapsedMin);
    caseData = setStepDone(stopClock(caseData, endContext.now), step.id, true, endContext);
  }

  caseData = applyClerkFigure(caseData, 'us', CLERK_FIGURE, createContext(elapsedMin));
  return endCourtDay(caseData, createContext(elapsedMin));
}
