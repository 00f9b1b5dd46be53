import type { CaseData } from '../../types/caseData';
import type { NumberedExhibit, Numbering } from '../../types/numbering';
import type { NumberSeries } from '../../types/numberSeries';
import {
  compareExhibitNumbers,
  getNumberKey,
  getSeriesStyle,
  parseLetters,
  type NumberingSettings,
  type NumberParts,
} from './exhibitNumbers';

export type NumberedCase = NumberingSettings & Pick<CaseData, 'exhibits'>;

/** Every number that the case uses or has used. */
export interface NumberIndex extends NumberingSettings {
  prefixes: string[];
  /** The suffixes in current or former use, by the key of their main number. */
  suffixesByKey: Map<string, Set<string>>;
}

/** Reads a label or a number key. A former label can be in a style that its series no longer has. */
export function parseLabel(label: string, numberSeries: readonly NumberSeries[]): NumberParts {
  const [, prefix = '', digits, letters = '', suffix = ''] =
    /^(\w+)-(?:(\d+)|([A-Z]+))(.*)$/.exec(label) ?? [];
  const seriesStyle = getSeriesStyle(numberSeries, prefix);
  const number = digits
    ? Number(digits)
    : (parseLetters(letters, seriesStyle) ?? parseLetters(letters, { ...seriesStyle, style: 'letters' }));
  return { prefix, number: number ?? 0, suffix };
}

function listNumbers(exhibit: NumberedExhibit, numberSeries: readonly NumberSeries[]): NumberParts[] {
  return [exhibit, ...exhibit.formerLabels.map((label) => parseLabel(label, numberSeries))];
}

/** The keys of an exhibit's current number and of each former one. */
export function listNumberKeys(exhibit: NumberedExhibit, numberSeries: readonly NumberSeries[]): string[] {
  return listNumbers(exhibit, numberSeries).map(getNumberKey);
}

export function createNumberIndex({ exhibits, numberSeries, details }: Numbering): NumberIndex {
  const prefixes = new Set([details.defaultPrefix, ...numberSeries.map(({ prefix }) => prefix)]);
  const suffixesByKey = new Map<string, Set<string>>();
  for (const { prefix, number, suffix } of exhibits.flatMap((exhibit) =>
    listNumbers(exhibit, numberSeries),
  )) {
    const key = getNumberKey({ prefix, number, suffix: '' });
    if (prefix !== '') prefixes.add(prefix);
    suffixesByKey.set(key, (suffixesByKey.get(key) ?? new Set<string>()).add(suffix));
  }
  return { numberSeries, details, prefixes: [...prefixes], suffixesByKey };
}

export function isKnownNumber(
  { suffixesByKey }: NumberIndex,
  { prefix, number, suffix }: NumberParts,
): boolean {
  return suffixesByKey.get(getNumberKey({ prefix, number, suffix: '' }))?.has(suffix) ?? false;
}

/** Both ends, every main number between them, and the known sub-exhibits between them. */
export function listRange(index: NumberIndex, first: NumberParts, last: NumberParts): NumberParts[] {
  const numbers = [first];
  for (let number = first.number; number <= last.number; number += 1) {
    const mainNumber = { prefix: first.prefix, number, suffix: '' };
    for (const suffix of new Set(['', ...(index.suffixesByKey.get(getNumberKey(mainNumber)) ?? [])])) {
      const candidate = { ...mainNumber, suffix };
      const isInside =
        compareExhibitNumbers(first, candidate) < 0 && compareExhibitNumbers(candidate, last) < 0;
      if (isInside) numbers.push(candidate);
    }
  }
  return [...numbers, last].sort(compareExhibitNumbers);
}
