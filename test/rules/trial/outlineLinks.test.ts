import { createCiteLinkFinder } from '../../../src/rules/trial/citeLinks';
import { createExhibitLinkFinder } from '../../../src/rules/trial/exhibitLinks';
import { formatSpokenCite } from '../../../src/rules/trial/spokenCites';
import { buildCase, buildClip, buildExhibit } from '../../builders/caseRecords';

function buildSource(id, name, overrides = {}) {
  return {
    id,
    name,
    witnessId: id,
    date: '2026-03-04',
    textFile: {},
    firstPage: 1,
    lastPage: 100,
    ...overrides,
  };
}

const lee = buildSource('lee', 'Lee Dep.');
const ortiz = buildSource('ortiz', 'Ortiz Dep.');

/** Returns, for each cite, the id of its source or the list of candidate ids. */
function resolveCites(text, { transcripts = [ortiz, lee], clips = [] } = {}) {
  const links = createCiteLinkFinder({ transcripts, clips }, 'lee')(text);
  return links.map(({ source, candidates }) => source?.id ?? candidates.map(({ id }) => id));
}

test.each([
  ['You signed it? Lee Dep. 45:3-20', ['lee']],
  ['Impeach with ortiz deposition at 45:3', ['ortiz']],
  ['See Ortiz Dep., p. 45, l. 3', ['ortiz']],
  ['Ortiz Dep. 45:3, 47:1 and Lee Dep. 9:2', ['ortiz', 'ortiz', 'lee']],
  ['You signed it? 45:3 (Ortiz Dep.)', ['ortiz']],
  ['45:3 (Ortiz Dep.), 9:2 (Lee Dep.)', ['ortiz', 'lee']],
  ['45:3 (Ortiz Dep.), 9:2', ['ortiz', ['lee', 'ortiz']]],
  [
    '45:3 Ortiz Dep.; 9:2 Lee Dep.',
    [
      ['lee', 'ortiz'],
      ['lee', 'ortiz'],
    ],
  ],
  ['Ortiz Dep. 45:3, 9:2 (Smith Dep.)', ['ortiz', ['lee', 'ortiz']]],
  ['p.45:3–20: I read the Lee Dep. (Ortiz Dep.)', ['ortiz']],
  ['p.45:3: I signed it. (Lee Dep.) Slow down here.', ['lee']],
  ['p.45:3: I signed it. (Lee Dep.) But see 9:2 (Ortiz Dep.)', [['lee', 'ortiz'], 'ortiz']],
  ['You signed it? 45:3', [['lee', 'ortiz']]],
  ['Smith Dep. 45:3', [['lee', 'ortiz']]],
  ['Ann Lee Dep. 45:3', [['lee', 'ortiz']]],
  ['McLee Dep. 45:3', [['lee', 'ortiz']]],
  ['Lee Dep. 450:3', [[]]],
  ['The call at 10:15 a.m.', []],
])('%j resolves to %j', (text, expectedSources) => {
  expect(resolveCites(text)).toEqual(expectedSources);
});

test('an unknown name never opens the only transcript', () => {
  expect(resolveCites('Smith Dep. 45:3', { transcripts: [lee] })).toEqual([['lee']]);
});

describe('two volumes', () => {
  const overlappingVolumes = [lee, buildSource('volume2', 'Lee Dep. Vol. 2')];

  test('are told apart by their page numbers', () => {
    const transcripts = [lee, buildSource('volume2', 'Lee Dep.', { firstPage: 101, lastPage: 200 })];
    expect(resolveCites('Lee Dep. 145:3', { transcripts })).toEqual(['volume2']);
  });

  test('are told apart by their full names', () => {
    expect(resolveCites('Lee Dep. Vol. 2 45:3', { transcripts: overlappingVolumes })).toEqual(['volume2']);
  });

  test('are told apart by the clip behind a generated line', () => {
    const clips = [buildClip({ transcriptId: 'lee' })];
    expect(
      resolveCites('p.45:3–20: I signed it. (Lee Dep.)', { transcripts: overlappingVolumes, clips }),
    ).toEqual(['lee']);
  });

  test('are both offered when either could be meant', () => {
    expect(resolveCites('Lee Dep. 45:3', { transcripts: overlappingVolumes })).toEqual([['lee', 'volume2']]);
  });
});

test.each([
  ['opens the transcript of the same name', { source: 'Lee Dep.' }, 'lee'],
  ['opens itself when its date is another', { source: 'Lee Dep.', date: '2025-01-01' }, 'clip'],
  ['opens itself when no transcript has its name', { source: 'Hearing (Day 2)' }, 'clip'],
])('a typed clip %s', (_description, overrides, expectedSource) => {
  const clips = [buildClip({ id: 'clip', ...overrides })];
  expect(resolveCites(`p.45:3–20: I signed it. (${overrides.source})`, { clips })).toEqual([expectedSource]);
});

test.each([
  [{ endPage: 45, endLine: 3 }, 'page 45, line 3'],
  [{ endPage: 45, endLine: 20 }, 'page 45, lines 3 through 20'],
  [{ endPage: 46, endLine: 2 }, 'page 45, line 3, through page 46, line 2'],
])('a cite that ends at %j is read as "%s"', (end, expectedRange) => {
  expect(formatSpokenCite(lee, { startPage: 45, startLine: 3, ...end })).toBe(
    `Lee Deposition, Mar 4, 2026, ${expectedRange}`,
  );
});

test.each([
  ['Show px 1, then PX-012.', ['PX-1', 'PX-12']],
  ['Hand her Exhibit 12', ['PX-12', 'DX-12']],
  ['PX-7 was renumbered', ['PX-12']],
  ['PX-99 is not in the binder', []],
  ['Lee Dep. Exs. 1 and 12 became PX-1', ['PX-1']],
  ['p.45:3–20: Q. Is Exhibit 12 your letter? (Lee Dep.)', []],
])('%j links %j', (text, expectedLabels) => {
  const exhibits = [
    buildExhibit(),
    buildExhibit({ number: 12, formerLabels: ['PX-7', 'PX-1'] }),
    buildExhibit({ prefix: 'DX', number: 12 }),
  ];
  expect(createExhibitLinkFinder(buildCase({ exhibits }))(text).map(({ label }) => label)).toEqual(
    expectedLabels,
  );
});
