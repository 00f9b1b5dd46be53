import { buildBoardCase } from '../builders/boardCase';
import { buildExhibitPdf } from '../builders/exhibitPdfs';
import { buildCaseWithFiles } from '../builders/storedAttachments';
import { downloadFile, getButton, getField, loadAndGoOffline } from './support/actions';
import { restoreCase } from './support/backup';
import { expectPagePainted, getExhibitPage } from './support/board';
import { expect, test } from './support/fixtures';

function getViewerUrl({ details, exhibits }) {
  return `/?/cases/${details.id}/exhibit-viewer?exhibitId=${exhibits[0].id}`;
}

async function openViewer(page, { caseData, files } = buildBoardCase()) {
  await restoreCase(page, caseData, files);
  await page.goto(getViewerUrl(caseData));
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

test('a PDF worker that fails to start shows an error, not a spinner', async ({ page }) => {
  await page.route('**/pdf.worker.min.js', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: '(' }),
  );
  const { caseData, files } = buildBoardCase();
  await restoreCase(page, caseData, files);
  await page.goto(getViewerUrl(caseData));
  await expect(page.getByText('This page can’t be displayed.')).toBeVisible();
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

  test('decodes a fax-compressed scan', async ({ page }) => {
    // In CCITT group 4, each 1 bit is a blank row, which the inverted /D array makes black.
    const image =
      'BI /W 8 /H 8 /BPC 1 /CS /G /D [1 0] /F [/AHx /CCF] /DP [null <</K -1 /Columns 8>>] ID FF> EI';
    const content = buildExhibitPdf({ contents: [`q 300 0 0 300 100 300 cm ${image} Q`] });
    await loadAndGoOffline(page);
    const canvas = await openViewer(page, buildCaseWithFiles([{ content }]));
    expect(await canvas.evaluate(countDarkPixels)).toBeGreaterThan(10_000);
  });
});
