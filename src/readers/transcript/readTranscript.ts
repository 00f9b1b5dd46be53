import '../../utils/polyfills';
import { ensureString } from 'ensure-string';
import type { PickedFile } from '../../types/files';
import type { ReportProgress } from '../../types/progress';
import type { ParsedTranscript } from '../../types/transcript';
import { toBinaryString } from '../../utils/bytes';
import { UserError } from '../../utils/errors';
import { formatCount, isBlank } from '../../utils/text';
import type { Sheet } from './lines/rows';
import { parseSheets } from './parseSheets';
import { readPdfSheets } from './pdf/pdfSheets';
import { REFUSALS } from './refusals';
import { readTextSheets } from './textSheets';

const MAX_PDF_MEGABYTES = 200;
const MAX_TEXT_MEGABYTES = 20;
const HEADER_BYTE_COUNT = 1024;
// Rich Text, a zip such as .docx, or the control characters of any other binary file
const NOT_PLAIN_TEXT = /^\{\\rtf|^PK\u0003|(?:[\u0000-\u0008][^\u0000-\u0008]*){16}/;
/** A filing stamp and a Bates number are text even on a scanned page. */
const MAX_SCANNED_ROW_COUNT = 3;
const MAX_SCANNED_FRACTION = 0.8;

function isScanned(sheet: Sheet): boolean {
  const printedRows = sheet.flatMap((column) => column.filter(Boolean));
  return printedRows.length <= MAX_SCANNED_ROW_COUNT && !printedRows.some((row) => /^[ ·]*1[ ·]/.test(row));
}

async function readPdfTranscript(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<ParsedTranscript> {
  const sheets = await readPdfSheets(bytes, reportProgress);
  const scannedCount = sheets.filter(isScanned).length;
  if (scannedCount >= sheets.length * MAX_SCANNED_FRACTION) throw new UserError(REFUSALS.scan);

  const transcript = await parseSheets(sheets, () => reportProgress(1, 1));
  if (scannedCount === 0) return transcript;
  const warning = `Left out: ${formatCount(scannedCount, 'page')} of the PDF with no readable text.`;
  return { ...transcript, warnings: [warning, ...transcript.warnings] };
}

function readTextTranscript(bytes: Uint8Array, reportProgress: ReportProgress): Promise<ParsedTranscript> {
  const text = ensureString(bytes);
  if (isBlank(text)) throw new UserError(REFUSALS.empty);
  if (NOT_PLAIN_TEXT.test(text.slice(0, HEADER_BYTE_COUNT))) throw new UserError(REFUSALS.unknownFormat);
  return parseSheets(readTextSheets(text), reportProgress);
}

/** Reads a text file, a .ptf or a PDF. Rejects with a `UserError` that names the cause when it cannot be cited. */
export async function readTranscript(
  file: PickedFile,
  reportProgress: ReportProgress,
): Promise<ParsedTranscript> {
  if (/\.ptx$/i.test(file.name)) throw new UserError(REFUSALS.ptx);
  const header = await file.readBytes(0, Math.min(file.byteSize, HEADER_BYTE_COUNT));
  const isPdf = toBinaryString(header).includes('%PDF-');
  const maxMegabytes = isPdf ? MAX_PDF_MEGABYTES : MAX_TEXT_MEGABYTES;
  if (file.byteSize > maxMegabytes * 1024 * 1024) {
    throw new UserError(`This file is larger than ${maxMegabytes} MB. Import each volume as its own file.`);
  }
  const bytes = await file.readBytes();
  return isPdf ? readPdfTranscript(bytes, reportProgress) : readTextTranscript(bytes, reportProgress);
}
