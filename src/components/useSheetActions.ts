import { useEffect, useRef, useState } from 'react';
import { hideToast } from './toast';

/** The state of a sheet that starts open and can leave for another screen once it is out of sight. */
export function useSheetActions(onHidden: () => void) {
  const [isOpen, setIsOpen] = useState(true);
  const pendingActionRef = useRef<() => void>(undefined);

  // The last edit's toast would cover the sheet's buttons and invite a stray Undo.
  useEffect(() => hideToast({ onlyWithAction: true }), []);

  function closeSheet(actionAfterClose?: () => void) {
    pendingActionRef.current ??= actionAfterClose;
    setIsOpen(false);
  }

  function handleHidden() {
    onHidden();
    pendingActionRef.current?.();
  }

  return { closeSheet, sheetProps: { isOpen, onClose: () => closeSheet(), onHidden: handleHidden } };
}
