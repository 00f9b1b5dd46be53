import { createStore } from 'zustand/vanilla';
import { readCaseIndex, rebuildCaseIndex, type CaseSummary } from '../services/caseStorage/caseIndex';
import { removeIncompleteCases } from '../services/caseStorage/caseLifecycle';
import type { Device } from '../types/device';
import { createSerialQueue } from '../utils/serialQueue';
import { waitForPaint } from '../utils/waitForPaint';

export interface CaseListState {
  status: 'loading' | 'ready' | 'unavailable';
  summaries: CaseSummary[];
  /** Shows the cached index, and removes old exports and the remains of interrupted operations. */
  runLaunchTasks: () => Promise<void>;
  refreshSummaries: () => Promise<void>;
}

export function createCaseListStore(device: Device) {
  const enqueueOperation = createSerialQueue();

  return createStore<CaseListState>((set, get) => {
    /** Gets the list on screen before the work that grows with the number of cases. */
    async function showCachedIndex() {
      if (get().status !== 'loading') return;
      const summaries = await readCaseIndex(device);
      if (summaries.length === 0) return;
      set({ status: 'ready', summaries });
      await waitForPaint();
    }

    return {
      status: 'loading',
      summaries: [],

      runLaunchTasks: async () => {
        await enqueueOperation(showCachedIndex);
        // Whatever fails here is repeated at the next launch.
        await Promise.allSettled([removeIncompleteCases(device), device.clearCache()]);
      },

      refreshSummaries: () =>
        enqueueOperation(async () => {
          await showCachedIndex();
          await rebuildCaseIndex(device).then(
            (summaries) => set({ status: 'ready', summaries }),
            () => set({ status: 'unavailable' }),
          );
        }),
    };
  });
}
