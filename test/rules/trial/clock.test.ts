import { applyClerkFigure, setBudget, startClock } from '../../../src/rules/trial/clockEdits';
import {
  formatClockHeadline,
  getRunningInterval,
  getSideTotals,
  listWitnessTimes,
} from '../../../src/rules/trial/clockTotals';
import { endCourtDay } from '../../../src/rules/trial/courtDays';
import {
  getOvernightStart,
  keepOvernightClock,
  stopOvernightClock,
} from '../../../src/rules/trial/overnightClock';
import { setStepDone } from '../../../src/rules/trial/stepEdits';
import { startStopwatch } from '../../../src/rules/trial/stopwatch';
import { buildCase, buildEditContext, buildStep, buildWitness } from '../../builders/caseRecords';

/** `time` is local, so that the tests hold in every time zone. */
function buildContextAt(time, today = '2027-03-01') {
  return buildEditContext({ now: new Date(`${today}T${time}`).toISOString(), today });
}

const witness = buildWitness();
const baseCase = buildCase({
  witnesses: [witness],
  steps: [
    buildStep({ id: 'direct', witnessId: witness.id, plannedMin: 60 }),
    buildStep({ type: 'break', plannedMin: 15 }),
    buildStep({ witnessId: witness.id, plannedMin: 30, chargedSide: 'them' }),
    buildStep({ type: 'argument', plannedMin: 40 }),
  ],
});
const budgeted = setBudget(baseCase, 'us', { hours: '2', minutes: '' }, buildContextAt('08:00'));
const running = startClock(budgeted, 'us', buildContextAt('09:00'));
const nextMorning = buildContextAt('08:00', '2027-03-02');
const getUsedMin = (caseData, { now }, side = 'us') => getSideTotals(caseData, side, now).usedMin;

test.each([
  [{ budgetMin: 720, usedMin: 350, plannedMin: 445 }, '6:10 left, 7:25 planned, over by 1:15'],
  [{ budgetMin: 120, usedMin: 20, plannedMin: 95 }, '1:40 left, 1:35 planned, 0:05 to spare'],
  [{ budgetMin: 60, usedMin: 70, plannedMin: 5 }, '0:00 left, 0:05 planned, over by 0:15'],
  [{ budgetMin: null, usedMin: 5, plannedMin: 25 }, '0:05 used, 0:25 planned'],
])('the headline for %j is "%s"', (totals, expectedHeadline) => {
  expect(formatClockHeadline(totals)).toBe(expectedHeadline);
});

test('planned time leaves out breaks, their steps and what the current step has used', () => {
  expect(getSideTotals(running, 'us', buildContextAt('09:20').now)).toEqual({
    budgetMin: 120,
    usedMin: 20,
    plannedMin: 80,
  });
});

test('switching sides ends the running interval', () => {
  const switched = startClock(running, 'them', buildContextAt('09:20'));
  const later = buildContextAt('09:50');
  expect([getUsedMin(switched, later), getUsedMin(switched, later, 'them')]).toEqual([20, 30]);
});

test('a running clock is not charged once a break becomes current', () => {
  const onBreak = setStepDone(running, 'direct', true, buildContextAt('10:00'));
  expect(getRunningInterval(onBreak.clockEntries).side).toBe('notCharged');
});

test('a new budget keeps the time used', () => {
  const context = buildContextAt('09:20');
  const changed = setBudget(running, 'us', { hours: '', minutes: '150' }, context);
  expect(getSideTotals(changed, 'us', context.now)).toMatchObject({ budgetMin: 150, usedMin: 20 });
});

test.each([
  [{ basis: 'used', hours: '', minutes: '32' }, 12],
  [{ basis: 'left', hours: '1', minutes: '45' }, -5],
])('after 20 minutes the clerk’s figure %j adjusts by %i', (values, expectedMinutes) => {
  const adjusted = applyClerkFigure(running, 'us', values, buildContextAt('09:20'));
  expect(adjusted.clockEntries.at(-1)).toMatchObject({ kind: 'adjustment', minutes: expectedMinutes });
});

test.each([
  ['us', { basis: 'used', hours: '', minutes: '' }, 'Enter hours or minutes.'],
  ['us', { basis: 'left', hours: '3', minutes: '' }, 'Time left can’t be more than the budget.'],
  ['them', { basis: 'left', hours: '1', minutes: '' }, 'Set a budget first'],
])('for %s the clerk’s figure %j is refused', (side, values, expectedMessage) => {
  expect(() => applyClerkFigure(running, side, values, buildContextAt('09:20'))).toThrow(expectedMessage);
});

test('a witness’s actual time comes from the clock when no stopwatch ran', () => {
  expect(listWitnessTimes(running, buildContextAt('09:20').now)).toMatchObject([
    { name: 'Dana Lee', plannedMin: 90, actualMin: 20 },
  ]);
});

test('ending the court day stops the clock', () => {
  expect(getUsedMin(endCourtDay(running, buildContextAt('10:00')), nextMorning)).toBe(60);
});

describe('a clock left running overnight', () => {
  test('is not reported on the same date', () => {
    expect(getOvernightStart(running, buildContextAt('23:59').now)).toBeUndefined();
  });

  test('is still reported after the court day is ended the next morning', () => {
    expect(getOvernightStart(endCourtDay(running, nextMorning), nextMorning.now)).toBe(
      buildContextAt('09:00').now,
    );
  });

  test.each([
    ['4:30 PM', 450],
    ['4:30 p.m.', 450],
    ['16:30', 450],
    ['4.30', 450],
    ['5pm', 480],
    ['10:30 am', 90],
  ])('stopped at %j counts %i minutes', (text, expectedMinutes) => {
    expect(getUsedMin(stopOvernightClock(running, text, nextMorning), nextMorning)).toBe(expectedMinutes);
  });

  test.each([
    ['10:30', 'Add AM or PM.'],
    ['8:00 AM', 'That is before the clock started.'],
    ['late', 'Enter a time such as 4:30 PM.'],
  ])('refuses the stop time %j', (text, expectedMessage) => {
    expect(() => stopOvernightClock(running, text, nextMorning)).toThrow(expectedMessage);
  });

  test('stops the stopwatch at the same time', () => {
    const timed = startStopwatch(running, 'direct', buildContextAt('16:00').now);
    expect(stopOvernightClock(timed, '4:30', nextMorning).steps[0].actualMin).toBe(30);
  });

  test('is not reported again once it is kept', () => {
    expect(getOvernightStart(keepOvernightClock(running, nextMorning), nextMorning.now)).toBeUndefined();
  });
});
