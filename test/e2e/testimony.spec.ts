import { buildCase, buildIssue } from '../builders/caseRecords';
import { buildDeposition, buildDepositionPages } from '../builders/deposition';
import { chooseOption, fillFields, getButton, getField, getText, openTab, saveForm } from './support/actions';
import { restoreCase } from './support/backup';
import { expect, test } from './support/fixtures';

// Uneven lengths give the rows different heights, which is what makes landing on a cite hard.
const pages = buildDepositionPages(Array.from({ length: 300 }, (_value, index) => index + 1)).map(
  ({ page, lines }) => ({
    page,
    lines: lines.map(({ line, text }) => ({ line, text: text + ' and so on'.repeat((page * line) % 8) })),
  }),
);
const { transcript, files } = buildDeposition({ pages });

function getLine(page, cite) {
  return page.getByRole('checkbox', { name: new RegExp(`^${cite} `) });
}

async function openReaderAt(page, cite) {
  await page.getByRole('tab', { name: 'Transcripts' }).click();
  await getText(page, 'Lee Dep.').click();
  await getField(page, 'Go to page:line').fill(cite);
  await page.keyboard.press('Enter');
  await expect(getLine(page, cite)).toBeInViewport({ ratio: 1 });
}

test.beforeEach(async ({ page }) => {
  await restoreCase(page, buildCase({ issues: [buildIssue()], transcripts: [transcript] }), files);
  await openTab(page, 'Clips');
});

test('the reader mounts only the rows near a distant cite', async ({ page }) => {
  await openReaderAt(page, '287:12');
  expect(await page.getByRole('checkbox').count()).toBeLessThan(200);
});

test('a clip made by tapping opens at its lines', async ({ page }) => {
  await openReaderAt(page, '245:24');
  await getLine(page, '245:24').click();
  await getLine(page, '246:2').click();
  await getButton(page, 'Breach').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Clips', exact: true, selected: false }).click();
  await getText(page, 'Lee Dep. 245:24–246:2').click();
  await getButton(page, 'Open in transcript').click();
  await expect(getLine(page, '245:24')).toBeInViewport({ ratio: 1 });
  await expect(getLine(page, '245:24')).toHaveAccessibleName(/clipped, Breach$/);
});

test('the reader reopens where it was left', async ({ page }) => {
  await openReaderAt(page, '150:10');
  await getButton(page, 'Back').click();
  await page.getByText('Left at 150:9').click();
  await expect(getLine(page, '150:10')).toBeInViewport({ ratio: 1 });
});

test('a reader that opened further on can jump to the first line', async ({ page }) => {
  await openReaderAt(page, '150:10');
  await getButton(page, 'Back').click();
  await expect(page.getByText('Left at 150:9')).toBeVisible();
  await openReaderAt(page, '1:1');
  await expect(getLine(page, '1:2')).toBeInViewport();
});

test('the read-in script leaves out the part of a pasted range that was sustained', async ({ page }) => {
  await page.getByRole('tab', { name: 'Designations' }).click();
  await getButton(page, 'Add designations').click();
  await getField(page, 'Page:line ranges').fill('From\tTo\tObjection\n16:23\t17:3\tHearsay');
  await saveForm(page);
  await getText(page, '16:23–17:3').click();
  await chooseOption(page, 'Ruling', 'Sustained');
  await getField(page, 'Only as to these lines').fill('16:25-17:1');
  await saveForm(page);
  await getButton(page, 'Read-in script of Lee Dep.').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['4 lines to read', '16:23–24', '17:2–3']);
});

test('the timeline shows an event no finer than its precision', async ({ page }) => {
  await openTab(page, 'Timeline');
  await getButton(page, 'Add event').click();
  await fillFields(page, { Title: 'Talks begin' });
  await page.getByLabel('Date', { exact: true }).fill('2024-03-14');
  await chooseOption(page, 'Date precision', 'Month');
  await saveForm(page);
  await expect(getText(page, 'March 2024')).toBeVisible();
});
