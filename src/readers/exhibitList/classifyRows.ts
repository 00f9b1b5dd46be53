import { isNumberField } from '../../rules/importing/listColumns';
import { getSectionParty } from '../../rules/importing/listNumbers';
import type { ListColumn, ListRow } from '../../types/exhibitList';
import { isBatesCell, isNumberCell } from './cellKinds';
import { listFilledCells, type SourceRow, type SourceTable } from './sourceTable';

// "Total", "Total exhibits: 42", "42 documents", "Page 2 of 5", "End of list"
const TOTAL_PATTERN =
  /^((grand |sub-?)?totals?|count|sum)( (number of |no\. of )?(exhibit|document|page|row|record|item|count)s?)?\b[\s:=]*[\d,]*( (exhibit|document|page|row|record|item)s?)?$|^\(?[\d,]+ (exhibit|document|row|record|item)s\b( total)?\)?$|^page \d+( of \d+)?( pages)?$|^end of (list|report)/i;
// "Plaintiff's Exhibits", "JOINT EXHIBITS (continued)"
const SECTION_PATTERN = /^(\S+ ){1,3}exhibits:?( \(.*\))?$/i;

export function isTotalRow({ cells }: SourceRow): boolean {
  return TOTAL_PATTERN.test(cells.find((cell) => cell !== '') ?? '');
}

/** One cell of text, where an exhibit could not stand alone. */
function isSectionRow({ cells, widestSpan = 1 }: SourceRow, columns: readonly ListColumn[]): boolean {
  const [text, ...otherCells] = listFilledCells(cells);
  if (text === undefined || otherCells.length > 0) return false;
  const field = columns[cells.indexOf(text)]?.field ?? null;
  if (field === 'title') return SECTION_PATTERN.test(text) || widestSpan >= Math.max(2, columns.length);
  const isKeyColumn = isNumberField(field) || field === 'batesStart';
  return !isKeyColumn || !(isNumberCell(text) || isBatesCell(text) || /^\S*\d\S*$/.test(text));
}

/** Rows that share one merged number cell are one exhibit. */
function joinMergedRows(rows: readonly SourceRow[], columns: readonly ListColumn[]): SourceRow[] {
  const joinedRows: SourceRow[] = [];
  for (const row of rows) {
    const { cells, mergedColumns = [] } = row;
    const previousRow = joinedRows.at(-1);
    const hasMergedNumber = mergedColumns.some(
      (index) => cells[index] && isNumberField(columns[index]?.field ?? null),
    );
    if (!previousRow || !hasMergedNumber) {
      joinedRows.push({ ...row, cells: [...cells] });
      continue;
    }
    cells.forEach((cell, index) => {
      const previousCell = previousRow.cells[index] ?? '';
      if (cell !== previousCell) previousRow.cells[index] = listFilledCells([previousCell, cell]).join('; ');
    });
  }
  return joinedRows;
}

function getCellCountError({ cells }: SourceRow, columnCount: number, rule: SourceTable['cellCountRule']) {
  if (rule && cells.slice(columnCount).some((cell) => cell !== '')) {
    return 'This row has more cells than the header. Put quotation marks around text that holds the separator.';
  }
  if (rule === 'exactlyHeader' && cells.length < columnCount) {
    return 'This row has fewer cells than the header, and spaces don’t show which is empty. Separate cells with tabs.';
  }
  return undefined;
}

/** Marks the rows under one header that are no exhibits or cannot be trusted. */
export function classifyRows(
  rows: readonly SourceRow[],
  columns: readonly ListColumn[],
  cellCountRule: SourceTable['cellCountRule'],
): ListRow[] {
  return joinMergedRows(rows, columns).map((row) => {
    const { rowNumber, cells } = row;
    if (isTotalRow(row)) return { rowNumber, cells, skipReason: 'A total or page footer.' };
    if (isSectionRow(row, columns)) {
      return {
        rowNumber,
        cells,
        skipReason: 'A heading or note.',
        sectionParty: getSectionParty(cells.join('')),
      };
    }
    return { rowNumber, cells, rejectReason: getCellCountError(row, columns.length, cellCountRule) };
  });
}
