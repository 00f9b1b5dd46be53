import type { PickedFile } from '../types/files';
import type { ReportProgress } from '../types/progress';

/** Each read blocks the UI thread while it copies its bytes. */
export const MAX_READ_BYTE_COUNT = 2 * 1024 * 1024;

/** Reads from `start` up to but excluding `end`. Rejects when the file is shorter than that. */
export async function readInChunks(
  file: PickedFile,
  { start, end }: { start: number; end: number },
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(end - start);
  for (let offset = 0; offset < bytes.length;) {
    const chunk = await file.readBytes(start + offset, Math.min(end, start + offset + MAX_READ_BYTE_COUNT));
    if (chunk.length === 0)
      throw new Error(`File ${file.name} ends at byte ${start + offset}, before ${end}.`);
    bytes.set(chunk, offset);
    offset += chunk.length;
    await reportProgress(offset, bytes.length);
  }
  return bytes;
}

export function readWholeFile(file: PickedFile, reportProgress: ReportProgress): Promise<Uint8Array> {
  if (file.extractBytes) return file.extractBytes(reportProgress);
  if (file.byteSize <= MAX_READ_BYTE_COUNT) return file.readBytes();
  return readInChunks(file, { start: 0, end: file.byteSize }, reportProgress);
}
