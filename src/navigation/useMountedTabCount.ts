import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { TABS } from './tabs';

/** Leaves time for input and painting between two tabs. */
const MOUNT_INTERVAL_MS = 20;

/** Counts up to the number of tabs while they are in view, so that each is mounted before its first visit. */
export function useMountedTabCount(): number {
  const [mountedCount, setMountedCount] = useState(0);
  useFocusEffect(
    useCallback(() => {
      if (mountedCount === TABS.length) return;
      const mountNextTab = () => startTransition(() => setMountedCount(mountedCount + 1));
      const timeout = setTimeout(mountNextTab, MOUNT_INTERVAL_MS);
      return () => clearTimeout(timeout);
    }, [mountedCount]),
  );
  return mountedCount;
}
