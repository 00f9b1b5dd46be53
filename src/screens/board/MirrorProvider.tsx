import { type PropsWithChildren, useState, useEffect } from 'react';
import { useStore } from 'zustand';
import { AppState } from 'react-native';
import { useDevice } from '../../components/DeviceContext';
import { createMirrorStore, MirrorStoreContext } from '../../stores/mirrorStore';
import { useToastSuppression } from './cover/useToastSuppression';

/** Wraps the navigator, and renders it only once it is known whether the screen is mirrored. */
export function MirrorProvider({ children }: PropsWithChildren) {
  const device = useDevice();
  const [store] = useState(() => createMirrorStore(device));
  const { isLoaded, isMirrored, isCovered, loadMirroring } = useStore(store);
  useToastSuppression(isMirrored || isCovered);

  useEffect(() => {
    void loadMirroring();
    // Another browser tab may have turned mirroring on in the meantime.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void loadMirroring();
    });
    return () => subscription.remove();
  }, [loadMirroring]);

  return <MirrorStoreContext value={store}>{isLoaded && children}</MirrorStoreContext>;
}
