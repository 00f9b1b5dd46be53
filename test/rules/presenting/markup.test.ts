import {
  addMark,
  createThirdCallout,
  extendMark,
  getSavedMarks,
  saveMarkup,
} from '../../../src/rules/presenting/markup';
import { getBoundingBox } from '../../../src/utils/pageGeometry';
import { buildMark } from '../../builders/boardCase';
import { buildCase, buildEditContext, buildExhibit } from '../../builders/caseRecords';

describe('saveMarkup', () => {
  const exhibit = buildExhibit({ attachment: { sha256: 'original' } });
  const saveMarks = (marks) =>
    saveMarkup(
      buildCase({ exhibits: [exhibit] }),
      exhibit.id,
      { sha256: 'original', marks },
      buildEditContext(),
    );

  test('adds the exhibit to the board with its marks', () => {
    expect(getSavedMarks(saveMarks([buildMark()]).boardItems, exhibit)).toEqual([buildMark()]);
  });

  test.each([
    ['replaced', { sha256: 'replacement' }],
    ['removed', null],
  ])('the marks do not apply once the file is %s', (_name, attachment) => {
    expect(getSavedMarks(saveMarks([buildMark()]).boardItems, { ...exhibit, attachment })).toEqual([]);
  });

  test('refuses more than 20,000 points', () => {
    const points = Array(20_001).fill({ x: 0, y: 0 });
    expect(() => saveMarks([buildMark({ kind: 'stroke', points })])).toThrow(/too much drawing/);
  });
});

test.each(['highlight', 'stroke', 'callout'])('a tap adds no %s', (kind) => {
  expect(addMark([], buildMark({ kind, points: [{ x: 0.5, y: 0.5 }] }))).toEqual([]);
});

test('a highlight dragged along a line gets the height of a line', () => {
  const [mark] = addMark([], extendMark(buildMark({ points: [{ x: 0.1, y: 0.5 }] }), { x: 0.9, y: 0.5 }));
  expect(getBoundingBox(mark.points).height).toBeCloseTo(0.016, 4);
});

test('a callout replaces only the callout on its own page', () => {
  const otherPageCallout = createThirdCallout(2, 0, 0);
  const newCallout = createThirdCallout(1, 2, 0);
  expect(addMark([createThirdCallout(1, 0, 0), otherPageCallout], newCallout)).toEqual([
    otherPageCallout,
    newCallout,
  ]);
});

test('a drag past the edge stops at the page', () => {
  expect(extendMark(buildMark(), { x: 1.4, y: -0.2 }).points.at(-1)).toEqual({ x: 1, y: 0 });
});

test('the top third of a page rotated clockwise is its left third', () => {
  expect(getBoundingBox(createThirdCallout(1, 0, 90).points)).toEqual({
    x: 0,
    y: 0,
    width: 0.3333,
    height: 1,
  });
});
