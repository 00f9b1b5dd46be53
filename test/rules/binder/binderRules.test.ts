import { formatBatesNumber, parseBatesSequence } from '../../../src/rules/binder/batesSequence';
import { resolveBinderScope, splitIntoVolumes } from '../../../src/rules/binder/binderContents';
import { parseExhibitRanges } from '../../../src/rules/binder/exhibitRanges';
import { buildCase, buildExhibit, buildWitness } from '../../builders/caseRecords';

test.each([
  ['ABC000001', 9, 'ABC000010'],
  [' ABC-2024-0099-T ', 1, 'ABC-2024-0100-T'],
  ['1', 10, '11'],
  ['T99', 1, 'T100'],
])('Bates sequence %j at page index %i is %s', (text, pageIndex, expectedNumber) => {
  expect(formatBatesNumber(parseBatesSequence(text), pageIndex)).toBe(expectedNumber);
});

test.each(['', 'ABC', 'A1234567890123', `${'A'.repeat(30)}1`])('%j is no Bates sequence', (text) => {
  expect(parseBatesSequence(text)).toBeNull();
});

describe('typed exhibit ranges', () => {
  const numbers = [
    { number: 1 },
    { number: 2 },
    { number: 2, suffix: 'A' },
    { number: 10 },
    { prefix: 'DX', number: 2 },
  ];
  const caseData = buildCase({ exhibits: numbers.map(buildExhibit) });

  test.each([
    ['px 2', 'PX-2'],
    ['1-2', 'PX-1 PX-2 PX-2A'],
    ['PX-1-PX-2', 'PX-1 PX-2 PX-2A'],
    ['PX-2A – 50', 'PX-2A PX-10'],
    ['Exhibits 1 & 10', 'PX-1 PX-10'],
    ['PX-1 PX-2A\tDX 2', 'PX-1 PX-2A DX-2'],
    ['2A-C', 'PX-2A'],
    ['DX-1 to 5', 'DX-2'],
    ['DX-2, 1-5; PX-1, 2', 'DX-2 DX-2 PX-1 PX-2'],
    ['10, 1; and DX-2,', 'PX-10 PX-1 DX-2'],
  ])('%j selects %s', (text, expectedLabels) => {
    expect(
      parseExhibitRanges(text, caseData)
        .map(({ label }) => label)
        .join(' '),
    ).toBe(expectedLabels);
  });

  test('EXH before a hyphen is a prefix', () => {
    const exhibits = [buildExhibit({ prefix: 'EXH' })];
    expect(parseExhibitRanges('EXH-1', buildCase({ exhibits }))).toEqual(exhibits);
  });

  test.each(['PX-3', '10-2', 'DX-1 to PX-5', 'contract'])('%j is refused by name', (text) => {
    expect(() => parseExhibitRanges(`1, ${text}`, caseData)).toThrow(`No exhibit matches “${text}”.`);
  });
});

test('a witness scope holds linked and sponsored exhibits once each', () => {
  const exhibits = [
    buildExhibit(),
    buildExhibit({ sponsorWitnessId: 'lee' }),
    buildExhibit({ sponsorWitnessId: 'lee' }),
    buildExhibit(),
  ];
  const ids = exhibits.map(({ id }) => id);
  const caseData = buildCase({
    exhibits,
    witnesses: [buildWitness({ id: 'lee', exhibitIds: ids.slice(0, 2) })],
  });
  expect(resolveBinderScope(caseData, { kind: 'witness', witnessId: 'lee' }).exhibitIds).toEqual(
    ids.slice(0, 3),
  );
});

test.each([
  ['small exhibits share a volume', [{}, {}, {}], [3]],
  ['an exhibit past the size limit is alone', [{}, { byteSize: 200e6 }, {}, {}], [1, 1, 2]],
  ['an exhibit past the page limit is alone', [{ pageCount: 9000 }, {}], [1, 1]],
])('%s', (_description, files, expectedCounts) => {
  const exhibits = files.map((file) => ({ file: { kind: 'pdf', byteSize: 1000, pageCount: 5, ...file } }));
  expect(splitIntoVolumes(exhibits).map((volume) => volume.length)).toEqual(expectedCounts);
});
