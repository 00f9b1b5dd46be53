import { planRenumbering } from '../../../src/rules/numbering/planRenumbering';
import { saveSeries, toSeriesFormValues } from '../../../src/rules/numbering/seriesForm';
import { findRecord } from '../../../src/rules/records';
import { buildCase, buildEditContext, buildExhibit } from '../../builders/caseRecords';

const CASE = buildCase({
  exhibits: [
    { number: 2, date: '2024-05-01', batesStart: 'HM90' },
    { number: 2, suffix: 'A' },
    { number: 5, batesStart: 'HM100' },
    { number: 9, date: '2023-01-01', batesStart: 'AC500' },
    { prefix: 'JX', number: 3 },
  ].map(buildExhibit),
});

describe('saveSeries', () => {
  const saveChanges = (prefix, changes) =>
    saveSeries(CASE, prefix, { ...toSeriesFormValues(CASE, prefix), ...changes }, buildEditContext());

  test.each([
    [{ padding: '3' }, ['PX-002', 'PX-002A', 'PX-005', 'PX-009', 'JX-3']],
    [{ prefix: 'ptx' }, ['PTX-2', 'PTX-2A', 'PTX-5', 'PTX-9', 'JX-3']],
    [{ style: 'letters' }, ['PX-B', 'PX-B.1', 'PX-E', 'PX-I', 'JX-3']],
  ])('relabels the series after %j', (changes, expectedLabels) => {
    expect(saveChanges('PX', changes).exhibits.map(({ label }) => label)).toEqual(expectedLabels);
  });

  test('records no former number for a change of padding', () => {
    expect(saveChanges('PX', { padding: '3' }).exhibits[0].formerLabels).toEqual([]);
  });

  test('keeps a renamed default series as the default', () => {
    expect(saveChanges('PX', { prefix: 'PTX' }).details.defaultPrefix).toBe('PTX');
  });

  test.each([
    [{ prefix: 'JX' }, 'Prefix already used.'],
    [{ prefix: 'D1' }, 'Use 1 to 10 letters'],
    [{ prefix: 'DX', padding: '0' }, 'Use 1 to 7.'],
    [{ prefix: 'DX', firstNumber: '1.5' }, 'Use a number'],
  ])('refuses a new series with %j', (changes, expectedMessage) => {
    expect(() => saveChanges(undefined, changes)).toThrow(expectedMessage);
  });
});

describe('planRenumbering', () => {
  const VALUES = {
    sourcePrefix: 'PX',
    targetPrefix: 'PX',
    fromNumber: '',
    toNumber: '',
    startNumber: '',
    order: 'number',
  };

  test.each([
    [{}, 'PX-2>PX-1 PX-2A>PX-1A PX-5>PX-2 PX-9>PX-3'],
    [{ order: 'keepGaps', startNumber: '101' }, 'PX-2>PX-101 PX-2A>PX-101A PX-5>PX-104 PX-9>PX-108'],
    [{ order: 'date' }, 'PX-9>PX-1 PX-5>PX-3'],
    [{ order: 'bates', startNumber: '11' }, 'PX-9>PX-11 PX-2>PX-12 PX-2A>PX-12A PX-5>PX-13'],
    [{ fromNumber: '5' }, 'PX-9>PX-6'],
    [{ fromNumber: '5', toNumber: '5', targetPrefix: 'JX' }, 'PX-5>JX-4'],
  ])('plans %j', (values, expectedMoves) => {
    const moves = planRenumbering(CASE, { ...VALUES, ...values }).changes.map(
      ({ exhibitId, newNumber }) => `${findRecord(CASE.exhibits, exhibitId).label}>${newNumber.label}`,
    );
    expect(moves.join(' ')).toBe(expectedMoves);
  });

  test('names the exhibit that the new numbers would collide with', () => {
    expect(planRenumbering(CASE, { ...VALUES, targetPrefix: 'JX', startNumber: '1' })).toEqual({
      changes: [],
      errors: { startNumber: expect.stringContaining('JX-3') },
    });
  });
});
