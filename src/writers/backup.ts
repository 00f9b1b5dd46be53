import { listCaseFiles } from '../rules/case/caseFiles';
import {
  BACKUP_APPLICATION,
  FILES_DIRECTORY,
  MANIFEST_PATH,
  RECORDS_PATH,
  type BackupManifest,
} from '../types/backup';
import { FORMAT_VERSION, type CaseData } from '../types/caseData';
import type { WriteChunk } from '../types/files';
import type { ReportProgress } from '../types/progress';
import { writeZip } from './zip';

interface BackupContext {
  readFile: (storedName: string) => Promise<Uint8Array | null>;
  computeSha256: (bytes: Uint8Array) => Promise<string>;
  writeChunk: WriteChunk;
  reportProgress: ReportProgress;
}

function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Resolves to the stored names of the missing files. They are left out, so that the rest is still saved. */
export async function writeBackup(caseData: CaseData, context: BackupContext): Promise<string[]> {
  const files = listCaseFiles(caseData);
  const recordBytes = encodeJson(caseData);
  const totalByteCount = files.reduce((sum, { byteSize }) => sum + byteSize, recordBytes.length);
  const manifest: BackupManifest = {
    application: BACKUP_APPLICATION,
    formatVersion: FORMAT_VERSION,
    entries: [],
  };
  const missingStoredNames: string[] = [];
  let writtenByteCount = 0;

  const writeChunk: WriteChunk = async (chunk) => {
    writtenByteCount += chunk.length;
    await context.reportProgress(Math.min(writtenByteCount, totalByteCount), totalByteCount);
    await context.writeChunk(chunk);
  };

  await writeZip(writeChunk, async (addEntry) => {
    async function addListedEntry(path: string, bytes: Uint8Array) {
      manifest.entries.push({ path, byteSize: bytes.length, sha256: await context.computeSha256(bytes) });
      await addEntry(path, bytes);
    }

    await addListedEntry(RECORDS_PATH, recordBytes);
    for (const { storedName } of files) {
      const bytes = await context.readFile(storedName);
      if (bytes) await addListedEntry(FILES_DIRECTORY + storedName, bytes);
      else missingStoredNames.push(storedName);
    }
    await addEntry(MANIFEST_PATH, encodeJson(manifest));
  });
  return missingStoredNames;
}
