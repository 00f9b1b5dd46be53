import '../../utils/polyfills';
import { read, SSF, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { UserError } from '../../utils/errors';
import {
  assertColumnLimit,
  createRowLimitError,
  MAX_SOURCE_ROWS,
  type SourceRow,
  type SourceTable,
} from './sourceTable';

/** Parsing stops at `MAX_SOURCE_ROWS`. Text within this many rows of that cut means that the list goes on. */
const ROW_LIMIT_MARGIN = 50;

function parseWorkbook(bytes: Uint8Array): WorkBook {
  try {
    // `raw` stops SheetJS from guessing at dates in the HTML tables that some programs save as .xls.
    return read(bytes, {
      dense: true,
      raw: true,
      cellNF: true,
      cellFormula: false,
      cellHTML: false,
      sheetRows: MAX_SOURCE_ROWS,
    });
  } catch (error) {
    const isEncrypted = error instanceof Error && /password|encrypt/i.test(error.message);
    throw new UserError(
      isEncrypted
        ? 'This file needs a password. Save a copy without the password and import that.'
        : 'This file is damaged or isn’t a spreadsheet. Save the list as .xlsx, .csv or .docx and try again.',
      { cause: error },
    );
  }
}

/** Returns the text that Excel displays, except that a whole date is ISO, which has no day and month order. */
function formatCell(cell: CellObject | undefined, date1904: boolean): string {
  if (cell?.v === undefined) return '';
  const numberFormat = String(cell.z ?? 'General');
  // General shows a long number, such as a Bates number with no prefix, as 1.23457E+11.
  if (cell.t === 'n' && numberFormat === 'General' && Number.isInteger(cell.v)) return String(cell.v);
  const showsDay = cell.t === 'n' && SSF.is_date(numberFormat) && /d/i.test(numberFormat);
  return showsDay ? SSF.format('yyyy-mm-dd', cell.v, { date1904 }) : (cell.w ?? String(cell.v));
}

function fillMergedCells(rows: SourceRow[], sheet: WorkSheet): void {
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const firstRow = rows[start.r];
    if (!firstRow) continue;
    firstRow.widestSpan = Math.max(firstRow.widestSpan ?? 1, end.c - start.c + 1);
    const text = firstRow.cells[start.c] ?? '';
    for (const row of rows.slice(start.r + 1, end.r + 1)) {
      while (row.cells.length < start.c) row.cells.push('');
      row.cells[start.c] = text;
      row.mergedColumns = [...(row.mergedColumns ?? []), start.c];
    }
  }
}

function readSheetRows(sheet: WorkSheet, date1904: boolean): SourceRow[] {
  const rows = Array.from(sheet['!data'] ?? [], (cells: CellObject[] | undefined = [], index) => {
    assertColumnLimit(cells.length);
    return { rowNumber: index + 1, cells: Array.from(cells, (cell) => formatCell(cell, date1904)) };
  });
  const hasTextAtCut = rows
    .slice(MAX_SOURCE_ROWS - ROW_LIMIT_MARGIN)
    .some(({ cells }) => cells.some(Boolean));
  if (hasTextAtCut) throw createRowLimitError();
  fillMergedCells(rows, sheet);
  return rows;
}

/** Reads the sheets of an xlsx, xls or ods file, except hidden ones. */
export function readWorkbook(bytes: Uint8Array): SourceTable[] {
  const { SheetNames: names, Sheets: sheets, Workbook: properties } = parseWorkbook(bytes);
  return names.flatMap((name, index) => {
    const sheet = sheets[name];
    if (!sheet || properties?.Sheets?.[index]?.Hidden) return [];
    return { name, rows: readSheetRows(sheet, properties?.WBProps?.date1904 ?? false) };
  });
}
