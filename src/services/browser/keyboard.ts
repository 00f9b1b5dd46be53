import type { Device } from '../../types/device';

export const subscribeToKeyPresses: Device['subscribeToKeyPresses'] = (listener) => {
  const handleKeyDown = (event: KeyboardEvent) =>
    listener({
      key: event.key,
      hasCommandModifier: event.ctrlKey || event.metaKey,
      hasShiftModifier: event.shiftKey,
      isInTextField: event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement,
      isDialogOpen: document.querySelector('[aria-modal=true]') !== null,
      preventDefault: () => event.preventDefault(),
    });
  // react-native-web stops key events in text fields from bubbling, so listen in the capture phase.
  window.addEventListener('keydown', handleKeyDown, true);
  return () => window.removeEventListener('keydown', handleKeyDown, true);
};

/** react-native-web activates only buttons with Space. ARIA expects it for these roles too. */
export function enableSpaceKeyActivation(): void {
  window.addEventListener('keydown', (event) => {
    const { key, target } = event;
    if (
      key === ' ' &&
      target instanceof HTMLElement &&
      target.matches('[role=checkbox], [role=radio], [role=switch], [role=tab]')
    ) {
      event.preventDefault();
      target.click();
    }
  });
}
