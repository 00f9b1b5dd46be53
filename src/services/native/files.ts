import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '../../types/files';
import { appendFileBytes, readFileBytes } from './fileBytes';

// plugins/withBackupExclusion.js excludes the `cases` directory from iCloud backups by this name.
function getCaseDirectory(caseId: string): Directory {
  return new Directory(Paths.document, 'cases', caseId);
}

function getCaseFile(caseId: string, storedName: string): File {
  return new File(getCaseDirectory(caseId), storedName);
}

export const nativeFiles: FileStorage = {
  writeFile: async (caseId, storedName, bytes) => {
    const file = getCaseFile(caseId, storedName);
    file.create({ intermediates: true, overwrite: true });
    appendFileBytes(file, bytes);
  },

  readFile: async (caseId, storedName) => {
    const file = getCaseFile(caseId, storedName);
    return file.exists ? readFileBytes(file) : null;
  },

  openFileUri: async (caseId, storedName) => {
    const file = getCaseFile(caseId, storedName);
    return file.exists ? { uri: file.uri, release: () => undefined } : null;
  },

  listFileNames: async (caseId) => {
    const directory = getCaseDirectory(caseId);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  deleteFile: async (caseId, storedName) => {
    const file = getCaseFile(caseId, storedName);
    if (file.exists) file.delete();
  },

  deleteCaseDirectory: async (caseId) => {
    const directory = getCaseDirectory(caseId);
    if (directory.exists) directory.delete();
  },
};
