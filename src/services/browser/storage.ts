import { createStore, del, get, keys, promisifyRequest, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../types/device';
import type { FileStorage } from '../../types/files';

/**
 * Chromium gives each Blob a file of its own, which makes a small one about three times slower to store than
 * its bytes. From about this size, bytes get a file too, and copying them blocks the UI thread.
 */
const MIN_BLOB_BYTE_COUNT = 64_000;

// AsyncStorage uses localStorage in a browser, which holds only about two usual cases.
const valueStore = createStore('casebound-records', 'values');
const fileStore = createStore('casebound-files', 'files');

export const browserStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, valueStore)) ?? null,
  setItem: (key, value) => set(key, value, valueStore),
  removeItem: (key) => del(key, valueStore),
  getAllKeys: () => keys<string>(valueStore),
};

function readStoredFile(caseId: string, storedName: string) {
  return get<Blob | Uint8Array<ArrayBuffer>>([caseId, storedName], fileStore);
}

/** File keys are `[caseId, storedName]`. In IndexedDB's key order, an array sorts after every string. */
function getCaseKeyRange(caseId: string): IDBKeyRange {
  return IDBKeyRange.bound([caseId], [caseId, []]);
}

export const browserFiles: FileStorage = {
  writeFile: (caseId, storedName, bytes) => {
    // A view is copied, because IndexedDB would store its whole underlying buffer.
    const content =
      bytes.length < MIN_BLOB_BYTE_COUNT ? new Uint8Array(bytes) : new Blob([bytes as BlobPart]);
    return set([caseId, storedName], content, fileStore);
  },

  readFile: async (caseId, storedName) => {
    const content = await readStoredFile(caseId, storedName);
    return content instanceof Blob ? new Uint8Array(await content.arrayBuffer()) : (content ?? null);
  },

  openFileUri: async (caseId, storedName) => {
    const content = await readStoredFile(caseId, storedName);
    if (!content) return null;
    const uri = URL.createObjectURL(new Blob([content]));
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
