import type { Exhibit } from '../../types/exhibit';
import type { ExhibitNumber } from '../../types/numberSeries';
import {
  compareExhibitNumbers,
  createExhibitNumber,
  findExhibitByNumber,
  getNumberKey,
  sortExhibits,
} from '../numbering/exhibitNumbers';
import type { NumberedCase } from '../numbering/numberIndex';
import { parseNumberList, type NumberRange } from '../numbering/numberList';

const MAX_NUMBER_COUNT = 20_000;

export interface ClerkComparison {
  agreed: Exhibit[];
  oursOnly: Exhibit[];
  /** These need not be in the binder. */
  clerkOnly: ExhibitNumber[];
  notUnderstood: string[];
}

function listIntegers(first: number, last: number): number[] {
  return last - first < MAX_NUMBER_COUNT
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
function expandRange({ first, last }: NumberRange, { numberSeries }: NumberedCase): ExhibitNumber[] {
  if (first === last) return [first];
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

/** Returns no numbers unless every range can be expanded. */
function expandRanges(ranges: readonly NumberRange[], numberedCase: NumberedCase): ExhibitNumber[] {
  const numbers: ExhibitNumber[] = [];
  for (const range of ranges) {
    const rangeNumbers = expandRange(range, numberedCase);
    if (rangeNumbers.length === 0 || numbers.length > MAX_NUMBER_COUNT) return [];
    numbers.push(...rangeNumbers);
  }
  return numbers;
}

/** Compares the clerk's list of admitted exhibits with the exhibits whose status is Admitted. */
export function compareWithClerk(numberedCase: NumberedCase, text: string): ClerkComparison {
  const { exhibits } = numberedCase;
  const numbers: ExhibitNumber[] = [];
  const notUnderstood: string[] = [];
  for (const item of parseNumberList(text, numberedCase)) {
    const itemNumbers = numbers.length < MAX_NUMBER_COUNT ? expandRanges(item.ranges, numberedCase) : [];
    numbers.push(...itemNumbers);
    if (itemNumbers.length === 0) notUnderstood.push(item.text);
  }

  const clerkNumbers = new Map(numbers.map((number) => [getNumberKey(number), number]));
  const admittedExhibits = sortExhibits(exhibits).filter(({ status }) => status === 'admitted');
  return {
    agreed: admittedExhibits.filter((exhibit) => clerkNumbers.has(getNumberKey(exhibit))),
    oursOnly: admittedExhibits.filter((exhibit) => !clerkNumbers.has(getNumberKey(exhibit))),
    clerkOnly: [...clerkNumbers.values()]
      .filter((number) => findExhibitByNumber(exhibits, number)?.status !== 'admitted')
      .sort(compareExhibitNumbers),
    notUnderstood: [...new Set(notUnderstood)],
  };
}
