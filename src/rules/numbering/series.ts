import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import type { Exhibit } from '../../types/exhibit';
import type { ExhibitNumber, NumberSeries } from '../../types/numberSeries';
import { assertNoFieldErrors, type FieldErrors } from '../../utils/errors';
import {
  createExhibitNumber,
  formatOrdinal,
  getPrefixError,
  getSeriesStyle,
  parseLetters,
  sortExhibits,
  type NumberParts,
  type SeriesStyle,
} from './exhibitNumbers';
import type { OfferingParty } from '../importing/listChoices';
import { upsertRecord } from '../links';
import type { NumberedCase } from './numberIndex';
import { renumberExhibits, type NumberChange } from './renumberExhibits';

export interface SeriesFormValues {
  prefix: string;
  style: NumberSeries['style'];
  padding: string;
  /** Digits, or letters in a lettered series. */
  firstNumber: string;
  isDefault: boolean;
}

const USUAL_PREFIXES: Record<OfferingParty, string> = { plaintiff: 'PX', defendant: 'DX', joint: 'JX' };
const PARTY_PREFIX_PATTERNS: Record<OfferingParty, RegExp> = {
  plaintiff: /^(P|PT?X|PLT?F?|GX)$/,
  defendant: /^(D|DT?X|DEF)$/,
  joint: /^(J|JT?X)$/,
};
const MAX_PADDING = 7;
const MAX_FIRST_NUMBER = 999_999;
/** ZZ, or 27 repeated letters. */
const MAX_FIRST_LETTERED_NUMBER = 702;

/** The default prefix first, then every other that has a series or an exhibit. */
export function listPrefixes({ details, numberSeries, exhibits }: NumberedCase): string[] {
  const prefixes = new Set([...numberSeries, ...exhibits].map(({ prefix }) => prefix));
  return [...new Set([details.defaultPrefix, ...[...prefixes].sort()])];
}

/** The first of `casePrefixes` that is usual for `party`, or else PX, DX or JX. */
export function getPartyPrefix(party: OfferingParty, casePrefixes: readonly string[]): string {
  return casePrefixes.find((prefix) => PARTY_PREFIX_PATTERNS[party].test(prefix)) ?? USUAL_PREFIXES[party];
}

export function listSeriesExhibits(exhibits: readonly Exhibit[], prefix: string | undefined): Exhibit[] {
  return sortExhibits(exhibits).filter((exhibit) => exhibit.prefix === prefix);
}

/** Reads the number at which a series or a renumbering starts. Digits serve in any style: 1 is A. */
export function parseFirstNumber(text: string, seriesStyle: SeriesStyle): number | null {
  const ordinal = text.trim().toUpperCase();
  if (!/^(\d+|[A-Z]+)$/.test(ordinal)) return null;
  const number = /\d/.test(ordinal) ? Number(ordinal) : parseLetters(ordinal, seriesStyle);
  const maximum = seriesStyle.style === 'numbers' ? MAX_FIRST_NUMBER : MAX_FIRST_LETTERED_NUMBER;
  return number && number <= maximum ? number : null;
}

/** In a lettered series a letter suffix would merge with the number, so 1A becomes A.1 and not AA. */
export function createSeriesNumber(parts: NumberParts, numberSeries: readonly NumberSeries[]): ExhibitNumber {
  const seriesStyle = getSeriesStyle(numberSeries, parts.prefix);
  const needsDecimalSuffix = seriesStyle.style !== 'numbers' && /^[A-Z]/.test(parts.suffix);
  const suffix = needsDecimalSuffix
    ? `.${parseLetters(parts.suffix, { ...seriesStyle, style: 'letters' })}`
    : parts.suffix;
  return createExhibitNumber({ ...parts, suffix }, numberSeries);
}

