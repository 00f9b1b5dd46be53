import { buildCase, buildExhibit, buildStep } from '../builders/caseRecords';
import { buildFullCase } from '../builders/fullCase';
import { getButton, getField, getText, openTab } from './support/actions';
import { restoreCase } from './support/backup';
import { expect, test } from './support/fixtures';
import { openPath } from './support/screenStates';

const EXHIBIT_COUNT = 60;

const getFocused = (page) => page.locator(':focus');
const getExhibitRow = (page, number) => getButton(page, new RegExp(`^PX-${number} `));
const getLine = (page, cite) => page.getByRole('checkbox', { name: new RegExp(`^${cite} `) });

async function pressKeys(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

async function openLongBinder(page) {
  const exhibits = Array.from({ length: EXHIBIT_COUNT }, (_, index) =>
    buildExhibit({ number: index + 1, title: index % 5 === 4 ? 'Invoice' : 'Contract' }),
  );
  await restoreCase(page, buildCase({ exhibits }));
  await openTab(page, 'Exhibits');
}

async function openFullCase(page, path) {
  const { caseData, files } = buildFullCase();
  await restoreCase(page, caseData, files);
  await openPath(page, path);
}

async function expectTabOrder(page, exhibitNumbers) {
  for (const number of exhibitNumbers) {
    await expect(getExhibitRow(page, number)).toBeAttached();
    await pressKeys(page, 'Tab');
    await expect(getExhibitRow(page, number)).toBeFocused();
  }
}

test('Tab visits recycled rows in order', async ({ page }) => {
  await openLongBinder(page);
  await getExhibitRow(page, 1).focus();
  await expectTabOrder(
    page,
    Array.from({ length: EXHIBIT_COUNT - 1 }, (_, index) => index + 2),
  );
});

test('Tab visits filtered rows in order', async ({ page }) => {
  await openLongBinder(page);
  await getField(page, 'Search exhibits').fill('Invoice');
  await expect(getExhibitRow(page, 1)).toBeHidden();
  await getExhibitRow(page, 5).focus();
  await expectTabOrder(page, [10, 15, 20, 25, 30]);
});

test('the Right arrow skips the rest of a list', async ({ page }) => {
  await openLongBinder(page);
  await getExhibitRow(page, 2).press('ArrowRight');
  await expect(getButton(page, 'Add exhibit')).toBeFocused();
});

for (const [viewName, width] of [
  ['screen', 390],
  ['pane', 1280],
]) {
  test(`focus moves into a ${viewName} that opens, and back when it closes`, async ({ page }) => {
    await page.setViewportSize({ width, height: 800 });
    await openLongBinder(page);
    await getExhibitRow(page, 3).press('Enter');
    await expect(page.getByRole('heading', { name: 'PX-3' })).toBeFocused();
    await pressKeys(page, 'Shift+Tab', 'Enter');
    await expect(getExhibitRow(page, 3)).toBeFocused();
  });
}

test('the progress overlay keeps focus off the screen under it', async ({ page }) => {
  await openFullCase(page, 'file-check');
  await getButton(page, 'Check all files').focus();
  // A hash that never finishes keeps the overlay open.
  await page.evaluate(() => void (crypto.subtle.digest = () => new Promise(() => undefined)));
  await pressKeys(page, 'Enter');
  await expect(page.getByRole('dialog').getByRole('heading')).toBeFocused();
  await pressKeys(page, 'Tab');
  await expect(getButton(page, 'Cancel')).toBeFocused();
  await pressKeys(page, 'Shift+Tab');
  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
});

test('transcript lines are selected and clipped from the cite that the reader opens at', async ({ page }) => {
  await openFullCase(page, 'transcript-reader?transcriptId=transcript&cite=46:11');
  await expect(getLine(page, '46:1')).toBeAttached();
  await getField(page, 'Go to page:line').press('Tab');
  await pressKeys(page, 'Space', 'Tab', 'Tab', 'Space', 'ArrowRight', 'Tab', 'Tab', 'Tab', 'Enter');
  await expect(getText(page, 'Clipped 46:10–12')).toBeVisible();
});

test('Escape closes a sheet without reaching the screen under it', async ({ page }) => {
  await openFullCase(page, 'transcript-reader?transcriptId=transcript');
  await getLine(page, '45:1').press('Space');
  await getButton(page, 'Designate').press('Enter');
  await expect(getFocused(page.getByRole('dialog'))).toHaveAccessibleName('Close');
  await pressKeys(page, 'Escape');
  await expect(getButton(page, 'Designate')).toBeFocused();
  await expect(getLine(page, '45:1')).toBeChecked();
});

test('a matrix cell opens its linked items', async ({ page }) => {
  await openFullCase(page, 'witnesses');
  await getButton(page, /^Dana Lee/).press('Tab');
  await pressKeys(page, 'Enter');
  await expect(getFocused(page)).toHaveText('Breach');
});

test('focus follows a step that is moved', async ({ page }) => {
  const steps = ['Opening', 'Direct', 'Cross', 'Closing'].map((title) => buildStep({ title }));
  await restoreCase(page, buildCase({ steps }));
  await openTab(page, 'Trial Run');
  await getButton(page, 'Move down: Opening').press('Enter');
  await expect(getText(page, '2. Opening')).toBeVisible();
  await pressKeys(page, 'Enter');
  await expect(getText(page, '3. Opening')).toBeVisible();
  await pressKeys(page, 'Tab');
  await expect(getFocused(page)).toHaveAccessibleName('Done: Closing');
});
