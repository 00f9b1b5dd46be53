import { toBinaryString } from '../../utils/bytes';
import type { ImageFormat } from './fileFormat';
import { hasJpegEndMarker } from './jpegStructure';
import { readPngStructure } from './pngStructure';

/** The signature and the IHDR chunk. */
const PNG_HEADER_LENGTH = 33;

/** The byte that holds the alpha flag, by the type of the first chunk. */
const WEBP_FLAG_OFFSETS: Record<string, number> = { VP8X: 20, VP8L: 24 };
const WEBP_ALPHA_FLAG = 0x10;

/** The first frame's control block follows a colour table of at most 768 bytes and short extensions. */
const GIF_HEADER_LENGTH = 4096;
const GIF_CONTROL_BLOCK = '\x21\xf9\x04';
const GIF_TRANSPARENCY_FLAG = 0x01;

function hasPngEndChunk(bytes: Uint8Array): boolean {
  return (
    bytes.length > PNG_HEADER_LENGTH && readPngStructure(bytes).chunks.some(({ type }) => type === 'IEND')
  );
}

/** Checks JPEG and PNG, which are stored without being decoded. */
export function isImageTruncated(bytes: Uint8Array, format: ImageFormat): boolean {
  if (format === 'jpg') return !hasJpegEndMarker(bytes);
  return format === 'png' && !hasPngEndChunk(bytes);
}

/** Reads the header only, so it is also true of an image whose alpha channel is fully opaque. */
export function declaresTransparency(bytes: Uint8Array, format: ImageFormat): boolean {
  const hasFlag = (offset: number, flag: number) => ((bytes[offset] ?? 0) & flag) !== 0;
  switch (format) {
    case 'png':
      return readPngStructure(bytes).hasTransparency;
    case 'webp': {
      const flagOffset = WEBP_FLAG_OFFSETS[toBinaryString(bytes.subarray(12, 16))];
      return flagOffset !== undefined && hasFlag(flagOffset, WEBP_ALPHA_FLAG);
    }
    case 'gif': {
      const blockOffset = toBinaryString(bytes.subarray(0, GIF_HEADER_LENGTH)).indexOf(GIF_CONTROL_BLOCK);
      return blockOffset >= 0 && hasFlag(blockOffset + GIF_CONTROL_BLOCK.length, GIF_TRANSPARENCY_FLAG);
    }
    default:
      return false;
  }
}
