import type { CaseData } from '../../types/caseData';
import type { ExhibitNames } from '../../types/exhibit';
import { groupItems } from '../../utils/groupItems';
import { isConfidential } from '../confidentiality';
import { createMentionFinder, isOldNumber, listMentionKeys } from '../numbering/exhibitMentions';
import { listNumberKeys } from '../numbering/numberIndex';
import { createDocumentFinder } from './namedExhibits';

type FindDeletedExhibit = (text: string, recordId: string) => ExhibitNames | undefined;

export function getDocumentKey({ title, batesStart }: ExhibitNames): string {
  return `${title}\n${batesStart}`;
}

/** A bare number continues a list only if it is known, so the deleted exhibits' numbers are added. */
export function createDeletedMentionFinder(caseData: CaseData) {
  return createMentionFinder({ ...caseData, exhibits: [...caseData.exhibits, ...caseData.deletedExhibits] });
}

/** A reused number counts only where it is marked as old, or in a record that held it before the reuse. */
function createDeletedNumberFinder(caseData: CaseData): FindDeletedExhibit {
  const findMentions = createDeletedMentionFinder(caseData);
  const deletedNumbers = caseData.deletedExhibits.flatMap((exhibit) =>
    [...listNumberKeys(exhibit, caseData.numberSeries), ...Object.keys(exhibit.recordIdsByReusedKey)].map(
      (key) => ({ key, exhibit, recordIds: exhibit.recordIdsByReusedKey[key] }),
    ),
  );
  const deletedNumbersByKey = groupItems(deletedNumbers, ({ key }) => key);
  return (text, recordId) =>
    findMentions(text).flatMap((mention) =>
      listMentionKeys(mention)
        .flatMap((key) => deletedNumbersByKey.get(key) ?? [])
        .filter(({ recordIds }) => !recordIds || recordIds.includes(recordId) || isOldNumber(text, mention)),
    )[0]?.exhibit;
}

/** Returns a function that finds the deleted confidential exhibit that a text of a record names. */
export function createDeletedNameFinder(caseData: CaseData): FindDeletedExhibit {
  const { exhibits, deletedExhibits } = caseData;
  if (deletedExhibits.length === 0) return () => undefined;
  const findByNumber = createDeletedNumberFinder(caseData);
  // A title and Bates start that a public exhibit has too now mean that exhibit.
  const publicKeys = new Set(exhibits.filter((exhibit) => !isConfidential(exhibit)).map(getDocumentKey));
  const findByDocument = createDocumentFinder(
    deletedExhibits.filter((exhibit) => !publicKeys.has(getDocumentKey(exhibit))),
  );
  return (text, recordId) => findByNumber(text, recordId) ?? findByDocument(text);
}
