// Text outlives the exhibit that it names, as when a document is clawed back. These edits maintain
// `caseData.deletedExhibits`, by which such text stays withheld.
import type { CaseData } from '../../types/caseData';
import { exhibitNamesSchema, type DeletedExhibit, type Exhibit } from '../../types/exhibit';
import type { ExhibitNumber } from '../../types/numberSeries';
import { listStrings } from '../../utils/json';
import { isConfidential } from '../confidentiality';
import { listMentionKeys } from '../numbering/exhibitMentions';
import { findExhibitByNumber, getNumberKey } from '../numbering/exhibitNumbers';
import { listNumberKeys } from '../numbering/numberIndex';
import { createDeletedMentionFinder, getDocumentKey } from './deletedNames';
import { markRemovedSources } from './sourceReferences';

/** `id` is the one under which withholding reports a note: that of its record, or of the record's parent. */
function listNotesByRecord(caseData: CaseData): { id: string; notes: string[] }[] {
  const { issues, exhibits, witnesses, clips, designations, recordEntries } = caseData;
  return [
    ...issues.map(({ id, code, label }) => ({ id, notes: [code, label] })),
    ...exhibits.map(({ id, label, formerLabels, ...fields }) => ({ id, notes: listStrings(fields) })),
    ...witnesses.map(({ id, role, notes, flag }) => ({ id, notes: [role, notes, flag.text] })),
    ...clips.map(({ id, note }) => ({ id, notes: [note] })),
    ...designations.map(({ transcriptId, objection, response }) => ({
      id: transcriptId,
      notes: [objection, response],
    })),
    ...recordEntries.map(({ exhibitId, note }) => ({ id: exhibitId, notes: [note] })),
  ];
}

/**
 * Call it before `numbers` are assigned. If one was a deleted exhibit's, later text means its new holder, so
 * this records the text that holds it now. That reads the whole case, but only at a number's first reuse.
 */
export function recordReusedNumbers(caseData: CaseData, numbers: readonly ExhibitNumber[]): CaseData {
  const assignedKeys = new Set(numbers.map(getNumberKey));
  const listReusedKeys = (exhibit: DeletedExhibit) =>
    listNumberKeys(exhibit, caseData.numberSeries).filter(
      (key) => assignedKeys.has(key) && !exhibit.recordIdsByReusedKey[key],
    );
  const recordIdsByKey = new Map(
    caseData.deletedExhibits.flatMap(listReusedKeys).map((key) => [key, new Set<string>()]),
  );
  if (recordIdsByKey.size === 0) return caseData;

  const findMentions = createDeletedMentionFinder(caseData);
  const listNamedKeys = (texts: string[]) => texts.flatMap(findMentions).flatMap(listMentionKeys);
  for (const { id, notes } of listNotesByRecord(caseData)) {
    for (const key of listNamedKeys(notes)) recordIdsByKey.get(key)?.add(id);
  }
  const deletedExhibits = caseData.deletedExhibits.map((exhibit) => {
    const recordIdsByReusedKey = { ...exhibit.recordIdsByReusedKey };
    for (const key of listReusedKeys(exhibit))
      recordIdsByReusedKey[key] = [...(recordIdsByKey.get(key) ?? [])];
    return { ...exhibit, recordIdsByReusedKey };
  });
  return markRemovedSources({ ...caseData, deletedExhibits }, ({ texts }) =>
    listNamedKeys(texts).some((key) => recordIdsByKey.has(key)),
  );
}

/** `exhibits` have just been removed from `caseData`. */
export function addDeletedExhibits(caseData: CaseData, exhibits: readonly Exhibit[]): CaseData {
  const newEntries = exhibits
    .filter(isConfidential)
    .map((exhibit) => ({ ...exhibitNamesSchema.parse(exhibit), recordIdsByReusedKey: {} }));
  if (newEntries.length === 0) return caseData;
  const deletedExhibits = [...caseData.deletedExhibits, ...newEntries];
  // Another exhibit can already have a former number.
  return recordReusedNumbers({ ...caseData, deletedExhibits }, caseData.exhibits);
}

/** A document that `exhibits` bring back under its number, and as a public exhibit, needs no more protection. */
export function releaseRestoredExhibits(caseData: CaseData, exhibits: readonly Exhibit[]): CaseData {
  const deletedExhibits = caseData.deletedExhibits.filter((deletedExhibit) => {
    const exhibit = findExhibitByNumber(exhibits, deletedExhibit);
    return !exhibit || isConfidential(exhibit) || getDocumentKey(exhibit) !== getDocumentKey(deletedExhibit);
  });
  return deletedExhibits.length < caseData.deletedExhibits.length
    ? { ...caseData, deletedExhibits }
    : caseData;
}

/** Renumbering the exhibit that reuses a number also rewrites the notes that meant the deleted exhibit by it. */
export function renumberDeletedExhibits(
  { exhibits, deletedExhibits }: CaseData,
  newNumbersById: ReadonlyMap<string, ExhibitNumber>,
): DeletedExhibit[] {
  const newKeysByKey = new Map(
    exhibits.map((exhibit) => [
      getNumberKey(exhibit),
      getNumberKey(newNumbersById.get(exhibit.id) ?? exhibit),
    ]),
  );
  return deletedExhibits.map((exhibit) => {
    const recordIdsByReusedKey = { ...exhibit.recordIdsByReusedKey };
    for (const [key, recordIds] of Object.entries(exhibit.recordIdsByReusedKey)) {
      const newKey = newKeysByKey.get(key) ?? key;
      recordIdsByReusedKey[newKey] = [...new Set([...(recordIdsByReusedKey[newKey] ?? []), ...recordIds])];
    }
    return { ...exhibit, recordIdsByReusedKey };
  });
}
