import type { Device } from '../types/device';
import type { StoredFile } from '../types/storedFile';

/** Writes a new file of a case. Call it before the edit that names the file. `extension` has no dot. */
export async function storeFile(
  device: Device,
  caseId: string,
  bytes: Uint8Array,
  extension: string,
): Promise<StoredFile> {
  const storedName = `${device.createId()}.${/^\w{1,10}$/.test(extension) ? extension : 'bin'}`;
  const sha256 = await device.computeSha256(bytes);
  await device.files.writeFile(caseId, storedName, bytes);
  return { storedName, byteSize: bytes.byteLength, sha256 };
}

/** Resolves to null when the file is missing or its SHA-256 differs from `file.sha256`. */
export async function readVerifiedFile(
  device: Device,
  caseId: string,
  file: StoredFile,
): Promise<Uint8Array | null> {
  const bytes = await device.files.readFile(caseId, file.storedName);
  return bytes && (await device.computeSha256(bytes)) === file.sha256 ? bytes : null;
}
