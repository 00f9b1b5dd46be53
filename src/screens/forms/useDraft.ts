import { useFocusEffect } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDevice } from '../../components/DeviceContext';
import type { RewriteFields } from '../../rules/numbering/recordText';
import { createDraftStorage, type Draft } from '../../services/drafts';
import { useCaseData, useCaseStore } from '../../stores/StoreProvider';
import { addDraftNumbering, applyDraft, createDraft, updateDraftedNumbers } from './draftChanges';

export interface DraftOptions<Values> {
  /** Null for the form that creates a case. */
  caseId: string | null;
  /** Unique to the form and its record: `exhibit:new`, `exhibit:<id>`. */
  draftKey: string;
  /** The stored record as JSON-safe form values. Fields that the user has not changed follow it. */
  savedValues: Values;
  /** For a form with text that a renumbering of exhibits must rewrite. */
  rewriteFields?: RewriteFields<NoInfer<Values>>;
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
  { caseId, draftKey, savedValues, rewriteFields }: DraftOptions<Values>,
): DraftState {
  const { storage } = useDevice();
  const caseStore = useCaseStore();
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const { reset, getValues, subscribe } = form;
  const { readDraft, writeDraft } = useMemo(
    () => createDraftStorage(storage, caseId, draftKey),
    [storage, caseId, draftKey],
  );
  const savedValuesRef = useRef(savedValues);
  const draftRef = useRef<Draft>({});
  const ownsDraftRef = useRef(false);
  const hasWriteErrorRef = useRef(false);
  const [draftStatus, setDraftStatus] = useState<DraftState['draftStatus']>('loading');
  const [isChanged, setIsChanged] = useState(false);

  const getDraftedValues = useCallback(
    (draft: Draft) => {
      const values = applyDraft(draft, savedValuesRef.current);
      const { caseData } = caseStore.getState();
      return rewriteFields ? updateDraftedNumbers(values, draft, caseData, rewriteFields) : values;
    },
    [caseStore, rewriteFields],
  );

  // Links can open a second form on one record. The focused form takes over the draft from the other.
  useFocusEffect(
    useCallback(() => {
      let isFocused = true;

      async function restoreDraft() {
        const draft = await readDraft().catch(() => null);
        if (!isFocused) return;
        const values = draft && !hasWriteErrorRef.current ? getDraftedValues(draft) : getValues();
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
    }, [readDraft, getDraftedValues, getValues, reset]),
  );

  // The record and the numbers of `exhibits` can change while the form is open. Without this, Save would
  // write the old values back.
  useEffect(() => {
    const isRecordChanged = !isEqual(savedValues, savedValuesRef.current);
    savedValuesRef.current = savedValues;
    const values = getDraftedValues(draftRef.current);
    const isRenumbered = !isEqual(values, applyDraft(draftRef.current, savedValues));
    if (isRecordChanged || isRenumbered) reset(values, { keepErrors: true });
  }, [savedValues, exhibits, getDraftedValues, reset]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const changes = createDraft(values, savedValuesRef.current);
          const draft = rewriteFields ? addDraftNumbering(changes, caseStore.getState().caseData) : changes;
          draftRef.current = draft;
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
    [subscribe, writeDraft, caseStore, rewriteFields],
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
