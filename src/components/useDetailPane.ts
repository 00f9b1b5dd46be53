import { createContext, useCallback, useRef, useState } from 'react';
import { useLayoutSize } from './useLayoutSize';

/** Resolves to false when the user chooses to keep editing. */
type LeaveGuard = () => Promise<boolean>;
type SetLeaveGuard = (guard: LeaveGuard | null) => void;

/** Not null inside the detail pane of a `SplitView`. */
export const DetailPaneContext = createContext<SetLeaveGuard | null>(null);

export interface DetailPane {
  /** Null while the pane is closed. `recordId` is undefined for a new record. */
  detail: { recordId: string | undefined } | null;
  openDetail: (recordId?: string) => Promise<void>;
  closeDetail: () => void;
  setLeaveGuard: SetLeaveGuard;
}

/** Opens a record beside its list on a desktop, and calls `pushDetailScreen` at narrower widths. */
export function useDetailPane(pushDetailScreen: (recordId?: string) => void): DetailPane {
  const isDesktop = useLayoutSize() === 'desktop';
  const [detail, setDetail] = useState<DetailPane['detail']>(null);
  const leaveGuardRef = useRef<LeaveGuard | null>(null);

  const openDetail = useCallback(
    async (recordId?: string) => {
      if (!isDesktop) return pushDetailScreen(recordId);
      if (detail && detail.recordId === recordId) return;
      if (leaveGuardRef.current && !(await leaveGuardRef.current())) return;
      setDetail({ recordId });
    },
    [isDesktop, detail, pushDetailScreen],
  );
  const closeDetail = useCallback(() => setDetail(null), []);
  const setLeaveGuard = useCallback<SetLeaveGuard>((guard) => {
    leaveGuardRef.current = guard;
  }, []);

  return { detail, openDetail, closeDetail, setLeaveGuard };
}
