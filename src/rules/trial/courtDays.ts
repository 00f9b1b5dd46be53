import { z } from 'zod';
import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import type { CourtDay } from '../../types/trialRecord';
import { getOpenCourtDay } from './recordEntries';
import { updateRecord } from '../records';
import { stopClock } from './clockEdits';
import { parseFields, trialDayField } from './numberFields';
import { getOvernightStart } from './overnightClock';
import { stopStopwatch } from './stopwatch';

const courtDayFieldsSchema = z.object({ trialDay: trialDayField });

/** Starting again on the same date resumes that trial day. */
export function suggestTrialDay(courtDays: readonly CourtDay[], today: string): number {
  const lastDay = courtDays.at(-1);
  if (!lastDay) return 1;
  return lastDay.date === today ? lastDay.trialDay : lastDay.trialDay + 1;
}

function closeOpenCourtDay(caseData: CaseData, endedAt: string): CaseData {
  const courtDay = getOpenCourtDay(caseData);
  return courtDay ? updateRecord(caseData, 'courtDays', courtDay.id, { endedAt }) : caseData;
}

export function startCourtDay(
  caseData: CaseData,
  values: { trialDay: string },
  context: EditContext,
): CaseData {
  const trialDay =
    parseFields(courtDayFieldsSchema, values).trialDay ?? suggestTrialDay(caseData.courtDays, context.today);
  const { courtDays } = closeOpenCourtDay(caseData, context.now);
  const courtDay = {
    id: context.createId(),
    trialDay,
    date: context.today,
    startedAt: context.now,
    endedAt: null,
  };
  return { ...caseData, courtDays: [...courtDays, courtDay] };
}

/** Also stops the clock and the stopwatch, unless they ran overnight: then the user must say when they stopped. */
export function endCourtDay(caseData: CaseData, { now }: EditContext): CaseData {
  const next = closeOpenCourtDay(caseData, now);
  return getOvernightStart(next, now) ? next : stopStopwatch(stopClock(next, now), now);
}
