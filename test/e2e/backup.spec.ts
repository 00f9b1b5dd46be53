import { unzipSync } from 'fflate';
import { buildBackupArchive } from '../builders/backupArchive';
import { buildExhibitPdf } from '../builders/exhibitPdfs';
import { buildCaseWithFiles } from '../builders/storedAttachments';
import { chooseOption, confirmDialog, downloadFile, getButton, getText } from './support/actions';
import { chooseBackup, restoreCase } from './support/backup';
import { expect, test } from './support/fixtures';

const { caseData, files } = buildCaseWithFiles([{ content: buildExhibitPdf() }]);

async function downloadBackup(page) {
  await page.getByRole('button', { name: /Back up this case/ }).click();
  return (await downloadFile(page, getButton(page, 'Back up now'))).buffer;
}

test.beforeEach(({ page }) => restoreCase(page, caseData, files));

test('a restored file is identical in the next backup', async ({ page }) => {
  const { storedName } = caseData.exhibits[0].attachment;
  const entries = unzipSync(await downloadBackup(page));
  expect(Buffer.compare(entries[`files/${storedName}`], files[storedName])).toBe(0);
});

test('a backup of a case that is already here is restored as a copy by default', async ({ page }) => {
  await chooseBackup(page, await downloadBackup(page));
  await expect(getText(page, 'The two versions are the same.')).toBeVisible();
  await getButton(page, 'Restore as a copy').click();
  await expect(page.getByRole('heading', { name: 'Smith v. Acme (restored)' })).toBeVisible();
});

test('a replacement leaves only the version in the backup', async ({ page }) => {
  await chooseBackup(
    page,
    buildBackupArchive({ ...caseData, details: { ...caseData.details, name: 'Smith v. Apex' } }, files),
  );
  await chooseOption(page, 'Restore as', 'A replacement');
  await getButton(page, 'Replace case').click();
  await confirmDialog(page, 'Replace');
  await getButton(page, 'All cases').click();
  await expect(getText(page, 'Smith v. Apex')).toBeVisible();
  await expect(getText(page, '1 case')).toBeVisible();
});
