import { fromHex } from '@exodus/bytes/hex.js';
import { detectFileFormat } from '../readers/attachments/fileFormat';
import { isImageTruncated } from '../readers/attachments/imageStructure';
import { listJpegSegments, type JpegSegment } from '../readers/attachments/jpegStructure';
import { PNG_SIGNATURE_LENGTH, readPngStructure } from '../readers/attachments/pngStructure';
import { concatenateBytes, countBytes, toBinaryString } from '../utils/bytes';

/** APP0 to APP15 and the comment. */
const FIRST_APPLICATION_MARKER = 0xe0;
/** The application segments that a decoder needs for the colours, by the identifier at their start. */
const COLOR_SEGMENT_PATTERN = /^(JFIF|ICC_PROFILE|Adobe)/;
const IMAGE_CHUNK_TYPES = new Set('IHDR PLTE IDAT IEND tRNS gAMA cHRM sRGB iCCP cICP sBIT pHYs'.split(' '));

function isImageSegment({ marker, bytes }: JpegSegment): boolean {
  return (
    marker < FIRST_APPLICATION_MARKER || COLOR_SEGMENT_PATTERN.test(toBinaryString(bytes.subarray(4, 16)))
  );
}

/** An APP1 segment: the EXIF and big-endian TIFF headers, then a directory whose one tag is Orientation. */
function createOrientationSegment(orientation: number): Uint8Array {
  const headers = 'ffe10022' + '457869660000' + '4d4d002a00000008';
  return fromHex(`${headers}0001` + `0112000300000001000${orientation}0000` + '00000000');
}

/**
 * Removes the location, camera data, comments, thumbnail (which can show the photo before it was cropped)
 * and whatever follows the image, such as a motion photo's video. The pixels are not decoded.
 */
export function removeJpegMetadata(bytes: Uint8Array, orientation = 1): Uint8Array {
  const segments = listJpegSegments(bytes).filter(isImageSegment);
  const parts = segments.map((segment) => segment.bytes);
  if (countBytes(parts) === bytes.length) return bytes;
  if (orientation > 1 && orientation <= 8) {
    const exifIndex = segments[1]?.marker === FIRST_APPLICATION_MARKER ? 2 : 1;
    parts.splice(exifIndex, 0, createOrientationSegment(orientation));
  }
  return concatenateBytes(parts);
}

function removePngMetadata(bytes: Uint8Array): Uint8Array {
  const chunks = readPngStructure(bytes).chunks.filter(({ type }) => IMAGE_CHUNK_TYPES.has(type));
  return concatenateBytes([bytes.subarray(0, PNG_SIGNATURE_LENGTH), ...chunks.map((chunk) => chunk.bytes)]);
}

/** Keeps only the pixels, colour profile and orientation. Resolves to null unless `bytes` is a whole JPEG or PNG. */
export async function removeImageMetadata(bytes: Uint8Array): Promise<Uint8Array | null> {
  const format = detectFileFormat(bytes, '');
  if ((format !== 'jpg' && format !== 'png') || isImageTruncated(bytes, format)) return null;
  if (format === 'png') return removePngMetadata(bytes);
  const { readJpegOrientation } = await import('../readers/attachments/exifLibrary');
  return removeJpegMetadata(bytes, readJpegOrientation(bytes));
}
