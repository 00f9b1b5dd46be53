import { parseCiteRange } from '../../../src/rules/cites/citeParsing';
import { formatCiteRanges } from '../../../src/rules/cites/cites';
import { formatRuling } from '../../../src/rules/designations/designationRulings';
import { buildReadInScript, formatLineShares } from '../../../src/rules/designations/readInScript';
import { buildDesignation } from '../../builders/caseRecords';
import { buildDepositionPages } from '../../builders/deposition';

const PAGES = buildDepositionPages([1, 2, 5]);
const PART = [parseCiteRange('1:4-5')];

function designateCite(cite, overrides = {}) {
  return buildDesignation({ ...parseCiteRange(cite), ...overrides });
}

test.each([
  ['puts passages in transcript order', [designateCite('2:1-2'), designateCite('1:3-4')], '1:3–4; 2:1–2'],
  ['reads overlapping lines once', [designateCite('1:20-2:3'), designateCite('2:1-5')], '1:20–2:5'],
  ['keeps passages apart across a gap', [designateCite('2:25'), designateCite('5:1')], '2:25; 5:1'],
  ['keeps lines after an overruled objection', [designateCite('1:1-9', { ruling: 'overruled' })], '1:1–9'],
  ['drops lines after a sustained objection', [designateCite('1:1-9', { ruling: 'sustained' })], ''],
  [
    'drops only the part sustained',
    [designateCite('1:1-9', { ruling: 'sustained', rulingRanges: PART })],
    '1:1–3; 1:6–9',
  ],
  [
    'drops only the part withdrawn',
    [designateCite('1:1-5', { ruling: 'withdrawn', rulingRanges: PART })],
    '1:1–3',
  ],
  [
    'keeps withdrawn lines that the other side designated',
    [designateCite('1:1-9', { ruling: 'withdrawn' }), designateCite('1:8-10', { party: 'defendant' })],
    '1:8–10',
  ],
  [
    'drops excluded lines from every designation',
    [designateCite('1:1-9', { ruling: 'sustained' }), designateCite('1:8-10', { party: 'defendant' })],
    '1:10',
  ],
])('the script %s', (_name, designations, expected) => {
  expect(formatCiteRanges(buildReadInScript(PAGES, designations).passages.map(({ range }) => range))).toBe(
    expected,
  );
});

test('the script reports excluded lines that another designation covers', () => {
  const script = buildReadInScript(PAGES, [
    designateCite('1:1-9', { ruling: 'sustained' }),
    designateCite('1:8-10'),
  ]);
  expect(formatCiteRanges(script.overlappingStruckRanges)).toBe('1:8–9');
});

test('each line counts once in the shares', () => {
  const script = buildReadInScript(PAGES, [
    designateCite('1:1-7'),
    designateCite('1:7-10', { party: 'defendant' }),
  ]);
  expect(formatLineShares(script)).toEqual([
    'Plaintiff: 6 lines (60%)',
    'Defendant: 3 lines (30%)',
    'Both sides: 1 line (10%)',
  ]);
});

describe.each([
  [{}, '', 0],
  [{ objection: '802' }, 'Pending', 1],
  [{ objection: '802', ruling: 'withdrawn' }, 'Withdrawn', 0],
  [{ objection: '802', ruling: 'sustained', rulingRanges: PART }, 'Sustained as to 1:4–5', 0],
  [
    { objection: '802', ruling: 'overruled', rulingRanges: PART },
    'Overruled as to 1:4–5, otherwise pending',
    1,
  ],
])('a designation with %j', (overrides, rulingText, pendingRulingCount) => {
  const designation = designateCite('1:1-9', overrides);
  test('describes its ruling', () => expect(formatRuling(designation)).toBe(rulingText));
  test('sets the count of pending rulings', () =>
    expect(buildReadInScript(PAGES, [designation])).toMatchObject({ pendingRulingCount }));
});
