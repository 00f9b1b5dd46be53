import { LIST_ROW_ID_PREFIX } from '../../../constants/viewIds';

const ROW_SELECTOR = `[id^=${LIST_ROW_ID_PREFIX}]`;
const CONTROL_SELECTOR = ':is([tabindex="0"], input, textarea)';

function listShownElements(selector: string): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(`${selector}:not([aria-hidden=true] *)`)];
}

function isOnScreen(element: Element): boolean {
  const { x, y, width, height } = element.getBoundingClientRect();
  return document.elementsFromPoint(x + width / 2, y + height / 2).includes(element);
}

/** FlashList recycles rows without reordering them in the DOM, which is the order that Tab follows. */
function reorderRowsInDom(sortedRows: HTMLElement[], focusedRow: Element | null) {
  // Moving an element blurs it, so the other rows move around the focused one.
  const focusedIndex = sortedRows.findIndex((row) => row === focusedRow);
  for (const [index, row] of sortedRows.entries()) {
    if (index < focusedIndex && row.parentElement === focusedRow?.parentElement) focusedRow.before(row);
    else if (row !== focusedRow) row.parentElement?.append(row);
  }
}

/** For the current key press only. Entering a list at its first mounted row would lose the scroll position. */
function skipLeadingOffscreenRows(rows: HTMLElement[]) {
  const skippedRows = rows.slice(0, Math.max(0, rows.findIndex(isOnScreen)));
  for (const row of skippedRows) row.inert = true;
  setTimeout(() => {
    for (const row of skippedRows) row.inert = false;
  });
}

function prepareTabOrder(focusedRow: Element | null, isBackward: boolean) {
  const rows = listShownElements(ROW_SELECTOR).sort((first, second) => first.offsetTop - second.offsetTop);
  reorderRowsInDom(rows, focusedRow);
  if (!focusedRow) skipLeadingOffscreenRows(isBackward ? rows.reverse() : rows);
}

function focusControlOutsideList(focusedControl: HTMLElement, isBackward: boolean) {
  const controls = listShownElements(CONTROL_SELECTOR);
  if (isBackward) controls.reverse();
  const nextControls = controls.slice(controls.indexOf(focusedControl));
  nextControls.find((control) => !control.closest(ROW_SELECTOR))?.focus();
}

function handleKeyDown({ key, shiftKey, target }: KeyboardEvent) {
  if (!(target instanceof HTMLElement)) return;
  const focusedRow = target.closest(ROW_SELECTOR);
  if (key === 'Tab') return prepareTabOrder(focusedRow, shiftKey);
  if (!focusedRow || target.matches('input, textarea')) return;
  if (key === 'ArrowLeft' || key === 'ArrowRight') focusControlOutsideList(target, key === 'ArrowLeft');
}

/** Tab enters a list at its visible rows and visits them in order. The Right and Left arrows leave the list. */
export function enableListNavigation(): void {
  window.addEventListener('keydown', handleKeyDown, { capture: true });
}
