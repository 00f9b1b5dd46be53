import { matchCites, matchSingleCite } from './citeParsing';
import { isSingleLine } from './cites';

const PAGE_HEADING_PATTERN = /page|\bpg/i;
const LINE_HEADING_PATTERN = /line|\bln/i;
const OTHER_CITE_HEADING_PATTERN = /counter|object|respon|ruling/i;
const END_HEADING_PATTERN = /end\b|ending|stop|\bto\b|thr(?:u|ough)/i;

export interface ChartRow {
  /** The cite cells, rewritten as a row of a typed list. */
  citeText: string;
  /** The index of the first cite cell. */
  citeColumn: number;
  /** The non-empty cells after the cite. */
  remarks: string[];
}

function isPosition(cell: string): boolean {
  const range = matchSingleCite(cell);
  return range !== null && isSingleLine(range);
}

function findColumns(cells: readonly string[], isMatch: (cell: string, column: number) => boolean): number[] {
  return cells.flatMap((cell, column) => (isMatch(cell, column) ? column : []));
}

function createRow(cells: readonly string[], citeText: string, citeColumns: number[]): ChartRow {
  const remarks = cells.slice(Math.max(...citeColumns) + 1).filter(Boolean);
  return { citeText, citeColumn: Math.min(...citeColumns), remarks };
}

/** "Begin Page | Begin Line | End Page | End Line", "Page | From Line | To Line" or "Page | Lines". */
function readHeadedColumns(cells: readonly string[], headings: readonly string[]): ChartRow | null {
  const findHeadedColumns = (included: RegExp, excluded: RegExp) =>
    findColumns(headings, (heading) => included.test(heading) && !excluded.test(heading)).slice(0, 2);
  const pageColumns = findHeadedColumns(PAGE_HEADING_PATTERN, LINE_HEADING_PATTERN);
  const lineColumns = findHeadedColumns(LINE_HEADING_PATTERN, PAGE_HEADING_PATTERN);
  const [startPage = '', endPage] = pageColumns.map((column) => cells[column]);
  const [startLine, endLine = ''] = lineColumns.map((column) => cells[column]);
  if (!/^\d+$/.test(startPage) || !startLine) return null;
  const endText = endPage ? `${endPage}:${endLine}` : endLine;
  return createRow(cells, `${startPage}:${startLine}${endText && `-${endText}`}`, [
    ...pageColumns,
    ...lineColumns,
  ]);
}

/** "45:3-46:2" in one cell, or "45:3 | 46:2" in two. */
function readCiteColumns(cells: readonly string[], headings: readonly string[]): ChartRow | null {
  const startColumn = cells.findIndex((cell) => /\d ?: ?\d/.test(cell) || matchCites(cell).length > 0);
  const startCell = cells[startColumn];
  if (startCell === undefined) return null;

  const hasConnectorCell = /^(?:-+|to|through)$/i.test(cells[startColumn + 1] ?? '');
  const endColumn = startColumn + (hasConnectorCell ? 2 : 1);
  const endCell = cells[endColumn] ?? '';
  const endHeading = headings[endColumn] ?? '';
  const isOtherColumn = OTHER_CITE_HEADING_PATTERN.test(endHeading) && !END_HEADING_PATTERN.test(endHeading);
  if (!isPosition(startCell) || isOtherColumn) return createRow(cells, startCell, [startColumn]);

  const citeColumns = [startColumn, endColumn];
  if (hasConnectorCell || isPosition(endCell) || /^\d+[:.;]\S*$/.test(endCell))
    return createRow(cells, `${startCell}-${endCell}`, citeColumns);
  // A bare "46" could be an end page or an end line. It stays beside the cite, where it is rejected.
  if (/^\d\d?$/.test(endCell)) return createRow(cells, `${startCell} ${endCell}`, citeColumns);
  return createRow(cells, startCell, [startColumn]);
}

/** Exactly four adjacent numbers are page, line, page, line, as designation software exports them. */
function readNumberColumns(cells: readonly string[]): ChartRow | null {
  const columns = findColumns(cells, (cell) => /^\d+$/.test(cell));
  const [firstColumn = 0] = columns;
  if (columns.length !== 4 || columns.at(-1) !== firstColumn + 3) return null;
  const [startPage, startLine, endPage, endLine] = cells.slice(firstColumn);
  return createRow(cells, `${startPage}:${startLine}-${endPage}:${endLine}`, columns);
}

/** Finds the cite in a row of a pasted chart. `headings` is empty when the chart has no header row. */
export function readChartRow(cells: readonly string[], headings: readonly string[]): ChartRow | null {
  return readHeadedColumns(cells, headings) ?? readNumberColumns(cells) ?? readCiteColumns(cells, headings);
}
