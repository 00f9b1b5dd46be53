import type { WriteChunk } from '../types/files';
import { countBytes, iterateChunks } from '../utils/bytes';

/** The content of the entry is its `parts`, in order. */
type AddZipEntry = (path: string, parts: readonly Uint8Array[]) => Promise<void>;

/** Without `size`, zip.js would write the entry in the Zip64 format, which older programs cannot read. */
function createEntryReader(parts: readonly Uint8Array[]) {
  const chunks = iterateChunks(parts);
  const readable = new ReadableStream<Uint8Array>({
    pull(controller) {
      const { value } = chunks.next();
      if (value) controller.enqueue(value);
      else controller.close();
    },
  });
  return { readable, size: countBytes(parts) };
}

/**
 * Streams a zip to `writeChunk`. `addEntries` must await each entry before it adds the next. Entries are
 * stored uncompressed, because PDFs and images already are compressed.
 */
export async function writeZip(
  writeChunk: WriteChunk,
  addEntries: (addEntry: AddZipEntry) => Promise<void>,
): Promise<void> {
  const { ZipWriter } = await import('../utils/zipLibrary');
  const output = new WritableStream<Uint8Array>({ write: (chunk) => writeChunk(chunk) });
  const zipWriter = new ZipWriter(output, { level: 0 });
  await addEntries(async (path, parts) => {
    await zipWriter.add(path, createEntryReader(parts));
  });
  await zipWriter.close();
}
