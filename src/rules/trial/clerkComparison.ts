import type { Exhibit } from '../../types/exhibit';
import type { ExhibitNumber } from '../../types/numberSeries';
import {
  compareExhibitNumbers,
  findExhibitByNumber,
  getNumberKey,
  sortExhibits,
} from '../numbering/exhibitNumbers';
import type { NumberedCase } from '../numbering/numberIndex';
import { parseClerkList } from './clerkList';

export interface ClerkComparison {
  agreed: Exhibit[];
  oursOnly: Exhibit[];
  /** These need not be in the binder. */
  clerkOnly: ExhibitNumber[];
  notUnderstood: string[];
}

/** Compares the clerk's list of admitted exhibits with the exhibits whose status is Admitted. */
export function compareWithClerk(numberedCase: NumberedCase, text: string): ClerkComparison {
  const { exhibits, numberSeries, details } = numberedCase;
  const knownPrefixes = new Set([details.defaultPrefix, ...exhibits.map(({ prefix }) => prefix)]);
  const { numbers, notUnderstood } = parseClerkList(text, { numberSeries, details, knownPrefixes });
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
