/** Map-backed file storage, keyed by `caseId/storedName`. Set `failWrites` to simulate a full disk. */
export function createMemoryFiles() {
  const entries = new Map();
  const listPaths = (caseId) => [...entries.keys()].filter((path) => path.startsWith(`${caseId}/`));
  const files = {
    entries,
    failWrites: false,
    async writeFile(caseId, storedName, bytes) {
      if (files.failWrites) throw new Error('ENOSPC: no space left on device');
      entries.set(`${caseId}/${storedName}`, new Uint8Array(bytes));
    },
    async readFile(caseId, storedName) {
      return entries.get(`${caseId}/${storedName}`)?.slice() ?? null;
    },
    async openFileUri(caseId, storedName) {
      const path = `${caseId}/${storedName}`;
      return entries.has(path) ? { uri: `file:///${path}`, release() {} } : null;
    },
    async listFileNames(caseId) {
      return listPaths(caseId).map((path) => path.slice(caseId.length + 1));
    },
    async deleteFile(caseId, storedName) {
      entries.delete(`${caseId}/${storedName}`);
    },
    async deleteCaseDirectory(caseId) {
      listPaths(caseId).forEach((path) => entries.delete(path));
    },
  };
  return files;
}

export function createPickedFile(name, content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, byteSize: bytes.length, readBytes: async (start, end) => bytes.slice(start, end) };
}
