import { printTranscriptPdf } from '../../dev/bench/inputs/transcripts/printPdf';
import { PLAIN_LAYOUT } from '../../dev/bench/inputs/transcripts/printText';
import { generateTestimony } from '../../dev/bench/inputs/transcripts/testimony';
import { buildDepositionText } from '../builders/depositionText';
import { chooseFiles, createCase, getButton, getField, getText, openTab } from './support/actions';
import { expect, test } from './support/fixtures';

const toFile = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

async function chooseTranscripts(page, files) {
  await createCase(page, { issues: [] });
  await openTab(page, 'Clips');
  await page.getByRole('tab', { name: 'Transcripts', exact: true }).click();
  await getButton(page, 'Import transcripts').click();
  await chooseFiles(page, getButton(page, 'Choose files'), files);
}

test('several files are imported together, and one Undo removes them', async ({ page }) => {
  const condensedPdf = await printTranscriptPdf(
    generateTestimony(1, [276, 277, 278, 279]),
    PLAIN_LAYOUT,
    'condensedDown',
  );
  await chooseTranscripts(page, [
    toFile('lee.txt', buildDepositionText()),
    toFile('Webb.pdf', condensedPdf),
    toFile('ortiz.ptx', 'x'),
  ]);
  await expect(page.getByText(/Can’t import ortiz\.ptx.*proprietary/)).toBeVisible({ timeout: 30_000 });
  await expect(getText(page, 'Missing pages: 47–49.')).toBeVisible();

  await getButton(page, 'Import 2 transcripts').click();
  await expect(getButton(page, 'Edit Webb')).toBeVisible();
  await expect(getText(page, 'Pages 276–279')).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Edit Webb')).toBeHidden();
  await expect(getButton(page, 'Edit Lee Dep.')).toBeHidden();
});

test('Find matches a phrase across pages, and Enter goes to a typed cite', async ({ page }) => {
  await chooseTranscripts(page, [toFile('lee.txt', buildDepositionText())]);
  await getButton(page, 'Import 1 transcript').click();
  await expect(getButton(page, 'Edit Lee Dep.')).toBeVisible();

  await page.keyboard.press('ControlOrMeta+k');
  await getField(page, 'Search this case').fill("TRAILER wasn't");
  await expect(getText(page, 'Lee Dep. 45:4–46:1')).toBeVisible();

  await getField(page, 'Search this case').fill('lee 46:3');
  await page.keyboard.press('Enter');
  await expect(getText(page, 'A. On Friday.')).toBeVisible();
});
