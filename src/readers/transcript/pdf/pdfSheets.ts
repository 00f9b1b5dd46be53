import '../../../utils/polyfills';
import type { PDFDocumentProxy } from 'unpdf/pdfjs';
import type { ReportProgress } from '../../../types/progress';
import { UserError } from '../../../utils/errors';
import type { Sheet } from '../lines/rows';
import { REFUSALS } from '../refusals';
import { toSheetText, type PdfTextItem, type SheetText } from './fragments';
import { layOutSheet } from './layOutSheet';

const MAX_SHEET_COUNT = 5000;

function throwRefusal(error: unknown): never {
  const needsPassword = error instanceof Error && error.name === 'PasswordException';
  throw new UserError(needsPassword ? REFUSALS.password : REFUSALS.damagedPdf, { cause: error });
}

async function readSheetText(document: PDFDocumentProxy, pageNumber: number): Promise<SheetText> {
  const page = await document.getPage(pageNumber);
  const textItems: PdfTextItem[] = [];
  for (const item of (await page.getTextContent()).items) {
    if ('str' in item && item.str !== '' && item.str !== ' ' && item.str !== '·') textItems.push(item);
  }
  return toSheetText(textItems, page.view);
}

async function openDocument(bytes: Uint8Array): Promise<PDFDocumentProxy> {
  // Loaded here, so that importing a text file does not pay for pdf.js.
  const { getDocumentProxy } = await import('unpdf');
  // pdf.js detaches the buffer that it is given, and logs to the console unless `verbosity` is 0.
  return getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
}

/** Samples a page past the cover and before the word index. */
async function hasWatermarks(document: PDFDocumentProxy): Promise<boolean> {
  const page = await document.getPage(Math.min(document.numPages, Math.ceil(document.numPages / 4) + 1));
  const annotations: { subtype?: string }[] = await page.getAnnotations();
  return annotations.some(({ subtype }) => subtype === 'Watermark');
}

async function openWithAllText(bytes: Uint8Array): Promise<PDFDocumentProxy> {
  const document = await openDocument(bytes);
  if (!(await hasWatermarks(document))) return document;
  await document.loadingTask.destroy();
  const { flattenWatermarks } = await import('../../pdfChunk');
  return openDocument(await flattenWatermarks(bytes));
}

export async function readPdfSheets(bytes: Uint8Array, reportProgress: ReportProgress): Promise<Sheet[]> {
  const document = await openWithAllText(bytes).catch(throwRefusal);
  try {
    if (document.numPages > MAX_SHEET_COUNT) {
      throw new UserError(
        `This PDF has more than ${MAX_SHEET_COUNT} pages. Import each volume as its own file.`,
      );
    }
    const sheets: Sheet[] = [];
    let previousGutters: number[] = [];
    for (let index = 0; index < document.numPages; index += 1) {
      await reportProgress(index, document.numPages);
      const sheetText = await readSheetText(document, index + 1).catch(throwRefusal);
      const { sheet, gutters } = layOutSheet(sheetText, previousGutters);
      sheets.push(sheet);
      previousGutters = gutters;
    }
    return sheets;
  } finally {
    await document.loadingTask.destroy();
  }
}
