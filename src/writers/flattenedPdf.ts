import '../utils/polyfills';
import { Matrix, PDF, type PdfDict } from '@libpdf/core';
import { concatenateBytes } from '../utils/bytes';
import { ignoreProgress } from '../utils/progress';
import {
  formatOperands,
  getContentStream,
  readNumbers,
  transformRectangle,
  type ResolveReference,
} from './binder/pdfObjects';
import { importPdfPages } from './binder/sources/pdfSource';
import { addPageForSource, appendSourceContent, getUprightBounds } from './binder/sources/placeSource';
import { serializePdf } from './pdf/serializePdf';

/** By the number of colour components. */
const FILL_COLOR_OPERATORS: Record<number, string> = { 1: 'g', 3: 'rg', 4: 'k' };

/** An opaque box can cover text, so it is drawn even when its annotation has no appearance stream. */
function formatOpaqueBox(pdf: PDF, annotation: PdfDict): string {
  const resolve: ResolveReference = (reference) => pdf.getObject(reference);
  const readArray = (key: string) => readNumbers(annotation.getArray(key, resolve), resolve);
  const color = readArray('IC');
  const colorOperator = FILL_COLOR_OPERATORS[color.length];
  const opacity = annotation.getNumber('CA', resolve)?.value ?? 1;
  if (annotation.getName('Subtype', resolve)?.value !== 'Square' || !colorOperator || opacity < 1) return '';
  const { x, y, width, height } = transformRectangle(readArray('Rect'), Matrix.identity());
  return `\n${formatOperands(color)} ${colorOperator} ${formatOperands([x, y, width, height])} re f`;
}

/**
 * Returns a copy that holds only what the pages show, with the annotations in the page content. Document
 * properties, comments, bookmarks and embedded files are not copied. `fontFile` draws form values.
 */
export async function flattenPdf(
  bytes: Uint8Array,
  fontFile: Uint8Array,
  reportProgress = ignoreProgress,
): Promise<Uint8Array> {
  const pdf = PDF.create();
  for (const source of await importPdfPages(pdf, bytes, { fontFile, beforePage: reportProgress })) {
    const { x, y, width, height } = getUprightBounds(source);
    const page = addPageForSource(pdf, source, { width, height });
    appendSourceContent(pdf, page, source, source.orientation.multiply(Matrix.translate(-x, -y)));
    const boxOperators = source.annotations.map((annotation) => formatOpaqueBox(pdf, annotation)).join('');
    if (boxOperators !== '') page.dict.getArray('Contents')?.push(getContentStream(pdf, boxOperators));
  }
  return concatenateBytes(await serializePdf(pdf, { title: '', compressesStreams: false, reportProgress }));
}
