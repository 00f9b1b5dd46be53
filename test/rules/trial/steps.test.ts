import { makeStepCurrent, resetRun, setStepDone } from '../../../src/rules/trial/stepEdits';
import { saveStep, toStepFormValues } from '../../../src/rules/trial/stepForm';
import { getStepTotals, listNextSteps } from '../../../src/rules/trial/steps';
import { getStopwatchMs, startStopwatch, stopStopwatch } from '../../../src/rules/trial/stopwatch';
import { buildCase, buildEditContext, buildStep } from '../../builders/caseRecords';

const toTimestamp = (time) => `2027-03-01T${time}.000Z`;
const steps = ['A', 'B', 'C', 'D', 'E'].map((title) => buildStep({ id: title, title }));
const baseCase = buildCase({ steps });
const listTitles = (items) => items.map(({ title }) => title).join('');

function addStep(values) {
  return saveStep(
    baseCase,
    undefined,
    { ...toStepFormValues(buildStep({ title: 'N' }), -1), ...values },
    buildEditContext(),
  );
}

test.each([
  ['', 0],
  ['0', 0],
  [' 600 ', 600],
])('planned minutes %j are saved as %i', (plannedMin, expectedMinutes) => {
  expect(addStep({ plannedMin }).steps.at(-1).plannedMin).toBe(expectedMinutes);
});

test.each([
  [{ plannedMin: '601' }, 'Planned minutes must be 0–600.'],
  [{ plannedMin: '-1' }, 'Planned minutes must be 0–600.'],
  [{ plannedMin: '1e2' }, 'Planned minutes must be 0–600.'],
  [{ title: ' ' }, 'Title is required.'],
  [{ trialDay: '0' }, 'Trial day must be 1–999.'],
])('%j is refused', (values, expectedMessage) => {
  expect(() => addStep(values)).toThrow(expectedMessage);
});

test.each([
  ['', 'ABCDEN'],
  ['2', 'ANBCDE'],
  ['99', 'ABCDEN'],
])('position %j gives the order %s', (position, expectedOrder) => {
  expect(listTitles(addStep({ position }).steps)).toBe(expectedOrder);
});

test('totals count planned minutes', () => {
  const totals = getStepTotals([buildStep({ done: true, actualMin: 12 }), buildStep({ plannedMin: 15 })]);
  expect(totals).toEqual({ plannedMin: 25, doneMin: 10 });
});

test('the cues are the next three undone steps', () => {
  expect(listTitles(listNextSteps(setStepDone(baseCase, 'B', true, buildEditContext()).steps))).toBe('ACD');
});

test('a step taken out of order goes in front of the current one', () => {
  const started = setStepDone(baseCase, 'A', true, buildEditContext());
  expect(listTitles(makeStepCurrent(started, 'D', buildEditContext()).steps)).toBe('ADBCE');
});

describe('the stopwatch', () => {
  const running = startStopwatch(baseCase, 'A', toTimestamp('09:00:00'));
  const advanced = setStepDone(running, 'A', true, buildEditContext({ now: toTimestamp('09:12:40') }));

  test('records actual minutes when its step is marked done', () => {
    expect(advanced.steps[0]).toMatchObject({ actualMin: 13, stopwatchStartedAt: null });
  });

  test('runs on into the next step', () => {
    expect(getStopwatchMs(advanced.steps[1], toTimestamp('09:12:50'))).toBe(10_000);
  });

  test('loses no seconds in a pause', () => {
    const resumed = startStopwatch(
      stopStopwatch(running, toTimestamp('09:00:20')),
      'A',
      toTimestamp('10:00:00'),
    );
    expect(getStopwatchMs(resumed.steps[0], toTimestamp('10:00:05'))).toBe(25_000);
  });

  test('counts on from actual minutes typed in the form', () => {
    const values = { ...toStepFormValues(running.steps[0], 0), actualMin: '5' };
    const edited = saveStep(running, 'A', values, buildEditContext({ now: toTimestamp('11:00:00') }));
    expect(getStopwatchMs(edited.steps[0], toTimestamp('11:00:01'))).toBe(301_000);
  });

  test('records nothing for a step that was never timed', () => {
    expect(setStepDone(baseCase, 'A', true, buildEditContext()).steps[0].actualMin).toBeNull();
  });

  test('is cleared with the done marks by a reset', () => {
    expect(resetRun(advanced).steps).toEqual(steps);
  });
});
