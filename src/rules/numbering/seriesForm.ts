import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import type { NumberSeries } from '../../types/numberSeries';
import { assertNoFieldErrors, type FieldErrors } from '../../utils/errors';
import { upsertRecord } from '../links';
import { formatOrdinal, getPrefixError, getSeriesStyle } from './exhibitNumbers';
import type { NumberedCase } from './numberIndex';
import { renumberExhibits, type NumberChange } from './renumberExhibits';
import {
  createSeriesNumber,
  formatSeriesExample,
  listPrefixes,
  listSeriesExhibits,
  parseFirstNumber,
} from './series';

export interface SeriesFormValues {
  prefix: string;
  style: NumberSeries['style'];
  padding: string;
  /** Digits, or letters in a lettered series. */
  firstNumber: string;
  isDefault: boolean;
}
const MAX_PADDING = 7;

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
