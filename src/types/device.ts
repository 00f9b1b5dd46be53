import type { ComponentType } from 'react';
import type { ExhibitMedia } from './exhibitMedia';
import type { ExportFile, FileStorage, PickedFile } from './files';
import type { Presentation } from './presentation';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  /** A rejected write may still have been stored. */
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export interface DateInputProps {
  label: string;
  /** `yyyy-MM-dd`, or null when empty. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export interface KeyPress {
  /** A `KeyboardEvent.key` value: "ArrowRight", "k". */
  key: string;
  /** Ctrl, or Cmd on a Mac. */
  hasCommandModifier: boolean;
  hasShiftModifier: boolean;
  isInTextField: boolean;
  /** A sheet or the progress overlay covers the screen. */
  isDialogOpen: boolean;
  preventDefault: () => void;
}

type Unsubscribe = () => void;

/** Everything that differs between a phone, a browser and a test. An entry point passes one to `App`. */
export interface Device {
  storage: KeyValueStorage;
  files: FileStorage;
  media: ExhibitMedia;
  presentation: Presentation;
  /** Resolves to an empty list when the user cancels. */
  pickFiles: (options: { multiple: boolean }) => Promise<PickedFile[]>;
  createExportFile: (fileName: string, mimeType: string) => Promise<ExportFile>;
  /** Deletes exports and the pickers' temporary copies. */
  clearCache: () => Promise<void>;
  /** Reads a file bundled with the app. `assetModule` is the value of its import. */
  readAsset: (assetModule: number) => Promise<Uint8Array>;
  /** Lower-case hexadecimal. */
  computeSha256: (bytes: Uint8Array) => Promise<string>;
  copyText: (text: string) => Promise<void>;
  playHapticFeedback: () => void;
  getCurrentTime: () => Date;
  createId: () => string;
  /** Resolves to the release function, or to null when another tab holds the case. */
  acquireCaseLock: (caseId: string) => Promise<(() => void) | null>;
  /** Resolves to false when the platform may evict stored data. */
  requestPersistentStorage: () => Promise<boolean>;
  subscribeToKeyPresses: (listener: (keyPress: KeyPress) => void) => Unsubscribe;
  subscribeToFileDrops: (listener: (files: PickedFile[]) => void) => Unsubscribe;
  DateInput: ComponentType<DateInputProps>;
}
