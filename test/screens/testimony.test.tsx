import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCase, buildClip, buildDesignation, buildIssue, buildWitness } from '../builders/caseRecords';
import { buildDeposition } from '../builders/deposition';
import { createTestDevice } from '../standIns/testDevice';
import { fillField, pressControl, renderCase } from './renderApp';

const QUOTE = 'Q. Question 45/3?\nA. Answer 45/4.';
const issue = buildIssue();
const witness = buildWitness();
const { transcript, files } = buildDeposition({ witnessId: witness.id });

async function renderSection(section, collections = {}, storedFiles = files) {
  const device = createTestDevice();
  const caseData = buildCase({
    issues: [issue],
    witnesses: [witness],
    transcripts: [transcript],
    ...collections,
  });
  const renderedCase = await renderCase(caseData, { tab: 'Clips', device });
  for (const [storedName, bytes] of Object.entries(storedFiles))
    await device.files.writeFile(caseData.details.id, storedName, new Uint8Array(bytes));
  if (section !== 'Clips') await pressControl(section, 'tab');
  return renderedCase;
}

async function fillCite() {
  await fillField('Source', 'Lee Dep.');
  await fillField('Start page:line', '45:3');
  await fillField('End page:line', '45:4');
}

async function selectReaderLines() {
  await pressControl(/Pages 45–47/);
  await pressControl(/^45:4 /, 'checkbox');
  await pressControl(/^45:3 /, 'checkbox');
}

describe('the Clip Form', () => {
  test('fills in the text, date and witness from a cite', async () => {
    const { readStoredCase } = await renderSection('Clips');
    await pressControl('Add clip');
    await fillCite();
    await pressControl('Save');
    expect((await readStoredCase()).clips).toMatchObject([
      { text: QUOTE, date: transcript.date, witnessId: witness.id },
    ]);
  });

  test('replaces typed text only on request', async () => {
    await renderSection('Clips');
    await pressControl('Add clip');
    await fillField('Quoted text', 'My own words');
    await fillCite();
    expect(screen.getByLabelText('Quoted text')).toHaveDisplayValue('My own words');
    await pressControl('Use the transcript’s text');
    expect(screen.getByLabelText('Quoted text')).toHaveDisplayValue(QUOTE);
  });

  test('copies the quote with its cite', async () => {
    const { device } = await renderSection('Clips', { clips: [buildClip()] });
    await pressControl(/I signed it/);
    await pressControl('Copy');
    expect(device.clipboardText).toBe('“I signed it.” Lee Dep. 45:3–20');
  });
});

describe('the reader', () => {
  test('clips with three taps', async () => {
    const { readStoredCase } = await renderSection('Transcripts');
    await selectReaderLines();
    await pressControl('Breach');
    expect((await readStoredCase()).clips).toMatchObject([
      { text: QUOTE, startLine: 3, endLine: 4, issueIds: [issue.id] },
    ]);
  });

  test('marks a designation', async () => {
    await renderSection('Transcripts');
    await selectReaderLines();
    await pressControl('Designate');
    await pressControl('Defendant’s counter');
    expect(await screen.findAllByLabelText(/designated by Defendant/)).toHaveLength(2);
  });

  test('explains a jump outside the transcript', async () => {
    await renderSection('Transcripts');
    await pressControl(/Pages 45–47/);
    await fillField('Go to page:line', '90:1');
    await act(async () => fireEvent(screen.getByLabelText('Go to page:line'), 'submitEditing'));
    expect(screen.getByText('90:1 isn’t in this transcript.')).toBeOnTheScreen();
  });

  test('explains a missing transcript file', async () => {
    await renderSection('Transcripts', {}, {});
    await pressControl(/Pages 45–47/);
    expect(await screen.findByText(/missing or damaged/)).toBeOnTheScreen();
  });
});

test('raising a transcript’s level raises its clips', async () => {
  const { readStoredCase } = await renderSection('Transcripts', {
    clips: [buildClip({ transcriptId: transcript.id })],
  });
  await pressControl('Edit Lee Dep.');
  await pressControl('Confidential', 'radio');
  await pressControl('Save');
  expect((await readStoredCase()).clips).toMatchObject([{ confidentiality: 'confidential' }]);
});

describe('designations', () => {
  const designations = [buildDesignation({ transcriptId: transcript.id, objection: 'Hearsay' })];

  test('a pasted list with an unreadable piece saves only with consent', async () => {
    const { readStoredCase } = await renderSection('Designations');
    await pressControl('Add designations');
    await fillField('Page:line ranges', '45:3-8, 10-11\n46:2147:2');
    await pressControl('Save');
    expect((await readStoredCase()).designations).toHaveLength(0);
    await pressControl('Save without these', 'switch');
    await pressControl('Save');
    expect((await readStoredCase()).designations).toHaveLength(2);
  });

  test('a ruling can cover part of a range', async () => {
    const { readStoredCase } = await renderSection('Designations', { designations });
    await pressControl(/45:3–20/);
    await pressControl('Sustained', 'radio');
    await fillField('Only as to these lines', '45:5-8');
    await pressControl('Save');
    expect((await readStoredCase()).designations).toMatchObject([
      { ruling: 'sustained', rulingRanges: [{ startLine: 5, endLine: 8 }] },
    ]);
  });

  test('the script is a draft while a ruling is pending', async () => {
    await renderSection('Designations', { designations });
    await pressControl('Read-in script of Lee Dep.');
    expect(await screen.findByText(/Draft: 1 ruling is pending/)).toBeOnTheScreen();
  });

  test('the script’s export button preselects that script’s transcript', async () => {
    const other = buildDeposition({ name: 'Adams Dep.' });
    await renderSection(
      'Designations',
      {
        transcripts: [other.transcript, transcript],
        designations: [buildDesignation({ transcriptId: other.transcript.id }), ...designations],
      },
      { ...other.files, ...files },
    );
    await pressControl('Read-in script of Lee Dep.');
    await pressControl('Export read-in script');
    expect(await screen.findByRole('radio', { name: /^Lee Dep/ })).toBeChecked();
  });
});
