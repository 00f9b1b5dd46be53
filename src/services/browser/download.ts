import type { Device } from '../../types/device';

/** The browser reads the object URL asynchronously after the click. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export const createDownload: Device['createExportFile'] = async (fileName, mimeType) => {
  // Blobs live outside the JavaScript heap, and the browser pages large ones to disk.
  let parts: Blob[] = [];
  return {
    writeChunk: async (chunk) => {
      parts.push(new Blob([chunk as BlobPart]));
    },
    share: async () => {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      link.download = fileName;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    },
    discard: async () => {
      parts = [];
    },
  };
};
