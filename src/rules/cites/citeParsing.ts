import type { CiteRange } from '../../types/cite';
import { comparePositions, getRangeEnd, getRangeStart } from './cites';

/** A higher number after a cite is a rule of evidence, or two cites run together. */
const MAX_LINE_NUMBER = 99;

// "45:3", "p.45:03", "45 : 3"
const COLON_POSITION = String.raw`(?:(?:pages?|pgs?|pp?)\.? ?)?(\d+) ?: ?(\d+)`;
// "p. 45, l. 3", "Page 45, lines 3", "P45/L3", "45 at line 3"
const LINE_WORD = String.raw`(?:lines?|lns?|ll?)[.:]? ?`;
const WORDED_POSITION = String.raw`(?:(?:pages?|pgs?|pp?)[.:]? ?(\d+)[ ,:/]{0,3}|(\d+)[ ,:/]{1,3})(?:at )?${LINE_WORD}(\d+)`;
// "-", " – ", "--", " to ", ", through "
const CONNECTOR = String.raw`(?: ?[-\u00ad\u2010-\u2015\u2212~]{1,3} ?|,? ?(?:to|through|thru) ?)`;
// "20", "line 20", "l. 20". A bare "l5" is a scanner's misreading of 15.
const END_LINE = String.raw`(?:(?:line|ln\.?|l\.) ?)?(\d+)`;

const POSITION = `(?:${WORDED_POSITION}|${COLON_POSITION})`;
// A cite has no digit, letter or further number part attached: not "24:2125:2", "2:45:3" or "45:3-2O".
const RANGE_PATTERN = new RegExp(
  String.raw`(?<!\w|\d[:.])${POSITION}(?:${CONNECTOR}(?:${POSITION}|${END_LINE}))?`,
  'gi',
);
const ATTACHED_TEXT_PATTERN = new RegExp(
  String.raw`^(?:\w|[./]\d|;\d+\b(?! ?:)| ?: ?\d|${CONNECTOR}[a-z]?\d| ?[ap]\.?m\b)`,
  'i',
);

export interface CiteMatch {
  range: CiteRange;
  /** Offsets in the searched text. `end` is exclusive. */
  start: number;
  end: number;
}

/** Returns every well-formed cite in `text`, including those that `getCiteRangeError` rejects. */
export function matchCites(text: string): CiteMatch[] {
  return [...text.matchAll(RANGE_PATTERN)].flatMap((match) => {
    const end = match.index + match[0].length;
    if (ATTACHED_TEXT_PATTERN.test(text.slice(end, end + 16))) return [];
    const [startPage = 0, startLine = 0, ...endNumbers] = match.slice(1).filter(Boolean).map(Number);
    const endLine = endNumbers.at(-1) ?? startLine;
    const endPage = endNumbers.at(-2) ?? startPage;
    return { range: { startPage, startLine, endPage, endLine }, start: match.index, end };
  });
}

/** Returns why `range` is invalid in any transcript, or null. */
export function getCiteRangeError(range: CiteRange): string | null {
  const { startPage, startLine, endPage, endLine } = range;
  if (Math.min(startPage, startLine, endPage, endLine) < 1) return 'Page and line must be 1 or more.';
  if (Math.max(startLine, endLine) > MAX_LINE_NUMBER)
    return `A line number can’t be over ${MAX_LINE_NUMBER}.`;
  const runsBackwards = comparePositions(getRangeStart(range), getRangeEnd(range)) > 0;
  return runsBackwards ? 'The end must not come before the start.' : null;
}

/** Finds the valid cites in free text, such as an outline. */
export function findCites(text: string): CiteMatch[] {
  return matchCites(text).filter(({ range }) => getCiteRangeError(range) === null);
}

/** Returns the range when `text` is exactly one well-formed cite. The range can still be invalid. */
export function matchSingleCite(text: string): CiteRange | null {
  const normalizedText = text.trim().replace(/\s+/g, ' ');
  const [match] = matchCites(normalizedText);
  return match?.start === 0 && match.end === normalizedText.length ? match.range : null;
}

/** Returns the range when `text` is exactly one valid cite: "45:12", "45:12–46:3", "p. 45, ll. 3-8". */
export function parseCiteRange(text: string): CiteRange | null {
  const range = matchSingleCite(text);
  return range && getCiteRangeError(range) === null ? range : null;
}
