export function concatenateBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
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
