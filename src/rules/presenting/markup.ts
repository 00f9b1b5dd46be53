import isEqual from 'fast-deep-equal';
import type { BoardItem, Mark, Markup } from '../../types/boardItem';
import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import type { Exhibit } from '../../types/exhibit';
import type { Point } from '../../types/geometry';
import { UserError } from '../../utils/errors';
import { clampNumber } from '../../utils/numbers';
import { getBoundingBox, toPagePoint } from '../../utils/pageGeometry';
import { updateRecord } from '../records';
import { addBoardItems } from './board';

/** In page coordinates. A smaller box is an accidental touch. */
const MIN_BOX_SIZE = 0.005;
/** In page coordinates: about one line of 12-point text on a Letter page. */
const MIN_HIGHLIGHT_SIZE = 0.016;
const COORDINATE_PRECISION = 10_000;
/** Keeps a board item well under the size of one storage value. */
const MAX_SAVED_POINT_COUNT = 20_000;

/** Returns no marks when `markup` was made on a file that has since been replaced. */
export function getMarksForFile(markup: Markup | null | undefined, { attachment }: Exhibit): Mark[] {
  return markup && markup.sha256 === attachment?.sha256 ? markup.marks : [];
}

export function getSavedMarks(boardItems: readonly BoardItem[], exhibit: Exhibit): Mark[] {
  return getMarksForFile(boardItems.find((item) => item.exhibitId === exhibit.id)?.markup, exhibit);
}

/** Adds the exhibit to the board if it is not on it. */
export function saveMarkup(
  caseData: CaseData,
  exhibitId: string,
  markup: Markup,
  context: EditContext,
): CaseData {
  const pointCount = markup.marks.reduce((total, { points }) => total + points.length, 0);
  if (pointCount > MAX_SAVED_POINT_COUNT) {
    throw new UserError('This exhibit has too much drawing to save. Clear a page and try again.');
  }
  const next = addBoardItems(caseData, [exhibitId], context);
  const item = next.boardItems.find((candidate) => candidate.exhibitId === exhibitId);
  if (!item) return caseData;
  return updateRecord(next, 'boardItems', item.id, { markup: markup.marks.length > 0 ? markup : null });
}

/** Ignores callouts, which are opened and closed in the course of presenting. */
export function hasSameDrawing(first: readonly Mark[], second: readonly Mark[]): boolean {
  const isDrawn = ({ kind }: Mark) => kind !== 'callout';
  return isEqual(first.filter(isDrawn), second.filter(isDrawn));
}

export function clampToPage({ x, y }: Point): Point {
  const clampCoordinate = (value: number) =>
    Math.round(clampNumber(value, 0, 1) * COORDINATE_PRECISION) / COORDINATE_PRECISION;
  return { x: clampCoordinate(x), y: clampCoordinate(y) };
}

/** Appends `point` to a stroke, or moves the second corner of a box to it. */
export function extendMark(mark: Mark, point: Point): Mark {
  const fixedPoints = mark.kind === 'stroke' ? mark.points : mark.points.slice(0, 1);
  return { ...mark, points: [...fixedPoints, clampToPage(point)] };
}

/** A highlight that is dragged along a line of text, like a marker, has almost no height of its own. */
function widenHighlight(mark: Mark): Mark {
  const { x, y, width, height } = getBoundingBox(mark.points);
  const paddingX = Math.max(0, MIN_HIGHLIGHT_SIZE - width) / 2;
  const paddingY = Math.max(0, MIN_HIGHLIGHT_SIZE - height) / 2;
  const corners = [
    { x: x - paddingX, y: y - paddingY },
    { x: x + width + paddingX, y: y + height + paddingY },
  ];
  return { ...mark, points: corners.map(clampToPage) };
}

export function findCallout(marks: readonly Mark[], pageNumber: number): Mark | undefined {
  return marks.find((mark) => mark.kind === 'callout' && mark.pageNumber === pageNumber);
}

export function removeCallout(marks: readonly Mark[], pageNumber: number): readonly Mark[] {
  const callout = findCallout(marks, pageNumber);
  return callout ? marks.filter((mark) => mark !== callout) : marks;
}

/** Returns `marks` itself when `mark` is too small to be meant. A page holds one callout. */
export function addMark(marks: readonly Mark[], mark: Mark): readonly Mark[] {
  const { width, height } = getBoundingBox(mark.points);
  if (mark.kind === 'callout') {
    return Math.min(width, height) < MIN_BOX_SIZE ? marks : [...removeCallout(marks, mark.pageNumber), mark];
  }
  if (Math.max(width, height) < MIN_BOX_SIZE) return marks;
  return [...marks, mark.kind === 'highlight' ? widenHighlight(mark) : mark];
}

/** A callout of the top (0), middle (1) or bottom (2) third of the page as it is displayed at `rotation`. */
export function createThirdCallout(pageNumber: number, thirdIndex: number, rotation: number): Mark {
  const unitPlacement = { width: 1, height: 1, center: { x: 0.5, y: 0.5 }, rotation };
  const corners = [
    { x: 0, y: thirdIndex / 3 },
    { x: 1, y: (thirdIndex + 1) / 3 },
  ];
  const points = corners.map((corner) => clampToPage(toPagePoint(unitPlacement, corner)));
  return { kind: 'callout', pageNumber, points };
}
