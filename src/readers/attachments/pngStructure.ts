import { createDataView, toBinaryString } from '../../utils/bytes';

export const PNG_SIGNATURE_LENGTH = 8;
/** The length, type and CRC fields around a chunk's data. */
const CHUNK_OVERHEAD = 12;
const HEADER_OFFSETS = { width: 16, height: 20, bitDepth: 24, colorType: 25, interlaceMethod: 28 };
const COLOR_TYPE_FLAGS = { palette: 1, color: 2, alpha: 4 };

interface PngChunk {
  type: string;
  data: Uint8Array;
  /** `data` with the fields around it. */
  bytes: Uint8Array;
}

export interface PngStructure {
  width: number;
  height: number;
  bitDepth: number;
  hasPalette: boolean;
  hasColor: boolean;
  hasTransparency: boolean;
  isInterlaced: boolean;
  chunks: PngChunk[];
}

/** Reads the header and lists the chunks. It decodes no pixels. */
export function readPngStructure(bytes: Uint8Array): PngStructure {
  const view = createDataView(bytes);
  const chunks: PngChunk[] = [];
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset + CHUNK_OVERHEAD <= bytes.length) {
    const dataLength = view.getUint32(offset);
    const chunkBytes = bytes.subarray(offset, offset + CHUNK_OVERHEAD + dataLength);
    const type = toBinaryString(chunkBytes.subarray(4, 8));
    chunks.push({ type, data: chunkBytes.subarray(8, 8 + dataLength), bytes: chunkBytes });
    offset += CHUNK_OVERHEAD + dataLength;
  }

  const hasFlag = (flag: number) => (view.getUint8(HEADER_OFFSETS.colorType) & flag) !== 0;
  return {
    width: view.getUint32(HEADER_OFFSETS.width),
    height: view.getUint32(HEADER_OFFSETS.height),
    bitDepth: view.getUint8(HEADER_OFFSETS.bitDepth),
    hasPalette: hasFlag(COLOR_TYPE_FLAGS.palette),
    hasColor: hasFlag(COLOR_TYPE_FLAGS.color),
    hasTransparency: hasFlag(COLOR_TYPE_FLAGS.alpha) || chunks.some(({ type }) => type === 'tRNS'),
    isInterlaced: view.getUint8(HEADER_OFFSETS.interlaceMethod) !== 0,
    chunks,
  };
}

/** The PDF library decodes only 8-bit PNGs correctly, and an opaque PNG needs no decoding unless it is interlaced. */
export function canEmbedPng({ isInterlaced, hasTransparency, bitDepth }: PngStructure): boolean {
  return !isInterlaced && (!hasTransparency || bitDepth === 8);
}
