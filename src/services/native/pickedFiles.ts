import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { Device } from '../../types/device';
import type { PickedFile } from '../../types/files';

export function toPickedFile(uri: string, name: string): PickedFile {
  const file = new File(uri);
  const byteSize = file.size;
  return {
    name,
    byteSize,
    // File.slice reads the whole file first, so a range is read through a handle.
    readBytes: async (start = 0, end = byteSize) => {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(Math.max(0, Math.min(end, byteSize) - start));
      } finally {
        handle.close();
      }
    },
  };
}

export const pickFiles: Device['pickFiles'] = async ({ multiple }) => {
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
  return assets?.map(({ uri, name }) => toPickedFile(uri, name)) ?? [];
};
