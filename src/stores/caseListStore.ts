import { createStore } from 'zustand/vanilla';
import { readCaseIndex, rebuildCaseIndex, type CaseSummary } from '../services/caseStorage/caseIndex';
import { removeIncompleteCases } from '../services/caseStorage/caseLifecycle';
import type { Device } from '../types/device';
import { createSerialQueue } from '../utils/serialQueue';

export interface CaseListState {
  status: 'loading' | 'ready' | 'unavailable';
  summaries: CaseSummary[];
  /** Shows the cached index, and removes old exports and the remains of interrupted operations. */
  runLaunchTasks: () => Promise<void>;
  refreshSummaries: () => Promise<void>;
}

export function createCaseListStore(device: Device) {
  const enqueueOperation = createSerialQueue();

  return createStore<CaseListState>((set, get) => ({
    status: 'loading',
    summaries: [],

    runLaunchTasks: async () => {
      const summaries = await readCaseIndex(device);
      if (get().status === 'loading' && summaries.length > 0) set({ status: 'ready', summaries });
      // Whatever fails here is repeated at the next launch.
      await Promise.allSettled([removeIncompleteCases(device), device.clearCache()]);
    },

    refreshSummaries: () =>
      enqueueOperation(() =>
        rebuildCaseIndex(device).then(
          (summaries) => set({ status: 'ready', summaries }),
          () => set({ status: 'unavailable' }),
        ),
      ),
  }));
}
