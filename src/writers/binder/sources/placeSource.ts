import '../../../utils/polyfills';
import { PdfArray, type Matrix, type PDF, type PDFPage } from '@libpdf/core';
import type { Size } from '../../../types/geometry';
import { formatOperands, getContentStream, transformRectangle, type Bounds } from '../pdfObjects';
import { transformAnnotation } from './annotations';
import type { SourcePage } from './sourcePage';

/** Spare saved states, for content that restores more states than it saves. */
const SAVED_STATE_COUNT = 4;

export function getUprightBounds({ bounds: { x, y, width, height }, orientation }: SourcePage): Bounds {
  return transformRectangle([x, y, x + width, y + height], orientation);
}

/** Adds an empty page that has the resources of `source`. */
export function addPageForSource(pdf: PDF, source: SourcePage, pageSize: Size): PDFPage {
  const page = pdf.addPage(pageSize);
  page.dict.set('Resources', source.resources);
  if (source.transparencyGroup) page.dict.set('Group', source.transparencyGroup);
  return page;
}

/** Draws `source` after the page's own content, and moves its annotations, in place, by the same `matrix`. */
export function appendSourceContent(pdf: PDF, page: PDFPage, source: SourcePage, matrix: Matrix): void {
  const { x, y, width, height } = source.bounds;
  const clipOperators = `${formatOperands([x, y, width, height])} re W n`;
  const placement = `\n${formatOperands(matrix.toArray())} cm ${clipOperators}\n${'q\n'.repeat(SAVED_STATE_COUNT)}`;
  const contents = [
    page.dict.get('Contents'),
    getContentStream(pdf, placement),
    ...source.contents,
    getContentStream(pdf, '\nQ'.repeat(SAVED_STATE_COUNT)),
  ];
  page.dict.set('Contents', new PdfArray(contents.filter((stream) => stream !== undefined)));

  for (const annotation of source.annotations) {
    transformAnnotation(annotation, matrix, (reference) => pdf.getObject(reference));
  }
  if (source.annotations.length > 0) {
    page.dict.set('Annots', new PdfArray(source.annotations.map((annotation) => pdf.register(annotation))));
  }
}
