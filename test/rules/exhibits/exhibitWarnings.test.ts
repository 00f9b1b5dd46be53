import fc from 'fast-check';
import { indexExhibitWarnings, listExhibitWarnings } from '../../../src/rules/exhibits/exhibitWarnings';
import { buildExhibit } from '../../builders/caseRecords';

function buildRangedExhibit(number, range, overrides = {}) {
  const [batesStart, batesEnd = ''] = range.split(' to ');
  return buildExhibit({ number, batesStart, batesEnd, ...overrides });
}

test.each([
  ['ABC001 to ABC010', 'ABC010 to ABC020', true],
  ['ABC001 to ABC100', 'abc-050', true],
  ['ABC001 to ABC010', 'ABC011 to ABC020', false],
  ['ABC001 to ABC010', 'XYZ001 to XYZ010', false],
  ['ABC000100.001 to ABC000100.003', 'ABC000100.004', false],
  ['ABC000100.001 to ABC000100.003', 'ABC000100.003', true],
  ['', '', false],
])('"%s" overlaps "%s": %s', (firstRange, secondRange, isOverlapping) => {
  const exhibits = [buildRangedExhibit(1, firstRange), buildRangedExhibit(2, secondRange)];
  expect([...indexExhibitWarnings(exhibits).values()]).toEqual(
    isOverlapping ? [['Bates range overlaps PX-2.'], ['Bates range overlaps PX-1.']] : [],
  );
});

test.each([
  ['ABC001 to ABC005', 5, []],
  ['ABC001 to ABC005', 4, ['The file has 4 pages, but the Bates range spans 5.']],
  ['ABC001 to ABC005', null, []],
  ['ABC001', 4, []],
  ['ABC001 to XYZ009', 4, []],
  ['ABC000100.001 to ABC000100.004', 4, []],
])('compares the range "%s" with a page count of %s', (range, pageCount, expectedWarnings) => {
  const exhibit = buildRangedExhibit(1, range, { attachment: { sha256: 'a', pageCount } });
  expect(listExhibitWarnings(exhibit, [exhibit])).toEqual(expectedWarnings);
});

test.each([
  [2, 'Same file as PX-2.'],
  [4, 'Same file as PX-2, PX-3, PX-4.'],
  [9, 'Same file as PX-2, PX-3, PX-4 and others.'],
])('names the other exhibits when %i share a file', (length, expectedWarning) => {
  const exhibits = Array.from({ length }, (_, index) =>
    buildExhibit({ number: index + 1, attachment: { sha256: 'a' } }),
  );
  expect(indexExhibitWarnings(exhibits).get(exhibits[0].id)).toEqual([expectedWarning]);
});

test('the sweep marks the same exhibits as comparing every pair', () => {
  const rangeArbitrary = fc.tuple(fc.constantFrom('A', 'B'), fc.nat(60), fc.nat(12));
  fc.assert(
    fc.property(fc.array(rangeArbitrary, { maxLength: 15 }), (ranges) => {
      const exhibits = ranges.map(([prefix, start, span], index) =>
        buildRangedExhibit(index + 1, `${prefix}${start} to ${prefix}${start + span}`),
      );
      const expectedIds = exhibits
        .filter((exhibit) => listExhibitWarnings(exhibit, exhibits).length > 0)
        .map(({ id }) => id);
      expect([...indexExhibitWarnings(exhibits).keys()]).toEqual(expectedIds);
    }),
    { seed: 1, numRuns: 200 },
  );
});
