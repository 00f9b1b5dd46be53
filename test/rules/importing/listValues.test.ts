import { parseBatesCell } from '../../../src/rules/importing/listBates';
import { parseConfidentiality, parsePlannedUse, parseStatus } from '../../../src/rules/importing/listChoices';
import { detectDateOrder, parseListDate } from '../../../src/rules/importing/listDates';

test.each([
  '3/4/2023',
  '03-04-23',
  '3.4.2023',
  '2023-03-04',
  '2023/3/4',
  '20230304',
  'March 4, 2023',
  'Mar. 4th, 2023',
  '4 March 2023',
  '4th of March 2023',
  '04-Mar-23',
  '04MAR2023',
  'Saturday, March 4, 2023',
  '3/4/2023 11:48 PM',
  '2023-03-04T23:48:00.000Z',
  '2023-03-04 23:48:00-08:00',
  'Sat, 4 Mar 2023 23:48:00 -0800 (PST)',
  '44989',
])('reads %s as March 4, 2023', (text) => {
  expect(parseListDate(text, 'monthFirst', 2027)).toBe('2023-03-04');
});

test.each([
  'March 2023',
  '2023',
  'Various',
  '2/30/2023',
  '3/4',
  '3/4/2023 - 3/9/2023',
  'March 4-9, 2023',
  '3/4/202',
])('finds no whole date in %s', (text) => {
  expect(parseListDate(text, 'monthFirst', 2027)).toBeNull();
});

test('reads the day first when told to', () => {
  expect(parseListDate('3/4/2023', 'dayFirst', 2027)).toBe('2023-04-03');
});

test('puts a two-digit year that would be in the future in the last century', () => {
  expect(parseListDate('3/4/45', 'monthFirst', 2027)).toBe('1945-03-04');
});

test.each([
  [['3/4/2023', '14/3/2023'], 'dayFirst'],
  [['3/4/2023', '3/14/2023'], 'monthFirst'],
  [['3/4/2023'], 'ambiguous'],
  [['14/3/2023', '3/14/2023'], 'ambiguous'],
  [['2023-03-04', 'March 4, 2023', '5/5/2023', ''], null],
])('the order of %j is %s', (texts, expectedOrder) => {
  expect(detectDateOrder(texts)).toBe(expectedOrder);
});

test.each([
  ['HM000100-05', 'HM000100', 'HM000105'],
  ['HM000100 – 105', 'HM000100', 'HM000105'],
  ['HM000100-HM000105', 'HM000100', 'HM000105'],
  ['HM-000100-HM-000105', 'HM-000100', 'HM-000105'],
  ['HM-000100-000105', 'HM-000100', 'HM-000105'],
  ['HM 98-102', 'HM 98', 'HM 102'],
  ['HM 100 through HM 105', 'HM 100', 'HM 105'],
  ['HM000100 -\nHM000105', 'HM000100', 'HM000105'],
  ['HM-2024-0100-05', 'HM-2024-0100', 'HM-2024-0105'],
  ['100-105', '100', '105'],
  ['HM 1995-2003', 'HM 1995', 'HM 2003'],
  ['HM-2024-0100', 'HM-2024-0100', ''],
  ['HM-2024-001', 'HM-2024-001', ''],
  ['HM-001-000123', 'HM-001-000123', ''],
  ['HM000100-CONF', 'HM000100-CONF', ''],
])('reads the Bates cell %j', (text, batesStart, batesEnd) => {
  expect(parseBatesCell(text)).toEqual({ batesStart, batesEnd, hasMoreRanges: false });
});

test('reports further Bates ranges in a cell', () => {
  expect(parseBatesCell('HM001-05; HM020-22')).toEqual({
    batesStart: 'HM001',
    batesEnd: 'HM005',
    hasMoreRanges: true,
  });
});

test.each([
  ['Public', 'none'],
  ['Not Confidential', 'none'],
  ['non-confidential', 'none'],
  ['CONFIDENTIAL', 'confidential'],
  ['Confidential – Subject to Protective Order', 'confidential'],
  ['A.E.O.', 'attorneysEyesOnly'],
  ['Highly Confidential', 'attorneysEyesOnly'],
  ['Confidential - Attorneys’ Eyes Only', 'attorneysEyesOnly'],
  ['Confidential source code', null],
  ['Not public', null],
])('reads the confidentiality %s as %s', (text, expectedLevel) => {
  expect(parseConfidentiality(text)).toBe(expectedLevel);
});

test.each([
  ['Needs Foundation', 'needsFoundation'],
  ['ADMITTED 3/4', 'admitted'],
  ['Not admitted', null],
  ['W/D', 'withdrawn'],
])('reads the status %s as %s', (text, expectedStatus) => {
  expect(parseStatus(text)).toBe(expectedStatus);
});

test.each([
  ['Will use', 'expect'],
  ['Will not use', null],
  ['If the need arises', 'may'],
  ['Impeachment', 'impeachmentOnly'],
])('reads the planned use %s as %s', (text, expectedUse) => {
  expect(parsePlannedUse(text)).toBe(expectedUse);
});
