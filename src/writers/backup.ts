import { listCaseFiles } from '../rules/case/caseFiles';
import {
  BACKUP_APPLICATION,
  FILES_DIRECTORY,
  MANIFEST_PATH,
  RECORDS_PATH,
  type BackupManifest,
} from '../types/backup';
import { COLLECTION_NAMES, FORMAT_VERSION, type CaseData } from '../types/caseData';
import type { WriteChunk } from '../types/files';
import type { ReportProgress } from '../types/progress';
import { concatenateBytes } from '../utils/bytes';
import { scaleProgress, waitCancellably } from '../utils/progress';
import { writeZip } from './zip';

/** The part of the progress bar that encoding the records takes. */
const RECORDS_FRACTION = 0.05;

const textEncoder = new TextEncoder();

interface BackupContext {
  readFile: (storedName: string) => Promise<Uint8Array | null>;
  computeSha256: (bytes: Uint8Array) => Promise<string>;
  writeChunk: WriteChunk;
  reportProgress: ReportProgress;
}

/** Gives each record a line of its own, so that no one call that writes or parses a large case blocks Cancel. */
export async function encodeCase(caseData: CaseData, reportProgress: ReportProgress): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  const appendText = (text: string) => parts.push(textEncoder.encode(text));
  appendText(`{"details":${JSON.stringify(caseData.details)}`);
  for (const [nameIndex, name] of COLLECTION_NAMES.entries()) {
    appendText(`,"${name}":[`);
    for (const [index, record] of caseData[name].entries()) {
      await reportProgress(nameIndex + index / caseData[name].length, COLLECTION_NAMES.length);
      appendText(`${index > 0 ? ',' : ''}\n${JSON.stringify(record)}`);
    }
    appendText('\n]');
  }
  appendText('}');
  return concatenateBytes(parts);
}

/** Resolves to the stored names of the missing files. They are left out, so that the rest is still saved. */
export async function writeBackup(caseData: CaseData, context: BackupContext): Promise<string[]> {
  const files = listCaseFiles(caseData);
  const recordBytes = await encodeCase(caseData, scaleProgress(context.reportProgress, 0, RECORDS_FRACTION));
  const reportWriteProgress = scaleProgress(context.reportProgress, RECORDS_FRACTION, 1);
  const totalByteCount = files.reduce((sum, { byteSize }) => sum + byteSize, recordBytes.length);
  const manifest: BackupManifest = {
    application: BACKUP_APPLICATION,
    formatVersion: FORMAT_VERSION,
    entries: [],
  };
  const missingStoredNames: string[] = [];
  let writtenByteCount = 0;
  const reportWrittenBytes = () =>
    reportWriteProgress(Math.min(writtenByteCount, totalByteCount), totalByteCount);

  const writeChunk: WriteChunk = async (chunk) => {
    writtenByteCount += chunk.length;
    await reportWrittenBytes();
    await context.writeChunk(chunk);
  };

  await writeZip(writeChunk, async (addEntry) => {
    async function addListedEntry(path: string, bytes: Uint8Array) {
      await reportWrittenBytes();
      const sha256 = await waitCancellably(context.computeSha256(bytes), reportWrittenBytes);
      manifest.entries.push({ path, byteSize: bytes.length, sha256 });
      await addEntry(path, [bytes]);
    }

    await addListedEntry(RECORDS_PATH, recordBytes);
    for (const { storedName } of files) {
      const bytes = await waitCancellably(context.readFile(storedName), reportWrittenBytes);
      if (bytes) await addListedEntry(FILES_DIRECTORY + storedName, bytes);
      else missingStoredNames.push(storedName);
    }
    await addEntry(MANIFEST_PATH, [textEncoder.encode(JSON.stringify(manifest))]);
  });
  return missingStoredNames;
}
