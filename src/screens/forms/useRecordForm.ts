import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { showErrorToast } from '../../components/toast';
import { useCaseStore } from '../../stores/StoreProvider';
import { SAVE_FAILED_MESSAGE } from '../../stores/useCaseEdits';
import { ValidationError } from '../../utils/errors';
import { useDraft, type DraftOptions, type DraftState } from './useDraft';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';

interface RecordFormOptions<Values> extends Omit<DraftOptions<Values>, 'caseId'> {
  /** A `ValidationError` shows under its fields and any other error in a toast. The form stays open. */
  saveValues: (values: Values) => Promise<void>;
  onClose: () => void;
  /** Called after a save in place of `onClose`. */
  onSaved?: () => void;
}

export interface RecordForm<Values extends FieldValues>
  extends UseFormReturn<Values>, DraftState, LeaveGuard {
  isSaving: boolean;
  saveAndClose: () => Promise<void>;
}

/** The state of every form: react-hook-form values, a stored draft, a leave guard and Save. */
export function useRecordForm<Values extends FieldValues>({
  draftKey,
  savedValues,
  rewriteFields,
  saveValues,
  onClose,
  onSaved,
}: RecordFormOptions<Values>): RecordForm<Values> {
  const caseStore = useCaseStore();
  const [caseId] = useState(caseStore.getState().caseId);
  const form = useForm<Values>({ defaultValues: savedValues as DefaultValues<Values> });
  // The store shows an edit before it is written. If the form followed it, a failed write would clear the fields.
  const [valuesBeforeSave, setValuesBeforeSave] = useState<Values | null>(null);
  const draft = useDraft(form, {
    caseId,
    draftKey,
    rewriteFields,
    savedValues: valuesBeforeSave ?? savedValues,
  });
  const leaveGuard = useLeaveGuard(draft, onClose);
  const isSavingRef = useRef(false);

  function showSaveError(error: unknown) {
    if (!(error instanceof ValidationError)) return showErrorToast(error, SAVE_FAILED_MESSAGE);
    for (const [name, message] of Object.entries(error.fieldErrors))
      form.setError(name as Path<Values>, { message });
  }

  async function saveAndClose() {
    // A second tap can arrive before the button renders as disabled.
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setValuesBeforeSave(savedValues);
    form.clearErrors();
    try {
      // react-hook-form mutates its values in place, so the case must not share them.
      await saveValues(structuredClone(form.getValues()));
      await leaveGuard.closeForm(onSaved);
    } catch (error) {
      isSavingRef.current = false;
      setValuesBeforeSave(null);
      showSaveError(error);
    }
  }

  return { ...form, ...draft, ...leaveGuard, isSaving: valuesBeforeSave !== null, saveAndClose };
}
