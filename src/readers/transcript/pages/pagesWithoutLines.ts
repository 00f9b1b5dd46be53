import type { Row } from '../lines/rows';
import { findRowLabels } from './labels';
import type { NumberedBlock } from './numberBlocks';

/**
 * Returns the pages just before `block` that have a page number but no line numbers, such as appearances.
 * They cannot be cited, but they are not gaps in the transcript either.
 */
export function findPagesWithoutLines(
  block: NumberedBlock,
  previousPage: number,
  rows: readonly Row[],
): number[] {
  const label = [...block.top, ...block.bottom].find(({ value }) => value === block.page);

  if (!label || label.value === previousPage + 1) return [];

  const getWording = (row: Row) => row.text.replace(/[\d ]/g, '');
  const pages: number[] = [];
  for (const row of rows.slice(block.marginStartIndex, block.firstRow.index).reverse()) {
    const page = label.value - pages.length - 1;
    const isLabel =
      getWording(row) === getWording(label.row) &&
      findRowLabels(row, rows).some(({ value }) => value === page);
    if (isLabel && page > previousPage) pages.push(page);
  }
  return pages.reverse();
}
