import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Device } from '../../types/device';
import { commonDevice } from '../commonDevice';

const EXPORT_DIRECTORY_NAME = 'exports';

/** The Expo modules leave copies of picked and converted files in these cache directories. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

export const createExportFile: Device['createExportFile'] = async (fileName, mimeType) => {
  // Each export has its own directory, because a receiving app may still be reading one of the same name.
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, commonDevice.createId(), fileName);
  file.create({ intermediates: true });
  return {
    writeChunk: async (chunk) => file.write(chunk, { append: true }),
    share: () => shareAsync(file.uri, { mimeType, dialogTitle: fileName }),
    discard: async () => file.delete(),
  };
};

export const clearCache: Device['clearCache'] = async () => {
  for (const directoryName of [EXPORT_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
};
