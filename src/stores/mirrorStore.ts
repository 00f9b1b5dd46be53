import { createContext, useCallback } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { readMirroring, writeMirroring, type Mirroring } from '../services/mirroring';
import type { Device } from '../types/device';
import { createSerialQueue } from '../utils/serialQueue';
import { useRequiredContext } from '../utils/useRequiredContext';
import { useCaseStore } from './StoreProvider';

interface MirrorState extends Mirroring {
  /** No screen renders until the stored value has been read. */
  isLoaded: boolean;
  /** True from the moment the board opens until the user dismisses the cover. */
  isCovered: boolean;
  /** True when `isMirrored` could not be stored, and so will not survive a restart. */
  hasWriteError: boolean;
  /** Turns mirroring on if storage says so. Only the user turns it off. */
  loadMirroring: () => Promise<void>;
  /** Takes effect at once. It never rejects: a failed write sets `hasWriteError`. */
  saveMirroring: (mirroring: Mirroring) => Promise<void>;
  setIsCovered: (isCovered: boolean) => void;
}

export function createMirrorStore({ storage }: Device) {
  const enqueueOperation = createSerialQueue();

  return createStore<MirrorState>((set) => ({
    isLoaded: false,
    isMirrored: false,
    presentedCaseId: null,
    isCovered: false,
    hasWriteError: false,

    loadMirroring: () =>
      enqueueOperation(() => readMirroring(storage)).then(
        (mirroring) => set(mirroring.isMirrored ? { ...mirroring, isLoaded: true } : { isLoaded: true }),
        // The screen may be mirrored, so the user decides whether to continue past the cover.
        () => set({ isLoaded: true, isCovered: true }),
      ),

    saveMirroring: (mirroring) => {
      set(mirroring);
      return enqueueOperation(() => writeMirroring(storage, mirroring)).then(
        () => set({ hasWriteError: false }),
        () => set({ hasWriteError: true }),
      );
    },

    setIsCovered: (isCovered) => set({ isCovered }),
  }));
}

export const MirrorStoreContext = createContext<StoreApi<MirrorState> | null>(null);

export function useMirrorState<Selection>(select: (state: MirrorState) => Selection): Selection {
  return useStore(useRequiredContext(MirrorStoreContext, 'MirrorProvider'), select);
}

/** `setIsMirrored(true)` unmounts every private screen, including the caller's. */
export function useMirroring() {
  const caseStore = useCaseStore();
  const isMirrored = useMirrorState((state) => state.isMirrored);
  const saveMirroring = useMirrorState((state) => state.saveMirroring);
  const setIsMirrored = useCallback(
    (value: boolean) => saveMirroring({ isMirrored: value, presentedCaseId: caseStore.getState().caseId }),
    [caseStore, saveMirroring],
  );
  return { isMirrored, setIsMirrored };
}
