import { confirmDialog, getButton, getField } from './actions';
import { expect } from './fixtures';

const DRAG_STEP_COUNT = 8;

// Each `activate` parameter operates one control. Pass `tapControl` for touch, or `pressEnterOn` for the keyboard.
const clickControl = (control) => control.click();
export const tapControl = (control) => control.tap();
export const pressEnterOn = (control) => control.press('Enter');

/** Callout, Highlight, Draw, Pointer, Compare side by side, or Blank. */
export function getBoardSwitch(page, name) {
  return page.getByRole('switch', { name, exact: true });
}

/** A displayed page, in the viewer, on the board or in the audience window. */
export function getExhibitPage(page, label, pageNumber = 1) {
  return page.getByRole('img', { name: new RegExp(`^${label}, page ${pageNumber} of`) });
}

export async function expectPagePainted(page, label, pageNumber = 1) {
  await expect(getExhibitPage(page, label, pageNumber)).toHaveAttribute('aria-busy', 'false');
}

export async function submitCallUp(page, query) {
  await getField(page, 'Exhibit or Bates number').fill(query);
  await page.keyboard.press('Enter');
}

export async function callUpExhibit(page, query, activate = clickControl) {
  await activate(getButton(page, 'Call up'));
  await submitCallUp(page, query);
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** `start` and `end` are fractions of the target's width and height. */
async function listDragPoints(target, start, end) {
  const box = await target.boundingBox();
  return Array.from({ length: DRAG_STEP_COUNT + 1 }, (_, step) => ({
    x: box.x + box.width * (start.x + ((end.x - start.x) * step) / DRAG_STEP_COUNT),
    y: box.y + box.height * (start.y + ((end.y - start.y) * step) / DRAG_STEP_COUNT),
  }));
}

export async function dragWithMouse(target, start, end) {
  const { mouse } = target.page();
  const [firstPoint, ...points] = await listDragPoints(target, start, end);
  await mouse.move(firstPoint.x, firstPoint.y);
  await mouse.down();
  for (const { x, y } of points) await mouse.move(x, y);
  await mouse.up();
}

/** Playwright's touchscreen can only tap, so the drag goes through the DevTools protocol. */
export async function dragWithTouch(target, start, end) {
  const session = await target.page().context().newCDPSession(target.page());
  for (const [index, point] of (await listDragPoints(target, start, end)).entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Selects a mark-up tool and drags across the middle of `exhibitPage`. */
export async function markPage(
  exhibitPage,
  toolName,
  { activate = clickControl, drag = dragWithMouse } = {},
) {
  await activate(getBoardSwitch(exhibitPage.page(), toolName));
  await drag(exhibitPage, { x: 0.4, y: 0.45 }, { x: 0.6, y: 0.55 });
}

/** Makes a callout with no dragging, as a keyboard user does. */
export async function callOutTopThird(page, activate = clickControl) {
  await activate(getBoardSwitch(page, 'Callout'));
  await activate(getButton(page, 'Top'));
  await expect(page.getByTestId('callout')).toBeVisible();
}

/** Returns the audience window. The button is on Board Setup and on the board, at desktop width. */
export async function openAudienceWindow(page, activate = clickControl) {
  const [audiencePage] = await Promise.all([
    page.context().waitForEvent('page'),
    activate(getButton(page, 'Open audience window')),
  ]);
  await expectCover(audiencePage);
  return audiencePage;
}

export async function expectCover(page) {
  await expect(page.getByRole('heading', { name: 'No exhibit on display' })).toBeVisible();
}

/** Leaves a board that has no unsaved highlight or drawing, and passes the cover of an unmirrored screen. */
export async function leaveBoard(page, activate = clickControl) {
  await activate(getButton(page, 'Leave the board'));
  await activate(getButton(page, 'Continue in private'));
}

/** Starts on the cover of a mirrored screen. */
export async function stopMirroring(page) {
  await getButton(page, 'This screen is no longer mirrored').click();
  await confirmDialog(page, 'Yes, it’s private');
}
