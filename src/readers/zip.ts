import type { Entry, FileEntry } from '@zip.js/zip.js/lib/zip-core-native.js';
import { ensureString } from 'ensure-string';
import type { PickedFile } from '../types/files';
import type { ReportProgress } from '../types/progress';
import { CancelledError, UserError } from '../utils/errors';
import { ignoreProgress } from '../utils/progress';
import type { PickedFileReader } from '../utils/zipLibrary';
import { MAX_READ_BYTE_COUNT, readInChunks } from './pickedFile';

const MAX_ENTRY_COUNT = 50_000;
const MAX_ENTRY_MEGABYTES = 500;
const LOCAL_HEADER = { length: 30, nameLengthOffset: 26, extraLengthOffset: 28 };

/** Metadata that macOS and Windows add when they compress a directory. */
const SYSTEM_ENTRY_PATTERN = /^__MACOSX\/|(^|\/)(\.DS_Store|Thumbs\.db|desktop\.ini)$/;

/** `name` is the last segment of `path`. */
export interface ZipEntry extends PickedFile {
  path: string;
}

interface ZipReadOptions {
  /** For a caller that verifies each entry with its own hash. CRC-32 runs in JavaScript and is slow on Hermes. */
  skipsCrcCheck?: boolean;
  reportProgress?: ReportProgress;
}

function replaceError(message: string) {
  return (error: unknown): never => {
    throw error instanceof CancelledError ? error : new UserError(message, { cause: error });
  };
}

/** An entry is read into memory whole, so one past the limit is refused before it is read. */
export function assertEntrySize(
  { path, byteSize }: Pick<ZipEntry, 'path' | 'byteSize'>,
  zipName: string,
): void {
  if (byteSize > MAX_ENTRY_MEGABYTES * 1024 * 1024) {
    throw new UserError(`“${path}” in “${zipName}” is larger than ${MAX_ENTRY_MEGABYTES} MB.`);
  }
}

/** Reads an uncompressed entry unchecked. zip.js sets up streams for each entry, and copies each byte four times. */
async function readStoredEntry(
  reader: PickedFileReader,
  { offset, uncompressedSize }: FileEntry,
  reportProgress: ReportProgress,
) {
  const header = new DataView((await reader.readUint8Array(offset, LOCAL_HEADER.length)).buffer);
  const nameLength = header.getUint16(LOCAL_HEADER.nameLengthOffset, true);
  const extraLength = header.getUint16(LOCAL_HEADER.extraLengthOffset, true);
  const start = offset + LOCAL_HEADER.length + nameLength + extraLength;
  return uncompressedSize <= MAX_READ_BYTE_COUNT
    ? reader.readUint8Array(start, uncompressedSize)
    : readInChunks(reader.file, { start, end: start + uncompressedSize }, reportProgress);
}

/** zip.js rejects output of any length but the declared one. */
async function extractEntry(entry: FileEntry, reportProgress: ReportProgress): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.uncompressedSize);
  let byteCount = 0;
  await entry.getData(
    new WritableStream<Uint8Array>({
      write(chunk) {
        bytes.set(chunk, byteCount);
        byteCount += chunk.length;
        return reportProgress(byteCount, bytes.length);
      },
    }),
    // Closing a stream after its write failed would replace a `CancelledError` with another error.
    { preventClose: true },
  );
  return bytes;
}

function toZipEntry(
  entry: FileEntry,
  zipName: string,
  readEntry: (entry: FileEntry, reportProgress: ReportProgress) => Promise<Uint8Array>,
): ZipEntry {
  const path = entry.filename.replaceAll('\\', '/');
  const byteSize = entry.uncompressedSize;
  async function extractBytes(reportProgress: ReportProgress) {
    assertEntrySize({ path, byteSize }, zipName);
    return readEntry(entry, reportProgress).catch(replaceError(`“${path}” in “${zipName}” is damaged.`));
  }
  return {
    path,
    name: path.slice(path.lastIndexOf('/') + 1),
    byteSize,
    extractBytes,
    readBytes: async (start, end) => (await extractBytes(ignoreProgress)).subarray(start, end),
  };
}

/** Reads only the zip's directory. Each `readBytes` call decompresses its whole entry. */
export async function readZipEntries(
  zipFile: PickedFile,
  { skipsCrcCheck = false, reportProgress }: ZipReadOptions = {},
): Promise<ZipEntry[]> {
  const { PickedFileReader, ZipReader } = await import('../utils/zipLibrary');
  const reader = new PickedFileReader(zipFile);
  const zipReader = new ZipReader(reader, {
    checkSignature: !skipsCrcCheck,
    // macOS writes UTF-8 names without the zip format's UTF-8 flag.
    decodeText: (bytes) => ensureString(bytes),
  });

  async function readDirectory(): Promise<Entry[]> {
    const entries: Entry[] = [];
    for await (const entry of zipReader.getEntriesGenerator()) {
      await reportProgress?.(entry.offset, zipFile.byteSize);
      entries.push(entry);
      if (entries.length > MAX_ENTRY_COUNT) break;
    }
    return entries;
  }

  const entries = await readDirectory().catch(
    replaceError(`“${zipFile.name}” isn’t a zip file, or only part of it was copied.`),
  );

  if (entries.length > MAX_ENTRY_COUNT) {
    throw new UserError(
      `“${zipFile.name}” holds more than ${MAX_ENTRY_COUNT.toLocaleString('en-US')} files.`,
    );
  }
  if (entries.some((entry) => entry.encrypted)) {
    throw new UserError(`“${zipFile.name}” is protected by a password. Use a zip that has none.`);
  }

  function readEntry(entry: FileEntry, reportEntryProgress: ReportProgress): Promise<Uint8Array> {
    return skipsCrcCheck && entry.compressionMethod === 0
      ? readStoredEntry(reader, entry, reportEntryProgress)
      : extractEntry(entry, reportEntryProgress);
  }

  return entries
    .flatMap((entry) => (entry.directory ? [] : toZipEntry(entry, zipFile.name, readEntry)))
    .filter(({ path }) => !SYSTEM_ENTRY_PATTERN.test(path));
}
