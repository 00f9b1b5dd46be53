import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import { upsertExhibits } from '../exhibits/exhibitEdits';
import { upsertRecords } from '../links';
import { isAcceptedRow, type ImportPlan } from './planImport';

/** Imports the new and changed rows as one edit. `plan` must have been made for `caseData`. */
export function applyImport(caseData: CaseData, plan: ImportPlan, context: EditContext): CaseData {
  const rows = plan.rows.filter(isAcceptedRow).filter(({ outcome }) => outcome !== 'unchanged');

  let next = upsertRecords(caseData, 'numberSeries', plan.newSeries);
  next = upsertRecords(next, 'issues', plan.newIssues);
  next = upsertRecords(next, 'witnesses', plan.newWitnesses);
  next = upsertExhibits(
    next,
    rows.map(({ exhibit }) => exhibit),
    context,
  );

  // A ruling in a list was made on the list's date for it, and not during today's testimony.
  const rulingDates = new Map(rows.map(({ exhibit, rulingDate }) => [exhibit.id, rulingDate]));
  const datedEntries = next.recordEntries.slice(caseData.recordEntries.length).map((entry) => {
    const date = rulingDates.get(entry.exhibitId);
    const trialDay = caseData.courtDays.find((courtDay) => courtDay.date === date)?.trialDay ?? null;
    return { ...entry, date: date ?? entry.date, isUndated: !date, trialDay, witnessId: null };
  });
  return upsertRecords(next, 'recordEntries', datedEntries);
}
