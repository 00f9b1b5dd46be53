import './coveredScreens.css';
import './focus/focusRing.css';
import { Asset } from 'expo-asset';
import type { Device } from '../../types/device';
import { commonDevice } from '../commonDevice';
import { BrowserDateInput } from './BrowserDateInput';
import { acquireCaseLock } from './caseLock';
import { createDownload } from './download';
import { browserMedia } from './exhibitMedia';
import { enableFocusManagement } from './focus/focusManagement';
import { enableListNavigation } from './focus/listNavigation';
import { enableSpaceKeyActivation, subscribeToKeyPresses } from './keyboard';
import { listenForFileDrops, pickFiles, subscribeToFileDrops } from './pickedFiles';
import { browserPresentation } from './presentation';
import { browserFiles, browserStorage } from './storage';

async function readAsset(assetModule: number): Promise<Uint8Array> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Asset ${uri} returned HTTP status ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Tab locks, file hashes and offline use exist only in a secure context, so the app must not start without one. */
function assertSecureContext() {
  if (window.isSecureContext) return;
  window.alert('Casebound needs an https:// address, or localhost, to keep your cases safe.');
  throw new Error(`window.isSecureContext is false for origin ${window.origin}.`);
}

export function createDevice(): Device {
  assertSecureContext();
  enableSpaceKeyActivation();
  enableFocusManagement();
  enableListNavigation();
  listenForFileDrops();
  return {
    ...commonDevice,
    storage: browserStorage,
    files: browserFiles,
    media: browserMedia,
    presentation: browserPresentation,
    pickFiles,
    createExportFile: createDownload,
    // Downloads and picked files are never copied into the app's storage, so there is no cache.
    clearCache: () => Promise.resolve(),
    readAsset,
    playHapticFeedback: () => undefined,
    acquireCaseLock,
    requestPersistentStorage: () => navigator.storage.persist(),
    subscribeToKeyPresses,
    subscribeToFileDrops,
    DateInput: BrowserDateInput,
  };
}
