import { screen } from '@testing-library/react-native';
import { logRecordEntry } from '../../src/rules/trial/recordEntries';
import { startClock } from '../../src/rules/trial/clockEdits';
import { buildCase, buildEditContext, buildExhibit, buildStep, buildWitness } from '../builders/caseRecords';
import { writeCaseFiles } from '../builders/storedAttachments';
import { buildTrialCase } from '../builders/trialCase';
import { createTestDevice } from '../standIns/testDevice';
import { fillField, pressControl, renderCase } from './renderApp';

async function renderTrialRun(editCase = (caseData) => caseData) {
  const device = createTestDevice();
  const trialCase = buildTrialCase();
  await writeCaseFiles(device, trialCase);
  return renderCase(editCase(trialCase.caseData), { tab: 'Trial Run', device });
}

async function renderExamination() {
  const rendered = await renderTrialRun((caseData) => ({ ...caseData, steps: caseData.steps.slice(1) }));
  await pressControl('Run mode');
  return rendered;
}

async function renderRecordWithEntry(kind) {
  const rendered = await renderTrialRun((caseData) =>
    logRecordEntry(caseData, { exhibitId: caseData.exhibits[0].id, kind }, buildEditContext()),
  );
  await pressControl('Record', 'tab');
  return rendered;
}

describe('Steps', () => {
  test('adds a step and totals it', async () => {
    await renderCase(buildCase(), { tab: 'Trial Run' });
    await pressControl('Add step');
    await fillField('Title', 'Opening');
    await fillField('Planned minutes', '10');
    await pressControl('Save');
    expect(await screen.findByText('10 min planned · 0 min done')).toBeOnTheScreen();
  });

  test('moves a step with its button', async () => {
    const { readStoredCase } = await renderTrialRun();
    await pressControl('Move up: Cross of Dana Lee');
    expect((await readStoredCase()).steps[0].title).toBe('Cross of Dana Lee');
  });

  test('mounts only a window of 800 steps', async () => {
    await renderCase(buildCase({ steps: Array.from({ length: 800 }, () => buildStep()) }), {
      tab: 'Trial Run',
    });
    expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(60);
  });
});

describe('Run mode', () => {
  test('keeps the screen awake', async () => {
    const { device } = await renderExamination();
    expect(device.presentation.keepAwakeCount).toBe(1);
  });

  test('records the stopwatch as actual minutes', async () => {
    const { device, readStoredCase } = await renderExamination();
    await pressControl(/^Start stopwatch/);
    device.currentTime = new Date(device.currentTime.getTime() + 12 * 60_000);
    await pressControl('Mark done & next');
    expect((await readStoredCase()).steps[0]).toMatchObject({ done: true, actualMin: 12 });
  });

  test('offers an exhibit typed in the outline, with its witness', async () => {
    const { readStoredCase } = await renderExamination();
    await pressControl(/PX-1/);
    expect(screen.queryByRole('button', { name: 'Offered' })).toBeNull();
    await pressControl('Offer');
    const { recordEntries, witnesses } = await readStoredCase();
    expect(recordEntries).toMatchObject([{ kind: 'offered', witnessId: witnesses[0].id }]);
  });

  describe('with a witness who has links and no saved outline', () => {
    beforeEach(async () => {
      const exhibit = buildExhibit({ servedObjection: 'FRE 802' });
      const witness = buildWitness({ exhibitIds: [exhibit.id] });
      const steps = [buildStep({ witnessId: witness.id })];
      await renderCase(buildCase({ exhibits: [exhibit], witnesses: [witness], steps }), { tab: 'Trial Run' });
      await pressControl('Run mode');
    });

    test('shows a generated outline, whose "Other" heading cannot be ticked', async () => {
      await screen.findByRole('checkbox', { name: /PX-1 Contract/ });
      expect(screen.queryByRole('checkbox', { name: /Other/ })).toBeNull();
    });

    test('shows the objection served to an exhibit', async () => {
      await pressControl(/PX-1/);
      expect(await screen.findByText('FRE 802')).toBeOnTheScreen();
    });
  });

  test('asks which transcript an unnamed cite means', async () => {
    await renderExamination();
    await pressControl(/p\.45:14/);
    await pressControl(/Ortiz Dep\./);
    expect(await screen.findByText('A. I mailed it myself.')).toBeOnTheScreen();
  });

  test('takes a step out of order', async () => {
    const { readStoredCase } = await renderExamination();
    await pressControl('Run actions');
    await pressControl(/Take a step out of order/);
    await pressControl(/Direct of Sam Ortiz/, 'checkbox');
    expect((await readStoredCase()).steps[0].title).toBe('Direct of Sam Ortiz');
  });

  test('a mirrored court day covers the outline', async () => {
    await renderExamination();
    await pressControl('Start court day');
    await pressControl('Start, screen is mirrored');
    expect(await screen.findByText('No exhibit on display')).toBeOnTheScreen();
    expect(screen.queryByText(/You signed/, { includeHiddenElements: true })).toBeNull();
  });
});

