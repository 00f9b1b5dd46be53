import { toHex } from '@exodus/bytes/hex.js';
import { setStringAsync } from 'expo-clipboard';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import type { Device } from '../types/device';

const ID_BYTE_COUNT = 10;

/** The device functions whose Expo modules work both on a phone and in a browser. */
export const commonDevice: Pick<Device, 'computeSha256' | 'copyText' | 'getCurrentTime' | 'createId'> = {
  computeSha256: async (bytes) =>
    toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource))),
  copyText: async (text) => {
    if (!(await setStringAsync(text))) throw new Error('Clipboard.setStringAsync returned false.');
  },
  getCurrentTime: () => new Date(),
  createId: () => toHex(getRandomValues(new Uint8Array(ID_BYTE_COUNT))),
};
