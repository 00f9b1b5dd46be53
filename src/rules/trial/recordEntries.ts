import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import type { ExhibitStatus } from '../../types/exhibit';
import type { CourtDay, RecordEntry } from '../../types/trialRecord';
import { isRuledStatus } from '../exhibits/exhibitStatus';
import { findRecord, updateRecord } from '../records';
import { getExhibitRecord } from './exhibitRecord';
import { getCurrentStep } from './steps';

type NewEntry = Pick<RecordEntry, 'exhibitId' | 'kind'> & Partial<Pick<RecordEntry, 'note' | 'witnessId'>>;

const STATUS_BY_ENTRY_KIND: Partial<Record<RecordEntry['kind'], ExhibitStatus>> = {
  admitted: 'admitted',
  admittedLimited: 'admitted',
  excluded: 'excluded',
  withdrawn: 'withdrawn',
};

export function getOpenCourtDay({ courtDays }: Pick<CaseData, 'courtDays'>): CourtDay | undefined {
  return courtDays.find(({ endedAt }) => endedAt === null);
}

function getPreparationStatus(caseData: CaseData, exhibitId: string): RecordEntry['preparationStatus'] {
  const status = findRecord(caseData.exhibits, exhibitId)?.status;
  if (!isRuledStatus(status)) return status;
  return getExhibitRecord(caseData.recordEntries, exhibitId).entries.at(-1)?.preparationStatus;
}

/** Fills in the time and, during a court day, the trial day and the witness of the current step. */
export function createRecordEntry(caseData: CaseData, entry: NewEntry, context: EditContext): RecordEntry {
  const courtDay = getOpenCourtDay(caseData);
  const currentStep = courtDay && getCurrentStep(caseData.steps);
  return {
    id: context.createId(),
    exhibitId: entry.exhibitId,
    kind: entry.kind,
    loggedAt: context.now,
    date: context.today,
    // A court day left open overnight must not give its number to the next date.
    trialDay: courtDay?.date === context.today ? courtDay.trialDay : null,
    witnessId: entry.witnessId ?? currentStep?.witnessId ?? null,
    note: entry.note ?? '',
    preparationStatus: getPreparationStatus(caseData, entry.exhibitId) ?? 'draft',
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

/** Deletes an entry, and sets the exhibit's status to what the remaining entries say. */
export function deleteRecordEntry(caseData: CaseData, entryId: string, context: EditContext): CaseData {
  const exhibit = findRecord(caseData.exhibits, findRecord(caseData.recordEntries, entryId)?.exhibitId);
  if (!exhibit) return caseData;
  const next = { ...caseData, recordEntries: caseData.recordEntries.filter(({ id }) => id !== entryId) };
  const { ruling } = getExhibitRecord(next.recordEntries, exhibit.id);
  const ruledStatus = ruling && STATUS_BY_ENTRY_KIND[ruling.kind];
  const status = ruledStatus ?? getPreparationStatus(caseData, exhibit.id) ?? 'draft';
  if (status === exhibit.status) return next;
  return updateRecord(next, 'exhibits', exhibit.id, { status, updatedAt: context.now });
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
