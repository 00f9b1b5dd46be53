import type { Numbering } from '../../types/numbering';
import { getNumberKey, getSeriesStyle, parseLetters, type NumberParts } from './exhibitNumbers';
import { createNumberIndex, isKnownNumber, listRange, type NumberIndex } from './numberIndex';

/** One number or range typed in free text. "PX-3, 4 and 7–9" holds three mentions. */
export interface ExhibitMention {
  /** `text.slice(start, end)` is the whole mention: "Exhibit 12", "PX-3–5", or the "4" of a list. */
  start: number;
  end: number;
  /** The offset after a leading "Exhibit" or "Ex.", and otherwise `start`. */
  numberStart: number;
  /** `prefixed` is "PX-3", `worded` is "Exhibit 3", and `continued` is a later item of a list. */
  form: 'prefixed' | 'worded' | 'continued';
  /** False when the prefix was inferred, as in "Exhibits 3 and 4". */
  hasTypedPrefix: boolean;
  /** The `getNumberKey` of each number named, in order. The exhibits need not exist. */
  numberKeys: string[];
  /** With no typed prefix, the same numbers in the case's other series. Withholding must count these too. */
  alternativeKeys: string[];
}

interface NumberToken extends NumberParts {
  end: number;
}

const MAX_RANGE_LENGTH = 20_000;
const DASH = '[-\\u2010-\\u2015]';
// What follows the prefix in "PX-3", "PX No. 3" and "PXs 3 and 4"
const PREFIX_SEPARATOR = `(?:(?<=X)s(?= ))?[ \\u00a0]?(?:${DASH}|[._#]|Nos?\\.)?[ \\u00a0]?`;
// "Exhibit", "Exs.", "Defendant's Trial Exhibit No."
const EXHIBIT_WORD = `(?:(plaintiff|pl|defendant|defense|def|joint|government)[.'’s]*\\s(?:trial\\s)?)?(?:exhibit|exh|ex)s?\\b\\.?\\s*(?:nos?\\.\\s*|numbers?\\s|#\\s*)?`;

// "012", "12A", "12(a)", "12-A", "12.1"
const DIGITS_PATTERN = /(\d{1,7})(\.\d{1,4}|[A-Z]{1,2}|-[A-Z]|\([A-Z]{1,2}\))?(?![A-Z\d])/iy;
// "B", "AA", "B.2"
const LETTERS_PATTERN = /([A-Z]{1,10})(\.\d{1,4})?(?![A-Z\d])/iy;
// The "C" of "PX-12A–C"
const SUFFIX_LETTER_PATTERN = /[A-Z](?![A-Z\d])/iy;
const LIST_SEPARATOR_PATTERN = /(?:,? (?:and|or|&) |, ?| ?\/ ?)/iy;
const RANGE_SEPARATOR_PATTERN = new RegExp(` ?${DASH} ?| through | thru | to (?=\\d)`, 'iy');
// What follows a number that is a quantity, a date or a cite: "PX-3, 4 pages", "PX-3, 4/5/23", "PX-3, 45:10"
const QUANTITY_PATTERN =
  /:\d|%|\/\d+\/|,\d{3}|[ -](?:(?:page|line|minute|min|hour|day|week|month|year|other)s?|copies|more|percent|[ap]\.?m|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may \d+|june?|july?|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)\b/iy;

const OTHER_PAPER_PATTERN = /\b(dep|depo|deposition|decl|declaration|aff|affidavit|compl|complaint)\.?,?\s$/i;
const OTHER_PAPER_LOOKBEHIND_LENGTH = 20;

/** "Lee Dep. Ex. 4" and "Complaint, Exhibit 2" are numbered by that paper, not by the trial list. */
export function isOtherPaperExhibit(text: string, { start }: ExhibitMention): boolean {
  return OTHER_PAPER_PATTERN.test(text.slice(Math.max(0, start - OTHER_PAPER_LOOKBEHIND_LENGTH), start));
}

/** Follows a number that no exhibit had when a renumbering gave it to one, as after a delete. */
export const OLD_NUMBER_MARK = ' [old number]';

/** The key of every number that a mention can mean. */
export function listMentionKeys({ numberKeys, alternativeKeys }: ExhibitMention): string[] {
  return [...numberKeys, ...alternativeKeys];
}

export function isOldNumber(text: string, { end }: ExhibitMention): boolean {
  return text.startsWith(OLD_NUMBER_MARK, end);
}

function matchAt(pattern: RegExp, text: string, offset: number): RegExpExecArray | null {
  pattern.lastIndex = offset;
  return pattern.exec(text);
}

function normalizeSuffix(text: string): string {
  return text.startsWith('.') ? `.${Number(text.slice(1))}` : text.replace(/[-()]/g, '').toUpperCase();
}

