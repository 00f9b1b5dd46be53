import type { CaseData } from '../../types/caseData';
import type { ExhibitNumber, NumberSeries } from '../../types/numberSeries';
import { groupItems } from '../../utils/groupItems';
import { getSeriesStyle, hasDigitOrdinal, resolveExhibitNumber } from '../numbering/exhibitNumbers';
import { inferSeriesStyle, isPlausibleNumber } from './inferSeries';
import type { NumberCell } from './listNumbers';

/** A series for each prefix of `numberCells` that has neither a series nor an exhibit in the case. */
export function inferNewSeries(
  { exhibits, numberSeries }: CaseData,
  numberCells: readonly NumberCell[],
  createId: () => string,
): NumberSeries[] {
  const usedPrefixes = new Set([...exhibits, ...numberSeries].map(({ prefix }) => prefix));
  const typedNumbers = numberCells
    .flatMap(({ typedNumber }) => typedNumber ?? [])
    .filter((typedNumber) => !usedPrefixes.has(typedNumber.prefix) && isPlausibleNumber(typedNumber));
  return Array.from(
    groupItems(typedNumbers, ({ prefix }) => prefix),
    ([prefix, seriesNumbers]) => ({
      id: createId(),
      prefix,
      ...inferSeriesStyle(seriesNumbers),
    }),
  );
}

export function resolveNumberCell(
  { typedNumber, isBare }: NumberCell,
  numberSeries: NumberSeries[],
): ExhibitNumber | null {
  if (!typedNumber || (isBare && !isPlausibleNumber(typedNumber))) return null;
  return resolveExhibitNumber(typedNumber, { numberSeries, details: { defaultPrefix: typedNumber.prefix } });
}

/** Why `resolveNumberCell` gave no number, in the user's words. */
export function describeNumberError({ text, typedNumber }: NumberCell, numberSeries: NumberSeries[]): string {
  if (typedNumber && isPlausibleNumber(typedNumber)) {
    const usesNumbers = getSeriesStyle(numberSeries, typedNumber.prefix).style === 'numbers';
    if (usesNumbers !== hasDigitOrdinal(typedNumber)) {
      return `“${text}” doesn’t fit the ${typedNumber.prefix} series, which uses ${usesNumbers ? 'numbers' : 'letters'}.`;
    }
  }
  return `“${text}” isn’t one exhibit number, such as PX-12, 12A or 12.1.`;
}
