import { concatenateBytes, createDataView } from '../../utils/bytes';

const MARKER_PREFIX = 0xff;
const MARKER_LENGTH = 2;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const COMMENT = 0xfe;
/** APP1 to APP13 hold EXIF, XMP, IPTC and previews. APP0 and APP14 are needed to decode the colours. */
const METADATA_MARKERS = { first: 0xe1, last: 0xed };

interface Segment {
  marker: number;
  start: number;
  end: number;
}

/** Skips whole segments, because the EXIF segment holds a thumbnail with markers of its own. */
function readHeader(bytes: Uint8Array): { segments: Segment[]; scanOffset: number } {
  const view = createDataView(bytes);
  const segments: Segment[] = [];
  let offset = MARKER_LENGTH;
  while (offset + 4 <= bytes.length) {
    const marker = view.getUint8(offset + 1);
    if (bytes[offset] !== MARKER_PREFIX || marker === MARKER_PREFIX) {
      offset += 1;
      continue;
    }
    if (marker === START_OF_SCAN) return { segments, scanOffset: offset };
    const end = offset + MARKER_LENGTH + view.getUint16(offset + MARKER_LENGTH);
    segments.push({ marker, start: offset, end });
    offset = end;
  }
  return { segments, scanOffset: bytes.length };
}

/** Cameras append data after the end marker, so the marker need not be the last two bytes. */
export function hasJpegEndMarker(bytes: Uint8Array): boolean {
  const { scanOffset } = readHeader(bytes);
  for (let offset = bytes.length - MARKER_LENGTH; offset > scanOffset; offset--) {
    if (bytes[offset] === MARKER_PREFIX && bytes[offset + 1] === END_OF_IMAGE) return true;
  }
  return false;
}

function isMetadata({ marker }: Segment): boolean {
  return marker === COMMENT || (marker >= METADATA_MARKERS.first && marker <= METADATA_MARKERS.last);
}

/** Removes the location, camera data, comments and thumbnail, which can show the photo before it was cropped. */
export function removeJpegMetadata(bytes: Uint8Array): Uint8Array {
  const { segments, scanOffset } = readHeader(bytes);
  return concatenateBytes([
    bytes.subarray(0, MARKER_LENGTH),
    ...segments.filter((segment) => !isMetadata(segment)).map(({ start, end }) => bytes.subarray(start, end)),
    bytes.subarray(scanOffset),
  ]);
}
