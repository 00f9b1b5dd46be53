import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Device } from '../../types/device';
import { commonDevice } from '../commonDevice';
import { appendFileBytes } from './fileBytes';

const EXPORT_DIRECTORY_NAME = 'exports';

/** The Expo modules leave copies of picked and converted files in these cache directories. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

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

/** iOS's document picker makes its own copy of each picked file, in `tmp/<bundle identifier>-Inbox`. */
function listInboxDirectories() {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporaryDirectory.exists) return [];
  return temporaryDirectory.list().filter(({ name }) => name.endsWith('-Inbox'));
}

export const clearCache: Device['clearCache'] = async () => {
  const cacheDirectories = [EXPORT_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES].map(
    (directoryName) => new Directory(Paths.cache, directoryName),
  );
  for (const directory of [...cacheDirectories, ...listInboxDirectories()]) {
    if (directory.exists) directory.delete();
  }
};
