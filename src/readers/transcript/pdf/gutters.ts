import { TIMESTAMP } from '../lines/timestamps';
import { countSuccessors, getMedian } from '../statistics';
import type { Fragment, SheetText } from './fragments';

/** Numbers printed one below the other. */
interface NumberStack {
  left: number;
  numbers: { value: number; fragment: Fragment }[];
}

// "7", "·7· · ·Q.", "09:15:02 7"
const STARTING_NUMBER = new RegExp(String.raw`^[· ]*(?:${TIMESTAMP}[· ]*)?(\d\d?)(?:[· ]|$)`);
/** Bounds the work on a sheet full of figures. */
const MAX_STACK_COUNT = 100;
const MIN_SUCCESSOR_COUNT = 3;
const FULL_PAGE_SUCCESSOR_COUNT = 19;
const MAX_HEADER_AND_FOOTER_COUNT = 5;
/** In points. */
const MAX_GUTTER_SHIFT = 0.5;
/** As fractions of the sheet's width. */
const MIN_COLUMN_WIDTH = 0.25;
const MIN_SECOND_COLUMN_LEFT = 0.3;
const USUAL_MARGIN = 0.1;

function findNumberStacks(fragments: readonly Fragment[], fontSize: number): NumberStack[] {
  const numbers: NumberStack['numbers'] = [];
  for (const fragment of fragments) {
    const match = STARTING_NUMBER.exec(fragment.text);
    if (match) numbers.push({ value: Number(match[1]), fragment });
  }
  numbers.sort((first, second) => first.fragment.baseline - second.fragment.baseline);

  const isNear = (first: Fragment, second: Fragment) => Math.abs(first.left - second.left) <= fontSize;
  const firstLines = numbers.filter(({ value }) => value === 1 || value === 2).slice(0, MAX_STACK_COUNT);
  return firstLines
    .map(({ fragment }) => numbers.filter((number) => isNear(number.fragment, fragment)))
    .map((stacked) => {
      const twoDigitLefts = stacked.filter(({ value }) => value >= 10).map(({ fragment }) => fragment.left);
      return { left: getMedian(twoDigitLefts) || (stacked[0]?.fragment.left ?? 0), numbers: stacked };
    })
    .sort((first, second) => first.left - second.left);
}

function countStackSuccessors({ numbers }: NumberStack): number {
  return countSuccessors(numbers.map(({ value }) => value));
}

/** Pages side by side have their lines level, which a numbered list within a page does not. */
function countLevelNumbers(first: NumberStack, second: NumberStack, fontSize: number): number {
  return second.numbers.filter(({ value, fragment }) =>
    first.numbers.some(
      (other) => other.value === value && Math.abs(other.fragment.baseline - fragment.baseline) < fontSize,
    ),
  ).length;
}

/** The last sheet's second column can be a certificate with no line numbers, which only the gap reveals. */
function keepsColumns(
  fragments: readonly Fragment[],
  stacks: readonly NumberStack[],
  gutters: readonly number[],
  fontSize: number,
): boolean {
  const [firstGutter = 0, ...laterGutters] = gutters;
  const countCrossings = (x: number) =>
    fragments.filter(({ left, right }) => left < x - fontSize && right > x).length;
  return (
    laterGutters.length > 0 &&
    stacks.some(({ left }) => Math.abs(left - firstGutter) < MAX_GUTTER_SHIFT) &&
    laterGutters.every((gutter) => countCrossings(gutter) <= MAX_HEADER_AND_FOOTER_COUNT)
  );
}

/**
 * Returns the left edge of the line numbers of each column: one on a full-size page, and two on a sheet
 * condensed four to a page. `previousGutters` confirm a last column that has only a few lines.
 */
export function findGutters(
  { fragments, width }: SheetText,
  fontSize: number,
  previousGutters: readonly number[],
): number[] {
  const stacks = findNumberStacks(fragments, fontSize);
  if (keepsColumns(fragments, stacks, previousGutters, fontSize)) return [...previousGutters];

  const gutters: number[] = [];
  let previousStack: NumberStack | undefined;

  for (const stack of stacks) {
    const hasRoom =
      width - stack.left >= width * MIN_COLUMN_WIDTH &&
      (!previousStack || stack.left - previousStack.left >= width * MIN_COLUMN_WIDTH);
    if (!hasRoom) continue;

    const successorCount = countStackSuccessors(stack);
    const levelCount = previousStack ? countLevelNumbers(previousStack, stack, fontSize) : successorCount;
    const isKnown = previousGutters.some((left) => Math.abs(left - stack.left) < fontSize / 2);
    const isGutter =
      successorCount >= FULL_PAGE_SUCCESSOR_COUNT || levelCount >= (isKnown ? 1 : MIN_SUCCESSOR_COUNT);
    if (!isGutter) continue;

    gutters.push(stack.left);
    previousStack = stack;
  }
  const isFirstColumnNumbered = (gutters[0] ?? Infinity) < width * MIN_SECOND_COLUMN_LEFT;
  return isFirstColumnNumbered ? gutters : [width * USUAL_MARGIN, ...gutters];
}
