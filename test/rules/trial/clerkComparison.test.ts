import { compareWithClerk } from '../../../src/rules/trial/clerkComparison';
import { buildCase, buildExhibit } from '../../builders/caseRecords';

const listLabels = (numbers) => numbers.map(({ label }) => label).join(' ');
const unadmittedCase = buildCase({
  exhibits: [buildExhibit(), buildExhibit({ prefix: 'DX', number: 101 })],
  numberSeries: [{ id: 'lettered', prefix: 'JX', style: 'letters', padding: 1, firstNumber: 1 }],
});

test.each([
  ['PX 1-5, 7, 12A; DX 101', 'PX-1 PX-2 PX-3 PX-4 PX-5 PX-7 PX-12A DX-101'],
  ['px-001 – px-003', 'PX-1 PX-2 PX-3'],
  ['Exhibits 1 through 3 and 9.', 'PX-1 PX-2 PX-3 PX-9'],
  ['Admitted:\r\nDX:\r\n101\r\n\r\n102\r\nPX\t4', 'PX-4 DX-101 DX-102'],
  ['PX-1 PX-2 DX 101 102', 'PX-1 PX-2 DX-101 DX-102'],
  ['12A-C, 13(a), 14.1-14.3', 'PX-12A PX-12B PX-12C PX-13A PX-14.1 PX-14.2 PX-14.3'],
  ['JX A-C, E', 'JX-A JX-B JX-C JX-E'],
  ['PX 2, 2, 1-2', 'PX-1 PX-2'],
  ['Day 1: DX 101\nDay 2: DX 102', 'DX-101 DX-102'],
])('reads %j', (text, expectedLabels) => {
  const { clerkOnly, notUnderstood } = compareWithClerk(unadmittedCase, text);
  expect([listLabels(clerkOnly), notUnderstood]).toEqual([expectedLabels, []]);
});

test.each([
  ['a backwards range', 'PX 5-1', ['PX 5-1']],
  ['a range across series', 'PX 1-DX 3', ['PX 1-DX 3']],
  ['a range past the limit', 'PX 1-9999999', ['PX 1-9999999']],
  ['a qualified number', 'PX 4 (withdrawn)', ['PX 4 (withdrawn)']],
  ['an exception', 'PX 1-5 except 3', ['PX 1-5 except 3']],
  [
    'bare numbers after an unread series',
    'PX 1; Defendant’s trial exhibits 4, 5',
    ['Defendant’s trial exhibits 4', '5'],
  ],
])('reports %s as not understood', (_description, text, expectedItems) => {
  expect(compareWithClerk(unadmittedCase, text).notUnderstood).toEqual(expectedItems);
});

test('a range does not cover a sub-exhibit inside it', () => {
  const exhibits = [
    buildExhibit({ status: 'admitted' }),
    buildExhibit({ suffix: 'A', status: 'admitted' }),
    buildExhibit({ number: 2, status: 'excluded' }),
  ];
  const { agreed, oursOnly, clerkOnly } = compareWithClerk(buildCase({ exhibits }), 'PX 1-3');
  expect([agreed, oursOnly, clerkOnly].map(listLabels)).toEqual(['PX-1', 'PX-1A', 'PX-2 PX-3']);
});
