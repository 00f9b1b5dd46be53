const APP1_MARKER = 0xffe1;
const START_OF_SCAN_MARKER = 0xffda;
/** "Exif" */
const EXIF_SIGNATURE = 0x45786966;
/** "II" */
const LITTLE_ENDIAN_MARK = 0x4949;
/** The marker, the length field and "Exif\0\0" come before the TIFF header. */
const TIFF_HEADER_OFFSET = 10;
const DIRECTORY_ENTRY_LENGTH = 12;
const ORIENTATION_TAG = 0x0112;
const UPRIGHT_ORIENTATION = 1;

function findTiffOffset(view: DataView): number | null {
  let offset = 2;
  while (view.getUint16(offset) !== START_OF_SCAN_MARKER) {
    const isExifSegment =
      view.getUint16(offset) === APP1_MARKER && view.getUint32(offset + 4) === EXIF_SIGNATURE;
    if (isExifSegment) return offset + TIFF_HEADER_OFFSET;
    offset += 2 + view.getUint16(offset + 2);
  }
  return null;
}

function readOrientationTag(view: DataView, tiffOffset: number): number {
  const isLittleEndian = view.getUint16(tiffOffset) === LITTLE_ENDIAN_MARK;
  const directoryOffset = tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * DIRECTORY_ENTRY_LENGTH;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return UPRIGHT_ORIENTATION;
}

/** Returns the EXIF orientation, from 1 to 8. Like an image viewer, it reads malformed metadata as upright. */
export function readJpegOrientation(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  try {
    const tiffOffset = findTiffOffset(view);
    return tiffOffset === null ? UPRIGHT_ORIENTATION : readOrientationTag(view, tiffOffset);
  } catch {
    return UPRIGHT_ORIENTATION;
  }
}
