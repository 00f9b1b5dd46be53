import { COLLECTION_NAMES, type CaseData, type CaseRecord, type CollectionName } from '../types/caseData';
import { findRecords, indexById } from './records';
import { addDeletedExhibits } from './withholding/deletedExhibits';
import { markDeletedSources, markRemovedSources } from './withholding/sourceReferences';

const LIST_LINK_FIELDS = ['issueIds', 'exhibitIds', 'clipIds', 'outlineSourceIds'] as const;
const SINGLE_LINK_FIELDS = ['witnessId', 'sponsorWitnessId', 'transcriptId'] as const;
const LINK_TARGETS = ['issues', 'witnesses', 'transcripts', 'exhibits', 'clips'] as const;

type LinkFields = { id: string } & Partial<
  Record<(typeof LIST_LINK_FIELDS)[number], string[]> &
    Record<(typeof SINGLE_LINK_FIELDS)[number], string | null>
>;
type IdPredicate = (id: string) => boolean;

/** Returns `record` itself when no link is removed, so that storage does not rewrite it. */
function filterLinks<Item extends LinkFields>(record: Item, isKept: IdPredicate): Item {
  let result = record;
  for (const field of LIST_LINK_FIELDS) {
    const ids = record[field];
    if (ids && !ids.every(isKept)) result = { ...result, [field]: ids.filter(isKept) };
  }
  for (const field of SINGLE_LINK_FIELDS) {
    const id = record[field];
    if (id && !isKept(id)) result = { ...result, [field]: null };
  }
  return result;
}

/** Board items and record entries cannot outlive their exhibit, nor designations their transcript. */
function getParentId(record: CaseRecord): string | null {
  if ('exhibitId' in record) return record.exhibitId;
  return 'rulingRanges' in record ? record.transcriptId : null;
}

function pruneCase(caseData: CaseData, isRecordKept: IdPredicate, isLinkKept: IdPredicate): CaseData {
  let result = caseData;
  for (const collectionName of COLLECTION_NAMES) {
    const records: CaseRecord[] = caseData[collectionName];
    const nextRecords = records
      .filter((record) => {
        const parentId = getParentId(record);
        return isRecordKept(record.id) && (parentId === null || isLinkKept(parentId));
      })
      .map((record) => filterLinks(record, isLinkKept));
    const isUnchanged = records.every((record, index) => record === nextRecords[index]);
    if (!isUnchanged) result = { ...result, [collectionName]: nextRecords };
  }
  return result;
}

function hasLinkTarget(caseData: CaseData, id: string): boolean {
  return LINK_TARGETS.some((collectionName) => indexById<CaseRecord>(caseData[collectionName]).has(id));
}

/** Deletes records of any collection, their dependent records, and every link to them. */
export function deleteRecords(caseData: CaseData, ids: readonly string[]): CaseData {
  if (ids.length === 0) return caseData;
  const deletedIds = new Set(ids);
  const isKept = (id: string) => !deletedIds.has(id);
  const prunedCase = pruneCase(markDeletedSources(caseData, ids), isKept, isKept);
  return addDeletedExhibits(prunedCase, findRecords(caseData.exhibits, ids));
}

/** Returns `caseData` itself when every link has a target. A lost source is assumed to be confidential. */
export function removeDanglingLinks(caseData: CaseData): CaseData {
  const hasTarget = (id: string) => hasLinkTarget(caseData, id);
  const markedCase = markRemovedSources(caseData, ({ ids }) => !ids.every(hasTarget));
  return pruneCase(markedCase, () => true, hasTarget);
}

/**
 * Replaces the record with the same id, or appends it. Links with no target are dropped, because a form
 * draft can outlive the records that it links.
 */
export function upsertRecord<Name extends CollectionName>(
  caseData: CaseData,
  collectionName: Name,
  record: CaseRecord<Name>,
): CaseData {
  return upsertRecords(caseData, collectionName, [record]);
}

/** `upsertRecord` for many records, in one pass over the collection. */
export function upsertRecords<Name extends CollectionName>(
  caseData: CaseData,
  collectionName: Name,
  records: readonly CaseRecord<Name>[],
): CaseData {
  if (records.length === 0) return caseData;
  const pendingRecords = new Map<string, CaseRecord>(
    records.map((record) => [
      record.id,
      filterLinks<CaseRecord>(record, (id) => hasLinkTarget(caseData, id)),
    ]),
  );
  const existingRecords: CaseRecord[] = caseData[collectionName];
  const nextRecords = existingRecords.map((existingRecord) => {
    const replacement = pendingRecords.get(existingRecord.id);
    if (!replacement) return existingRecord;
    pendingRecords.delete(existingRecord.id);
    return replacement;
  });
  return { ...caseData, [collectionName]: nextRecords.concat([...pendingRecords.values()]) };
}
