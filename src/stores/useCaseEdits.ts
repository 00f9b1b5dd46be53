import { useMemo } from 'react';
import { hideToast, showErrorToast, showToast } from '../components/toast';
import type { Edit } from './caseStore';
import { useCaseStore } from './StoreProvider';

export const SAVE_FAILED_MESSAGE = 'Couldn’t save. The device may be out of space. Nothing was changed.';

interface UserEdit extends Edit {
  /** Shows `label` in a toast with an Undo button. Set it for every delete, bulk change and import. */
  offersUndo?: boolean;
}

interface CaseEdits {
  /** Rejects on failure. For forms, which show the error themselves. */
  editCase: (edit: UserEdit) => Promise<void>;
  /** Shows a failure in a toast and resolves to false. For toggles, links, reorders and deletes. */
  tryEditCase: (edit: UserEdit) => Promise<boolean>;
  undoEdit: () => Promise<void>;
}

/** The returned functions keep their identity between renders. */
export function useCaseEdits(): CaseEdits {
  const caseStore = useCaseStore();

  return useMemo(() => {
    async function undoEdit() {
      hideToast();
      try {
        const label = await caseStore.getState().undoEdit();
        showToast(label === null ? 'Nothing to undo.' : `Undone: ${label}`);
      } catch (error) {
        showErrorToast(error, SAVE_FAILED_MESSAGE);
      }
    }

    async function editCase(edit: UserEdit) {
      // An Undo toast left over from an earlier edit would undo this one.
      if (!edit.isBookkeeping) hideToast();
      await caseStore.getState().editCase(edit);
      if (edit.offersUndo) showToast(edit.label, { label: 'Undo', onPress: undoEdit });
      // An edit queued before this one may have shown its toast in the meantime.
      else if (!edit.isBookkeeping) hideToast({ onlyWithAction: true });
    }

    async function tryEditCase(edit: UserEdit) {
      try {
        await editCase(edit);
        return true;
      } catch (error) {
        showErrorToast(error, SAVE_FAILED_MESSAGE);
        return false;
      }
    }

    return { editCase, tryEditCase, undoEdit };
  }, [caseStore]);
}
