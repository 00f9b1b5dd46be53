import { Directory, Paths } from 'expo-file-system';
import type { Device } from '../../types/device';

export const EXPORT_DIRECTORY_NAME = 'exports';
export const FLATTENED_DIRECTORY_NAME = 'flattened';

/** The Expo modules leave copies of picked and converted files in these cache directories. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** iOS's document picker makes its own copy of each picked file, in `tmp/<bundle identifier>-Inbox`. */
function listInboxDirectories() {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporaryDirectory.exists) return [];
  return temporaryDirectory.list().filter(({ name }) => name.endsWith('-Inbox'));
}

export const clearCache: Device['clearCache'] = async () => {
  const cacheDirectories = [EXPORT_DIRECTORY_NAME, FLATTENED_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES].map(
    (directoryName) => new Directory(Paths.cache, directoryName),
  );
  for (const directory of [...cacheDirectories, ...listInboxDirectories()]) {
    if (directory.exists) directory.delete();
  }
};
