import { zipSync } from 'fflate';
import { JPEG_BYTES } from '../builders/attachmentFiles';
import { chooseFiles, confirmDialog, createCase, getButton, getText, openTab } from './support/actions';
import { expect, test } from './support/fixtures';

const LIST_TEXT = [
  'Plaintiff’s exhibit list',
  'Ex. No.,Description,Bates Range',
  'PX 2,Lease,HM000100-05',
  'PX 5,Dock photo,HM000200',
  'PX-002,Second lease,',
].join('\n');

async function openBinder(page) {
  await createCase(page);
  await openTab(page, 'Exhibits');
}

async function importList(page) {
  await openBinder(page);
  await getButton(page, 'Import list').click();
  await chooseFiles(page, getButton(page, 'Choose a list'), {
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(LIST_TEXT),
  });
  await getButton(page, 'Import 2 exhibits').click();
  await expect(getText(page, '2 exhibits imported')).toBeVisible();
}

test('an import leads on to attaching a zip of its files', async ({ page }) => {
  await importList(page);
  await expect(getText(page, 'Row 5: Number already used. Row 3 has it.')).toBeVisible();
  await getButton(page, 'Attach files').click();
  const zip = zipSync({ 'PX-002.jpg': JPEG_BYTES, 'HM000200.jpg': JPEG_BYTES, 'Stray.jpg': JPEG_BYTES });
  await chooseFiles(page, getButton(page, 'Choose files or a zip'), {
    name: 'files.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(zip),
  });
  await getButton(page, 'Attach 2 files').click();
  await expect(getText(page, '2 files attached')).toBeVisible();
  await expect(getText(page, 'Stray.jpg')).toBeVisible();
});

test('one Undo takes back a whole import', async ({ page }) => {
  await importList(page);
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Import 2 exhibits')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'No exhibits. Add one.')).toBeVisible();
});

test('a list dropped on the binder opens its preview', async ({ page }) => {
  await openBinder(page);
  await expect(getButton(page, 'Import list')).toBeVisible();
  await page.evaluate((text) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([text], 'list.csv'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, LIST_TEXT);
  await expect(getButton(page, 'Import 2 exhibits')).toBeVisible();
});

test('a renumbered exhibit is found by its former number', async ({ page }) => {
  await importList(page);
  await getButton(page, 'Done').click();
  await getButton(page, 'Binder actions').click();
  await getButton(page, 'Numbering').click();
  await getButton(page, 'Renumber exhibits').click();
  await getButton(page, 'Renumber 2 exhibits').click();
  await expect(getButton(page, 'Add series')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByLabel('Search exhibits').fill('PX-5');
  await expect(getText(page, 'Lease')).toBeHidden();
  await expect(page.getByRole('button', { name: /PX-2.*Dock photo/ })).toBeVisible();
});

test('deletes the selected exhibits', async ({ page }) => {
  await importList(page);
  await getButton(page, 'Done').click();
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all shown').click();
  await getButton(page, 'Delete').click();
  await confirmDialog(page, 'Delete');
  await expect(getText(page, 'No exhibits. Add one.')).toBeVisible();
});
