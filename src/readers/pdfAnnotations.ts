import '../utils/polyfills';
import { PdfDict, type PDF, type PDFPage, type PdfObject } from '@libpdf/core';

/** The entries of the page's `Annots` array, most of them references that are not yet parsed. */
export function listAnnotationEntries(pdf: PDF, page: PDFPage): PdfObject[] {
  return page.dict.getArray('Annots', (reference) => pdf.getObject(reference))?.toArray() ?? [];
}

export function listAnnotations(pdf: PDF, page: PDFPage): PdfDict[] {
  return listAnnotationEntries(pdf, page)
    .map((entry) => (entry.type === 'ref' ? pdf.getObject(entry) : entry))
    .filter((annotation) => annotation instanceof PdfDict);
}
