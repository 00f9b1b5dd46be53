import { z } from 'zod';
import { FORMAT_VERSION, type CaseData } from './caseData';
import type { ReportProgress } from './progress';
import type { StoredFile } from './storedFile';

export const BACKUP_APPLICATION = 'Casebound';
export const MANIFEST_PATH = 'manifest.json';
export const RECORDS_PATH = 'case.json';
export const FILES_DIRECTORY = 'files/';

/** Lists every other entry of a backup. docs/guide/backups.md describes the format. */
export const backupManifestSchema = z.object({
  application: z.literal(BACKUP_APPLICATION),
  formatVersion: z.literal(FORMAT_VERSION),
  entries: z.array(z.object({ path: z.string(), byteSize: z.number(), sha256: z.string() })),
});
export type BackupManifest = z.infer<typeof backupManifestSchema>;
export type ManifestEntry = BackupManifest['entries'][number];

/** A backup whose every entry matched its manifest. */
export interface VerifiedBackup {
  caseData: CaseData;
  /** The files in the archive. A file that was missing when the backup was made is absent. */
  files: StoredFile[];
  /** Reads and verifies `files` again, one at a time. */
  readFiles: (
    consumeFile: (
      file: StoredFile,
      bytes: Uint8Array,
      reportFileProgress: () => Promise<void>,
    ) => Promise<void>,
    reportProgress: ReportProgress,
  ) => Promise<void>;
}
