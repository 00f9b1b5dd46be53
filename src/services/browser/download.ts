import type { Device } from '../../types/device';

/** The browser reads the object URL asynchronously after the click. */
const OBJECT_URL_LIFETIME_MS = 60_000;
/** Creating a Blob is a blocking call to the browser's main process, so small chunks share one. */
const MIN_BLOB_BYTE_COUNT = 1024 * 1024;

export const createDownload: Device['createExportFile'] = async (fileName, mimeType) => {
  // Blobs live outside the JavaScript heap, and the browser pages large ones to disk.
  let parts: Blob[] = [];
  const pendingChunks: BlobPart[] = [];
  let pendingByteCount = 0;
  return {
    writeChunk: async (chunk) => {
      pendingChunks.push(chunk as BlobPart);
      pendingByteCount += chunk.length;
      if (pendingByteCount < MIN_BLOB_BYTE_COUNT) return;
      parts.push(new Blob(pendingChunks.splice(0)));
      pendingByteCount = 0;
    },
    share: async () => {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([...parts, ...pendingChunks], { type: mimeType }));
      link.download = fileName;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    },
    discard: async () => {
      parts = [];
    },
  };
};
