import {
  formatBatesRange,
  getBatesError,
  getBatesPageNumber,
  parseBatesNumber,
} from '../../../src/rules/exhibits/bates';

test.each([
  ['ABC0100', 'ABC', 100, 0],
  ['abc_0100', 'ABC', 100, 0],
  ['000100', '', 100, 0],
  ['ABC-2024-000100-CONF', 'ABC2024', 100, 0],
  ['ABC.2024.000100', 'ABC2024', 100, 0],
  ['ABC_2024_001', 'ABC2024', 1, 0],
  ['3M 000100', '3M', 100, 0],
  ['ABC000100.002', 'ABC', 100, 2],
  ['ABC000100_0002', 'ABC', 100, 2],
])('parses %s', (text, prefix, number, subNumber) => {
  expect(parseBatesNumber(text)).toEqual({ prefix, number, subNumber });
});

test('text with no digit is no Bates number', () => {
  expect(parseBatesNumber('Native')).toBeNull();
});

test.each([
  ['', ''],
  ['ABC0100', ''],
  ['ABC0100', 'ABC0100'],
  ['ABC99', 'ABC100'],
  ['ABC0100', 'XYZ0050'],
  ['ABC-2024-0100', 'ABC-2025-0050'],
])('accepts %j to %j', (batesStart, batesEnd) => {
  expect(getBatesError({ batesStart, batesEnd })).toBeNull();
});

test.each([
  ['ABC0100', 'ABC0050'],
  ['abc-0100', 'ABC_0050'],
  ['ABC-2024-000100-CONF', 'ABC-2024-000050-CONF'],
  ['ABC000100.002', 'ABC000100.001'],
])('refuses the reversed range %s to %s', (batesStart, batesEnd) => {
  expect(getBatesError({ batesStart, batesEnd })).toBe('Bates end must not be below Bates start.');
});

test('refuses an end with no start', () => {
  expect(getBatesError({ batesStart: '', batesEnd: 'ABC0100' })).toBe('A Bates end needs a Bates start.');
});

test.each([
  ['ABC0050', 1],
  ['abc 75', 26],
  ['ABC0101', null],
  ['XYZ0075', null],
])('in ABC0050–ABC0100, %s is page %s', (text, expectedPage) => {
  expect(getBatesPageNumber({ batesStart: 'ABC0050', batesEnd: 'ABC0100' }, parseBatesNumber(text))).toBe(
    expectedPage,
  );
});

test.each([
  ['', 'A1'],
  ['A1', 'A1'],
  ['A5', 'A1–A5'],
])('formats A1 to %j as %s', (batesEnd, expectedText) => {
  expect(formatBatesRange({ batesStart: 'A1', batesEnd })).toBe(expectedText);
});

test.each([
  ['ABC000100.004', 3],
  ['ABC000100', 1],
  ['ABC000100.001', null],
  ['ABC000100.006', null],
])('in ABC000100.002–ABC000100.005, %s is page %s', (text, expectedPage) => {
  const exhibit = { batesStart: 'ABC000100.002', batesEnd: 'ABC000100.005' };
  expect(getBatesPageNumber(exhibit, parseBatesNumber(text))).toBe(expectedPage);
});
