import type { CiteList, CiteListEntry, CiteRange } from '../../types/cite';
import { findCites, getCiteRangeError, matchCites } from './citeParsing';

export const UNREADABLE_REASON = 'This can’t be read as page:line.';

// The numbers in a title: "March 3, 2024", "3/3/24", "Vol. 2", "No. 3:24-cv-101", "30(b)(6)"
const TITLE_NUMBER_PATTERN =
  /[a-z]\.? \d\d?, \d{4}\b|\d\d?\/\d\d?\/\d{2,4}|\d{4}-\d\d-\d\d|vol(?:ume)?\.? ?\d+|\d:\d\d-[a-z]{2}-\d+|30\(b\)\(6\)/gi;
// "3. ", "(3) "
const ITEM_NUMBER_PATTERN = /^\(?\d{1,3}[.)] /;
// "start to 45:3", "-17:3", "all except 45:3", "before 45:3"
const QUALIFYING_LABEL_PATTERN = /-$|\b(?:to|through|thru|except|excluding|not|before|after|withdrawn?)\W*$/i;
// "10-11", "25", "lines 10 to 11", "25-23:2"
const LINES_ONLY_PATTERN = /^(?:(?:lines?|ll?\.) ?)?(?=\d+\b(?! ?:))/i;
// "46:1" or "10-11", but not the rule numbers "802" and "32(a)"
const CITE_START_PATTERN = /^(?:\d+:|\d\d?\b(?!\())/;

const SEPARATORS = [
  // The comma in "45:3-8, hearsay" starts a remark instead.
  String.raw`,(?= ?(?:\d|and |& |(?:lines?|ll?\.|pages?|pp?\.) ?\d|$))`,
  // The semicolon in "5:3-6;2" may be a mistyped colon.
  String.raw`;(?!\d+\b(?!:))`,
  String.raw`\band\b|&`,
];
const OUTSIDE_PARENTHESES = String.raw`(?![^(]*\))`;
const SEPARATOR_PATTERN = new RegExp(
  `( ?(?:${SEPARATORS.join('|')}) ?(?:and |& )?)${OUTSIDE_PARENTHESES}`,
  'i',
);

/** Text after a cite that changes which lines it covers. */
const QUALIFYING_REMARK_PATTERNS = [
  // "45:3-", "45:3-end", "45:3-46:"
  /^ ?(?:-+ ?$|-+[^\s-]|:(?! \D))/,
  // "45:3 to end", "45:3 et seq."
  /^\W*(?:to|through|thru|end|et seq|ff|onwards?|forward)\b/i,
  // "45:3+", "45:3-8?", "45:3..."
  /^ ?(?:[+?]|\.\.)/,
  // "45:3-8 10-11", "45:3 146:2", "45:3 / 46:2"
  /^[ /]*(?:\d+:\d|\d\d?\b(?!\())/,
  // "45:3-20 (except line 9)"
  /\b(?:except|excluding|omit(?:ting)?|skip(?:ping)?|but not|minus)(?: for)?\W*(?:lines?|ll?\.)? ?\d/i,
];

/** False for a title, heading or witness name, whose only numbers are dates and the like. */
export function hasCiteNumbers(text: string): boolean {
  return /\d/.test(text.replace(TITLE_NUMBER_PATTERN, ''));
}

/** Splits `text` at separators and between adjacent ranges. Each piece keeps the separator before it. */
function splitIntoPieces(text: string) {
  const parts = text.split(SEPARATOR_PATTERN);
  return parts.flatMap((part, index) =>
    index % 2 === 1
      ? []
      : part
          .split(/(?<=-[\d:]+) (?=\d+:\d+-)/)
          .map((piece) => ({ text: piece.trim(), separator: parts[index - 1] ?? '' })),
  );
}

/** Rewrites each cite as "45:3-46:2", so that no separator or space remains inside one. */
function normalizeCites(text: string): string {
  let result = '';
  let offset = 0;
  for (const { range, start, end } of matchCites(text)) {
    const { startPage, startLine, endPage, endLine } = range;
    const endText =
      endPage !== startPage ? `-${endPage}:${endLine}` : endLine !== startLine ? `-${endLine}` : '';
    result += `${text.slice(offset, start)}${startPage}:${startLine}${endText}`;
    offset = end;
  }
  return result + text.slice(offset);
}

function getLabel(text: string): string {
  return text.slice(0, matchCites(text)[0]?.start ?? 0);
}

/** The first word of a row's label, which usually names a witness or side: "lee" in "1. See Lee Dep. 45:3". */
export function getLabelWord(rowText: string): string | undefined {
  return /\b(?!see\b|[ivx]+\b)[a-z]{3,}/.exec(getLabel(rowText).toLowerCase())?.[0];
}

/** Removes what precedes the first cite: "Lee Dep. at ", "Vol. 2, ", "3. ", "• ". */
function removeLabel(text: string): string {
  const label = getLabel(text);
  if (hasCiteNumbers(label.replace(ITEM_NUMBER_PATTERN, '')) || QUALIFYING_LABEL_PATTERN.test(label))
    return text;
  const citeText = text.slice(label.length);
  const opensBracket = /[([][^)\]]*$/.test(label);
  return opensBracket ? citeText.replace(/[)\]]/, '') : citeText;
}

/** Returns the entry, or the reason for rejecting `text`. */
function parsePiece(text: string): CiteListEntry | string {
  const [match] = matchCites(text);
  if (match?.start !== 0) return UNREADABLE_REASON;
  const trailingText = text.slice(match.end);
  if (QUALIFYING_REMARK_PATTERNS.some((pattern) => pattern.test(trailingText)))
    return 'It isn’t clear which lines this covers.';
  const remark = trailingText.replace(/^[\s.,:-]+/, '').replace(/^\((.*)\)\.?$|^\[(.*)\]$/, '$1$2');
  return getCiteRangeError(match.range) ?? { range: match.range, remark };
}

/** Bare lines continue the page of `previousRange`, and only forwards: "19:3-8, 10-11". */
function parseLinesOnlyPiece(text: string, previousRange: CiteRange): CiteListEntry | string {
  const result = parsePiece(text.replace(LINES_ONLY_PATTERN, `${previousRange.endPage}:`));
  const isOutOfOrder = typeof result !== 'string' && result.range.startLine < previousRange.endLine;
  return isOutOfOrder ? 'It isn’t clear which page these lines are on.' : result;
}

/** Reads one row of a typed list: an optional label, then cites, each with an optional remark. */
export function parseCiteRow(rowText: string): CiteList {
  const { entries, rejected }: CiteList = { entries: [], rejected: [] };
  let previousEntry: CiteListEntry | undefined;

  for (const { text, separator } of splitIntoPieces(removeLabel(normalizeCites(rowText)))) {
    if (text === '') continue;
    const startsWithCite = CITE_START_PATTERN.test(text);
    // In "Incomplete, see 46:1-5, 47:2", the last cite is still part of the remark.
    if (
      previousEntry?.remark &&
      (!startsWithCite || (separator.includes(',') && findCites(previousEntry.remark).length > 0))
    ) {
      previousEntry.remark += (separator || ' ') + text;
      continue;
    }

    const result =
      previousEntry && !previousEntry.remark && !separator.includes(';') && LINES_ONLY_PATTERN.test(text)
        ? parseLinesOnlyPiece(text, previousEntry.range)
        : parsePiece(text);
    previousEntry = typeof result === 'string' ? undefined : result;
    if (typeof result === 'string') rejected.push({ text, reason: result });
    else entries.push(result);
  }
  return { entries, rejected };
}
