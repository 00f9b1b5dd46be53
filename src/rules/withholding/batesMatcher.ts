import type { ExhibitNames } from '../../types/exhibit';
import { findLowerBound } from '../../utils/collections';
import { expandBatesEnd, getBatesRange } from '../exhibits/bates';
import { listFoldedWords } from './words';

interface BatesSpan {
  first: number;
  last: number;
  exhibit: ExhibitNames;
}

// "0–60" in "ABC0010–60"
const ABBREVIATED_END_PATTERN = /\d(?= ?[-\u2010-\u2015] ?(\d+))/g;
// "ABC0010", "ABC 0010", "ABC-2024-0010"
const RANGE_START_PATTERN = /((?:[a-z]+ )?\S*?)(\d+)$/i;
const MAX_RANGE_START_LENGTH = 40;
const TRAILING_DIGITS_PATTERN = /(\d+)\D*$/;

/** Returns the spans of each lower-case prefix, sorted so that both `first` and `last` ascend. */
function indexSpansByPrefix(exhibits: readonly ExhibitNames[]): Map<string, BatesSpan[]> {
  const spans = exhibits.flatMap((exhibit) =>
    // An end under another prefix is outside the range, but is still one of the exhibit's numbers.
    [getBatesRange(exhibit), getBatesRange({ batesStart: exhibit.batesEnd, batesEnd: '' })].flatMap(
      (range) => (range ? { ...range, exhibit } : []),
    ),
  );
  const spansByPrefix = new Map<string, BatesSpan[]>();
  for (const span of spans.sort((first, second) => first.first - second.first)) {
    const prefix = listFoldedWords(span.prefix).join('');
    const prefixSpans = spansByPrefix.get(prefix) ?? [];
    if (span.last > (prefixSpans.at(-1)?.last ?? -1)) prefixSpans.push(span);
    spansByPrefix.set(prefix, prefixSpans);
  }
  return spansByPrefix;
}

function findSpan(spans: readonly BatesSpan[], number: number): BatesSpan | undefined {
  const span = spans[findLowerBound(spans, ({ last }) => last < number)];
  return span && span.first <= number ? span : undefined;
}

/** With no prefix, only the padding tells the Bates number 000120 from "120 days". */
function hasStampedWidth(digits: string, { batesStart }: ExhibitNames): boolean {
  return digits.length >= (TRAILING_DIGITS_PATTERN.exec(batesStart)?.[1]?.length ?? 0);
}

/** Appends the full form of each abbreviated range end in `text`: "ABC0060" for "ABC0010–60". */
export function appendBatesRangeEnds(text: string): string {
  const rangeEnds = [...text.matchAll(ABBREVIATED_END_PATTERN)].map(({ index, 1: endDigits = '' }) => {
    const rangeStart = text.slice(Math.max(0, index - MAX_RANGE_START_LENGTH), index + 1);
    return expandBatesEnd(RANGE_START_PATTERN.exec(rangeStart)?.[0] ?? '', endDigits);
  });
  return [text, ...rangeEnds].join(' ');
}

/** Matches any number in an exhibit's Bates range, whatever its case, separators and padding. */
export function createBatesMatcher(exhibits: readonly ExhibitNames[]) {
  const spansByPrefix = indexSpansByPrefix(exhibits);
  const partialPrefixes = new Set(
    [...spansByPrefix.keys()].flatMap((prefix) =>
      Array.from(prefix, (_, index) => prefix.slice(0, index + 1)),
    ),
  );

  function findByNumber(prefix: string, remainder: string): ExhibitNames | undefined {
    const digits = /^\d+/.exec(remainder)?.[0];
    if (digits === undefined) return undefined;
    const exhibit = findSpan(spansByPrefix.get(prefix) ?? [], Number(digits))?.exhibit;
    return exhibit && (prefix !== '' || hasStampedWidth(digits, exhibit)) ? exhibit : undefined;
  }

  /** Reads a prefix one character at a time, because it can hold digits and span words: "ABC-2024-000100". */
  function findAtWord(words: readonly string[], startIndex: number): ExhibitNames | undefined {
    let prefix = '';
    for (let wordIndex = startIndex; wordIndex < words.length; wordIndex += 1) {
      const word = words[wordIndex] ?? '';
      for (let offset = 0; offset < word.length; offset += 1) {
        const exhibit = spansByPrefix.has(prefix) && findByNumber(prefix, word.slice(offset));
        if (exhibit) return exhibit;
        prefix += word[offset];
        if (!partialPrefixes.has(prefix)) return undefined;
      }
    }
    return undefined;
  }

  return function findExhibitByBatesNumber(words: readonly string[]): ExhibitNames | undefined {
    for (let index = 0; index < words.length; index += 1) {
      const exhibit = findAtWord(words, index);
      if (exhibit) return exhibit;
    }
    return undefined;
  };
}
