import { useRef, useState } from 'react';
import { showErrorToast } from '../../components/toast';
import { useSheetActions } from '../../components/useSheetActions';
import type { Edit } from '../../stores/caseStore';
import { SAVE_FAILED_MESSAGE, useCaseEdits } from '../../stores/useCaseEdits';
import { ValidationError, type FieldErrors } from '../../utils/errors';

/** The state of a sheet that asks for a figure or two. It starts open, and closes when its edit is saved. */
export function useSheetForm<Values extends object>(initialValues: Values, onHidden: () => void) {
  const { editCase } = useCaseEdits();
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<FieldErrors>({});
  const { closeSheet, sheetProps } = useSheetActions(onHidden);
  const isSavingRef = useRef(false);

  function getFieldProps<Name extends keyof Values & string>(name: Name) {
    return {
      value: values[name],
      error: errors[name],
      onChange: (value: Values[Name]) => {
        setValues((current) => ({ ...current, [name]: value }));
        setErrors({});
      },
    };
  }

  async function submitEdit(edit: Edit, actionAfterClose?: () => void) {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      await editCase({ ...edit, offersUndo: true });
      closeSheet(actionAfterClose);
    } catch (error) {
      isSavingRef.current = false;
      if (error instanceof ValidationError) setErrors(error.fieldErrors);
      else showErrorToast(error, SAVE_FAILED_MESSAGE);
    }
  }

  return { values, getFieldProps, submitEdit, sheetProps };
}
