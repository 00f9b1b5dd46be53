import type { CaseData } from '../../types/caseData';
import { exhibitNamesSchema, type DeletedExhibit, type ExhibitNames } from '../../types/exhibit';
import type { ExhibitNumber } from '../../types/numberSeries';
import { listStrings } from '../../utils/json';
import { isConfidential } from '../confidentiality';
import { getNumberKey } from '../numbering/exhibitNumbers';
import { listNumberKeys } from '../numbering/numberIndex';
import { createDocumentFinder, createNumberFinder } from './namedExhibits';

/** `id` is the one under which withholding reports a note: that of its record, or of the record's parent. */
function listNotesByRecord(caseData: CaseData): { id: string; notes: unknown }[] {
  const { issues, exhibits, witnesses, events, steps, clips, designations, recordEntries } = caseData;
  return [
    ...[...issues, ...exhibits, ...witnesses, ...events, ...steps].map((record) => ({
      id: record.id,
      notes: record,
    })),
    ...clips.map(({ id, note }) => ({ id, notes: note })),
    ...designations.map(({ transcriptId, objection, response }) => ({
      id: transcriptId,
      notes: [objection, response],
    })),
    ...recordEntries.map(({ exhibitId, note }) => ({ id: exhibitId, notes: note })),
  ];
}

function createDeletedNumberFinder(caseData: CaseData, deletedExhibits: readonly ExhibitNames[]) {
  const exhibits = [...caseData.exhibits, ...deletedExhibits];
  return createNumberFinder({ ...caseData, exhibits }, deletedExhibits);
}

/**
 * A note outlives the exhibit that it names, as when a document is clawed back. So the case keeps the names of
 * `exhibits`, which are confidential and no longer in `caseData`, and the ids of the records that hold their numbers.
 */
export function rememberDeletedExhibits(caseData: CaseData, exhibits: readonly ExhibitNames[]): CaseData {
  if (exhibits.length === 0) return caseData;
  const findDeletedExhibit = createDeletedNumberFinder(caseData, exhibits);
  const recordIdsByExhibit = new Map<ExhibitNames, Set<string>>();
  for (const { id, notes } of listNotesByRecord(caseData)) {
    const exhibit = findDeletedExhibit(listStrings(notes).join('\n'));
    if (exhibit)
      recordIdsByExhibit.set(exhibit, (recordIdsByExhibit.get(exhibit) ?? new Set<string>()).add(id));
  }

  const deletedExhibits = exhibits.map((exhibit) => ({
    ...exhibitNamesSchema.parse(exhibit),
    namingRecordIds: [...(recordIdsByExhibit.get(exhibit) ?? [])],
  }));
  return { ...caseData, deletedExhibits: [...caseData.deletedExhibits, ...deletedExhibits] };
}

/** Once another exhibit has the number of a deleted one, renumbering it rewrites the old notes too. */
export function renumberDeletedExhibits(
  { exhibits, deletedExhibits, numberSeries }: CaseData,
  newNumbersById: ReadonlyMap<string, ExhibitNumber>,
): DeletedExhibit[] {
  const newLabelsByKey = new Map(
    exhibits.map((exhibit) => [getNumberKey(exhibit), newNumbersById.get(exhibit.id)?.label]),
  );
  return deletedExhibits.map((exhibit) => {
    const newLabels = listNumberKeys(exhibit, numberSeries).flatMap((key) => newLabelsByKey.get(key) ?? []);
    return { ...exhibit, formerLabels: [...new Set([...exhibit.formerLabels, ...newLabels])] };
  });
}

const getDocumentKey = ({ title, batesStart }: ExhibitNames) => `${title}\n${batesStart}`;

/**
 * Returns a function that finds the deleted exhibit that a text names. A number counts only in the records that
 * held it at the delete, because in any other it means the exhibit that has it now.
 */
export function createDeletedNameFinder(caseData: CaseData) {
  const publicKeys = new Set(
    caseData.exhibits.filter((exhibit) => !isConfidential(exhibit)).map(getDocumentKey),
  );
  // A document that is back in the case as a public exhibit no longer needs protection.
  const protectedExhibits = caseData.deletedExhibits.filter(
    (exhibit) => !publicKeys.has(getDocumentKey(exhibit)),
  );
  const findByNumber = createDeletedNumberFinder(caseData, protectedExhibits);
  const findByDocument = createDocumentFinder(protectedExhibits);
  const recordIds = new Set(caseData.deletedExhibits.flatMap(({ namingRecordIds }) => namingRecordIds));
  return (text: string, recordId: string) =>
    (recordIds.has(recordId) && findByNumber(text)) || findByDocument(text);
}
