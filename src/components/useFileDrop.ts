import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { PickedFile } from '../types/files';
import { useDevice } from './DeviceContext';

/** Receives files dropped on the window while the calling screen is focused. A focus change renders nothing. */
export function useFileDrop(onDrop: (files: PickedFile[]) => void): void {
  const { subscribeToFileDrops } = useDevice();
  const onDropRef = useRef(onDrop);
  useEffect(() => {
    onDropRef.current = onDrop;
  });
  useFocusEffect(
    useCallback(() => subscribeToFileDrops((files) => onDropRef.current(files)), [subscribeToFileDrops]),
  );
}
