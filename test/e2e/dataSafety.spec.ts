import {
  confirmDialog,
  createCase,
  downloadFile,
  getButton,
  getField,
  getText,
  saveForm,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { readStoredEntries, writeStoredValue } from './support/indexedDb';

const DAMAGED_TEXT = '{"half a note';

async function openCaseInNewTab(context) {
  const page = await context.newPage();
  await page.goto('/');
  await getText(page, 'Smith v. Acme').click();
  return page;
}

async function saveCourt(page, court) {
  await getButton(page, 'Edit case').click();
  await getField(page, 'Court').fill(court);
  await saveForm(page);
}

async function removeFirstIssue(page) {
  await getButton(page, 'Edit case').click();
  await getButton(page, 'Remove issue 1').click();
  await saveForm(page);
  await expect(getText(page, 'Breach')).toBeHidden();
}

async function damageIssuePage(page) {
  const [pageKey] = (await readStoredEntries(page)).find(([, value]) =>
    value.includes('"collection":"issues"'),
  );
  await writeStoredValue(page, pageKey, DAMAGED_TEXT);
  await page.reload();
  await expect(page.getByText('Part of this case couldn’t be read.')).toBeVisible();
}

test.beforeEach(({ page }) => createCase(page));

test('text comes back after the page is closed while typing', async ({ page, context }) => {
  await getButton(page, 'Edit case').click();
  await getField(page, 'Court').pressSequentially('D. Or.', { delay: 150 });
  await page.close();
  const reopenedPage = await openCaseInNewTab(context);
  await getButton(reopenedPage, 'Edit case').click();
  await expect(getField(reopenedPage, 'Court')).toHaveValue('D. Or.');
});

test('an edit comes back after the page is closed just after Save', async ({ page, context }) => {
  await saveCourt(page, 'D. Or.');
  await page.close();
  await expect(getText(await openCaseInNewTab(context), 'D. Or.')).toBeVisible();
});

test('a second tab waits for the first, then sees its edits', async ({ page, context }) => {
  const secondPage = await openCaseInNewTab(context);
  await expect(getText(secondPage, 'This case is open in another tab.')).toBeVisible();
  await saveCourt(page, 'D. Or.');
  await page.close();
  await getButton(secondPage, 'Try again').click();
  await expect(getText(secondPage, 'D. Or.')).toBeVisible();
});

test('damaged text is still stored after recovery and further use', async ({ page }) => {
  await damageIssuePage(page);
  await getButton(page, 'Carry on from what was read').click();
  await confirmDialog(page, 'Carry on');
  await saveCourt(page, 'D. Or.');
  await expect(page).toHaveURL(/center$/);
  await page.reload();
  await saveCourt(page, 'D. Idaho');
  expect((await readStoredEntries(page)).map(([, value]) => value)).toContain(DAMAGED_TEXT);
});

test('the raw data of a damaged case can be saved', async ({ page }) => {
  await damageIssuePage(page);
  const { buffer } = await downloadFile(page, getButton(page, 'Save raw data'));
  expect(buffer.toString()).toContain(DAMAGED_TEXT);
});

test('Ctrl-Z undoes a removal', async ({ page }) => {
  await removeFirstIssue(page);
  await page.keyboard.press('Control+z');
  await expect(getText(page, 'Breach')).toBeVisible();
});

test('Ctrl-Shift-Z brings back text that Ctrl-Z removed', async ({ page }) => {
  await saveCourt(page, 'D. Or.');
  await page.keyboard.press('Control+z');
  await expect(getButton(page, 'Redo')).toBeVisible();
  await page.keyboard.press('Control+Shift+z');
  await expect(getText(page, 'D. Or.')).toBeVisible();
});

test('the next edit dismisses the Undo toast', async ({ page }) => {
  await removeFirstIssue(page);
  await expect(getButton(page, 'Undo')).toBeVisible();
  await saveCourt(page, 'D. Or.');
  expect(await getButton(page, 'Undo').count()).toBe(0);
});

test('says so when the browser refuses persistent storage', async ({ page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => false));
  await page.goto('/');
  await expect(page.getByText('This browser refused')).toBeVisible();
});
