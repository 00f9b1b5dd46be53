import { MAX_LIST_COLUMNS, MAX_LIST_ROWS } from '../../constants/exhibitList';
import { UserError } from '../../utils/errors';

export interface SourceRow {
  rowNumber: number;
  cells: string[];
  /** The indexes of cells that are merged with the cell above, and repeat its text. */
  mergedColumns?: number[];
  /** The number of columns that the row's widest merged cell spans. */
  widestSpan?: number;
}

/** A grid of text as the file holds it, before any header is found. */
export interface SourceTable {
  name: string;
  rows: SourceRow[];
  /** The paragraph above a Word table. */
  caption?: string;
  /** In text, a stray or missing separator shifts cells, so a row's cell count is checked against the header. */
  cellCountRule?: 'atMostHeader' | 'exactlyHeader';
}

/** Room for title, header and total rows in a list of `MAX_LIST_ROWS` exhibits. */
export const MAX_SOURCE_ROWS = MAX_LIST_ROWS + 100;

export function createRowLimitError(): UserError {
  return new UserError(
    `This list has more than ${MAX_LIST_ROWS.toLocaleString('en-US')} rows. Split it and import each part.`,
  );
}

export function assertColumnLimit(columnCount: number): void {
  if (columnCount > MAX_LIST_COLUMNS) {
    throw new UserError(`This list has more than ${MAX_LIST_COLUMNS} columns. Delete those you don’t need.`);
  }
}

function cleanCell(text: string): string {
  return text
    .replace(/[\u200b\ufeff\u001a]/g, '')
    .replace(/\u00a0/g, ' ')
    .replace(/\r\n?/g, '\n')
    .trim();
}

/** Trims every cell, and drops the rows that are empty or only a ruled line. */
export function cleanRows(rows: readonly SourceRow[]): SourceRow[] {
  return rows
    .map((row) => ({ ...row, cells: row.cells.map(cleanCell) }))
    .filter(({ cells }) => cells.some((cell) => /[^\s:+=_|-]/.test(cell)));
}

export function listFilledCells(cells: readonly string[]): string[] {
  return cells.filter((cell) => cell !== '');
}
