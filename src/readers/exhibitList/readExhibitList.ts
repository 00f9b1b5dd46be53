import '../../utils/polyfills';
import { ensureString } from 'ensure-string';
import { MAX_LIST_BYTES } from '../../constants/exhibitList';
import { isNumberField } from '../../rules/importing/listColumns';
import type { ListTable } from '../../types/exhibitList';
import type { PickedFile } from '../../types/files';
import type { ReportProgress } from '../../types/progress';
import { toBinaryString } from '../../utils/bytes';
import { formatByteSize } from '../../utils/byteSize';
import { UserError } from '../../utils/errors';
import { getStageProgress, scaleProgress } from '../../utils/progress';
import { buildListTable } from './buildListTable';
import { readDelimitedText } from './delimitedText';
import type { SourceTable } from './sourceTable';
import { readWordTables } from './wordTables';
import { readWorkbook } from './workbook';

/** The part of the progress bar that reading the cells takes. Finding the tables in them takes the rest. */
const READ_FRACTION = 0.7;
const ZIP_SIGNATURE = 'PK\x03\x04';
const LEGACY_OFFICE_SIGNATURE = '\xd0\xcf\x11\xe0';

function assertSizeLimit(size: number): void {
  if (size > MAX_LIST_BYTES) {
    throw new UserError(
      `This list is over the limit of ${formatByteSize(MAX_LIST_BYTES)}. Split it and import each part.`,
    );
  }
}

/** Goes by content, because programs save CSV and HTML under the name .xls. */
async function readSourceTables(bytes: Uint8Array, reportProgress: ReportProgress): Promise<SourceTable[]> {
  const signature = toBinaryString(bytes.subarray(0, 4));
  if (signature === ZIP_SIGNATURE)
    return (await readWordTables(bytes, reportProgress)) ?? readWorkbook(bytes);
  if (signature === LEGACY_OFFICE_SIGNATURE) return readWorkbook(bytes);
  if (signature === '%PDF') {
    throw new UserError(
      'A PDF can’t be imported as a list. Use the Excel or Word original, or paste its rows.',
    );
  }

  const text = ensureString(bytes);
  if (/^\s*<(\?xml|!doctype|html|table)/i.test(text)) return readWorkbook(bytes);
  if (text.startsWith('{\\rtf'))
    throw new UserError('An RTF file can’t be imported. Save it as .docx and try again.');
  if (text.includes('\0')) {
    throw new UserError(
      'This file holds binary data, and isn’t a spreadsheet or a Word table. Save the list as .xlsx or as CSV UTF-8.',
    );
  }
  return [readDelimitedText(text)];
}

function countExhibitRows({ rows }: ListTable): number {
  return rows.filter(({ skipReason }) => !skipReason).length;
}

/** A sheet of exhibits names more of an exhibit's fields than a cover sheet, a key or a witness list does. */
function scoreTable(table: ListTable): number {
  if (countExhibitRows(table) === 0) return -1;
  const mappedColumns = table.columns.filter(({ field, heading }) => field !== null && heading !== '');
  const keyFieldCount = [
    mappedColumns.some(({ field }) => isNumberField(field)),
    mappedColumns.some(({ field }) => field === 'title'),
    mappedColumns.some(({ field, heading }) => isNumberField(field) && /ex/i.test(heading)),
  ].filter(Boolean).length;
  return keyFieldCount * 3 + new Set(mappedColumns.map(({ field }) => field)).size;
}

function rankTables(tables: readonly ListTable[]): [ListTable, ...ListTable[]] {
  const [bestTable, ...otherTables] = [...tables].sort(
    (first, second) => scoreTable(second) - scoreTable(first),
  );
  if (!bestTable || countExhibitRows(bestTable) === 0) {
    throw new UserError(
      bestTable?.rows.length
        ? 'No exhibit list was found. It needs a header row with columns such as Ex. No. and Description, and rows under it.'
        : 'This list is empty: it has no rows of exhibits.',
    );
  }
  return [bestTable, ...otherTables.filter((table) => countExhibitRows(table) > 0)];
}

/** Reads a file or pasted text. Resolves to its sheets or tables, the likeliest exhibit list first. */
export async function readExhibitList(
  source: PickedFile | string,
  reportProgress: ReportProgress,
): Promise<[ListTable, ...ListTable[]]> {
  const isPasted = typeof source === 'string';
  assertSizeLimit(isPasted ? source.length : source.byteSize);
  const sourceTables = isPasted
    ? [readDelimitedText(source)]
    : await readSourceTables(await source.readBytes(), scaleProgress(reportProgress, 0, READ_FRACTION));

  const reportTableProgress = scaleProgress(reportProgress, READ_FRACTION, 1);
  const tables: ListTable[] = [];
  for (const [index, sourceTable] of sourceTables.entries()) {
    await reportTableProgress(index, sourceTables.length);
    tables.push(
      await buildListTable(sourceTable, getStageProgress(reportTableProgress, index, sourceTables.length)),
    );
  }
  return rankTables(tables);
}
