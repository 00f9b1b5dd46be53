import fc from 'fast-check';
import { parseCiteList } from '../../../src/rules/cites/citeList';
import { getCiteRangeError } from '../../../src/rules/cites/citeParsing';
import { formatCiteRanges } from '../../../src/rules/cites/cites';

function summarizeList(text) {
  const { entries, rejected } = parseCiteList(text);
  return {
    cites: formatCiteRanges(entries.map(({ range }) => range)),
    rejected: rejected.map((piece) => piece.text),
  };
}

test.each([
  ['16:23-17:3', '16:23–17:3'],
  ['19:3-8, 10-11', '19:3–8; 19:10–11'],
  ['22:15-22, 25; 23:2-5', '22:15–22; 22:25; 23:2–5'],
  ['16:23-17:3, 5-8', '16:23–17:3; 17:5–8'],
  ['22:15-22, 25-23:2', '22:15–22; 22:25–23:2'],
  ['45:3 — 46:2\r\n\r\n47:1--9\n48:2\u22125', '45:3–46:2; 47:1–9; 48:2–5'],
  ['45:3 through 46:2; 47:1 TO 9', '45:3–46:2; 47:1–9'],
  ['0045:03 - 0046:02', '45:3–46:2'],
  ['45 : 3\u00a0-\u00a020', '45:3–20'],
  ['1,045:3-1,046:8', '1045:3–1046:8'],
  ['45:3-8,145:3;146:1', '45:3–8; 145:3; 146:1'],
  ['p. 45, l. 3', '45:3'],
  ['p. 45, l. 3 to p. 46, l. 2', '45:3–46:2'],
  ['Page 45, Line 3, through Page 46, Line 2', '45:3–46:2'],
  ['page 45, lines 3-8 and 10-12', '45:3–8; 45:10–12'],
  ['Pg 45 Ln 3 - Ln 9', '45:3–9'],
  ['P45/L3-P46/L2', '45:3–46:2'],
  ['pp. 45:3-46:2.', '45:3–46:2'],
  ['1. 45:3-8\n2) 46:1-4\n(c) 47:2\n• 48:1-2\n- 49:1-2', '45:3–8; 46:1–4; 47:2; 48:1–2; 49:1–2'],
  ['Lee Dep., Vol. 2, at 45:3-8', '45:3–8'],
  ['(Lee Dep. 45:3-8, 10-11)', '45:3–8; 45:10–11'],
  ['45:3-8 46:1-5', '45:3–8; 46:1–5'],
  ['45:3-8, 46:1-5, and 47:2;', '45:3–8; 46:1–5; 47:2'],
  ['16:23-\n17:3', '16:23–17:3'],
  ['45:3 (from "I") - 46:2', '45:3–46:2'],
  ['45:3-8 (hearsay, 802); 46:1-5 relevance; 47:1', '45:3–8; 46:1–5; 47:1'],
  ['45:3\t46:2\tHearsay', '45:3–46:2'],
  ['7\t45:3\t-\t46:2', '45:3–46:2'],
  ['45\t3\t46\t2\tHearsay', '45:3–46:2'],
  ['Start,End,Objection\n45:3,46:2,"402, 403"', '45:3–46:2'],
  ['Acme 30(b)(6) Dep. (Mar. 3, 2024) 45:3-8', '45:3–8'],
  ['| 45:3 | 46:2 |', '45:3–46:2'],
  ['Start Page\tEnd Page\tStart Line\tEnd Line\n5\t6\t7\t8', '5:7–6:8'],
  ['No.\tPage\tLine\tPage\tLine\tObjection\n1\t45\t3\t46\t2\t802', '45:3–46:2'],
  ['Page\tLines\n45\t3-8, 10', '45:3–8; 45:10'],
  ['Deposition of Dana Lee, March 3, 2024\nFrom\tTo\n45:3\t45:9\nFrom\tTo\n46:1\t46:2', '45:3–9; 46:1–2'],
])('reads %j as %s', (text, cites) => {
  expect(summarizeList(text)).toEqual({ cites, rejected: [] });
});

