import { FileMode, type File } from 'expo-file-system';

/** Android copies each transfer through the Java heap, whose limit can be lower than one exhibit's size. */
const CHUNK_BYTE_COUNT = 1024 * 1024;

/** Reads from `start` up to but excluding `end`, which is clamped to the file's size. */
export function readFileBytes(file: File, start = 0, end = Infinity): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    const bytes = new Uint8Array(Math.max(0, Math.min(end, file.size) - start));
    handle.offset = start;
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
      bytes.set(handle.readBytes(Math.min(CHUNK_BYTE_COUNT, bytes.length - offset)), offset);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

/**
 * Throws when the disk is full. `File.write` does not: on Android it ignores a partial write, and on iOS its
 * `append` option raises an Objective-C exception.
 */
export function appendFileBytes(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
      handle.writeBytes(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
    }
  } finally {
    handle.close();
  }
}
