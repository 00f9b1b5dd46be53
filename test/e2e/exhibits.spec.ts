import { buildBlankPdf, buildPng } from '../builders/attachmentFiles';
import { buildCase, buildExhibit } from '../builders/caseRecords';
import {
  chooseFiles,
  downloadFile,
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  saveForm,
} from './support/actions';
import { restoreCase } from './support/backup';
import { expect, test } from './support/fixtures';

const CONTRACT_FILE = { name: 'Supply agreement.pdf', mimeType: 'application/pdf', buffer: buildBlankPdf(3) };

async function openBinder(page, exhibits = []) {
  await restoreCase(page, buildCase({ exhibits }));
  await openTab(page, 'Exhibits');
}

async function openNewExhibit(page) {
  await openBinder(page);
  await getButton(page, 'Add exhibit').click();
  await expect(getField(page, 'Number')).toHaveValue('PX-1');
  await expect(getButton(page, 'Choose file')).toBeVisible();
}

test('an attached PDF is shared out with its original bytes', async ({ page }) => {
  await openNewExhibit(page);
  await chooseFiles(page, getButton(page, 'Choose file'), [CONTRACT_FILE]);
  await expect(page.getByText(/^3 pages/)).toBeVisible();
  await saveForm(page);
  await getText(page, 'Supply agreement').click();
  const { name, buffer } = CONTRACT_FILE;
  expect(await downloadFile(page, getButton(page, 'Share file'))).toEqual({ name, buffer });
});

test('a damaged file is refused by name', async ({ page }) => {
  await openNewExhibit(page);
  await chooseFiles(page, getButton(page, 'Choose file'), [
    { ...CONTRACT_FILE, buffer: CONTRACT_FILE.buffer.subarray(0, 200) },
  ]);
  await expect(page.getByText(/Supply agreement.pdf is damaged/)).toBeVisible();
});

test('a file dropped on the form is attached', async ({ page }) => {
  await openNewExhibit(page);
  await page.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File(['1,2'], 'Ledger.csv'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  });
  await expect(getField(page, 'Title')).toHaveValue('Ledger');
});

test('a draft keeps its file and objections across a reload', async ({ page }) => {
  await openNewExhibit(page);
  await getButton(page, 'Add objection').click();
  await getField(page, 'Anticipated objection 1').fill('Hearsay');
  await chooseFiles(page, getButton(page, 'Choose file'), [CONTRACT_FILE]);
  await expect(page.getByText(/^3 pages/)).toBeVisible();
  await page.goto('/');
  await getText(page, 'Smith v. Acme').click();
  await openTab(page, 'Exhibits');
  await getButton(page, 'Add exhibit').click();
  await expect(getField(page, 'Anticipated objection 1')).toHaveValue('Hearsay');
  expect((await downloadFile(page, getButton(page, 'Share file'))).buffer).toEqual(CONTRACT_FILE.buffer);
});

test('a large transparent PNG is displayed on white', async ({ page }) => {
  await openNewExhibit(page);
  const buffer = buildPng({ size: 1300, hasAlpha: true });
  await chooseFiles(page, getButton(page, 'Choose photo'), [
    { name: 'Chart.png', mimeType: 'image/png', buffer },
  ]);
  const pixel = await page.locator('img[src^="blob:"]').evaluate(async (image) => {
    await image.decode();
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(image, 0, 0);
    return [...context.getImageData(0, 0, 1, 1).data];
  });
  expect(pixel).toEqual([255, 255, 255, 255]);
});

test('overlapping Bates ranges are listed for both exhibits', async ({ page }) => {
  await openBinder(page, [buildExhibit({ batesStart: 'ABC0050', batesEnd: 'ABC0100' })]);
  await getButton(page, 'Add exhibit').click();
  await fillFields(page, { Title: 'Invoice', 'Bates start': 'ABC0100' });
  await saveForm(page);
  await getButton(page, 'Review warnings').click();
  await expect(page.getByText(/^Bates range overlaps/)).toHaveText([
    'Bates range overlaps PX-2.',
    'Bates range overlaps PX-1.',
  ]);
});

test('Select all shown selects every match, mounted or not', async ({ page }) => {
  const exhibits = Array.from({ length: 300 }, (_, index) =>
    buildExhibit({ number: index + 1, custodian: index % 2 ? 'Lee' : 'Ortiz' }),
  );
  await openBinder(page, exhibits);
  await getField(page, 'Search exhibits').fill('lee');
  await expect(getText(page, '150 of 300 exhibits')).toBeVisible();
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all shown').click();
  await expect(page.getByRole('heading', { name: '150 selected' })).toBeVisible();
});

test('a binder that is covered by a form mounts no more rows', async ({ page }) => {
  await openBinder(
    page,
    Array.from({ length: 300 }, (_, index) => buildExhibit({ number: index + 1 })),
  );
  await getText(page, 'PX-1').click();
  await getField(page, 'Custodian').fill('Lee');
  await getButton(page, 'Add flag').click();
  expect(await page.getByText(/^PX-\d+$/).count()).toBeLessThan(60);
});

test('a scrolled binder keeps its rows when the window widens behind another tab', async ({ page }) => {
  await openBinder(
    page,
    Array.from({ length: 300 }, (_, index) => buildExhibit({ number: index + 1 })),
  );
  await getText(page, 'PX-1').hover();
  await page.mouse.wheel(0, 10_000);
  await expect(getText(page, 'PX-1')).toBeHidden();
  await openTab(page, 'Timeline');
  await page.setViewportSize({ width: 820, height: 844 });
  await openTab(page, 'Exhibits');
  await expect
    .poll(() =>
      getText(page, /^PX-\d{2,}$/).evaluateAll((labels) =>
        labels.map((label) => label.getBoundingClientRect()).some(({ top }) => top > 0 && top < innerHeight),
      ),
    )
    .toBe(true);
});

test('six exhibits with two-line titles fit a phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  const title = 'Email deferring the repair of the compressor';
  const exhibits = [1, 2, 3, 4, 5, 6].map((number) => buildExhibit({ number, title }));
  await restoreCase(page, buildCase({ exhibits }));
  await openTab(page, 'Exhibits');
  await expect(page.getByRole('button', { name: /^PX-6 / })).toBeInViewport({ ratio: 1 });
});
