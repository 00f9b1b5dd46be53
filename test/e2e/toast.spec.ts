import { buildCase, buildExhibit } from '../builders/caseRecords';
import { getButton, getText, openTab } from './support/actions';
import { restoreCase } from './support/backup';
import { expect, test } from './support/fixtures';

const EXPECTED_GAP = 12;

async function measureGapUnderToast(page, locator) {
  const toastBox = await page.getByRole('alert').boundingBox();
  const box = await locator.boundingBox();
  return Math.round(box.y - toastBox.y - toastBox.height);
}

test.beforeEach(async ({ page }) => {
  await restoreCase(page, buildCase({ exhibits: [buildExhibit({ title: 'Lease' })] }));
  await openTab(page, 'Trial Run');
  await page.getByRole('tab', { name: 'Record' }).click();
  await getText(page, 'Lease').click();
  await getButton(page, 'Offered').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a toast sits just above the tab bar', async ({ page }) => {
  const tabBar = page.getByRole('tablist', { name: 'Case sections' });
  await expect.poll(() => measureGapUnderToast(page, tabBar)).toBe(EXPECTED_GAP);
});

test('a toast moves above the add button', async ({ page }) => {
  await openTab(page, 'Exhibits');
  await expect.poll(() => measureGapUnderToast(page, getButton(page, 'Add exhibit'))).toBe(EXPECTED_GAP);
});

test('a toast sits at the bottom of a screen that has no bar', async ({ page }) => {
  await getButton(page, 'Before you rest').click();
  await expect(async () => {
    const { y, height } = await page.getByRole('alert').boundingBox();
    expect(Math.round(page.viewportSize().height - y - height)).toBe(EXPECTED_GAP);
  }).toPass({ timeout: 10_000 });
});
