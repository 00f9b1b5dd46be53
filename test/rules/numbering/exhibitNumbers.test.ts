import fc from 'fast-check';
import {
  createExhibitNumber,
  getNumberKey,
  parseExhibitNumber,
  sortExhibits,
  suggestExhibitNumber,
} from '../../../src/rules/numbering/exhibitNumbers';
import { buildCase, buildExhibit } from '../../builders/caseRecords';

const CASE = buildCase({
  numberSeries: [
    { id: 'ptx', prefix: 'PTX', style: 'numbers', padding: 4, firstNumber: 501 },
    { id: 'dx', prefix: 'DX', style: 'letters', padding: 1, firstNumber: 1 },
    { id: 'rx', prefix: 'RX', style: 'repeatedLetters', padding: 1, firstNumber: 1 },
  ],
});

test.each([
  ['PX-1', 'PX-1'],
  [' px 001 ', 'PX-1'],
  ['PX–12', 'PX-12'],
  ['PX_12', 'PX-12'],
  ['12', 'PX-12'],
  ['12.', 'PX-12'],
  ['#12', 'PX-12'],
  ['No. 12', 'PX-12'],
  ['Ex. 12', 'PX-12'],
  ['Trial Exhibit No. 12', 'PX-12'],
  ['Exhibit JX-12', 'JX-12'],
  ['PX No. 12', 'PX-12'],
  ['EX-12', 'EX-12'],
  ['12a', 'PX-12A'],
  ['12(a)', 'PX-12A'],
  ['12-A', 'PX-12A'],
  ['12.01', 'PX-12.1'],
  ['ptx7', 'PTX-0007'],
  ['dx ab', 'DX-AB'],
  ['DX-B.2', 'DX-B.2'],
  ['RX-BB', 'RX-BB'],
])('reads %j as %s', (text, expectedLabel) => {
  expect(parseExhibitNumber(text, CASE)?.label).toBe(expectedLabel);
});

test.each(['', 'PX', 'PX-0', 'PX-1.0', 'PX-A', 'DX-1', 'RX-AB', '12-15', '1, 2', 'PX-12345678', '-3'])(
  'refuses %j',
  (text) => {
    expect(parseExhibitNumber(text, CASE)).toBeNull();
  },
);

test.each([
  ['DX', 26, 'DX-Z'],
  ['DX', 27, 'DX-AA'],
  ['DX', 28, 'DX-AB'],
  ['RX', 28, 'RX-BB'],
  ['RX', 53, 'RX-AAA'],
])('formats %s number %i as %s', (prefix, number, expectedLabel) => {
  expect(createExhibitNumber({ prefix, number, suffix: '' }, CASE.numberSeries).label).toBe(expectedLabel);
});

test('every label reads back as its own number', () => {
  const partsArbitrary = fc.record({
    prefix: fc.constantFrom('PX', 'PTX', 'DX', 'RX'),
    number: fc.integer({ min: 1, max: 700 }),
    suffix: fc.constantFrom('', '.1', '.10'),
  });
  fc.assert(
    fc.property(partsArbitrary, (parts) => {
      const exhibitNumber = createExhibitNumber(parts, CASE.numberSeries);
      expect(parseExhibitNumber(exhibitNumber.label, CASE)).toEqual(exhibitNumber);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('padding and letter case do not change the key', () => {
  expect(getNumberKey(parseExhibitNumber('px-001', CASE))).toBe(
    getNumberKey(parseExhibitNumber('PX-1', CASE)),
  );
});

test.each([
  [['PX-2', 'PX-10', 'PX-12', 'PX-12A', 'PX-13']],
  [['PX-12.2', 'PX-12.10']],
  [['DX-Z', 'DX-AA']],
  [['JX-3', 'PX-2', 'DX-A']],
])('sorts into the order %j', (labels) => {
  const numbers = labels.map((label) => parseExhibitNumber(label, CASE)).reverse();
  expect(sortExhibits(numbers).map(({ label }) => label)).toEqual(labels);
});

test.each([
  ['PX', 'PX-8'],
  ['JX', 'JX-1'],
  ['PTX', 'PTX-0501'],
  ['DX', 'DX-A'],
])('under %s suggests %s', (prefix, expectedLabel) => {
  const exhibits = [buildExhibit({ number: 7, suffix: 'A' }), buildExhibit({ number: 2 })];
  expect(suggestExhibitNumber({ ...CASE, exhibits }, prefix).label).toBe(expectedLabel);
});
