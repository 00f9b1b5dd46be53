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
  redoEdit: () => Promise<void>;
}

/** The returned functions keep their identity between renders. */
export function useCaseEdits(): CaseEdits {
  const caseStore = useCaseStore();

  return useMemo(() => {
    const showSaveError = (error: unknown) => showErrorToast(error, SAVE_FAILED_MESSAGE);

    function redoEdit() {
      hideToast();
      const showResult = (label: string | null) => showToast(label ? `Redone: ${label}` : 'Nothing to redo.');
      return caseStore.getState().redoEdit().then(showResult, showSaveError);
    }

    function undoLastEdit({ offersRedo }: { offersRedo: boolean }) {
      hideToast();
      const action = offersRedo ? { label: 'Redo', onPress: redoEdit } : undefined;
      const showResult = (label: string | null) =>
        label ? showToast(`Undone: ${label}`, action) : showToast('Nothing to undo.');
      return caseStore.getState().undoEdit().then(showResult, showSaveError);
    }

    const undoEdit = () => undoLastEdit({ offersRedo: true });
    // With Redo in the same position, a double tap on Undo would repeat the edit.
    const undoAction = { label: 'Undo', onPress: () => undoLastEdit({ offersRedo: false }) };

    async function editCase(edit: UserEdit) {
      // An Undo toast left over from an earlier edit would undo this one.
      if (!edit.isBookkeeping) hideToast();
      await caseStore.getState().editCase(edit);
      if (edit.offersUndo) showToast(edit.label, undoAction);
      // An edit queued before this one may have shown its toast in the meantime.
      else if (!edit.isBookkeeping) hideToast({ onlyWithAction: true });
    }

    async function tryEditCase(edit: UserEdit) {
      try {
        await editCase(edit);
        return true;
      } catch (error) {
        showSaveError(error);
        return false;
      }
    }

    return { editCase, tryEditCase, undoEdit, redoEdit };
  }, [caseStore]);
}
