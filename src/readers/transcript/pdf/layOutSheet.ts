import type { Sheet } from '../lines/rows';
import { getMedian } from '../statistics';
import { splitIntoColumns } from './columns';
import type { Fragment, SheetText } from './fragments';
import { findGutters } from './gutters';

// Distances, as multiples of the sheet's usual font size.
const CHARACTER_WIDTH = 0.6;
const MIN_WORD_GAP = 0.14;
const MIN_WIDE_GAP = 0.9;
const MAX_BASELINE_STEP = 0.45;
const MAX_ROW_HEIGHT = 0.8;
const MIN_WATERMARK_SIZE = 2.5;

/** Bounds the padding for a fragment with absurd coordinates. */
const MAX_OFFSET = 300;
const BARE_LINE_NUMBER = /^[· ]*\d\d?[· ]*$/;

function isBareNumber(row: readonly Fragment[]): boolean {
  return row.length === 1 && BARE_LINE_NUMBER.test(row[0]?.text ?? '');
}

/** Baselines drift along a crooked scan, and line numbers can be set a little above or below their text. */
function groupIntoRows(fragments: Fragment[], fontSize: number): Fragment[][] {
  const rows: Fragment[][] = [];
  let row: Fragment[] = [];
  let rowBaseline = -Infinity;
  let previousBaseline = -Infinity;
  for (const fragment of fragments.sort((first, second) => first.baseline - second.baseline)) {
    const { baseline } = fragment;
    const isSameRow =
      baseline - rowBaseline <= fontSize * MAX_ROW_HEIGHT &&
      (baseline - previousBaseline <= fontSize * MAX_BASELINE_STEP ||
        (isBareNumber(row) && row.every(({ left }) => left < fragment.left)) ||
        (isBareNumber([fragment]) && row.every(({ left }) => left > fragment.right)));
    if (!isSameRow) {
      row = [];
      rows.push(row);
      rowBaseline = baseline;
    }
    row.push(fragment);
    previousBaseline = baseline;
  }
  return rows;
}

function printRow(row: Fragment[], columnLeft: number, fontSize: number): string {
  let text = '';
  let previous: Fragment | undefined;
  for (const fragment of row.sort((first, second) => first.left - second.left)) {
    const gap = previous ? (fragment.left - previous.right) / fontSize : Infinity;
    // Some programs make bold type by printing the same text twice.
    const isOverprint =
      previous?.text === fragment.text && fragment.left < (previous.left + previous.right) / 2;
    if (isOverprint) continue;
    if (gap >= MIN_WIDE_GAP) {
      const offset = Math.round((fragment.left - columnLeft) / (fontSize * CHARACTER_WIDTH));
      text = (previous ? `${text}  ` : '').padEnd(Math.min(offset, MAX_OFFSET));
    } else if (gap >= MIN_WORD_GAP || gap <= -CHARACTER_WIDTH) {
      text += ' ';
    }
    text += fragment.text;
    previous = fragment;
  }
  return text;
}

/** Blank rows keep each row's index in step with its height on the sheet. */
function printColumn(fragments: Fragment[], columnLeft: number, fontSize: number): string[] {
  const printedRows: string[] = [];
  for (const row of groupIntoRows(fragments, fontSize)) {
    const rowIndex = Math.min((row[0]?.baseline ?? 0) / fontSize, MAX_OFFSET);
    while (printedRows.length < rowIndex) printedRows.push('');
    printedRows.push(printRow(row, columnLeft, fontSize));
  }
  return printedRows;
}

/** Prints a PDF page as columns of fixed-width rows, so that it can be read like a text file. */
export function layOutSheet(
  sheetText: SheetText,
  previousGutters: readonly number[],
): { sheet: Sheet; gutters: number[] } {
  const fontSize = getMedian(sheetText.fragments.map((fragment) => fragment.fontSize)) || 1;
  const gutters = findGutters(sheetText, fontSize, previousGutters);
  const [firstGutter = 0] = gutters;
  const fragments = sheetText.fragments.filter(
    (fragment) => fragment.fontSize < fontSize * MIN_WATERMARK_SIZE,
  );
  // Every column is shifted so that its line numbers are printed at the offset of the first column's.
  const sheet = splitIntoColumns(fragments, gutters, fontSize).map((column, index) =>
    printColumn(column, (gutters[index] ?? 0) - firstGutter, fontSize),
  );
  return { sheet, gutters };
}
