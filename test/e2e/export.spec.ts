import AxeBuilder from '@axe-core/playwright';
import { strFromU8, unzipSync } from 'fflate';
import { buildCase, buildExhibit } from '../builders/caseRecords';
import {
  chooseOption,
  downloadFile,
  getButton,
  getField,
  getText,
  openTab,
  saveForm,
} from './support/actions';
import { restoreCase } from './support/backup';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  const exhibits = [
    buildExhibit({ title: 'Letter from Nguyễn Łukasz' }),
    buildExhibit({ number: 2, title: 'Pricing memo', confidentiality: 'confidential' }),
  ];
  await restoreCase(page, buildCase({ exhibits }));
  await openTab(page, 'Export');
});

test('the packet opens as an accessible page without the confidential exhibit', async ({ page, context }) => {
  const { buffer } = await downloadFile(page, getButton(page, 'Export HTML packet'));
  const packetPage = await context.newPage();
  await packetPage.setContent(buffer.toString());
  await expect(packetPage.getByRole('row')).toHaveText([/^Number/, /^PX-1Letter from Nguyễn Łukasz/]);
  expect((await new AxeBuilder({ page: packetPage }).analyze()).violations).toEqual([]);
});

test('an exhibit list downloads as PDF, Word and Excel', async ({ page }) => {
  await getText(page, 'Exhibit list').click();
  for (const [fileType, extension, signature] of [
    ['PDF', 'pdf', '%P'],
    ['Word', 'docx', 'PK'],
    ['Excel', 'xlsx', 'PK'],
  ]) {
    await chooseOption(page, 'File type', fileType);
    const { name, buffer } = await downloadFile(page, getButton(page, `Export as ${fileType}`));
    expect([name, buffer.toString('latin1', 0, 2)]).toEqual([
      `Smith v. Acme - Exhibit List.${extension}`,
      signature,
    ]);
  }
});

test('a renamed column survives a reload and is printed', async ({ page }) => {
  await getText(page, 'Exhibit list').click();
  await getButton(page, 'Edit columns').click();
  await getField(page, 'Heading for Ruling').fill('Court Use Only');
  await saveForm(page);
  await expect(page).toHaveURL(/export-paper/);
  await page.reload();
  await chooseOption(page, 'File type', 'Word');
  const { buffer } = await downloadFile(page, getButton(page, 'Export as Word'));
  expect(strFromU8(unzipSync(buffer)['word/document.xml'])).toContain('Court Use Only');
});

test('on a desktop, the row of an open court paper stays in view', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 600 });
  const row = page.getByRole('button', { name: /^Exhibit list, AO 187/ });
  await row.click();
  await expect(getButton(page, 'Export as PDF')).toBeVisible();
  await expect(row).toBeInViewport({ ratio: 1 });
});
