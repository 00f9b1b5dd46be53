import '../../utils/polyfills';
import { PdfArray, PdfDict, PdfName, PdfNumber, PdfString, type PDF, type PdfRef } from '@libpdf/core';
import { createNumberArray, createRectangleArray, type Bounds } from './pdfObjects';

export interface Bookmark {
  title: string;
  page: PdfRef;
}

function createDestination(page: PdfRef): PdfArray {
  return PdfArray.of(page, PdfName.of('Fit'));
}

export function createPageLink(pdf: PDF, bounds: Bounds, destinationPage: PdfRef): PdfRef {
  return pdf.createDict({
    Type: PdfName.of('Annot'),
    Subtype: PdfName.of('Link'),
    Rect: createRectangleArray(bounds),
    Border: createNumberArray([0, 0, 0]),
    Dest: createDestination(destinationPage),
  });
}

/** Writes a flat outline, which is a doubly linked list. The library has no outline API. */
export function setBookmarks(pdf: PDF, bookmarks: readonly Bookmark[]): void {
  const outline = PdfDict.of({ Type: PdfName.of('Outlines'), Count: PdfNumber.of(bookmarks.length) });
  const outlineReference = pdf.register(outline);
  let previous: { item: PdfDict; reference: PdfRef } | undefined;

  for (const { title, page } of bookmarks) {
    const item = PdfDict.of({
      Title: PdfString.fromString(title.replace(/\s+/g, ' ')),
      Parent: outlineReference,
      Dest: createDestination(page),
    });
    const reference = pdf.register(item);
    if (previous) {
      item.set('Prev', previous.reference);
      previous.item.set('Next', reference);
    } else {
      outline.set('First', reference);
    }
    outline.set('Last', reference);
    previous = { item, reference };
  }
  pdf.getCatalog().set('Outlines', outlineReference);
  pdf.getCatalog().set('PageMode', PdfName.of('UseOutlines'));
}

/** Makes a viewer's page numbers match the printed ones: i, ii for the cover and index, then 1, 2. */
export function setPageLabels(pdf: PDF, frontPageCount: number): void {
  const ranges = PdfArray.of(
    PdfNumber.of(0),
    PdfDict.of({ S: PdfName.of('r') }),
    PdfNumber.of(frontPageCount),
    PdfDict.of({ S: PdfName.of('D') }),
  );
  pdf.getCatalog().set('PageLabels', PdfDict.of({ Nums: ranges }));
}
