const HEADING_SELECTOR = 'h1, h2';
const DETAIL_PANE_SELECTOR = '[role=region]';

/** Covered screens, and the app under the progress overlay, stay mounted inside an `aria-hidden` view. */
function isAvailable(element?: Element | null): boolean {
  return !!element?.isConnected && element !== document.body && !element.closest('[aria-hidden=true]');
}

function focusFirstHeading(container: ParentNode) {
  const heading = [...container.querySelectorAll<HTMLElement>(HEADING_SELECTOR)].find(isAvailable);
  heading?.setAttribute('tabindex', '-1');
  heading?.focus({ preventScroll: true });
}

/**
 * Moves keyboard focus to the heading of a screen, pane or overlay that opens, and back to the last control
 * used when it closes. React Navigation leaves focus on the hidden or removed element.
 */
export function enableFocusManagement(): void {
  // The targets of the key presses since the last click or tap, newest first.
  let focusHistory: HTMLElement[] = [];

  function recordFocus({ target }: KeyboardEvent) {
    if (!(target instanceof HTMLElement) || target === document.body) return;
    focusHistory = [target, ...focusHistory.filter((element) => element !== target && element.isConnected)];
  }

  function focusOpenedPane({ addedNodes: [node] }: MutationRecord) {
    const isPane = node instanceof Element && node.matches(DETAIL_PANE_SELECTOR);
    if (isPane && !node.contains(document.activeElement)) focusFirstHeading(node);
  }

  function restoreLostFocus() {
    if (isAvailable(document.activeElement) || isAvailable(focusHistory[0])) return;
    const previousControl = focusHistory.find(isAvailable);
    if (previousControl) previousControl.focus();
    else focusFirstHeading(document);
  }

  const observer = new MutationObserver((mutations) => {
    if (focusHistory.length === 0) return;
    mutations.forEach(focusOpenedPane);
    restoreLostFocus();
  });

  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['aria-hidden'] });
  window.addEventListener('keydown', recordFocus, { capture: true });
  window.addEventListener('pointerdown', () => (focusHistory = []), { capture: true });
}
