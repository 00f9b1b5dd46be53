import { TIMESTAMP } from './timestamps';

/** One PDF page, or the text between two form feeds: columns of printed rows. A condensed sheet has several. */
export type Sheet = string[][];

/** A printed row that is not blank. */
export interface Row {
  /** The index among all rows of the file. */
  index: number;
  sheetIndex: number;
  /** Counted through the whole file. */
  columnIndex: number;
  /** The index within the column, counting blank rows. */
  top: number;
  text: string;
  /** The number that starts the row. Only its neighbours show whether it is a line number. */
  number: number | null;
  /** 12 in "00012:01". */
  prefixPage: number | null;
  indent: number;
  /** The offset in `text` just after `number`. */
  numberEnd: number;
}

// "7", "07", "7:", or "1 7" from OCR
const LINE_NUMBER = String.raw`(\d \d(?=  |$)|\d\d?):?(?= |$)`;
// "  7", "09:15:02  7", "00012:07"
const USUAL_ROW_START = new RegExp(String.raw`^(?:${TIMESTAMP} *)?(?:(\d{3,6}): ?)?${LINE_NUMBER}`);
// "12:07", which is a time unless the following rows go on with "12:08", "12:09"
const CITE_ROW_START = /^(\d{1,6}): ?(\d\d?)(?= |$)/;

const PADDING = /[\u0000-\u0008\u000b-\u001f\u00a0\u00b7\u2000-\u200a\u2219\u2502|]/g;
const INVISIBLE = /[\u00ad\u200b\ufeff]/g;
const NEEDS_CLEANING = /[^ -{]/;
const TAB_WIDTH = 8;
/** Longer rows lose their alignment, which keeps every later pattern linear in the size of the file. */
const MAX_ALIGNED_LENGTH = 400;
const SAMPLE_ROW_COUNT = 400;

function cleanRow(printedRow: string): string {
  const row = printedRow.length > MAX_ALIGNED_LENGTH ? printedRow.replace(/\s+/g, ' ') : printedRow;
  if (!NEEDS_CLEANING.test(row)) return row.trimEnd();
  return row
    .replace(INVISIBLE, '')
    .replace(PADDING, ' ')
    .split('\t')
    .reduce((text, cell) => text + ' '.repeat(TAB_WIDTH - (text.length % TAB_WIDTH)) + cell)
    .normalize()
    .trimEnd();
}

function startsRowsWithCites(rows: readonly Row[]): boolean {
  const matches = rows.slice(0, SAMPLE_ROW_COUNT).map((row) => CITE_ROW_START.exec(row.text.trimStart()));
  const successors = matches.filter((match, index) => {
    const previous = matches[index - 1];
    return match && previous && match[1] === previous[1] && Number(match[2]) === Number(previous[2]) + 1;
  });
  return successors.length > matches.length / 3;
}

function readRowNumber(row: Row, pattern: RegExp): void {
  const match = pattern.exec(row.text.slice(row.indent));
  const number = Number(match?.[2]?.replace(' ', ''));
  if (!match || number === 0) return;
  row.number = number;
  row.prefixPage = match[1] === undefined ? null : Number(match[1]);
  row.numberEnd = row.indent + match[0].length;
}

export function parseRows(sheets: readonly Sheet[]): Row[] {
  const rows: Row[] = [];
  const columns = sheets.flatMap((sheet, sheetIndex) => sheet.map((column) => ({ column, sheetIndex })));
  columns.forEach(({ column, sheetIndex }, columnIndex) => {
    column.forEach((printedRow, top) => {
      const text = printedRow && cleanRow(printedRow);
      if (text === '') return;
      const indent = text.length - text.trimStart().length;
      const index = rows.length;
      rows.push({
        index,
        sheetIndex,
        columnIndex,
        top,
        text,
        indent,
        number: null,
        prefixPage: null,
        numberEnd: 0,
      });
    });
  });
  const pattern = startsRowsWithCites(rows) ? CITE_ROW_START : USUAL_ROW_START;
  for (const row of rows) readRowNumber(row, pattern);
  return rows;
}
