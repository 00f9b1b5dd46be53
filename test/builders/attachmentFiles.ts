import { crc32, deflateSync } from 'node:zlib';
import { assemblePdf } from './exhibitPdfs';

/** One grey pixel. */
export const JPEG_BYTES = new Uint8Array(
  Buffer.from(
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
    'base64',
  ),
);

/** `JPEG_BYTES` with one more header segment. */
export function buildJpegWithSegment(marker, content) {
  const segment = Buffer.concat([Buffer.of(0xff, marker, 0, 0), Buffer.from(content)]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return Buffer.concat([JPEG_BYTES.subarray(0, 2), segment, JPEG_BYTES.subarray(2)]);
}

function buildPngChunk(type, data) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A square greyscale PNG: black, or fully transparent with `hasAlpha`. `isInterlaced` needs a `size` of 1. */
export function buildPng({ size = 2, hasAlpha = false, isInterlaced = false, extraChunks = {} } = {}) {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, hasAlpha ? 4 : 0, 0, 0, Number(isInterlaced)]);
  header.writeUInt32BE(size, 0);
  header.writeUInt32BE(size, 4);
  const rowLength = 1 + size * (hasAlpha ? 2 : 1);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    buildPngChunk('IHDR', header),
    ...Object.entries(extraChunks).map(([type, data]) => buildPngChunk(type, Buffer.from(data))),
    buildPngChunk('IDAT', deflateSync(Buffer.alloc(size * rowLength))),
    buildPngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** A PDF of empty pages, written as plain text so that a test can damage one object. */
export function buildBlankPdf(pageCount) {
  const pageReferences = Array.from({ length: pageCount }, (_, index) => `${index + 3} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageCount} /Kids [${pageReferences.join(' ')}] >>`,
    ...pageReferences.map(() => '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] >>'),
  ];
  return assemblePdf(objects);
}
