import { ConfirmProvider } from './ConfirmProvider';
import { ModalPanel, type ModalPanelProps } from './ModalPanel';

/** iOS presents a second modal only from inside the first, so a sheet's children get their own `useConfirm`. */
export function Sheet({ children, ...panelProps }: ModalPanelProps) {
  return (
    <ModalPanel {...panelProps}>
      <ConfirmProvider>{children}</ConfirmProvider>
    </ModalPanel>
  );
}
