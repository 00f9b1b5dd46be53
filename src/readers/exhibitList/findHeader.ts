import { isNumberField } from '../../rules/importing/listColumns';
import type { ListColumn } from '../../types/exhibitList';
import { isValueCell } from './cellKinds';
import { createUnmappedColumn, hasWeakHeading, matchHeading, normalizeHeading } from './headings';
import { listFilledCells, type SourceRow } from './sourceTable';

export interface Header {
  /** The index in `rows` of the header's first row, and of the first row after it. */
  startIndex: number;
  endIndex: number;
  columns: ListColumn[];
}

export const HEADER_SEARCH_ROWS = 100;

/** The lower half of a heading that wraps or is grouped: "DATE / OFFERED", "Admitted / Yes". */
const SUBHEADING_PATTERN = /^(|offered|marked|identified|produced|received|range|by|yes|y n|to offer|only)$/;

function countFields(columns: readonly ListColumn[]): number {
  return new Set(columns.flatMap((column) => (hasWeakHeading(column) ? [] : (column.field ?? [])))).size;
}

function isKeyColumn({ field }: ListColumn): boolean {
  return isNumberField(field) || field === 'batesStart';
}

function isIdentifyingColumn(column: ListColumn): boolean {
  return isKeyColumn(column) || column.field === 'title' || column.field === 'description';
}

function readHeadings(cells: readonly string[]): ListColumn[] {
  return cells.map((cell) => matchHeading(cell) ?? createUnmappedColumn(cell));
}

/** An upper heading also covers the empty cells to its right, as "Bates" covers "Begin" and "End". */
function combineHeadings(upperCells: readonly string[], lowerCells: readonly string[]): ListColumn[] {
  let groupHeading = '';
  return Array.from({ length: Math.max(upperCells.length, lowerCells.length) }, (_, index) => {
    const upper = upperCells[index] ?? '';
    const lower = lowerCells[index] === upper ? '' : (lowerCells[index] ?? '');
    groupHeading = lower === '' ? '' : upper || groupHeading;
    const heading = `${upper || groupHeading} ${lower}`.trim();
    const combinedColumn = matchHeading(heading);
    const lowerColumn = matchHeading(lower);
    // "Custodian" is not part of a "Bates" group to its left.
    const isOutsideGroup =
      upper === '' && lower !== '' && combinedColumn?.rank === matchHeading(groupHeading)?.rank;
    if (isOutsideGroup) return lowerColumn ?? createUnmappedColumn(lower);
    // Under "Admitted", a mark below "No" is neither an admission nor a number.
    if (!combinedColumn && normalizeHeading(lower) === 'no') return createUnmappedColumn(heading);
    return combinedColumn ?? lowerColumn ?? matchHeading(upper) ?? createUnmappedColumn(heading);
  });
}

function isSubheadingRow({ cells }: SourceRow): boolean {
  const filledCells = listFilledCells(cells);
  const isSubheading = (cell: string) => SUBHEADING_PATTERN.test(normalizeHeading(cell));
  if (filledCells.length === 1)
    return filledCells.every((cell) => /^(no\.?|number|#|offered|range)$/i.test(cell));
  return !cells.some(isValueCell) && filledCells.every((cell) => isSubheading(cell) || matchHeading(cell));
}

/** Reads `rows[index]` as a header, together with the row below or above it where the header has two. */
function readHeader(rows: readonly SourceRow[], index: number): Header | null {
  const { [index - 1]: previousRow, [index]: row, [index + 1]: nextRow } = rows;
  if (!row || row.cells.some((cell) => isValueCell(cell) && !matchHeading(cell))) return null;
  const columns = readHeadings(row.cells);
  const isTitleRow = (cells: string[]) => listFilledCells(cells).length === 1 && cells[0] !== '';

  if (nextRow && !isTitleRow(row.cells) && isSubheadingRow(nextRow)) {
    const combinedColumns = combineHeadings(row.cells, nextRow.cells);
    if (countFields(combinedColumns) > countFields(readHeadings(nextRow.cells))) {
      return { startIndex: index, endIndex: index + 2, columns: combinedColumns };
    }
  }
  if (previousRow && !isTitleRow(previousRow.cells) && !previousRow.cells.some(isValueCell)) {
    const combinedColumns = combineHeadings(previousRow.cells, row.cells);
    if (countFields(columns) > 0 && countFields(combinedColumns) > countFields(columns)) {
      return { startIndex: index - 1, endIndex: index + 1, columns: combinedColumns };
    }
  }
  return { startIndex: index, endIndex: index + 1, columns };
}

/** The first row that names two fields, or else the first that names one and is as wide as the row below. */
export function findHeader(rows: readonly SourceRow[]): Header | null {
  let fallbackHeader: Header | null = null;
  for (let index = 0; index < Math.min(rows.length, HEADER_SEARCH_ROWS); index += 1) {
    const header = readHeader(rows, index);
    if (!header?.columns.some(isIdentifyingColumn)) continue;
    if (countFields(header.columns) >= 2) return header;
    const headingCount = listFilledCells(header.columns.map(({ heading }) => heading)).length;
    const nextCellCount = listFilledCells(rows[header.endIndex]?.cells ?? []).length;
    const isWideEnough = headingCount >= Math.min(2, nextCellCount) || header.columns[0]?.heading === '';
    if (isWideEnough) fallbackHeader ??= header;
  }
  return fallbackHeader;
}

/** Inside a list, only a row that names a number or Bates column and another field starts a new header. */
export function readLaterHeader(rows: readonly SourceRow[], index: number): Header | null {
  const header = readHeader(rows.slice(index, index + 2), 0);
  if (!header?.columns.some(isKeyColumn) || countFields(header.columns) < 2) return null;
  return { ...header, startIndex: index, endIndex: index + header.endIndex };
}

export function scoreHeader(header: Header | null): number {
  return header ? countFields(header.columns) : 0;
}
