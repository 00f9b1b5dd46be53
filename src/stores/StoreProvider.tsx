import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useDevice } from '../components/DeviceContext';
import type { CaseData } from '../types/caseData';
import { useRequiredContext } from '../utils/useRequiredContext';
import { createCaseListStore, type CaseListState } from './caseListStore';
import { createCaseStore, type CaseState } from './caseStore';

interface Stores {
  caseStore: StoreApi<CaseState>;
  caseListStore: StoreApi<CaseListState>;
}

const StoreContext = createContext<Stores | null>(null);

export function StoreProvider({ children }: PropsWithChildren) {
  const device = useDevice();
  const [stores] = useState(() => ({
    caseStore: createCaseStore(device),
    caseListStore: createCaseListStore(device),
  }));

  useEffect(() => {
    void stores.caseListStore.getState().runLaunchTasks();
  }, [stores]);

  return <StoreContext value={stores}>{children}</StoreContext>;
}

/** For event handlers that read the current case without subscribing: `caseStore.getState().caseData`. */
export function useCaseStore(): StoreApi<CaseState> {
  return useRequiredContext(StoreContext, 'StoreProvider').caseStore;
}

export function useCaseState<Selection>(select: (state: CaseState) => Selection): Selection {
  return useStore(useCaseStore(), select);
}

/** `select` must return a part of the case or a primitive. Derive new objects from the result in `useMemo`. */
export function useCaseData<Selection>(select: (caseData: CaseData) => Selection): Selection {
  return useCaseState((state) => select(state.caseData));
}

export function useCaseList<Selection>(select: (state: CaseListState) => Selection): Selection {
  return useStore(useRequiredContext(StoreContext, 'StoreProvider').caseListStore, select);
}
