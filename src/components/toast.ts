import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { CancelledError, getUserMessage } from '../utils/errors';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toast {
  message: string;
  isError: boolean;
  action?: ToastAction;
}

/**
 * One state for every `ToastHost`, so that a toast shown in a sheet outlives that sheet. A hidden toast is
 * unmounted, so that its text is not left in the Courtroom Board's accessibility tree.
 */
export const useToastState = create<{ toast: Toast | null; hostIds: string[]; clearance: number }>(() => ({
  toast: null,
  hostIds: [],
  clearance: 0,
}));

function presentToast(toast: Toast) {
  useToastState.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showToast(message: string, action?: ToastAction): void {
  presentToast({ message, isError: false, action });
}

/** Shows a `UserError`'s own message, `fallbackMessage` for any other error, and nothing after Cancel. */
export function showErrorToast(error: unknown, fallbackMessage: string): void {
  if (!(error instanceof CancelledError))
    presentToast({ message: getUserMessage(error, fallbackMessage), isError: true });
}

export function hideToast({ onlyWithAction = false } = {}): void {
  if (!onlyWithAction || useToastState.getState().toast?.action) useToastState.setState({ toast: null });
}

/** Raises toasts by `height` until the returned function is called. */
export function addToastClearance(height: number): () => void {
  useToastState.setState(({ clearance }) => ({ clearance: clearance + height }));
  return () => useToastState.setState(({ clearance }) => ({ clearance: clearance - height }));
}
