import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import type { Device } from '../../types/device';
import { commonDevice } from '../commonDevice';
import { readAsset } from './assets';
import { clearCache } from './cache';
import { nativeMedia } from './exhibitMedia';
import { createExportFile } from './exportFiles';
import { nativeFiles } from './files';
import { NativeDateInput } from './NativeDateInput';
import { pickFiles } from './pickedFiles';
import { nativePresentation } from './presentation';

/** React Native reports neither hardware keys outside a text field nor dropped files. */
const subscribeToNothing = () => () => undefined;

export function createDevice(): Device {
  // The PDF and DOCX writers call crypto.getRandomValues, which Hermes lacks.
  if (!globalThis.crypto) Object.assign(globalThis, { crypto: { getRandomValues } });
  return {
    ...commonDevice,
    storage: AsyncStorage,
    files: nativeFiles,
    media: nativeMedia,
    presentation: nativePresentation,
    pickFiles,
    createExportFile,
    clearCache,
    readAsset,
    // A device with no haptic engine rejects, which needs no handling.
    playHapticFeedback: () => void Promise.allSettled([selectionAsync()]),
    // A phone runs one instance of the app, so the lock is always free.
    acquireCaseLock: async () => () => undefined,
    requestPersistentStorage: async () => true,
    subscribeToKeyPresses: subscribeToNothing,
    subscribeToFileDrops: subscribeToNothing,
    DateInput: NativeDateInput,
  };
}
