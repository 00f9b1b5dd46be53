import { buildBoardCase } from '../builders/boardCase';
import { buildExhibitPdf } from '../builders/exhibitPdfs';
import { buildCaseWithFiles } from '../builders/storedAttachments';
import { downloadFile, getButton, getField, loadAndGoOffline } from './support/actions';
import { restoreCase } from './support/backup';
import { expectPagePainted, getExhibitPage } from './support/board';
import { expect, test } from './support/fixtures';

async function openViewer(page, { caseData, files } = buildBoardCase()) {
  await restoreCase(page, caseData, files);
  await page.goto(`/?/cases/${caseData.details.id}/exhibit-viewer?exhibitId=${caseData.exhibits[0].id}`);
  await expectPagePainted(page, 'PX-1');
  return getExhibitPage(page, 'PX-1').locator('canvas');
}

function countDarkPixels(canvas) {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return data.filter((value, index) => index % 4 === 0 && value < 128 && data[index + 3] > 0).length;
}

test('jumps to a Bates number', async ({ page }) => {
  await openViewer(page);
  await getButton(page, '1 of 3, go to page').click();
  await getField(page, 'Page or Bates number').fill('HM000103');
  await page.keyboard.press('Enter');
  await expectPagePainted(page, 'PX-1', 3);
});

test('a zoomed page is rasterized at its displayed size', async ({ page }) => {
  const canvas = await openViewer(page);
  await getButton(page, 'Zoom in').click();
  await getButton(page, 'Zoom in').click();
  const { width } = await canvas.boundingBox();
  expect(width).toBeGreaterThan(800);
  await expect.poll(() => canvas.evaluate((element) => element.width)).toBeGreaterThanOrEqual(width - 2);
});

test('shares the original bytes', async ({ page }) => {
  const boardCase = buildBoardCase();
  await openViewer(page, boardCase);
  const { buffer } = await downloadFile(page, getButton(page, 'Share file'));
  expect(buffer).toEqual(Buffer.from(boardCase.files[boardCase.caseData.exhibits[0].attachment.storedName]));
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('draws a standard font that the PDF does not embed', async ({ page }) => {
    const content = buildExhibitPdf({
      // In ZapfDingbats, "n" is a black square.
      contents: ['BT /F1 300 Tf 100 300 Td (n) Tj ET'],
      pageEntries: '/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/ZapfDingbats>>>>>>',
    });
    await loadAndGoOffline(page);
    const fontResponse = page.waitForResponse(/FoxitDingbats/, { timeout: 0 });
    const canvas = await openViewer(page, buildCaseWithFiles([{ content }]));
    expect((await fontResponse).ok()).toBe(true);
    expect(await canvas.evaluate(countDarkPixels)).toBeGreaterThan(10_000);
  });
});
