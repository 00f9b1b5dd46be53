import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { useDevice } from './DeviceContext';

/** Returns an ISO timestamp, and renders again every `intervalMs` while the screen is focused. */
export function useCurrentTime(intervalMs = 1_000): string {
  // React Compiler would cache the first reading of the clock.
  'use no memo';
  const { getCurrentTime } = useDevice();
  const isFocused = useIsFocused();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (!isFocused) return;
    const interval = setInterval(requestRender, intervalMs);
    return () => clearInterval(interval);
  }, [isFocused, intervalMs]);

  return getCurrentTime().toISOString();
}