/** `savedPrefix` is undefined for a new series, here and below. */
export function toSeriesFormValues(
  { numberSeries, details }: NumberedCase,
  savedPrefix: string | undefined,
): SeriesFormValues {
  const seriesStyle = getSeriesStyle(numberSeries, savedPrefix ?? '');
  return {
    prefix: savedPrefix ?? '',
    style: seriesStyle.style,
    padding: String(seriesStyle.padding),
    firstNumber: formatOrdinal(seriesStyle.firstNumber, { ...seriesStyle, padding: 1 }),
    isDefault: savedPrefix === details.defaultPrefix,
  };
}

function parseSeriesForm(caseData: NumberedCase, savedPrefix: string | undefined, values: SeriesFormValues) {
  const { style } = values;
  const prefix = values.prefix.trim().toUpperCase().replace(/-$/, '');
  const padding = style === 'numbers' ? Number(values.padding) : 1;
  // The field can still hold "A" after a change from letters to numbers.
  const firstNumber =
    parseFirstNumber(values.firstNumber, { style, padding, firstNumber: 1 }) ??
    parseFirstNumber(values.firstNumber, { style: 'letters', padding, firstNumber: 1 });

  const errors: FieldErrors = {};
  const isTaken = prefix !== savedPrefix && listPrefixes(caseData).includes(prefix);
  const prefixError = isTaken
    ? 'Prefix already used. To join two series, use Renumber.'
    : getPrefixError(prefix);
  if (prefixError) errors.prefix = prefixError;
  if (!Number.isInteger(padding) || padding < 1 || padding > MAX_PADDING)
    errors.padding = `Use 1 to ${MAX_PADDING}.`;
  if (!firstNumber)
    errors.firstNumber = style === 'numbers' ? 'Use a number, such as 1 or 501.' : 'Use a letter, such as A.';
  return { series: { id: '', prefix, style, padding, firstNumber: firstNumber ?? 1 }, errors };
}

function listRestyledNumbers(
  { exhibits }: NumberedCase,
  savedPrefix: string | undefined,
  series: NumberSeries,
): NumberChange[] {
  return listSeriesExhibits(exhibits, savedPrefix).flatMap((exhibit) => {
    const newNumber = createSeriesNumber({ ...exhibit, prefix: series.prefix }, [series]);
    return newNumber.label === exhibit.label ? [] : { exhibitId: exhibit.id, newNumber };
  });
}

/** The series' first labels, and the exhibits that saving would relabel. Null while `values` are invalid. */
export function previewSeries(
  caseData: NumberedCase,
  savedPrefix: string | undefined,
  values: SeriesFormValues,
) {
  const { series, errors } = parseSeriesForm(caseData, savedPrefix, values);
  if (Object.keys(errors).length > 0) return null;
  return {
    example: formatSeriesExample(series.prefix, [series]),
    changes: listRestyledNumbers(caseData, savedPrefix, series),
  };
}

/** "PX-001, PX-002 …" */
export function formatSeriesExample(prefix: string, numberSeries: readonly NumberSeries[]): string {
  const { firstNumber } = getSeriesStyle(numberSeries, prefix);
  const labels = [0, 1].map(
    (offset) => createExhibitNumber({ prefix, number: firstNumber + offset, suffix: '' }, numberSeries).label,
  );
  return `${labels.join(', ')} …`;
}

/** A changed prefix, style or padding relabels the series' exhibits, as a renumbering does. */
export function saveSeries(
  caseData: CaseData,
  savedPrefix: string | undefined,
  values: SeriesFormValues,
  context: EditContext,
): CaseData {
  const { series, errors } = parseSeriesForm(caseData, savedPrefix, values);
  assertNoFieldErrors(errors);
  const id = caseData.numberSeries.find(({ prefix }) => prefix === savedPrefix)?.id ?? context.createId();
  const renumberedCase = renumberExhibits(
    caseData,
    listRestyledNumbers(caseData, savedPrefix, series),
    context,
  );
  const next = upsertRecord(renumberedCase, 'numberSeries', { ...series, id });
  const isDefault = values.isDefault || savedPrefix === caseData.details.defaultPrefix;
  return isDefault ? { ...next, details: { ...next.details, defaultPrefix: series.prefix } } : next;
}
