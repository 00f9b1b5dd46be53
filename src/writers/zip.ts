import type { WriteChunk } from '../types/files';

type AddZipEntry = (path: string, bytes: Uint8Array) => Promise<void>;

/**
 * Streams a zip to `writeChunk`. `addEntries` must await each entry before it adds the next. Entries are
 * stored uncompressed, because PDFs and images already are compressed.
 */
export async function writeZip(
  writeChunk: WriteChunk,
  addEntries: (addEntry: AddZipEntry) => Promise<void>,
): Promise<void> {
  const { Uint8ArrayReader, ZipWriter } = await import('../utils/zipLibrary');
  const output = new WritableStream<Uint8Array>({ write: (chunk) => writeChunk(chunk) });
  const zipWriter = new ZipWriter(output, { level: 0 });
  await addEntries(async (path, bytes) => {
    await zipWriter.add(path, new Uint8ArrayReader(bytes));
  });
  await zipWriter.close();
}
