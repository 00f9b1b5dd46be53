import type { Device } from '../types/device';
import type { WriteChunk } from '../types/files';

interface SharedFile {
  fileName: string;
  mimeType: string;
  writeContent: (writeChunk: WriteChunk) => Promise<void>;
}

/** Streams a file to the cache and shares it. A failed or cancelled write shares nothing. */
export async function writeAndShareFile(
  device: Device,
  { fileName, mimeType, writeContent }: SharedFile,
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
