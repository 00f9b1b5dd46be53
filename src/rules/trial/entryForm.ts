import { z } from 'zod';
import type { CaseData } from '../../types/caseData';
import type { RecordEntry } from '../../types/trialRecord';
import { UserError } from '../../utils/errors';
import { upsertRecord } from '../links';
import { findRecord } from '../records';
import { parseFields, trialDayField } from './numberFields';

const entryFieldsSchema = z.object({
  date: z.iso.date('Date is required.'),
  trialDay: trialDayField,
  witnessId: z.string().nullable(),
  note: z.string().trim(),
});

export interface EntryFormValues extends Pick<RecordEntry, 'witnessId' | 'note'> {
  date: string | null;
  trialDay: string;
}

export function toEntryFormValues({ date, trialDay, witnessId, note }: RecordEntry): EntryFormValues {
  return { date, trialDay: String(trialDay ?? ''), witnessId, note };
}

/** Corrects an entry's details. Its kind and order cannot change, so the exhibit's status is unaffected. */
export function saveRecordEntry(caseData: CaseData, entryId: string, values: EntryFormValues): CaseData {
  const entry = findRecord(caseData.recordEntries, entryId);
  if (!entry) throw new UserError('This entry is no longer in the record.');
  const fields = parseFields(entryFieldsSchema, values);
  const isUndated = !!entry.isUndated && fields.date === entry.date && fields.trialDay === null;
  return upsertRecord(caseData, 'recordEntries', { ...entry, ...fields, isUndated });
}
