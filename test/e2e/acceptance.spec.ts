import {
  confirmDialog,
  createCase,
  downloadFile,
  fillFields,
  getButton,
  getField,
  getText,
  loadAndGoOffline,
  openTab,
} from './support/actions';
import { addRecord, openNewRecordForm } from './support/addRecords';
import { expectPagePainted, getExhibitPage, leaveBoard } from './support/board';
import { expect, test } from './support/fixtures';

const PHOTO_PATH = 'assets/icon-192.png';
const CONFIDENTIAL = { Confidentiality: 'Confidential' };

async function pickItems(page, buttonLabel, names) {
  await getButton(page, buttonLabel).first().click();
  for (const name of names) await page.getByRole('dialog').getByRole('checkbox', { name }).click();
  await confirmDialog(page, 'Done');
}

async function presentExhibit(page, label) {
  await openTab(page, 'Center');
  await getButton(page, 'Courtroom Board').click();
  await pickItems(page, 'Add exhibits', [label]);
  await getButton(page, 'Present').click();
}

test('a fresh install shows the empty state and no sign-in prompt', async ({ page }) => {
  await page.goto('/');
  await expect(getText(page, 'No cases yet. Create your first case.')).toBeVisible();
  await expect(page.getByText(/sign.?in|log.?in|password/i)).toHaveCount(0);
});

