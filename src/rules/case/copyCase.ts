import { COLLECTION_NAMES, type CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';

/** Returns a copy with a new id for the case and for every record, and with every link remapped. */
export function copyCase(caseData: CaseData, name: string, context: EditContext): CaseData {
  const newIds = new Map<unknown, string>();
  for (const collectionName of COLLECTION_NAMES) {
    for (const record of caseData[collectionName]) newIds.set(record.id, context.createId());
  }
  const copy: CaseData = JSON.parse(
    JSON.stringify(caseData, (_key, value: unknown) => newIds.get(value) ?? value),
  );
  const timestamps = { createdAt: context.now, updatedAt: context.now, lastBackupAt: null };
  return { ...copy, details: { ...copy.details, ...timestamps, id: context.createId(), name } };
}
