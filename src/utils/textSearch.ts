import { foldText } from './foldText';
import { memoizeByReference } from './memoize';

/** Returns a substring search over the given fields. Each record's text is folded once. */
export function createTextSearch<Item extends object>(listFields: (item: Item) => string[]) {
  const getSearchText = memoizeByReference((item: Item) => foldText(listFields(item).join('|')));
  return (items: readonly Item[], query: string): readonly Item[] => {
    const foldedQuery = foldText(query).trim();
    return foldedQuery === '' ? items : items.filter((item) => getSearchText(item).includes(foldedQuery));
  };
}