test.describe('in a new case with the issues Breach and Damages', () => {
  test.beforeEach(({ page }) => createCase(page));

  test('the score is a dash and both issues have zero coverage', async ({ page }) => {
    await expect(page.getByRole('img', { name: 'Readiness score —' })).toBeVisible();
    await expect(getButton(page, 'Breach, 0 exhibits, 0 clips, No coverage')).toBeVisible();
    await expect(getButton(page, 'Damages, 0 exhibits, 0 clips, No coverage')).toBeVisible();
  });

  test('the number field suggests PX-1, then PX-2', async ({ page }) => {
    await openNewRecordForm(page, 'exhibit');
    await expect(getField(page, 'Number')).toHaveValue('PX-1');
    await getField(page, 'Title').fill('Contract');
    await getButton(page, 'Save').click();
    await openNewRecordForm(page, 'exhibit');
    await expect(getField(page, 'Number')).toHaveValue('PX-2');
  });

  test('a duplicate number blocks the save', async ({ page }) => {
    await addRecord(page, 'exhibit', { Title: 'Contract' });
    await openNewRecordForm(page, 'exhibit');
    await fillFields(page, { Number: 'PX-1', Title: 'Invoice' });
    await getButton(page, 'Save').click();
    await expect(getText(page, 'Number already used.')).toBeInViewport();
  });

  test('a Bates end below its start shows an error', async ({ page }) => {
    await openNewRecordForm(page, 'exhibit');
    await fillFields(page, { 'Bates start': 'ABC0100', 'Bates end': 'ABC0050', Title: 'Contract' });
    await getButton(page, 'Save').click();
    await expect(getText(page, 'Bates end must not be below Bates start.')).toBeInViewport();
  });

  test('the score is rescaled to 67 when there are no steps', async ({ page }) => {
    await addRecord(
      page,
      'exhibit',
      { Title: 'Contract' },
      { options: { Status: 'Ready' }, issues: ['Breach'] },
    );
    await addRecord(page, 'exhibit', { Title: 'Invoice' });
    await addRecord(page, 'witness', { Name: 'Dana Lee' }, { options: { 'Prep status': 'Ready' } });
    await openTab(page, 'Center');
    await expect(page.getByRole('img', { name: 'Readiness score 67' })).toBeVisible();
  });

  test('a search lists only exhibits with the text in a searched field', async ({ page }) => {
    await addRecord(page, 'exhibit', { Title: 'Contract', Custodian: 'Lee' });
    await addRecord(page, 'exhibit', { Title: 'Email from Lee' });
    await addRecord(page, 'exhibit', { Title: 'Invoice', Custodian: 'Ortiz' });
    await getField(page, 'Search exhibits').fill('Lee');
    await expect(getText(page, 'Invoice')).toBeHidden();
    await expect(getText(page, 'Contract')).toBeVisible();
    await expect(getText(page, 'Email from Lee')).toBeVisible();
  });

  test('an outline groups linked clips and exhibits by issue', async ({ page }) => {
    for (const [start, end, text] of [
      ['45:3', '45:20', 'I signed it.'],
      ['46:1', '46:4', 'We shipped late.'],
    ]) {
      const fields = {
        Source: 'Lee Dep.',
        'Start page:line': start,
        'End page:line': end,
        'Quoted text': text,
      };
      await addRecord(page, 'clip', fields, { issues: ['Breach'] });
    }
    await addRecord(
      page,
      'exhibit',
      { Title: 'Invoice', 'Foundation notes': 'Business record' },
      { issues: ['Damages'] },
    );
    await openNewRecordForm(page, 'witness');
    await pickItems(page, 'Link clips', ['I signed it.', 'We shipped late.']);
    await pickItems(page, 'Link exhibits', ['Invoice']);
    await getButton(page, 'Generate outline').click();
    await expect(getField(page, 'Outline')).toHaveValue(
      /Breach.*p\.45:3–20: I signed it\..*p\.46:1–4: We shipped late\..*Damages.*PX-1 Invoice – Business record/s,
    );
  });

  test('the trial run totals its minutes and cues the next undone step', async ({ page }) => {
    await addRecord(page, 'step', { Title: 'Opening statement', 'Planned minutes': '10' });
    await addRecord(page, 'step', { Title: 'Direct of Lee', 'Planned minutes': '15' });
    await expect(page.getByText('25 min planned')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Done: Opening statement' }).click();
    await openTab(page, 'Center');
    await expect(getText(page, 'Opening statement')).toBeHidden();
    await expect(getText(page, 'Direct of Lee')).toBeVisible();
  });

  test('the board hides a confidential image until Reveal', async ({ page }) => {
    await addRecord(page, 'exhibit', { Title: 'Formula' }, { options: CONFIDENTIAL, photoPath: PHOTO_PATH });
    await presentExhibit(page, 'PX-1');
    await expect(getText(page, 'Confidential')).toBeVisible();
    await expect(getExhibitPage(page, 'PX-1')).toHaveCount(0);
    await getButton(page, 'Reveal').click();
    await expectPagePainted(page, 'PX-1');
  });

  test('the CSV has a header and only the exhibits that are not confidential', async ({ page }) => {
    await addRecord(page, 'exhibit', { Title: 'Contract' });
    await addRecord(page, 'exhibit', { Title: 'Formula' }, { options: CONFIDENTIAL });
    await openTab(page, 'Export');
    const { buffer } = await downloadFile(page, getButton(page, 'Export CSV manifest'));
    expect(buffer.toString().replaceAll('"', '').trim().split('\r\n')).toEqual([
      'Number,Title,Status,Confidentiality,BatesStart,BatesEnd,Source,Custodian,Issues',
      'PX-1,Contract,Draft,None,,,,,',
    ]);
  });
});

test.describe('with the network off', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app reloads, and every tab, the board and both exports work', async ({ page }) => {
    await loadAndGoOffline(page);
    await createCase(page);
    await addRecord(page, 'exhibit', { Title: 'Contract' }, { photoPath: PHOTO_PATH });
    await addRecord(page, 'witness', { Name: 'Dana Lee' });
    await addRecord(page, 'clip', {
      Source: 'Lee Dep.',
      'Start page:line': '45:3',
      'End page:line': '45:9',
      'Quoted text': 'I signed it.',
    });
    await addRecord(page, 'step', { Title: 'Opening statement' });
    await openNewRecordForm(page, 'event');
    await fillFields(page, { Date: '2024-03-14', Title: 'Goods delivered' });
    await getButton(page, 'Save').click();
    await presentExhibit(page, 'PX-1');
    await expectPagePainted(page, 'PX-1');
    await leaveBoard(page);
    await getButton(page, 'Back').click();
    await openTab(page, 'Export');
    await expect(page).toHaveURL(/export/);
    await page.reload();

    const manifest = await downloadFile(page, getButton(page, 'Export CSV manifest'));
    const packet = await downloadFile(page, getButton(page, 'Export HTML packet'));
    expect(manifest.buffer.toString()).toContain('Contract');
    for (const text of [
      'data:image/png;base64',
      'Dana Lee',
      'I signed it.',
      'Goods delivered',
      'Opening statement',
    ]) {
      expect(packet.buffer.toString()).toContain(text);
    }
  });
});
