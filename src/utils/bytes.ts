const MIN_CHUNK_BYTE_COUNT = 256 * 1024;

export function countBytes(parts: readonly Uint8Array[]): number {
  return parts.reduce((byteCount, part) => byteCount + part.length, 0);
}

export function concatenateBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(countBytes(parts));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Maps each byte to the character with the same code. For short ranges only. */
export function toBinaryString(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

/** `bytes` can be a view of part of a larger buffer. */
export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Yields the bytes of `parts` in chunks of about one size. It copies one chunk at a time, never the whole file. */
export function* iterateChunks(parts: readonly Uint8Array[]): Generator<Uint8Array, void> {
  const pendingSlices: Uint8Array[] = [];
  let pendingByteCount = 0;
  for (const part of parts) {
    for (let offset = 0; offset < part.length; offset += MIN_CHUNK_BYTE_COUNT) {
      const slice = part.subarray(offset, offset + MIN_CHUNK_BYTE_COUNT);
      pendingSlices.push(slice);
      pendingByteCount += slice.length;
      if (pendingByteCount < MIN_CHUNK_BYTE_COUNT) continue;
      yield concatenateBytes(pendingSlices.splice(0));
      pendingByteCount = 0;
    }
  }
  if (pendingByteCount > 0) yield concatenateBytes(pendingSlices);
}
