import { buildCase, buildExhibit } from '../builders/caseRecords';
import { getButton, getText, openTab } from './support/actions';
import { restoreCase } from './support/backup';
import { expect, test } from './support/fixtures';

const MAX_GAP = 16;

async function expectToastJustAbove(page, edgeY) {
  await expect(async () => {
    const { y, height } = await page.getByRole('alert').boundingBox();
    const gap = edgeY - y - height;
    expect(gap).toBeGreaterThan(0);
    expect(gap).toBeLessThanOrEqual(MAX_GAP);
  }).toPass({ timeout: 10_000 });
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
  await expectToastJustAbove(page, (await tabBar.boundingBox()).y);
});

test('a toast moves above the add button', async ({ page }) => {
  await openTab(page, 'Exhibits');
  await expectToastJustAbove(page, (await getButton(page, 'Add exhibit').boundingBox()).y);
});

test('a toast sits at the bottom of a screen that has no bar', async ({ page }) => {
  await getButton(page, 'Before you rest').click();
  await expectToastJustAbove(page, page.viewportSize().height);
});
