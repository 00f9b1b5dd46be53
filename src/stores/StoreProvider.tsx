import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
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

/**
 * `select` must return a part of the case or a primitive. Derive new objects from the result in `useMemo`.
 * A hidden tab or a covered screen does not render for an edit until it has focus again.
 */
export function useCaseData<Selection>(select: (caseData: CaseData) => Selection): Selection {
  const caseStore = useCaseStore();
  const navigation = use(NavigationContext);
  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const unsubscribeFromStore = caseStore.subscribe(() => {
        if (navigation?.isFocused() ?? true) onChange();
      });
      return () => {
        removeFocusListener?.();
        unsubscribeFromStore();
      };
    },
    [caseStore, navigation],
  );
  return useSyncExternalStore(subscribeWhileFocused, () => select(caseStore.getState().caseData));
}

/** The caller renders after every edit. Prefer `useCaseData` where a part of the case is enough. */
export function useWholeCase(): CaseData {
  return useCaseData((caseData) => caseData);
}

export function useCaseList<Selection>(select: (state: CaseListState) => Selection): Selection {
  return useStore(useRequiredContext(StoreContext, 'StoreProvider').caseListStore, select);
}
