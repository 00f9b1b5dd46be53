import '../../../utils/polyfills';
import {
  PdfArray,
  PdfDict,
  PDFImage,
  PdfName,
  PdfNumber,
  PdfString,
  type PDF,
  type PdfObject,
} from '@libpdf/core';
import { canEmbedPng, readPngStructure, type PngStructure } from '../../../readers/attachments/pngStructure';
import { concatenateBytes } from '../../../utils/bytes';

/** Each row starts with its own PNG filter type. */
const PNG_PREDICTOR = 15;

function joinChunks({ chunks }: PngStructure, chunkType: string): Uint8Array {
  return concatenateBytes(chunks.filter(({ type }) => type === chunkType).map(({ data }) => data));
}

function createColorSpace(png: PngStructure): PdfObject {
  if (!png.hasPalette) return PdfName.of(png.hasColor ? 'DeviceRGB' : 'DeviceGray');
  const palette = joinChunks(png, 'PLTE');
  const highestIndex = PdfNumber.of(palette.length / 3 - 1);
  return PdfArray.of(
    PdfName.of('Indexed'),
    PdfName.of('DeviceRGB'),
    highestIndex,
    PdfString.fromBytes(palette),
  );
}

/** PDF's Flate filter reads PNG rows, so the data of an opaque image is copied as it is. */
export function embedPng(pdf: PDF, bytes: Uint8Array): PDFImage {
  const png = readPngStructure(bytes);
  if (!canEmbedPng(png))
    throw new Error(
      `A PNG with bitDepth ${png.bitDepth} and isInterlaced ${png.isInterlaced} needs a rendition.`,
    );
  if (png.hasTransparency) return pdf.embedPng(bytes);

  const dictionary = {
    Subtype: PdfName.of('Image'),
    Width: PdfNumber.of(png.width),
    Height: PdfNumber.of(png.height),
    BitsPerComponent: PdfNumber.of(png.bitDepth),
    ColorSpace: createColorSpace(png),
    Filter: PdfName.FlateDecode,
    DecodeParms: PdfDict.of({
      Predictor: PdfNumber.of(PNG_PREDICTOR),
      Colors: PdfNumber.of(png.hasColor && !png.hasPalette ? 3 : 1),
      BitsPerComponent: PdfNumber.of(png.bitDepth),
      Columns: PdfNumber.of(png.width),
    }),
  };
  return new PDFImage(pdf.createStream(dictionary, joinChunks(png, 'IDAT')), png.width, png.height);
}
