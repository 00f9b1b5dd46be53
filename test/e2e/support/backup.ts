import { buildBackupArchive } from '../../builders/backupArchive';
import { chooseFiles, getButton } from './actions';
import { expect } from './fixtures';

/** Opens the Restore screen from a fresh page load and chooses `buffer` as the backup. */
export async function chooseBackup(page, buffer, name = 'backup.zip') {
  await page.goto('/');
  await getButton(page, 'Restore').click();
  await chooseFiles(page, getButton(page, 'Choose backup file'), {
    name,
    mimeType: 'application/zip',
    buffer,
  });
}

/** Opens the app and restores a case. `files` maps stored names to bytes. Ends on the Command Center. */
export async function restoreCase(page, caseData, files = {}) {
  await chooseBackup(page, buildBackupArchive(caseData, files));
  await getButton(page, 'Restore case').click();
  await expect(page.getByRole('tablist', { name: 'Case sections' })).toBeVisible();
}
