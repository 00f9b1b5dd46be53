import isEqual from 'fast-deep-equal';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDevice } from '../../components/DeviceContext';
import { createDraftStorage } from '../../services/drafts';

export interface DraftOptions<Values> {
  /** Null for the form that creates a case. */
  caseId: string | null;
  /** Unique to the form and its record: `exhibit:new`, `exhibit:<id>`. */
  draftKey: string;
  /** The stored record as JSON-safe form values. Fields that the user has not changed follow it. */
  savedValues: Values;
}

export interface DraftState {
  /** `restored` means that the form opened with a draft, and `unsaved` that the last draft write failed. */
  draftStatus: 'loading' | 'ready' | 'restored' | 'unsaved';
  isChanged: boolean;
  /** Removes the stored draft and leaves the fields as they are. */
  removeDraft: () => Promise<void>;
  /** Puts the saved values back in the fields. */
  revertChanges: () => void;
}

function pickChangedFields<Values extends FieldValues>(
  values: FieldValues,
  savedValues: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => name in savedValues && !isEqual(value, savedValues[name]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

/** Stores the changed fields of `form` on every change, and restores them when the form next opens. */
export function useDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  { caseId, draftKey, savedValues }: DraftOptions<Values>,
): DraftState {
  const { storage } = useDevice();
  const { reset, getValues, subscribe } = form;
  const { readDraft, writeDraft } = useMemo(
    () => createDraftStorage(storage, caseId, draftKey),
    [storage, caseId, draftKey],
  );
  const savedValuesRef = useRef(savedValues);
  const [draftStatus, setDraftStatus] = useState<DraftState['draftStatus']>('loading');
  const [isChanged, setIsChanged] = useState(false);
  const isLoading = draftStatus === 'loading';

  useEffect(() => {
    void readDraft().then((draft) => {
      const changes = pickChangedFields(draft, savedValuesRef.current);
      const hasChanges = Object.keys(changes).length > 0;
      if (hasChanges) reset({ ...savedValuesRef.current, ...changes });
      setIsChanged(hasChanges);
      setDraftStatus(hasChanges ? 'restored' : 'ready');
    });
  }, [readDraft, reset]);

  // The record can change while its form is open. Without this, Save would write the old values back.
  useEffect(() => {
    if (isEqual(savedValues, savedValuesRef.current)) return;
    const changes = pickChangedFields(getValues(), savedValuesRef.current);
    savedValuesRef.current = savedValues;
    reset({ ...savedValues, ...changes }, { keepErrors: true });
  }, [savedValues, getValues, reset]);

  useEffect(() => {
    if (isLoading) return;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const changes = pickChangedFields(values, savedValuesRef.current);
        setIsChanged(Object.keys(changes).length > 0);
        writeDraft(changes).then(
          () => setDraftStatus((status) => (status === 'unsaved' ? 'ready' : status)),
          () => setDraftStatus('unsaved'),
        );
      },
    });
  }, [isLoading, subscribe, writeDraft]);

  return {
    draftStatus,
    isChanged,
    // A draft that cannot be removed comes back under a notice, where the user can discard it.
    removeDraft: async () => void (await Promise.allSettled([writeDraft({})])),
    revertChanges: () => {
      reset(savedValuesRef.current);
      setDraftStatus('ready');
    },
  };
}
