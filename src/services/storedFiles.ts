import type { Device } from '../types/device';
import type { StoredFile } from '../types/storedFile';
import { ignoreProgress, waitCancellably } from '../utils/progress';

/** Writes a new file of a case. Call it before the edit that names the file. `extension` has no dot. */
export async function storeFile(
  device: Device,
  caseId: string,
  bytes: Uint8Array,
  extension: string,
): Promise<StoredFile> {
  const storedName = `${device.createId()}.${/^\w{1,10}$/.test(extension) ? extension : 'bin'}`;
  // Writing and hashing each copy `bytes` on the UI thread. In this order, the disk's wait separates the two.
  await device.files.writeFile(caseId, storedName, bytes);
  const sha256 = await device.computeSha256(bytes);
  return { storedName, byteSize: bytes.byteLength, sha256 };
}

/** Resolves to null when the file is missing or its SHA-256 differs from `file.sha256`. */
export async function readVerifiedFile(
  device: Device,
  caseId: string,
  file: StoredFile,
  reportProgress = ignoreProgress,
): Promise<Uint8Array | null> {
  const bytes = await waitCancellably(device.files.readFile(caseId, file.storedName), reportProgress);
  const sha256 = bytes && (await waitCancellably(device.computeSha256(bytes), reportProgress));
  return sha256 === file.sha256 ? bytes : null;
}
