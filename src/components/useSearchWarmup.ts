import { useEffect } from 'react';

const BATCH_SIZE = 50;
const TIME_SLICE_MS = 12;
/** Lets the screen paint first. */
const START_DELAY_MS = 50;

/**
 * A search folds and caches each item's text on first use. This runs `searchItems` over `items` in short
 * tasks, so that the first keystroke does not pay for that. `searchItems` must keep its identity.
 */
export function useSearchWarmup<Item>(
  items: readonly Item[],
  searchItems: (items: readonly Item[], query: string) => unknown,
): void {
  useEffect(() => {
    let index = 0;
    let timeout = setTimeout(searchNextItems, START_DELAY_MS);

    function searchNextItems() {
      const deadline = Date.now() + TIME_SLICE_MS;
      for (; index < items.length && Date.now() < deadline; index += BATCH_SIZE) {
        searchItems(items.slice(index, index + BATCH_SIZE), '1');
      }
      if (index < items.length) timeout = setTimeout(searchNextItems);
    }

    return () => clearTimeout(timeout);
  }, [items, searchItems]);
}
