import { createStore, del, get, keys, promisifyRequest, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../types/device';
import type { FileStorage } from '../../types/files';

// AsyncStorage uses localStorage in a browser, which holds only about two usual cases.
const valueStore = createStore('casebound-records', 'values');
const fileStore = createStore('casebound-files', 'files');

export const browserStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, valueStore)) ?? null,
  setItem: (key, value) => set(key, value, valueStore),
  removeItem: (key) => del(key, valueStore),
  getAllKeys: () => keys<string>(valueStore),
};

function readBlob(caseId: string, storedName: string): Promise<Blob | undefined> {
  return get<Blob>([caseId, storedName], fileStore);
}

/** File keys are `[caseId, storedName]`. In IndexedDB's key order, an array sorts after every string. */
function getCaseKeyRange(caseId: string): IDBKeyRange {
  return IDBKeyRange.bound([caseId], [caseId, []]);
}

export const browserFiles: FileStorage = {
  writeFile: (caseId, storedName, bytes) =>
    set([caseId, storedName], new Blob([bytes as BlobPart]), fileStore),

  readFile: async (caseId, storedName) => {
    const blob = await readBlob(caseId, storedName);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },

  openFileUri: async (caseId, storedName) => {
    const blob = await readBlob(caseId, storedName);
    if (!blob) return null;
    const uri = URL.createObjectURL(blob);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },

  listFileNames: async (caseId) => {
    const fileKeys = await fileStore('readonly', (store) =>
      promisifyRequest(store.getAllKeys(getCaseKeyRange(caseId))),
    );
    return (fileKeys as [string, string][]).map(([, storedName]) => storedName);
  },

  deleteFile: (caseId, storedName) => del([caseId, storedName], fileStore),

  deleteCaseDirectory: (caseId) =>
    fileStore('readwrite', (store) => {
      store.delete(getCaseKeyRange(caseId));
      return promisifyRequest(store.transaction);
    }),
};
