import { foldText } from '../../utils/foldText';
import { escapeRegExp } from '../../utils/text';

/** `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

/** Returns the first match in `foldedText` at or after `offset`, or null. */
export type FindPhrase = (foldedText: string, offset?: number) => TextSpan | null;

export interface Snippet {
  before: string;
  match: string;
  after: string;
}

const MIN_PHRASE_LENGTH = 2;
const CONTEXT_BEFORE_LENGTH = 60;
const CONTEXT_AFTER_LENGTH = 90;
// "three-page", "three-" and "page" on two lines, "I -- we"
const DASH = / ?-+ ?/;

/** Returns null when `query` is too short to search. Quotation marks around it are ignored. */
export function createPhraseFinder(query: string): FindPhrase | null {
  const phrase = foldText(query)
    .trim()
    .replace(/^"([^"]*)"?$/, '$1')
    .trim();
  if (phrase.length < MIN_PHRASE_LENGTH) return null;

  const [firstPart = '', ...laterParts] = phrase.split(DASH);
  const escapedParts = laterParts.map((part) => DASH.source + escapeRegExp(part));
  const remainderPattern = new RegExp(escapedParts.join(''), 'y');
  // Without a JIT, `indexOf` scans many times faster than a pattern, which then checks only the remainder.
  const anchor = firstPart || '-';

  return (foldedText, offset = 0) => {
    for (
      let start = foldedText.indexOf(anchor, offset);
      start >= 0;
      start = foldedText.indexOf(anchor, start + 1)
    ) {
      remainderPattern.lastIndex = start + firstPart.length;
      if (remainderPattern.test(foldedText)) return { start, end: remainderPattern.lastIndex };
    }
    return null;
  };
}

/** Returns the length of the longest prefix of `text` that folds to at most `foldedLength` characters. */
function unfoldLength(text: string, foldedLength: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldText(text.slice(0, middle)).trimStart().length <= foldedLength) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Converts a span of `foldText(text).trim()` to the span of `text` that it came from. */
export function unfoldSpan(text: string, { start, end }: TextSpan): TextSpan {
  return { start: unfoldLength(text, start), end: unfoldLength(text, end) };
}

/** Cuts the context around `span` at whole words. */
export function createSnippet(text: string, { start, end }: TextSpan): Snippet {
  const before = text.slice(Math.max(0, start - CONTEXT_BEFORE_LENGTH), start).replace(/\s+/g, ' ');
  const after = text.slice(end, end + CONTEXT_AFTER_LENGTH).replace(/\s+/g, ' ');
  return {
    before: start > CONTEXT_BEFORE_LENGTH ? `…${before.replace(/^\S* /, '')}` : before,
    match: text.slice(start, end).replace(/\s+/g, ' '),
    after: end + CONTEXT_AFTER_LENGTH < text.length ? `${after.replace(/ \S*$/, '')}…` : after,
  };
}
