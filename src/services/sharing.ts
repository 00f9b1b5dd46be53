import type { Device } from '../types/device';
import type { WriteChunk } from '../types/files';
import { getExtension } from '../utils/fileExtensions';
import { getMimeType } from '../utils/mimeTypes';

interface SharedFile {
  fileName: string;
  /** Defaults to the type of the extension of `fileName`. */
  mimeType?: string;
  writeContent: (writeChunk: WriteChunk) => Promise<void>;
}

/** Streams a file to the cache and shares it. A failed or cancelled write shares nothing. */
export async function writeAndShareFile(
  device: Device,
  { fileName, mimeType = getMimeType(getExtension(fileName)), writeContent }: SharedFile,
): Promise<void> {
  const exportFile = await device.createExportFile(fileName, mimeType);
  try {
    await writeContent(exportFile.writeChunk);
  } catch (error) {
    await exportFile.discard();
    throw error;
  }
  await exportFile.share();
}
