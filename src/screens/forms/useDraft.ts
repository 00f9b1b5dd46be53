import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDevice } from '../../components/DeviceContext';
import { createDraftStorage } from '../../services/drafts';
import { applyDraft, createDraft } from './draftChanges';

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
  const ownsDraftRef = useRef(false);
  const hasWriteErrorRef = useRef(false);
  const [draftStatus, setDraftStatus] = useState<DraftState['draftStatus']>('loading');
  const [isChanged, setIsChanged] = useState(false);

  // Links can open a second form on one record. The focused form takes over the draft from the other.
  useFocusEffect(
    useCallback(() => {
      let isFocused = true;

      async function restoreDraft() {
        const draft = await readDraft().catch(() => null);
        if (!isFocused) return;
        const values =
          draft && !hasWriteErrorRef.current ? applyDraft(draft, savedValuesRef.current) : getValues();
        const isRestored = !isEqual(values, getValues());
        const hasChanges = Object.keys(createDraft(values, savedValuesRef.current)).length > 0;
        if (isRestored) {
          reset(values);
          setDraftStatus(hasChanges ? 'restored' : 'ready');
        }
        setDraftStatus((status) => (status === 'loading' ? 'ready' : status));
        setIsChanged(hasChanges);
        ownsDraftRef.current = true;
      }

      void restoreDraft();
      return () => {
        isFocused = false;
        ownsDraftRef.current = false;
      };
    }, [readDraft, getValues, reset]),
  );

  // The record can change while its form is open. Without this, Save would write the old values back.
  useEffect(() => {
    if (isEqual(savedValues, savedValuesRef.current)) return;
    const draft = createDraft(getValues(), savedValuesRef.current);
    savedValuesRef.current = savedValues;
    reset(applyDraft(draft, savedValues), { keepErrors: true });
  }, [savedValues, getValues, reset]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const draft = createDraft(values, savedValuesRef.current);
          setIsChanged(Object.keys(draft).length > 0);
          if (!ownsDraftRef.current) return;
          writeDraft(draft).then(
            () => {
              hasWriteErrorRef.current = false;
              setDraftStatus((status) => (status === 'unsaved' ? 'ready' : status));
            },
            () => {
              hasWriteErrorRef.current = true;
              setDraftStatus('unsaved');
            },
          );
        },
      }),
    [subscribe, writeDraft],
  );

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
