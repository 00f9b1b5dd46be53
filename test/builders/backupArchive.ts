import { zipSync } from 'fflate';
import { FORMAT_VERSION } from '../../src/types/caseData';
import { hashBytes } from '../standIns/sha256';

/** The entries of a backup in the documented format. `files` maps stored names to their content. */
export function buildBackupEntries(caseData, files = {}, manifestOverrides = {}) {
  const entries = { 'case.json': Buffer.from(JSON.stringify(caseData)) };
  for (const [storedName, content] of Object.entries(files))
    entries[`files/${storedName}`] = Buffer.from(content);
  const manifest = {
    application: 'Casebound',
    formatVersion: FORMAT_VERSION,
    entries: Object.entries(entries).map(([path, bytes]) => ({
      path,
      byteSize: bytes.length,
      sha256: hashBytes(bytes),
    })),
    ...manifestOverrides,
  };
  return { ...entries, 'manifest.json': Buffer.from(JSON.stringify(manifest)) };
}

export function buildBackupArchive(caseData, files = {}) {
  return Buffer.from(zipSync(buildBackupEntries(caseData, files), { level: 0 }));
}