describe('Record', () => {
  test('a failed write keeps the sheet and its note', async () => {
    const { device } = await renderRecordWithEntry('offered');
    await pressControl(/Supply contract/);
    await fillField('Note', 'Notice only');
    device.storage.failWrites = true;
    await pressControl('Admitted for a limited purpose');
    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Notice only');
  });

  test('asks before a typed note is dropped', async () => {
    await renderRecordWithEntry('offered');
    await pressControl(/Supply contract/);
    await fillField('Note', 'Notice only');
    await pressControl('Show');
    expect(await screen.findByText('Discard note')).toBeOnTheScreen();
  });

  test('deleting a ruling puts the status back', async () => {
    const { readStoredCase } = await renderRecordWithEntry('admitted');
    await pressControl('Log');
    await pressControl(/Admitted/);
    await pressControl('Delete entry');
    expect((await readStoredCase()).exhibits[0].status).toBe('ready');
  });

  test('compares with the clerk', async () => {
    await renderRecordWithEntry('admitted');
    await pressControl('Compare with the clerk');
    await fillField('The clerk’s admitted exhibits', 'PX 1-2; DX 101');
    expect(await screen.findByText('The clerk’s only (2)')).toBeOnTheScreen();
  });

  test('lists an exhibit that was shown but never offered', async () => {
    await renderRecordWithEntry('shown');
    await pressControl('Before you rest');
    expect(await screen.findByText('Shown but never offered (1)')).toBeOnTheScreen();
  });
});

describe('Clock', () => {
  test('a budget sets the headline', async () => {
    await renderTrialRun();
    await pressControl('Clock', 'tab');
    await pressControl('Set budget for Us');
    await fillField('Hours', '1');
    await pressControl('Save');
    expect(await screen.findByText('1:00 left, 2:15 planned, over by 1:15')).toBeOnTheScreen();
  });

  test('moves time charged to the wrong side', async () => {
    const { readStoredCase } = await renderTrialRun();
    await pressControl('Clock', 'tab');
    await pressControl('Us', 'radio');
    await pressControl('Correct Us: running');
    await pressControl(/Move to Them/);
    await screen.findByText('Moved the time to Them');
    expect((await readStoredCase()).clockEntries).toMatchObject([{ side: 'them' }]);
  });

  test('asks when a clock left running overnight stopped', async () => {
    const now = new Date('2027-02-26T15:00').toISOString();
    const { readStoredCase } = await renderTrialRun((caseData) =>
      startClock(caseData, 'us', buildEditContext({ now })),
    );
    await pressControl('Set the stop time');
    await fillField('Stop time', '4:30');
    await pressControl('Save');
    expect((await readStoredCase()).clockEntries[0].endedAt).toBe(new Date('2027-02-26T16:30').toISOString());
  });
});
