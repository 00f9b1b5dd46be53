import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { PickedFile } from '../types/files';
import { useDevice } from './DeviceContext';

/** Receives files dropped on the window while the calling screen is focused. */
export function useFileDrop(onDrop: (files: PickedFile[]) => void): void {
  const { subscribeToFileDrops } = useDevice();
  const isFocused = useIsFocused();
  const handleDrop = useEffectEvent(onDrop);
  useEffect(
    () => (isFocused ? subscribeToFileDrops((files) => handleDrop(files)) : undefined),
    [isFocused, subscribeToFileDrops],
  );
}