function readNumber(index: NumberIndex, text: string, offset: number, prefix: string): NumberToken | null {
  const [digitsText, digits = '', typedSuffix = ''] = matchAt(DIGITS_PATTERN, text, offset) ?? [];
  if (digitsText) {
    const suffix = normalizeSuffix(typedSuffix);
    const token = { prefix, number: Number(digits), suffix, end: offset + digitsText.length };
    // "PX-12(b)" and "PX-12.3" cite a part of PX-12, unless such a sub-exhibit exists.
    const isPinCite = /^[(.-]/.test(typedSuffix) && !isKnownNumber(index, token);
    return isPinCite ? { ...token, suffix: '', end: offset + digits.length } : token;
  }

  const [lettersText, letters = '', decimals = ''] = matchAt(LETTERS_PATTERN, text, offset) ?? [];
  const previousCharacter = text.charAt(offset - 1);
  const isWord = /[a-z]/i.test(previousCharacter) || (/[a-z]/.test(letters) && previousCharacter !== '-');
  const number = parseLetters(letters.toUpperCase(), getSeriesStyle(index.numberSeries, prefix));
  if (!lettersText || isWord || !number) return null;
  return { prefix, number, suffix: normalizeSuffix(decimals), end: offset + lettersText.length };
}

function readSuffixLetter(text: string, offset: number, first: NumberToken): NumberToken | null {
  const letter = /^[A-Z]$/.test(first.suffix) && matchAt(SUFFIX_LETTER_PATTERN, text, offset)?.[0];
  return letter ? { ...first, suffix: letter.toUpperCase(), end: offset + 1 } : null;
}

function readRangeEnd(index: NumberIndex, text: string, first: NumberToken): NumberToken | null {
  const separator = matchAt(RANGE_SEPARATOR_PATTERN, text, first.end)?.[0];
  if (!separator) return null;
  const offset = first.end + separator.length;
  const repeatedPrefix = matchAt(new RegExp(first.prefix + PREFIX_SEPARATOR, 'iy'), text, offset)?.[0] ?? '';
  const last =
    readNumber(index, text, offset + repeatedPrefix.length, first.prefix) ??
    readSuffixLetter(text, offset, first);
  if (!last || matchAt(QUANTITY_PATTERN, text, last.end)) return null;
  const length = last.number - first.number;
  const isAscending = length > 0 || (length === 0 && last.suffix > first.suffix);
  // A spaced dash is also punctuation: "PX-3 – 2019 audit".
  const isPunctuation = separator.startsWith(' ') && repeatedPrefix === '' && !isKnownNumber(index, last);
  return isAscending && length <= MAX_RANGE_LENGTH && !isPunctuation ? last : null;
}

/** "Exhibit 12" is in the named party's series, else the default one, else another that has the number. */
function readWordedNumber(index: NumberIndex, text: string, offset: number, party = ''): NumberToken | null {
  const partyPrefixes = index.prefixes.filter((prefix) => prefix.charAt(0) === party.charAt(0).toUpperCase());
  const prefixes = partyPrefixes.length > 0 ? partyPrefixes : index.prefixes;
  const tokens = prefixes.flatMap((prefix) => readNumber(index, text, offset, prefix) ?? []);
  return tokens.find((token) => isKnownNumber(index, token)) ?? tokens[0] ?? null;
}

function createMention(
  index: NumberIndex,
  text: string,
  first: NumberToken,
  position: Pick<ExhibitMention, 'start' | 'numberStart' | 'form' | 'hasTypedPrefix'>,
): ExhibitMention {
  const last = readRangeEnd(index, text, first);
  const numbers = last ? listRange(index, first, last) : [first];
  const otherPrefixes = position.hasTypedPrefix
    ? []
    : index.prefixes.filter((prefix) => prefix !== first.prefix);
  const alternativeKeys = otherPrefixes
    .flatMap((prefix) => numbers.map((parts) => ({ ...parts, prefix })))
    .filter((parts) => isKnownNumber(index, parts))
    .map(getNumberKey);
  return { ...position, end: (last ?? first).end, numberKeys: numbers.map(getNumberKey), alternativeKeys };
}

/** A bare number continues a list only if an exhibit has it, which keeps "PX-3, 2019" to one mention. */
function readListItem(index: NumberIndex, text: string, previous: ExhibitMention, prefix: string) {
  const separator = matchAt(LIST_SEPARATOR_PATTERN, text, previous.end)?.[0];
  if (!separator) return null;
  const start = previous.end + separator.length;
  const token = readNumber(index, text, start, prefix);
  if (!token || !isKnownNumber(index, token) || matchAt(QUANTITY_PATTERN, text, token.end)) return null;
  const { hasTypedPrefix } = previous;
  return createMention(index, text, token, { start, numberStart: start, form: 'continued', hasTypedPrefix });
}

/**
 * Returns a function that finds the exhibit numbers typed in a text, in order. It matches whole numbers only,
 * in any spelling. Creating it indexes every exhibit, so create it once for many texts.
 */
export function createMentionFinder(numbering: Numbering): (text: string) => ExhibitMention[] {
  const index = createNumberIndex(numbering);
  const prefixChoices = [...index.prefixes].sort((first, second) => second.length - first.length).join('|');
  // In "Exhibit PX-12" the mention starts at the prefix.
  const wordedStart = `${EXHIBIT_WORD}(?!(?:${prefixChoices})(?:${DASH}| ?\\d| [A-Z]\\b))`;
  const startPattern = new RegExp(
    `(?<![A-Z\\d])(?<![A-Z]['’])(?:${wordedStart}|(${prefixChoices})${PREFIX_SEPARATOR})(?=[A-Z\\d])`,
    'gi',
  );

  return function findMentions(text) {
    const mentions: ExhibitMention[] = [];
    for (let match = matchAt(startPattern, text, 0); match; match = startPattern.exec(text)) {
      const [{ length }, party, typedPrefix] = match;
      const start = match.index;
      const first = typedPrefix
        ? readNumber(index, text, start + length, typedPrefix.toUpperCase())
        : readWordedNumber(index, text, start + length, party);
      // Under the prefix P, "p.45" and "p 45" are still pages.
      if (!first || /^(p[. ]*|P\. ?)$/.test(match[0])) continue;

      let mention: ExhibitMention | null = createMention(index, text, first, {
        start,
        numberStart: typedPrefix ? start : start + length,
        form: typedPrefix ? 'prefixed' : 'worded',
        hasTypedPrefix: typedPrefix !== undefined,
      });
      for (; mention; mention = readListItem(index, text, mention, first.prefix)) {
        mentions.push(mention);
        startPattern.lastIndex = mention.end;
      }
    }
    return mentions;
  };
}
