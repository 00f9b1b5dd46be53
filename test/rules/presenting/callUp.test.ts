import { findCallUpMatches, getCallUpError, getPublicTitle } from '../../../src/rules/presenting/callUp';
import { buildCase, buildExhibit } from '../../builders/caseRecords';

const caseData = buildCase({
  exhibits: [
    buildExhibit({ number: 1, title: 'Supply agreement', batesStart: 'HM000010', batesEnd: 'HM000019' }),
    buildExhibit({ number: 12, attachment: { pageCount: 4 } }),
    buildExhibit({ number: 12, suffix: 'A', batesStart: 'HM000019' }),
    buildExhibit({ number: 30, title: 'Price formula', confidentiality: 'confidential' }),
    buildExhibit({ prefix: 'DX', number: 4 }),
  ],
});

const describeMatch = (match) => match && `${match.exhibit.label} p${match.pageNumber}`;

test.each([
  ['12', 'PX-12 p1'],
  [' px 012 ', 'PX-12 p1'],
  ['Exhibit 12', 'PX-12 p1'],
  ['12a', 'PX-12A p1'],
  ['dx4', 'DX-4 p1'],
  ['12 p 3', 'PX-12 p3'],
  ['12P3', 'PX-12 p3'],
  ['PX-12, page 3', 'PX-12 p3'],
  ['12 at 3', 'PX-12 p3'],
  ['12:3', 'PX-12 p3'],
  ['DX 4/2', 'DX-4 p2'],
  ['HM000013', 'PX-1 p4'],
  ['hm-13', 'PX-1 p4'],
])('"%s" calls up %s', (query, expected) => {
  expect(describeMatch(findCallUpMatches(caseData, query).exactMatch)).toBe(expected);
});

test.each([
  ['a number under another prefix', '4', ['DX-4 p1']],
  ['Bates digits with no prefix', '13', ['PX-1 p4']],
  ['padded digits that fit both kinds of number', '000012', ['PX-12 p1', 'PX-1 p3']],
  ['a Bates number in two exhibits', 'HM000019', ['PX-1 p10', 'PX-12A p1']],
  ['part of a title', 'supply', ['PX-1 p1']],
  ['part of a confidential title', 'formula', []],
  ['an unknown number', '99', []],
])('%s is listed but not opened by Enter', (_name, query, expected) => {
  const { matches, exactMatch } = findCallUpMatches(caseData, query);
  expect(matches.map(describeMatch)).toEqual(expected);
  expect(exactMatch).toBeUndefined();
});

test('a page past the end of the file is refused', () => {
  expect(getCallUpError(findCallUpMatches(caseData, '12 p 5').exactMatch)).toMatch(/^PX-12 has 4 pages/);
});

test.each([
  { confidentiality: 'confidential' },
  { confidentiality: 'attorneysEyesOnly' },
  { status: 'excluded' },
  { status: 'withdrawn' },
  { plannedUse: 'impeachmentOnly' },
])('the list shows no title for %j', (overrides) => {
  expect(getPublicTitle(buildExhibit(overrides))).toBeNull();
});
