import type { CaseData } from '../../types/caseData';
import type { Exhibit } from '../../types/exhibit';
import type { ExhibitNumber } from '../../types/numberSeries';
import { foldText } from '../../utils/foldText';
import { groupItems } from '../../utils/groupItems';
import { getBatesKey } from '../exhibits/bates';
import { findExhibitByNumber, getNumberKey } from '../numbering/exhibitNumbers';
import { listNumberKeys } from '../numbering/numberIndex';

type DocumentFields = Partial<Pick<Exhibit, 'batesStart' | 'batesEnd' | 'title' | 'date'>>;

/** Identifies a document without its exhibit number: by its Bates start, or else by its title and date. */
function getDocumentKey({ batesStart = '', title = batesStart, date }: DocumentFields): string {
  return getBatesKey(batesStart) ?? `${foldText(title)}\n${date ?? ''}`;
}

/** Finds the exhibit that a row updates. `listNumbers` are the numbers of all the list's rows. */
export function createExhibitMatcher(
  { exhibits, numberSeries }: CaseData,
  listNumbers: readonly ExhibitNumber[],
) {
  const exhibitsByDocument = groupItems(exhibits, getDocumentKey);
  const importedKeys = new Set(listNumbers.map(getNumberKey));
  // In reverse, so that `pop` gives rows with one key the exhibits that an earlier import made of them, in order.
  const unclaimedByDocument = groupItems(
    exhibits.filter((exhibit) => !importedKeys.has(getNumberKey(exhibit))).reverse(),
    getDocumentKey,
  );
  const hadNumber = (exhibit: Exhibit, number: ExhibitNumber) =>
    listNumberKeys(exhibit, numberSeries).includes(getNumberKey(number));

  /** The other side's copy of a document, or an excerpt of it, is an exhibit of its own. */
  function isSameExhibit(
    exhibit: Exhibit,
    number: ExhibitNumber,
    { batesStart = '', batesEnd }: DocumentFields,
  ) {
    const hasSameRange =
      getBatesKey(batesStart) !== null &&
      (!batesEnd || !exhibit.batesEnd || getBatesKey(batesEnd) === getBatesKey(exhibit.batesEnd));
    return (
      hadNumber(exhibit, number) ||
      (hasSameRange && exhibit.prefix === number.prefix && exhibit.suffix === number.suffix)
    );
  }

  /** By number, or else by document. Each exhibit is matched by document at most once. */
  function claimExhibit(number: ExhibitNumber | null, values: DocumentFields): Exhibit | undefined {
    const numberHolder = findExhibitByNumber(exhibits, number);
    if (numberHolder) return numberHolder;
    const candidates = unclaimedByDocument.get(getDocumentKey(values)) ?? [];
    const candidate = candidates.at(-1);
    return candidate && (!number || isSameExhibit(candidate, number, values)) ? candidates.pop() : undefined;
  }

  /** A list from before a renumbering would write one document's details over another's. Returns that other. */
  function findConflict(exhibit: Exhibit, values: DocumentFields): Exhibit | undefined {
    const documentKey = getDocumentKey(values);
    if (documentKey === getDocumentKey(exhibit)) return undefined;
    const hasOtherBates = exhibit.batesStart !== '' && getBatesKey(values.batesStart ?? '') !== null;
    return exhibitsByDocument.get(documentKey)?.find((other) => hasOtherBates || hadNumber(other, exhibit));
  }

  return { claimExhibit, findConflict };
}
