import type { Exhibit } from '../types/exhibit';
import { foldText } from '../utils/foldText';
import { memoizeByReference } from '../utils/memoize';
import { getBatesPageNumber, parseBatesNumber } from './bates';
import { sortExhibits } from './exhibitNumbers';

const getSearchText = memoizeByReference((exhibit: Exhibit) => {
  const { label, formerLabels, depositionNumbers, title, description, batesStart, batesEnd, custodian } =
    exhibit;
  return foldText(
    [label, ...formerLabels, depositionNumbers, title, description, batesStart, batesEnd, custodian].join(
      '|',
    ),
  );
});

/** Returns the matches sorted by number. A Bates number matches the exhibit whose range holds it. */
export function searchExhibits(exhibits: readonly Exhibit[], query: string): readonly Exhibit[] {
  const foldedQuery = foldText(query).trim();
  if (foldedQuery === '') return sortExhibits(exhibits);
  const batesNumber = parseBatesNumber(foldedQuery);
  return sortExhibits(exhibits).filter(
    (exhibit) =>
      getSearchText(exhibit).includes(foldedQuery) ||
      (batesNumber !== null && getBatesPageNumber(exhibit, batesNumber) !== null),
  );
}
