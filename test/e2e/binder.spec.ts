import { unzipSync } from 'fflate';
import { buildExhibitPdf } from '../builders/exhibitPdfs';
import { buildCaseWithFiles } from '../builders/storedAttachments';
import { chooseOption, downloadFile, getButton, loadAndGoOffline, openTab } from './support/actions';
import { restoreCase } from './support/backup';
import { expect, test } from './support/fixtures';

const ADMITTED = { status: 'admitted', content: buildExhibitPdf() };
const { caseData, files } = buildCaseWithFiles([
  ADMITTED,
  { ...ADMITTED, content: 'Secret', confidentiality: 'confidential' },
  {},
]);

test.use({ serviceWorkers: 'allow' });

test.beforeEach(async ({ page }) => {
  await loadAndGoOffline(page);
  await restoreCase(page, caseData, files);
  await openTab(page, 'Export');
});

test('makes a binder offline, without the confidential exhibit', async ({ page }) => {
  await page.getByRole('button', { name: /Stamped binder/ }).click();
  const { buffer } = await downloadFile(page, getButton(page, 'Export binder'));
  expect(
    buffer
      .toString('latin1')
      .match(/(?<=\/Title \()PX-\d/g)
      .sort(),
  ).toEqual(['PX-1', 'PX-3']);
});

test('makes a jury set offline', async ({ page }) => {
  await page.getByRole('button', { name: /Jury set/ }).click();
  await chooseOption(page, 'Confidential exhibits', 'Leave out');
  const { buffer } = await downloadFile(page, getButton(page, 'Export jury set'));
  expect(Object.keys(unzipSync(buffer))).toEqual(['Plaintiff/1_Contract.pdf']);
});
