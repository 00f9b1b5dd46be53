import {
  Children,
  memo,
  useDeferredValue,
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { DetailHeader } from '../../components/DetailHeader';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { SPACE } from '../../constants/scales';
import { FormErrorContext } from './FormField';
import type { RecordForm } from './useRecordForm';

interface FormScreenProps<Values extends FieldValues> extends PropsWithChildren {
  form: RecordForm<Values>;
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
}

/** Paints the first card before the rest mount, and keeps a render of the whole form from delaying input. */
const DeferredCards = memo(
  function DeferredCards({ children }: PropsWithChildren<{ isSaving: boolean }>) {
    const cards = Children.toArray(children);
    return useDeferredValue(cards, cards.slice(0, 1));
  },
  // A form that is being saved is about to close, so its cards skip the renders that the save causes.
  (_previousProps, { isSaving }) => isSaving,
);

/** The frame of every form: header, draft notice, scrolling cards and the Save bar. */
export function FormScreen<Values extends FieldValues>({
  form,
  title,
  subtitle,
  headerActions,
  children,
}: FormScreenProps<Values>) {
  const { clearErrors, draftStatus } = form;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isAwaitingFirstErrorRef = useRef(false);

  const errorHandlers = useMemo(
    () => ({
      // Effects run in tree order, so the first call after Save comes from the topmost invalid field.
      scrollToError: (fieldView: View) => {
        if (!isAwaitingFirstErrorRef.current || !contentRef.current) return;
        isAwaitingFirstErrorRef.current = false;
        fieldView.measureLayout(contentRef.current, (_left, top) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, top - SPACE.xxl) }),
        );
      },
      clearError: (fieldName: string) => clearErrors(fieldName as Path<Values>),
    }),
    [clearErrors],
  );

  function saveForm() {
    isAwaitingFirstErrorRef.current = true;
    void form.saveAndClose();
  }

  return (
    <Screen>
      <DetailHeader title={title} subtitle={subtitle} onBack={form.requestClose} actions={headerActions} />
      <ScrollPage scrollRef={scrollRef} contentRef={contentRef}>
        {draftStatus === 'restored' && (
          <Notice
            tone="info"
            icon="time-outline"
            message="Your unsaved changes were restored."
            actions={[{ label: 'Discard changes', onPress: form.revertChanges }]}
          />
        )}
        {draftStatus !== 'loading' && (
          <FormErrorContext value={errorHandlers}>
            <DeferredCards isSaving={form.isSaving}>{children}</DeferredCards>
          </FormErrorContext>
        )}
      </ScrollPage>
      <ActionBar>
        {draftStatus === 'unsaved' && (
          <Notice tone="danger" message="No draft could be stored. Keep this form open until Save works." />
        )}
        <Button label="Save" disabled={form.isSaving || draftStatus === 'loading'} onPress={saveForm} />
      </ActionBar>
    </Screen>
  );
}
