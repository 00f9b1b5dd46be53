import '../../../utils/polyfills';
import { Matrix, PdfDict, type PDF, type PDFImage } from '@libpdf/core';
import { detectFileFormat } from '../../../readers/attachments/fileFormat';
import { removeJpegMetadata } from '../../imageMetadata';
import { getContentStream, createNumberArray } from '../pdfObjects';
import { embedPng } from './pngImage';
import type { SourcePage } from './sourcePage';

/** By EXIF orientation. 2, 4, 5 and 7 are mirrored. */
const ORIENTATION_MATRICES: Record<number, Matrix> = {
  2: new Matrix(-1, 0, 0, 1, 0, 0),
  3: new Matrix(-1, 0, 0, -1, 0, 0),
  4: new Matrix(1, 0, 0, -1, 0, 0),
  5: new Matrix(0, -1, -1, 0, 0, 0),
  6: new Matrix(0, -1, 1, 0, 0, 0),
  7: new Matrix(0, 1, 1, 0, 0, 0),
  8: new Matrix(0, 1, -1, 0, 0, 0),
};

function embedJpeg(pdf: PDF, bytes: Uint8Array): PDFImage {
  const image = pdf.embedJpeg(removeJpegMetadata(bytes));
  const stream = pdf.getObject(image.ref);
  // A CMYK JPEG stores inverted values, which would print as a negative.
  if (stream instanceof PdfDict && stream.getName('ColorSpace')?.value === 'DeviceCMYK') {
    stream.set('Decode', createNumberArray([1, 0, 1, 0, 1, 0, 1, 0]));
  }
  return image;
}

/** Imports a JPEG or a PNG at one point a pixel. */
export async function importImagePage(target: PDF, bytes: Uint8Array): Promise<SourcePage> {
  const { readJpegOrientation } = await import('../../../readers/attachments/exifLibrary');
  const isJpeg = detectFileFormat(bytes, '') === 'jpg';
  const image = isJpeg ? embedJpeg(target, bytes) : embedPng(target, bytes);
  const exifOrientation = isJpeg ? readJpegOrientation(bytes) : 1;
  const { width, height } = image;
  return {
    contents: [getContentStream(target, `${width} 0 0 ${height} 0 0 cm /Image Do`)],
    resources: PdfDict.of({ XObject: PdfDict.of({ Image: image.ref }) }),
    bounds: { x: 0, y: 0, width, height },
    orientation: ORIENTATION_MATRICES[exifOrientation] ?? Matrix.identity(),
    annotations: [],
  };
}
