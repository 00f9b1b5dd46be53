import type { ExhibitNumber } from '../../types/numberSeries';
import { foldText } from '../../utils/foldText';
import { compareExhibitNumbers, parseExhibitNumber } from './exhibitNumbers';
import type { NumberedCase } from './numberIndex';
import { listPrefixes } from './series';

interface ListSettings extends Pick<NumberedCase, 'numberSeries'> {
  knownPrefixes: ReadonlySet<string>;
}

/** Ascending and within one series. For a single number, `last` is `first`. */
export interface NumberRange {
  first: ExhibitNumber;
  last: ExhibitNumber;
}

interface NumberListItem {
  /** As typed. */
  text: string;
  /** Empty when `text` cannot be read. */
  ranges: NumberRange[];
}

const ITEM_SEPARATOR_PATTERN = /[,;&\r\n\t]|\band\b/i;
// "Day 2", "Admitted:", "Exhibits", "Ex. No.", "#", but not the prefix of "EXH-12"
const FILLER_PATTERN = /\b(?:day \d+|admitted|received|exhibits?|exhs?(?!-)|exs|nos?)\b\.?|\bex\.|[:#•]|\.$/g;
// The space in "PX-1 PX-2" or "1 2", but not the one in "PX 1" or "12 A"
const NUMBER_GAP_PATTERN = /(?<=\d[a-z]{0,2}) (?=[a-z]*[ .-]?\d)/;

// A series that the binder lacks must look like one: "DX", "PTX" or "D", but not "except" or "not".
const NEW_PREFIX_PATTERN = /^(?:[A-Z]{1,2}X|[A-Z])$/;

function parseNumber(text: string, prefix: string, { numberSeries, knownPrefixes }: ListSettings) {
  const number = parseExhibitNumber(text, { numberSeries, details: { defaultPrefix: prefix } });
  if (!number?.prefix) return null;
  return knownPrefixes.has(number.prefix) || NEW_PREFIX_PATTERN.test(number.prefix) ? number : null;
}

/** Reads "px-7", "px 1-5", "px-1-px-5" or "12a-c". A hyphen also stands inside a number, so each is tried. */
function parseRange(text: string, prefix: string, settings: ListSettings): NumberRange | null {
  const number = parseNumber(text, prefix, settings);
  if (number) return { first: number, last: number };
  for (const { index } of text.matchAll(/-/g)) {
    const first = parseNumber(text.slice(0, index), prefix, settings);
    if (!first) continue;
    const lastText = text.slice(index + 1);
    const last =
      parseNumber(lastText, first.prefix, settings) ??
      parseNumber(`${first.number}${lastText}`, first.prefix, settings);
    if (last)
      return last.prefix === first.prefix && compareExhibitNumbers(first, last) < 0 ? { first, last } : null;
  }
  return null;
}

/** An item is read whole or not at all. */
function parseItem(text: string, prefix: string, settings: ListSettings): NumberRange[] {
  const ranges: NumberRange[] = [];
  for (const part of text.split(NUMBER_GAP_PATTERN)) {
    const range = parseRange(part, ranges.at(-1)?.last.prefix ?? prefix, settings);
    if (!range) return [];
    ranges.push(range);
  }
  return ranges;
}

function normalizeItem(item: string): string {
  return foldText(item)
    .replace(FILLER_PATTERN, ' ')
    .replace(/ +/g, ' ')
    .replace(/ ?(?:-+|\b(?:through|thru|to)\b) ?/g, '-')
    .trim();
}

/** Reads a list such as "PX 1-5, 7, 12A; DX 101". A bare number takes the last prefix before it. */
export function parseNumberList(listText: string, numberedCase: NumberedCase): NumberListItem[] {
  const settings = {
    numberSeries: numberedCase.numberSeries,
    knownPrefixes: new Set(listPrefixes(numberedCase)),
  };
  const items: NumberListItem[] = [];
  let prefix = numberedCase.details.defaultPrefix;
  for (const text of listText.split(ITEM_SEPARATOR_PATTERN).map((part) => part.trim())) {
    const normalizedText = normalizeItem(text);
    if (normalizedText === '') continue;
    if (settings.knownPrefixes.has(normalizedText.toUpperCase())) {
      prefix = normalizedText.toUpperCase();
      continue;
    }
    const ranges = parseItem(normalizedText, prefix, settings);
    items.push({ text, ranges });
    // Unread words, such as "Defense 4", may have changed the series, so the bare numbers after them are unread too.
    prefix = ranges.at(-1)?.last.prefix ?? (/^[^(]*[a-z]/.test(normalizedText) ? '' : prefix);
  }
  return items;
}
