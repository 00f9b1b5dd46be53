// The only module that loads zip.js. Load it with import(), for the reason given in readers/pdfChunk.ts.
import './polyfills';
import { configure, Reader } from '@zip.js/zip.js/lib/zip-core-native.js';
import type { PickedFile } from '../types/files';

export { ZipReader, ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';

const READ_AHEAD_BYTES = 512 * 1024;

// Hermes has no workers. Each chunk is one call to the device, so the default of 64 KB makes large files slow.
configure({ useWebWorkers: false, chunkSize: 512 * 1024 });

/** Replaces zip.js's `BlobReader`, because React Native's `Blob` cannot be created from bytes. */
export class PickedFileReader extends Reader<PickedFile> {
  readonly file: PickedFile;
  private buffer: { offset: number; bytes: Uint8Array } = { offset: 0, bytes: new Uint8Array() };

  constructor(file: PickedFile) {
    super(file);
    this.file = file;
    this.size = file.byteSize;
  }

  // zip.js makes three reads for each entry, and one read from the device can serve many small entries.
  async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    let { buffer } = this;
    if (offset < buffer.offset || offset + length > buffer.offset + buffer.bytes.length) {
      buffer = {
        offset,
        bytes: await this.file.readBytes(offset, offset + Math.max(length, READ_AHEAD_BYTES)),
      };
      this.buffer = buffer;
    }
    const start = offset - buffer.offset;
    return new Uint8Array(buffer.bytes.subarray(start, start + length));
  }
}