test.each([
  '24:2125:2',
  '45:20-3',
  '145:3-46:2',
  '0:3-8',
  '45:3-462',
  '45-46',
  '45',
  '45.3-46.2',
  '45:3-46.2',
  '2:45:3-9',
  '45:3-46:2-8',
  '45:3-46:',
  '45:3-',
  '-46:2',
  '45:3 to end',
  '45:3 et seq.',
  '45:3-2O',
  '45:3-l5',
  'l6:23-17:3',
  '4S:3-46:2',
  '5:3-6;2',
  '45:3 46:2',
  '145:3 146:2',
  '45:3-20, except for lines 9-10',
  '45:3-8 10-11',
  '45:3\t46',
  '45:03:00\t46:02:00',
  '4:23 PM',
  '1\t45\t3\t46\t2',
  '45:3-20 (except line 9)',
  'all except 45:3-8',
  'entire deposition',
])('rejects %j', (text) => {
  expect(summarizeList(text)).toEqual({ cites: '', rejected: [expect.any(String)] });
});

test.each([
  ['a piece that ran together', '15:16-19; 24:2125:2', '15:16–19', ['24:2125:2']],
  ['lines after an unreadable piece', '15:1-2; 24:2125:2, 4-6', '15:1–2', ['24:2125:2', '4-6']],
  ['bare numbers after a semicolon', '19:3-8; 20-21', '19:3–8', ['20-21']],
  ['bare lines that go back', '19:13-18, 2-4', '19:13–18', ['2-4']],
  ['a rule number after a comma', '19:3-8, 402', '19:3–8', ['402']],
  ['cites in a remark', '19:3-8 Incomplete, see 20:1-5, 21:2', '19:3–8', ['20:1-5', '21:2']],
  ['a counter-designation column', '19:3-8\t802\t20:1-5\n\t\t21:1-5', '19:3–8', ['20:1-5', '21:1-5']],
  ['a headed counter column', 'Designation\tCounter\n19:3\t20:1', '19:3', ['20:1']],
  ['a whole page after a comma', '19:3-8, p. 47', '19:3–8', ['p. 47']],
  ['another witness', 'Lee 19:3-8\nId. at 20:1\nOrtiz 21:1', '19:3–8; 20:1', ['Ortiz 21:1']],
  ['a heading inside the list', '19:3-8\nOrtiz\n20:1', '19:3–8; 20:1', ['Ortiz']],
])('reports %s and keeps the rest', (_name, text, cites, rejected) => {
  expect(summarizeList(text)).toEqual({ cites, rejected });
});

test.each([
  ['45:3-8 Hearsay, 802; foundation', 'Hearsay, 802; foundation'],
  ['45:3-8, hearsay', 'hearsay'],
  ['45:3-8 (FRE 402, 403)', 'FRE 402, 403'],
  ['45:3-8 - vague and ambiguous', 'vague and ambiguous'],
  ['45:3-8\t402, 403', '402, 403'],
  ['45:3-8\t"Hearsay\nRelevance"', 'Hearsay; Relevance'],
])('keeps the remark of %j', (text, remark) => {
  expect(parseCiteList(text).entries).toMatchObject([{ remark }]);
});

test('refuses a list over the length limit', () => {
  expect(parseCiteList('45:3-8\n'.repeat(40_000)).rejected[0].reason).toMatch(/over 200,000 characters/);
});

test('never returns an invalid range, whatever the text', () => {
  const unit = fc.constantFrom(
    '45',
    '3',
    '0',
    '120',
    ':',
    '-',
    ',',
    ';',
    ' ',
    '\t',
    '\n',
    'p.',
    'l.',
    'to',
    '(',
    ')',
    '"',
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30 }), (text) =>
      parseCiteList(text).entries.every(({ range }) => getCiteRangeError(range) === null),
    ),
    { seed: 1, numRuns: 2000 },
  );
});
