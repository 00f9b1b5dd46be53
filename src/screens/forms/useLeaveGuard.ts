import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { useConfirm } from '../../components/ConfirmProvider';
import { DetailPaneContext } from '../../components/useDetailPane';

interface GuardedWork {
  isChanged: boolean;
  removeDraft?: () => Promise<void>;
}

export interface LeaveGuard {
  /** Asks first if the form has changes. */
  requestClose: () => Promise<void>;
  /** Drops the draft and closes without asking, after a save or a delete. */
  closeForm: (leaveScreen?: () => void) => Promise<void>;
}

/** Asks before a changed form is left by Back, a gesture, or opening another record beside the list. */
export function useLeaveGuard({ isChanged, removeDraft }: GuardedWork, onClose: () => void): LeaveGuard {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const setPaneLeaveGuard = use(DetailPaneContext);
  const isClosingRef = useRef(false);

  async function confirmLeave() {
    if (!isChanged || isClosingRef.current) return true;
    const isConfirmed = await requestConfirmation({
      title: 'Discard changes?',
      message: 'Your changes to this form have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) await removeDraft?.();
    isClosingRef.current = isConfirmed;
    return isConfirmed;
  }

  usePreventRemove(isChanged, async ({ data }) => {
    if (await confirmLeave()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    setPaneLeaveGuard?.(confirmLeave);
    return () => setPaneLeaveGuard?.(null);
  });

  return {
    requestClose: async () => {
      if (await confirmLeave()) onClose();
    },
    closeForm: async (leaveScreen = onClose) => {
      isClosingRef.current = true;
      await removeDraft?.();
      leaveScreen();
    },
  };
}
