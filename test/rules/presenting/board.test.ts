import {
  addBoardItems,
  findAdjacentBoardExhibit,
  logExhibitShown,
} from '../../../src/rules/presenting/board';
import { buildBoardCase, OPEN_COURT_DAY } from '../../builders/boardCase';
import { buildEditContext, buildStep } from '../../builders/caseRecords';

const context = buildEditContext();
const { caseData } = buildBoardCase();

test('addBoardItems skips duplicates, existing items and unknown exhibits', () => {
  const { boardItems } = addBoardItems(caseData, ['px-4', 'px-1', 'px-4', 'deleted'], context);
  expect(boardItems.map(({ exhibitId }) => exhibitId)).toEqual(['px-1', 'px-2', 'px-3', 'px-4']);
});

test.each([
  ['px-1', 1, 'px-3'],
  ['px-3', -1, 'px-1'],
  ['px-3', 1, undefined],
  ['px-1', -1, undefined],
  [null, 1, 'px-1'],
  [null, -1, undefined],
])('the board exhibit next to %s at offset %i is %s', (exhibitId, offset, expectedId) => {
  expect(findAdjacentBoardExhibit(caseData, exhibitId, offset)?.id).toBe(expectedId);
});

describe('logExhibitShown', () => {
  const shownCase = logExhibitShown({ ...caseData, courtDays: [OPEN_COURT_DAY] }, 'px-1', context);

  test('logs nothing outside a court day', () => {
    expect(logExhibitShown(caseData, 'px-1', context)).toBe(caseData);
  });

  test('logs Shown during a court day', () => {
    expect(shownCase.recordEntries).toMatchObject([{ exhibitId: 'px-1', kind: 'shown', trialDay: 1 }]);
  });

  test.each([
    ['the same day and witness', {}, 1],
    ['another day', { courtDays: [{ ...OPEN_COURT_DAY, trialDay: 2 }] }, 2],
    ['another witness', { steps: [buildStep({ type: 'witness', witnessId: 'lee' })] }, 2],
  ])('showing it again with %s', (_name, changes, expectedCount) => {
    expect(logExhibitShown({ ...shownCase, ...changes }, 'px-1', context).recordEntries).toHaveLength(
      expectedCount,
    );
  });
});
