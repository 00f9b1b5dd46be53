import { readFile } from 'node:fs/promises';
import { createElement } from 'react';
import { createTestId, TEST_TIMESTAMP } from '../builders/caseRecords';
import { createTestMedia } from './exhibitMedia';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryStorage } from './memoryStorage';
import { createTestPresentation } from './presentation';
import { hashBytes } from './sha256';

/** An in-memory device. Tests set `filesToPick` and `currentTime`, and read `sharedFiles` and `clipboardText`. */
export function createTestDevice(overrides = {}) {
  const device = {
    filesToPick: [],
    sharedFiles: [],
    clipboardText: '',
    currentTime: new Date(TEST_TIMESTAMP),
    storage: createMemoryStorage(),
    files: createMemoryFiles(),
    media: createTestMedia(),
    presentation: createTestPresentation(),
    pickFiles: async () => device.filesToPick,
    async createExportFile(fileName, mimeType) {
      const chunks = [];
      return {
        writeChunk: async (chunk) => void chunks.push(Buffer.from(chunk)),
        share: async () => void device.sharedFiles.push({ fileName, mimeType, bytes: Buffer.concat(chunks) }),
        discard: async () => {},
      };
    },
    clearCache: async () => {},
    // Under Jest a font import evaluates to the font's path: see test/setup/fontTransformer.js.
    readAsset: async (assetPath) => new Uint8Array(await readFile(assetPath)),
    computeSha256: async (bytes) => hashBytes(bytes),
    copyText: async (text) => void (device.clipboardText = text),
    playHapticFeedback() {},
    getCurrentTime: () => device.currentTime,
    createId: createTestId,
    acquireCaseLock: async () => () => {},
    requestPersistentStorage: async () => true,
    subscribeToKeyPresses: () => () => {},
    subscribeToFileDrops: () => () => {},
    DateInput: ({ label, value, onChange }) =>
      createElement('TextInput', {
        accessibilityLabel: label,
        value: value ?? '',
        onChangeText: (text) => onChange(text || null),
      }),
    ...overrides,
  };
  return device;
}

export { ignoreProgress } from '../../src/utils/progress';
