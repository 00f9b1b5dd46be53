import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { Device } from '../../types/device';
import type { PickedFile } from '../../types/files';
import { readFileBytes } from './fileBytes';

export function toPickedFile(uri: string, name: string): PickedFile {
  const file = new File(uri);
  return { name, byteSize: file.size, readBytes: async (start, end) => readFileBytes(file, start, end) };
}

export const pickFiles: Device['pickFiles'] = async ({ multiple }) => {
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
  return assets?.map(({ uri, name }) => toPickedFile(uri, name)) ?? [];
};
