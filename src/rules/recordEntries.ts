import type { CaseData } from '../types/caseData';
import type { EditContext } from '../types/edit';
import type { ExhibitStatus } from '../types/exhibit';
import type { CourtDay, RecordEntry } from '../types/trialRecord';
import { findRecord, updateRecord } from './records';

type NewEntry = Pick<RecordEntry, 'exhibitId' | 'kind'> & { note?: string };

const STATUS_BY_ENTRY_KIND: Partial<Record<RecordEntry['kind'], ExhibitStatus>> = {
  admitted: 'admitted',
  admittedLimited: 'admitted',
  excluded: 'excluded',
  withdrawn: 'withdrawn',
};

export function getOpenCourtDay({ courtDays }: Pick<CaseData, 'courtDays'>): CourtDay | undefined {
  return courtDays.find(({ endedAt }) => endedAt === null);
}

/** Fills in the time and, during a court day, the trial day and the witness of the current step. */
export function createRecordEntry(caseData: CaseData, entry: NewEntry, context: EditContext): RecordEntry {
  const courtDay = getOpenCourtDay(caseData);
  const currentStep = courtDay && caseData.steps.find(({ done }) => !done);
  return {
    id: context.createId(),
    exhibitId: entry.exhibitId,
    kind: entry.kind,
    loggedAt: context.now,
    date: context.today,
    trialDay: courtDay?.trialDay ?? null,
    witnessId: currentStep?.witnessId ?? null,
    note: entry.note ?? '',
  };
}

/** Appends an entry. A ruling or a withdrawal also sets the exhibit's status. */
export function logRecordEntry(caseData: CaseData, entry: NewEntry, context: EditContext): CaseData {
  if (!findRecord(caseData.exhibits, entry.exhibitId)) return caseData;
  const next = {
    ...caseData,
    recordEntries: [...caseData.recordEntries, createRecordEntry(caseData, entry, context)],
  };
  const status = STATUS_BY_ENTRY_KIND[entry.kind];
  return status ? updateRecord(next, 'exhibits', entry.exhibitId, { status, updatedAt: context.now }) : next;
}

function isRuledStatus(status: ExhibitStatus | undefined) {
  return status === 'admitted' || status === 'excluded' || status === 'withdrawn';
}

/** Returns the entry that keeps the record in line with a status change, or null when none is needed. */
export function getStatusChangeKind(
  previousStatus: ExhibitStatus | undefined,
  status: ExhibitStatus,
): RecordEntry['kind'] | null {
  if (status === previousStatus) return null;
  if (isRuledStatus(status)) return status;
  return isRuledStatus(previousStatus) ? 'reopened' : null;
}
