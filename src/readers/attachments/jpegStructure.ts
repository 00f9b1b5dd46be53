import { createDataView } from '../../utils/bytes';

const MARKER_PREFIX = 0xff;
const MARKER_LENGTH = 2;
const RESTART_MARKERS = { first: 0xd0, last: 0xd7 };
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;

export interface JpegSegment {
  marker: number;
  /** From the marker on. Those of a scan include its compressed data. */
  bytes: Uint8Array;
}

/** After `MARKER_PREFIX`, 0 escapes a data byte, 0xff is padding, and a restart marker is part of its scan. */
function isSegmentMarker(byte = 0): boolean {
  return (
    byte !== 0 && byte !== MARKER_PREFIX && (byte < RESTART_MARKERS.first || byte > RESTART_MARKERS.last)
  );
}

/** Returns `bytes.length` when no segment starts at or after `fromOffset`. */
function findSegmentOffset(bytes: Uint8Array, fromOffset: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, fromOffset);
  while (offset >= 0 && !isSegmentMarker(bytes[offset + 1]))
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  return offset < 0 ? bytes.length : offset;
}

/** Goes by the declared length, because the EXIF segment holds a thumbnail with markers of its own. */
function findSegmentEnd(bytes: Uint8Array, offset: number, marker: number): number {
  const lengthOffset = offset + MARKER_LENGTH;
  if (marker === START_OF_IMAGE || marker === END_OF_IMAGE) return lengthOffset;
  if (lengthOffset + 2 > bytes.length) return bytes.length;
  const end = lengthOffset + createDataView(bytes).getUint16(lengthOffset);
  return marker === START_OF_SCAN ? findSegmentOffset(bytes, end) : end;
}

/** Stops at the end marker, after which cameras append further images or a video. It decodes no pixels. */
export function listJpegSegments(bytes: Uint8Array): JpegSegment[] {
  const segments: JpegSegment[] = [];
  let offset = findSegmentOffset(bytes, 0);
  while (offset < bytes.length && segments.at(-1)?.marker !== END_OF_IMAGE) {
    const marker = bytes[offset + 1] ?? 0;
    const end = findSegmentEnd(bytes, offset, marker);
    segments.push({ marker, bytes: bytes.subarray(offset, end) });
    offset = findSegmentOffset(bytes, end);
  }
  return segments;
}

export function hasJpegEndMarker(bytes: Uint8Array): boolean {
  return listJpegSegments(bytes).at(-1)?.marker === END_OF_IMAGE;
}
