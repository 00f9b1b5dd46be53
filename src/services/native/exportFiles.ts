import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Device } from '../../types/device';
import { commonDevice } from '../commonDevice';
import { EXPORT_DIRECTORY_NAME } from './cache';
import { appendFileBytes } from './fileBytes';

export const createExportFile: Device['createExportFile'] = async (fileName, mimeType) => {
  // Each export has its own directory, because a receiving app may still be reading one of the same name.
  const directoryUri = Paths.join(Paths.cache, EXPORT_DIRECTORY_NAME, commonDevice.createId());
  // Paths.join leaves "[", "]" and "^" unescaped, and Android's java.net.URI throws on them.
  const file = new File(`${directoryUri}/${encodeURIComponent(fileName)}`);
  file.create({ intermediates: true });
  return {
    writeChunk: async (chunk) => appendFileBytes(file, chunk),
    share: () => shareAsync(file.uri, { mimeType, dialogTitle: fileName }),
    discard: async () => file.delete(),
  };
};
