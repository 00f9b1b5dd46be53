import '../../../utils/polyfills';
import { Matrix, PDF, type PDFPage } from '@libpdf/core';
import { importAnnotations } from './annotations';
import { generateFieldAppearances } from './formFields';
import { importLayerVisibility } from './layers';
import { createObjectImporter, type ObjectImporter } from './objectImporter';
import { importPageContent } from './pageContent';
import type { SourcePage } from './sourcePage';

/** A page's `Rotate` entry turns it clockwise. */
const ROTATION_MATRICES = {
  0: Matrix.identity(),
  90: new Matrix(0, -1, 1, 0, 0, 0),
  180: new Matrix(-1, 0, 0, -1, 0, 0),
  270: new Matrix(0, 1, -1, 0, 0, 0),
};

interface PdfImportOptions {
  /** The font for form values that a standard font cannot draw. */
  fontFile: Uint8Array;
  beforePage: () => Promise<void>;
}

function importPage(importer: ObjectImporter, page: PDFPage): SourcePage {
  const { appearances, viewerDrawnAnnotations } = importAnnotations(importer, page);
  const pointsPerUnit = page.dict.getNumber('UserUnit', importer.resolve)?.value || 1;
  const transparencyGroup = page.dict.get('Group');
  return {
    ...importPageContent(importer, page, appearances),
    bounds: page.getCropBox(),
    orientation: ROTATION_MATRICES[page.rotation].scale(pointsPerUnit, pointsPerUnit),
    transparencyGroup: transparencyGroup && importer.importObject(transparencyGroup),
    annotations: viewerDrawnAnnotations,
  };
}

/** Rejects when the file cannot be read in full. */
export async function importPdfPages(
  target: PDF,
  bytes: Uint8Array,
  { fontFile, beforePage }: PdfImportOptions,
): Promise<SourcePage[]> {
  const source = await PDF.load(bytes);
  // The library loads such a file without an error, and its pages come out blank.
  if (!source.isAuthenticated) throw new Error('The PDF needs a user password.');
  if (source.getPageCount() === 0) throw new Error('The PDF has no readable page.');

  const importer = createObjectImporter(source, target);
  generateFieldAppearances(source, fontFile);
  importLayerVisibility(importer);
  const pages: SourcePage[] = [];
  for (const page of source.getPages()) {
    await beforePage();
    pages.push(importPage(importer, page));
  }
  return pages;
}
