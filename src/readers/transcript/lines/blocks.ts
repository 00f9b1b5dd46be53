import { getMedian, isTrueOfMost } from '../statistics';
import { areAligned, findNumberRuns, hasText, type NumberedRow } from './numberRuns';
import type { Row } from './rows';
import { createTimestampRemover } from './timestamps';

/** The numbered lines of one transcript page. */
export interface Block {
  numberedRows: NumberedRow[];
  firstRow: NumberedRow;
  lastRow: NumberedRow;
}

export interface BlockLayout {
  rows: readonly Row[];
  blocks: Block[];
  linesPerPage: number;
  removeTimestamp: (text: string) => string;
}

// "12:3" or "12/3" in a word index; "Invoice ..... 14" or "Invoice    14" in a list of exhibits
const INDEX_ENTRY = /[ (;,]\d+[:/](?:[1-9]|[12]\d)(?:$|[ ,;)])|(?:\S {2,}|\. ?\. ?)\d+$/;
const NEARBY_ROW_COUNT = 3;
const MIN_FULL_PAGE_FRACTION = 0.8;

export function createBlock(numberedRows: NumberedRow[]): Block | null {
  const [firstRow] = numberedRows;
  const lastRow = numberedRows.at(-1);
  return firstRow && lastRow ? { numberedRows, firstRow, lastRow } : null;
}

export function getTextAfterNumber(row: Row): string {
  return row.text.slice(row.numberEnd);
}

/** Weighted by length, so that the many short runs of a word index do not count. */
function measureLinesPerPage(runs: readonly NumberedRow[][]): number {
  return getMedian(runs.flatMap((run) => new Array<number>(run.length).fill(run.at(-1)?.number ?? 0)));
}

/** Removes a page number or a footer in the left margin that joined the run after line 25. */
function removeFooterRow(run: NumberedRow[], linesPerPage: number): NumberedRow[] {
  const [previous, last] = run.slice(-2);
  const isFooter =
    previous && last && last.number > linesPerPage && (!hasText(last) || last.number > previous.number + 1);
  return isFooter ? run.slice(0, -1) : run;
}

/** Finds the runs of numbers that are line numbers, and leaves out those of indexes and lists. */
export function findBlocks(rows: readonly Row[]): BlockLayout {
  const runs = findNumberRuns(rows);
  const linesPerPage = measureLinesPerPage(runs);
  const removeTimestamp = createTimestampRemover(runs.flat().map(getTextAfterNumber));
  const candidates = runs.flatMap((run) => createBlock(removeFooterRow(run, linesPerPage)) ?? []);

  const isFullPage = (block: Block) => block.numberedRows.length >= linesPerPage * MIN_FULL_PAGE_FRACTION;
  const isIndexEntry = (row: Row) => INDEX_ENTRY.test(removeTimestamp(getTextAfterNumber(row)));

  function isShortPage({ numberedRows, firstRow, lastRow }: Block, fullPage: Block): boolean {
    const rowsAbove = rows.slice(Math.max(0, firstRow.index - NEARBY_ROW_COUNT), firstRow.index);
    const sampleRows =
      numberedRows.length > NEARBY_ROW_COUNT ? numberedRows : [...rowsAbove, ...numberedRows];
    const isDense = lastRow.index - firstRow.index <= 2 * (lastRow.number - firstRow.number);
    return (
      isDense &&
      (firstRow.number === 1 || numberedRows.length > NEARBY_ROW_COUNT || firstRow.prefixPage !== null) &&
      fullPage.numberedRows.some((row) => areAligned(row, lastRow)) &&
      !isTrueOfMost(sampleRows, isIndexEntry)
    );
  }

  const blocks: Block[] = [];
  let nearestFullPage = candidates.find(isFullPage);
  for (const block of candidates) {
    if (isFullPage(block)) nearestFullPage = block;
    if (block === nearestFullPage || isShortPage(block, nearestFullPage ?? block)) blocks.push(block);
  }
  return { rows, blocks, linesPerPage, removeTimestamp };
}
