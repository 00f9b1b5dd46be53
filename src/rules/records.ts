import type { CaseData, CaseRecord, CollectionName } from '../types/caseData';
import { memoizeByReference } from '../utils/memoize';

const getCachedIndex = memoizeByReference(
  (records: readonly { id: string }[]) => new Map(records.map((record) => [record.id, record])),
);

/** The index is built once for each version of a collection. */
export function indexById<Item extends { id: string }>(records: readonly Item[]): ReadonlyMap<string, Item> {
  return getCachedIndex(records) as Map<string, Item>;
}

export function findRecord<Item extends { id: string }>(
  records: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  return id ? indexById(records).get(id) : undefined;
}

/** Returns the records in the order of `ids`, skipping unknown ids. */
export function findRecords<Item extends { id: string }>(
  records: readonly Item[],
  ids: readonly string[],
): Item[] {
  return ids.flatMap((id) => findRecord(records, id) ?? []);
}

/** Merges `changes` into one record. An unknown `id` changes nothing. */
export function updateRecord<Name extends CollectionName>(
  caseData: CaseData,
  collectionName: Name,
  id: string,
  changes: Partial<CaseRecord<Name>>,
): CaseData {
  const records: CaseRecord[] = caseData[collectionName];
  const index = records.findIndex((record) => record.id === id);
  const record = records[index];
  if (!record) return caseData;
  const nextRecords = records.slice();
  nextRecords[index] = { ...record, ...changes };
  return { ...caseData, [collectionName]: nextRecords };
}

/** Moves one record to `targetIndex`, which is clamped to the collection's bounds. */
export function moveRecord(
  caseData: CaseData,
  collectionName: CollectionName,
  id: string,
  targetIndex: number,
): CaseData {
  const records: CaseRecord[] = caseData[collectionName].slice();
  const sourceIndex = records.findIndex((record) => record.id === id);
  if (sourceIndex < 0) return caseData;
  const movedRecords = records.splice(sourceIndex, 1);
  records.splice(Math.max(0, targetIndex), 0, ...movedRecords);
  return { ...caseData, [collectionName]: records };
}
