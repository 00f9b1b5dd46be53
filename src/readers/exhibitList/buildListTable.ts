import { MAX_LIST_ROWS } from '../../constants/exhibitList';
import { getSectionParty } from '../../rules/importing/listNumbers';
import type { ListColumn, ListRow, ListTable } from '../../types/exhibitList';
import type { ReportProgress } from '../../types/progress';
import { mapWithProgress } from '../../utils/progress';
import { classifyRows, isTotalRow } from './classifyRows';
import { findHeader, readLaterHeader, type Header } from './findHeader';
import { guessColumns } from './guessColumns';
import { createUnmappedColumn, normalizeHeading } from './headings';
import {
  assertColumnLimit,
  cleanRows,
  createRowLimitError,
  listFilledCells,
  type SourceRow,
  type SourceTable,
} from './sourceTable';

/** The rows under one header and under each repeat of it. */
interface Block {
  columns: ListColumn[];
  rows: SourceRow[];
}

function getHeaderKey(columns: readonly ListColumn[]): string {
  return columns
    .map(({ heading }) => normalizeHeading(heading))
    .join('|')
    .replace(/\|+$/, '');
}

async function splitIntoBlocks(
  rows: readonly SourceRow[],
  firstHeader: Header | null,
  reportProgress: ReportProgress,
): Promise<Block[]> {
  const headers = await mapWithProgress(rows, (_row, index) => readLaterHeader(rows, index), reportProgress);
  let block: Block = { columns: firstHeader?.columns ?? [], rows: [] };
  const blocksByHeader = new Map([[getHeaderKey(block.columns), block]]);
  let nextIndex = firstHeader?.endIndex ?? 0;
  rows.forEach((row, index) => {
    if (index < nextIndex) return;
    const header = headers[index];
    if (!header) return void block.rows.push(row);
    const headerKey = getHeaderKey(header.columns);
    block = blocksByHeader.get(headerKey) ?? { columns: header.columns, rows: [] };
    blocksByHeader.set(headerKey, block);
    nextIndex = header.endIndex;
  });
  return [...blocksByHeader.values()];
}

function guessBlockColumns({ columns, rows }: Block, { cellCountRule }: SourceTable): ListColumn[] {
  const widestRowLength = rows.reduce((length, { cells }) => Math.max(length, cells.length), columns.length);
  const columnCount = cellCountRule && columns.length > 0 ? columns.length : widestRowLength;
  assertColumnLimit(columnCount);
  const dataRows = rows.filter((row) => listFilledCells(row.cells).length > 1 && !isTotalRow(row));
  return guessColumns(
    Array.from({ length: columnCount }, (_, index) => columns[index] ?? createUnmappedColumn('')),
    dataRows.length > 0 ? dataRows : rows,
  );
}

/** Returns the index in `tableColumns` of each of `blockColumns`, appending those that it lacks. */
function mergeColumns(tableColumns: ListColumn[], blockColumns: readonly ListColumn[]): number[] {
  const indexes: number[] = [];
  for (const column of blockColumns) {
    const existingIndex = tableColumns.findIndex(
      ({ heading, field }, index) =>
        heading === column.heading && field === column.field && !indexes.includes(index),
    );
    indexes.push(existingIndex >= 0 ? existingIndex : tableColumns.push(column) - 1);
  }
  assertColumnLimit(tableColumns.length);
  return indexes;
}

function moveCells(
  cells: readonly string[],
  targetIndexes: readonly number[],
  columnCount: number,
): string[] {
  const movedCells = new Array<string>(columnCount).fill('');
  targetIndexes.forEach((targetIndex, index) => (movedCells[targetIndex] = cells[index] ?? ''));
  return movedCells;
}

/** The text above the header and its repeats count as a section only in a list that goes on to another party. */
function assignSectionParties(rows: ListRow[], caption: string | undefined): void {
  const captionParty = getSectionParty(caption);
  const hasOtherParty = rows.some(({ sectionParty }) => sectionParty && sectionParty !== captionParty);
  let party = captionParty;
  for (const row of rows) {
    party = row.sectionParty ?? party;
    row.sectionParty = hasOtherParty ? party : null;
  }
}

/** Finds the header, guesses the columns, and accounts for every row that is not empty or a header. */
export async function buildListTable(
  source: SourceTable,
  reportProgress: ReportProgress,
): Promise<ListTable> {
  const sourceRows = cleanRows(source.rows);
  const header = findHeader(sourceRows);
  const columns: ListColumn[] = [];
  const rows: ListRow[] = sourceRows
    .slice(0, header?.startIndex ?? 0)
    .map(({ rowNumber, cells }) => ({ rowNumber, cells, skipReason: 'Above the header.' }));

  for (const block of await splitIntoBlocks(sourceRows, header, reportProgress)) {
    const blockColumns = guessBlockColumns(block, source);
    const targetIndexes = mergeColumns(columns, blockColumns);
    for (const row of classifyRows(block.rows, blockColumns, source.cellCountRule)) {
      const isOmitted = row.skipReason ?? row.rejectReason;
      rows.push(isOmitted ? row : { ...row, cells: moveCells(row.cells, targetIndexes, columns.length) });
    }
  }
  if (rows.filter(({ skipReason }) => !skipReason).length > MAX_LIST_ROWS) throw createRowLimitError();

  rows.sort((first, second) => first.rowNumber - second.rowNumber);
  assignSectionParties(rows, sourceRows[(header?.startIndex ?? 0) - 1]?.cells.join('') ?? source.caption);
  return { name: source.name, columns, rows };
}
