import { createContext, useCallback, useState, type PropsWithChildren } from 'react';
import { useRequiredContext } from '../utils/useRequiredContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { ModalPanel } from './ModalPanel';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null makes a one-button dialog, for a message that must stay until it is read. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
  /** Null while the dialog is open. */
  answer: boolean | null;
}

const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** The promise resolves after the dialog has closed, so that the caller can open another modal. */
export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve, answer: null })),
    [],
  );
  const setAnswer = (answer: boolean) =>
    setRequest((current) => current && { ...current, answer: current.answer ?? answer });

  function resolveRequest() {
    setRequest(null);
    request?.resolve(request.answer === true);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <ModalPanel
          // iOS never presents a modal that mounted under the share sheet, so the next dialog needs its own.
          key={request.title}
          title={request.title}
          isOpen={request.answer === null}
          onClose={() => setAnswer(false)}
          onHidden={resolveRequest}
          footer={
            <>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'red' : 'teal'}
                onPress={() => setAnswer(true)}
              />
              {request.cancelLabel !== null && (
                <Button
                  label={request.cancelLabel ?? 'Cancel'}
                  variant="ghost"
                  onPress={() => setAnswer(false)}
                />
              )}
            </>
          }
        >
          <AppText color="secondary">{request.message}</AppText>
        </ModalPanel>
      )}
    </ConfirmContext>
  );
}
