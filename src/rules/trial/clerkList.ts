import type { ExhibitNumber } from '../../types/numberSeries';
import { foldText } from '../../utils/foldText';
import { createExhibitNumber, parseExhibitNumber, type NumberingSettings } from '../numbering/exhibitNumbers';

interface ListSettings extends NumberingSettings {
  knownPrefixes: ReadonlySet<string>;
}

interface ClerkList {
  numbers: ExhibitNumber[];
  /** Items as typed. */
  notUnderstood: string[];
}

const MAX_NUMBER_COUNT = 20_000;
const ITEM_SEPARATOR_PATTERN = /[,;&\r\n\t]|\band\b/i;
// "Day 2", "Admitted:", "Exhibits", "Ex. No.", "#"
const FILLER_PATTERN = /\b(?:day \d+|admitted|received|exhibits?|exhs?|exs|nos?)\b\.?|\bex\.|[:#•]|\.$/g;
// The space in "PX-1 PX-2" or "1 2", but not the one in "PX 1" or "12 A"
const NUMBER_GAP_PATTERN = /(?<=\d[a-z]{0,2}) (?=[a-z]*[ .-]?\d)/;

// A series that the binder lacks must look like one: "DX", "PTX" or "D", but not "except" or "not".
const NEW_PREFIX_PATTERN = /^(?:[A-Z]{1,2}X|[A-Z])$/;

function parseNumber(text: string, prefix: string, { numberSeries, knownPrefixes }: ListSettings) {
  const number = parseExhibitNumber(text, { numberSeries, details: { defaultPrefix: prefix } });
  if (!number?.prefix) return null;
  return knownPrefixes.has(number.prefix) || NEW_PREFIX_PATTERN.test(number.prefix) ? number : null;
}

function listIntegers(first: number, last: number): number[] {
  return last > first && last - first < MAX_NUMBER_COUNT
    ? Array.from({ length: last - first + 1 }, (_, offset) => first + offset)
    : [];
}

/** "A" to "C", or ".1" to ".3" */
function listSuffixes(first: string, last: string): string[] {
  if (/^\.\d+\.\d+$/.test(first + last)) {
    return listIntegers(Number(first.slice(1)), Number(last.slice(1))).map((decimal) => `.${decimal}`);
  }
  if (first.length !== 1 || last.length !== 1) return [];
  return listIntegers(first.charCodeAt(0), last.charCodeAt(0)).map((code) => String.fromCharCode(code));
}

/** "1-5" leaves out 3A: whether the clerk has a sub-exhibit is what the comparison is meant to reveal. */
function expandRange(first: ExhibitNumber, last: ExhibitNumber, { numberSeries }: ListSettings) {
  if (first.prefix !== last.prefix) return [];
  if (first.number === last.number) {
    return listSuffixes(first.suffix, last.suffix).map((suffix) =>
      createExhibitNumber({ ...first, suffix }, numberSeries),
    );
  }
  if (first.suffix !== '' || last.suffix !== '') return [];
  return listIntegers(first.number, last.number).map((number) =>
    createExhibitNumber({ ...first, number }, numberSeries),
  );
}

/** Reads "px-7", "px 1-5", "px-1-px-5" or "12a-c". Returns no numbers when `text` is none of these. */
function parseNumberOrRange(text: string, prefix: string, settings: ListSettings): ExhibitNumber[] {
  const number = parseNumber(text, prefix, settings);
  if (number) return [number];
  for (const { index } of text.matchAll(/-/g)) {
    const first = parseNumber(text.slice(0, index), prefix, settings);
    if (!first) continue;
    const lastText = text.slice(index + 1);
    const last =
      parseNumber(lastText, first.prefix, settings) ??
      parseNumber(`${first.number}${lastText}`, first.prefix, settings);
    if (last) return expandRange(first, last, settings);
  }
  return [];
}

/** An item is read whole or not at all. */
function parseItem(text: string, prefix: string, settings: ListSettings): ExhibitNumber[] {
  const numbers: ExhibitNumber[] = [];
  for (const part of text.split(NUMBER_GAP_PATTERN)) {
    const partNumbers = parseNumberOrRange(part, numbers.at(-1)?.prefix ?? prefix, settings);
    if (partNumbers.length === 0 || numbers.length > MAX_NUMBER_COUNT) return [];
    numbers.push(...partNumbers);
  }
  return numbers;
}

function normalizeItem(item: string): string {
  return foldText(item)
    .replace(FILLER_PATTERN, ' ')
    .replace(/ +/g, ' ')
    .replace(/ ?(?:-+|\b(?:through|thru|to)\b) ?/g, '-')
    .trim();
}

/** Reads a list such as "PX 1-5, 7, 12A; DX 101". A bare number takes the last prefix before it. */
export function parseClerkList(text: string, settings: ListSettings): ClerkList {
  const list: ClerkList = { numbers: [], notUnderstood: [] };
  let prefix = settings.details.defaultPrefix;
  for (const item of text.split(ITEM_SEPARATOR_PATTERN).map((part) => part.trim())) {
    const normalizedItem = normalizeItem(item);
    if (normalizedItem === '') continue;
    if (settings.knownPrefixes.has(normalizedItem.toUpperCase())) {
      prefix = normalizedItem.toUpperCase();
      continue;
    }
    const numbers = list.numbers.length < MAX_NUMBER_COUNT ? parseItem(normalizedItem, prefix, settings) : [];
    list.numbers.push(...numbers);
    if (numbers.length === 0) list.notUnderstood.push(item);
    // Unread words, such as "Defense 4", may have changed the series, so the bare numbers after them are unread too.
    prefix = numbers.at(-1)?.prefix ?? (/^[^(]*[a-z]/.test(normalizedItem) ? '' : prefix);
  }
  return list;
}
