import { z } from 'zod';
import { listCaseFiles } from '../rules/case/caseFiles';
import {
  backupManifestSchema,
  FILES_DIRECTORY,
  MANIFEST_PATH,
  RECORDS_PATH,
  type BackupManifest,
  type ManifestEntry,
  type VerifiedBackup,
} from '../types/backup';
import { FORMAT_VERSION } from '../types/caseData';
import type { PickedFile } from '../types/files';
import type { ReportProgress } from '../types/progress';
import { UserError } from '../utils/errors';
import { parseJson } from '../utils/json';
import { getStageProgress, scaleProgress, waitCancellably } from '../utils/progress';
import { decodeCase } from './backupRecords';
import { readWholeFile } from './pickedFile';
import { assertEntrySize, readZipEntries, type ZipEntry } from './zip';

/** The fraction of the progress bar at which each stage ends. Verifying the files takes the rest. */
const STAGE_ENDS = { directory: 0.1, recordBytes: 0.15, records: 0.3 };
/** The part of an entry's progress that reading it takes. Hashing takes the rest. */
const READ_FRACTION = 0.7;

// "../x", "a/../x", "/x", "C:/x"
const ESCAPING_PATH_PATTERN = /(^|\/)\.\.(\/|$)|^\/|^[a-z]:/i;

const versionedManifestSchema = backupManifestSchema
  .pick({ application: true })
  .extend({ formatVersion: z.number() });

interface BackupReadContext {
  computeSha256: (bytes: Uint8Array) => Promise<string>;
  reportProgress: ReportProgress;
}

interface Archive {
  name: string;
  /** Keyed by the path relative to the manifest. */
  entries: Map<string, ZipEntry>;
}

function createAlteredError({ name }: Archive, path: string, problem: string): UserError {
  return new UserError(`“${name}” is damaged or was altered: “${path}” ${problem}.`);
}

async function openArchive(file: PickedFile, reportProgress: ReportProgress): Promise<Archive> {
  const entries = await readZipEntries(file, { skipsCrcCheck: true, reportProgress });
  for (const entry of entries) {
    if (ESCAPING_PATH_PATTERN.test(entry.path)) {
      throw new UserError(`“${file.name}” holds “${entry.path}”, which points outside the case.`);
    }
    assertEntrySize(entry, file.name);
  }
  // Safari unzips a download, and compressing that directory again puts every entry under its name.
  const root = entries.find(({ name }) => name === MANIFEST_PATH)?.path.slice(0, -MANIFEST_PATH.length) ?? '';
  const getRelativePath = ({ path }: ZipEntry) => (path.startsWith(root) ? path.slice(root.length) : path);
  return { name: file.name, entries: new Map(entries.map((entry) => [getRelativePath(entry), entry])) };
}

async function readManifest(archive: Archive): Promise<BackupManifest> {
  const entry = archive.entries.get(MANIFEST_PATH);
  const json = entry && parseJson(new TextDecoder().decode(await entry.readBytes()));
  const formatVersion = versionedManifestSchema.safeParse(json).data?.formatVersion;
  if (formatVersion === undefined) throw new UserError(`“${archive.name}” isn’t a Casebound backup.`);
  if (formatVersion > FORMAT_VERSION) {
    throw new UserError(
      `“${archive.name}” was made by a newer version of Casebound. Update the app to restore it.`,
    );
  }
  const manifest = backupManifestSchema.safeParse(json).data;
  if (!manifest) throw createAlteredError(archive, MANIFEST_PATH, 'can’t be read');
  return manifest;
}

/** Checks every byte of a backup against its manifest. Throws a `UserError` that names the file and the fault. */
export async function readBackup(file: PickedFile, context: BackupReadContext): Promise<VerifiedBackup> {
  const archive = await openArchive(file, scaleProgress(context.reportProgress, 0, STAGE_ENDS.directory));
  const manifestEntries = new Map<string, ManifestEntry>();
  for (const entry of (await readManifest(archive)).entries) manifestEntries.set(entry.path, entry);

  async function readVerifiedEntry(path: string, reportProgress: ReportProgress): Promise<Uint8Array> {
    const entry = archive.entries.get(path);
    const expected = manifestEntries.get(path);
    if (!entry || !expected) throw createAlteredError(archive, path, 'is missing');
    if (entry.byteSize !== expected.byteSize) throw createAlteredError(archive, path, 'has the wrong size');
    const bytes = await readWholeFile(entry, scaleProgress(reportProgress, 0, READ_FRACTION));
    const sha256 = await waitCancellably(context.computeSha256(bytes), () =>
      reportProgress(READ_FRACTION, 1),
    );
    if (sha256 !== expected.sha256) {
      throw createAlteredError(archive, path, 'has changed since the backup was made');
    }
    return bytes;
  }

  const recordBytes = await readVerifiedEntry(
    RECORDS_PATH,
    scaleProgress(context.reportProgress, STAGE_ENDS.directory, STAGE_ENDS.recordBytes),
  );
  const caseData = await decodeCase(
    recordBytes,
    scaleProgress(context.reportProgress, STAGE_ENDS.recordBytes, STAGE_ENDS.records),
  );
  if (!caseData) throw createAlteredError(archive, RECORDS_PATH, 'can’t be read');

  const files = listCaseFiles(caseData).flatMap(({ storedName }) => {
    const entry = manifestEntries.get(FILES_DIRECTORY + storedName);
    return entry ? { storedName, byteSize: entry.byteSize, sha256: entry.sha256 } : [];
  });
  const expectedPaths = new Set([MANIFEST_PATH, RECORDS_PATH]);
  for (const { storedName } of files) expectedPaths.add(FILES_DIRECTORY + storedName);
  for (const path of [...archive.entries.keys(), ...manifestEntries.keys()]) {
    if (!expectedPaths.has(path)) throw createAlteredError(archive, path, 'isn’t part of the case');
  }

  const readFiles: VerifiedBackup['readFiles'] = async (consumeFile, reportProgress) => {
    for (const [index, storedFile] of files.entries()) {
      const reportFileProgress = getStageProgress(reportProgress, index, files.length);
      const bytes = await readVerifiedEntry(FILES_DIRECTORY + storedFile.storedName, reportFileProgress);
      await consumeFile(storedFile, bytes, () => reportFileProgress(READ_FRACTION, 1));
      await reportFileProgress(1, 1);
    }
  };
  await readFiles(() => Promise.resolve(), scaleProgress(context.reportProgress, STAGE_ENDS.records, 1));
  return { caseData, files, readFiles };
}
