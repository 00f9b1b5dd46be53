import { createMentionFinder } from '../../../src/rules/numbering/exhibitMentions';
import { listNumberKeys } from '../../../src/rules/numbering/numberIndex';
import { buildCase, buildExhibit } from '../../builders/caseRecords';

const LETTERED_SERIES = { id: 'series', prefix: 'DX', style: 'letters', padding: 1, firstNumber: 1 };
const findMentions = createMentionFinder(
  buildCase({
    numberSeries: [LETTERED_SERIES],
    exhibits: [
      ...[1, 3, 4, 5, 7, 12].map((number) => buildExhibit({ number })),
      buildExhibit({ number: 1, suffix: '.1' }),
      buildExhibit({ number: 4, suffix: 'A' }),
      buildExhibit({ prefix: 'JX', number: 12, formerLabels: ['OLD-9'] }),
      buildExhibit({ prefix: 'DX', number: 1, label: 'DX-A' }),
      buildExhibit({ prefix: 'DX', number: 2, label: 'DX-B' }),
    ],
  }),
);

test.each([
  ['See PX-12.', ['PX-12']],
  ['px 012', ['PX-12']],
  ['PX12', ['PX-12']],
  ['(PX‑12’s cover)', ['PX-12']],
  ['PX No. 12', ['PX-12']],
  ['scan_PX_012.pdf', ['PX-12']],
  ['Exhibit 12', ['PX-12']],
  ['ex. 12', ['PX-12']],
  ['Exhibit No. 12', ['PX-12']],
  ['Exhibit PX-12', ['PX-12']],
  ['Joint Exhibit 12', ['JX-12']],
  ['Defendant’s Exhibit B', ['DX-2']],
  ['DX A and B', ['DX-1', 'DX-2']],
  ['dx-b', ['DX-2']],
  ['old 9', ['OLD-9']],
  ['px-4a', ['PX-4A']],
  ['PX-4(a)', ['PX-4A']],
  ['PX-12(b)', ['PX-12']],
  ['PX-12.003', ['PX-12']],
  ['PX-12.1', ['PX-12']],
  ['PX-1.1', ['PX-1.1']],
  ['PX-3, 4 and 7', ['PX-3', 'PX-4', 'PX-7']],
  ['Exhibits 3, 5, and 7', ['PX-3', 'PX-5', 'PX-7']],
  ['PX-3–5', ['PX-3', 'PX-4', 'PX-4A', 'PX-5']],
  ['PX-5 through PX-7', ['PX-5', 'PX-6', 'PX-7']],
  ['Compare PX-3 to PX-7', ['PX-3', 'PX-7']],
  ['PX-3, 4 pages', ['PX-3']],
  ['PX-3, 4/5/2023', ['PX-3']],
  ['PX-3, 2019', ['PX-3']],
  ['PX-3 – 2019 audit', ['PX-3']],
  ['PX-4 A letter', ['PX-4']],
  ['APX-12, Annex 3, Rex 4', []],
  ['The exhibit a witness saw', []],
])('%s names %j', (text, expectedKeys) => {
  expect(findMentions(text).flatMap(({ numberKeys }) => numberKeys)).toEqual(expectedKeys);
});

test('reports the offsets of each item of a list', () => {
  const text = 'Show Exhibits 3 and 5–7.';
  expect(findMentions(text).map(({ start, end }) => text.slice(start, end))).toEqual(['Exhibits 3', '5–7']);
});

test('lists the other series that a number with no prefix could mean', () => {
  expect(findMentions('Exhibit 12')[0].alternativeKeys).toEqual(['JX-12']);
});

test('does not read a page cite as an exhibit of the series P', () => {
  const findInSeriesP = createMentionFinder(buildCase({ details: { defaultPrefix: 'P' } }));
  expect(findInSeriesP('p.45:3 and P-7').flatMap(({ numberKeys }) => numberKeys)).toEqual(['P-7']);
});

test('lists the keys of current and former numbers', () => {
  const exhibit = buildExhibit({ number: 2, formerLabels: ['PX-007A', 'DX-AB'] });
  expect(listNumberKeys(exhibit, [LETTERED_SERIES])).toEqual(['PX-2', 'PX-7A', 'DX-28']);
});
