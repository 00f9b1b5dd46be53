import '../../../utils/polyfills';
import { PDF, PdfArray, PdfDict, PdfName } from '@libpdf/core';
import { listAnnotationEntries, listAnnotations } from '../../pdfAnnotations';

/** A page with more annotations is a word index made of links, which is slow to parse and is never cited. */
const MAX_ANNOTATION_COUNT = 150;

/**
 * Some reporters' programs print page or line numbers in Watermark annotations, so that copying testimony
 * leaves them out. pdf.js extracts no text from annotations, so this moves them into the page content.
 */
export async function flattenWatermarks(bytes: Uint8Array): Promise<Uint8Array> {
  const pdf = await PDF.load(bytes);

  for (const page of pdf.getPages()) {
    if (listAnnotationEntries(pdf, page).length > MAX_ANNOTATION_COUNT) continue;
    const watermarks = listAnnotations(pdf, page).filter(
      (annotation) => annotation.getName('Subtype')?.value === 'Watermark',
    );
    // The library flattens a Stamp but not a Watermark. Pages can share one, so each gets a copy.
    const stamps = watermarks.map(
      (watermark) => new PdfDict([...watermark, ['Subtype', PdfName.of('Stamp')]]),
    );
    page.dict.set('Annots', new PdfArray(stamps));
    page.flattenAnnotations();
  }
  return pdf.save({ incremental: true });
}
