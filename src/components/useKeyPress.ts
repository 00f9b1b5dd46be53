import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { KeyPress } from '../types/device';
import { useDevice } from './DeviceContext';

/** Listens to the hardware keyboard while the calling screen is focused. */
export function useKeyPress(onKeyPress: (keyPress: KeyPress) => void): void {
  const { subscribeToKeyPresses } = useDevice();
  const isFocused = useIsFocused();
  const handleKeyPress = useEffectEvent(onKeyPress);
  useEffect(
    () => (isFocused ? subscribeToKeyPresses((keyPress) => handleKeyPress(keyPress)) : undefined),
    [isFocused, subscribeToKeyPresses],
  );
}
