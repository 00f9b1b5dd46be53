import { TIMESTAMP } from '../lines/timestamps';
import type { Fragment } from './fragments';

/** What can stand left of the line numbers: "09:15:02", or the page of "00012:01". */
const LINE_PREFIX = new RegExp(String.raw`^(?:${TIMESTAMP}|\d{3,6}:\d)`);
const WORD_NUMBER = /(?<= )\d\d?(?= |$)/g;

/** pdf.js joins a full line to the next column's line number when only a space lies between them. */
function splitAtGutter(fragment: Fragment, gutter: number): Fragment[] {
  const { text, left, right, fontSize } = fragment;
  if (left >= gutter - 2 * fontSize || LINE_PREFIX.test(text)) return [fragment];
  const characterWidth = (right - left) / text.length;
  const number = [...text.matchAll(WORD_NUMBER)].find(
    ({ index }) => Math.abs(left + index * characterWidth - gutter) <= fontSize,
  );
  if (!number) return [fragment];
  return [
    { ...fragment, text: text.slice(0, number.index - 1), right: gutter },
    { ...fragment, text: text.slice(number.index), left: gutter },
  ];
}

/** Returns the fragments of each column. `gutters` are the left edges of the columns' line numbers. */
export function splitIntoColumns(
  sheetFragments: Fragment[],
  gutters: readonly number[],
  fontSize: number,
): Fragment[][] {
  const [firstGutter = 0, ...laterGutters] = gutters;
  const prefix = sheetFragments.find(
    ({ left, text }) => left < firstGutter - fontSize && LINE_PREFIX.test(text),
  );
  const prefixWidth = prefix ? firstGutter - prefix.left : 0;
  const lineBaselines = sheetFragments
    .filter(({ left, text }) => Math.abs(left - firstGutter) <= fontSize && /^·?\d/.test(text))
    .map(({ baseline }) => baseline);
  const isOnLine = ({ baseline }: Fragment) =>
    lineBaselines.some((other) => Math.abs(other - baseline) < fontSize / 2);

  const columns: Fragment[][] = [];
  let remaining = sheetFragments;
  for (const gutter of laterGutters) {
    const edge = gutter - prefixWidth;
    const fragments = remaining.flatMap((fragment) =>
      fragment.left < gutter && fragment.right > gutter && isOnLine(fragment)
        ? splitAtGutter(fragment, gutter)
        : fragment,
    );

    const isPastEdge = ({ left, right }: Fragment) => left >= edge - fontSize && right > edge;
    columns.push(fragments.filter((fragment) => !isPastEdge(fragment)));
    remaining = fragments.filter(isPastEdge);
  }
  return [...columns, remaining];
}
