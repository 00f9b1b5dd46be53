import type { Matrix, PdfDict, PdfObject } from '@libpdf/core';
import type { Bounds } from '../pdfObjects';

export interface PageContent {
  contents: PdfObject[];
  /** Not shared with another page, and neither is its `Font` entry, so that stamps can add their fonts. */
  resources: PdfDict;
}

/** One page of an exhibit's file. Its objects already belong to the output document. */
export interface SourcePage extends PageContent {
  /** The visible area, in the coordinates of `contents`. */
  bounds: Bounds;
  /** Turns `contents` upright and converts its units to points. */
  orientation: Matrix;
  transparencyGroup?: PdfObject;
  /** Annotations that could not be flattened, in the coordinates of `contents`. */
  annotations: PdfDict[];
}
