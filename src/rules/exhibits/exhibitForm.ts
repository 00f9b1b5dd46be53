import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import { EXHIBIT_DEFAULTS, type Exhibit } from '../../types/exhibit';
import type { ExhibitNumber } from '../../types/numberSeries';
import { assertNoFieldErrors, type FieldErrors } from '../../utils/errors';
import { isBlank } from '../../utils/text';
import { upsertExhibits, validateExhibit } from './exhibitEdits';
import { parseExhibitNumber, suggestExhibitNumber } from '../numbering/exhibitNumbers';
import { renumberExhibits } from '../numbering/renumberExhibits';
import { findRecord } from '../records';

type CustodyEntry = Exhibit['custodyEntries'][number];
type CustodyFormEntry = Omit<CustodyEntry, 'date'> & { date: string | null };

export interface ExhibitFormValues extends Omit<typeof EXHIBIT_DEFAULTS, 'formerLabels' | 'custodyEntries'> {
  /** The exhibit number as typed. */
  label: string;
  /** Separated by commas or semicolons. */
  formerLabels: string;
  custodyEntries: CustodyFormEntry[];
}

export function createExhibitFormValues(label: string): ExhibitFormValues {
  return { ...EXHIBIT_DEFAULTS, label, formerLabels: '' };
}

export function toExhibitFormValues(exhibit: Exhibit): ExhibitFormValues {
  const { id, prefix, number, suffix, updatedAt, ...fields } = exhibit;
  return { ...fields, formerLabels: exhibit.formerLabels.join(', ') };
}

/** Returns the next number under the prefix that `typedLabel` starts with, or else under the default one. */
export function suggestNumberForLabel(caseData: CaseData, typedLabel: string): ExhibitNumber {
  const prefix =
    parseExhibitNumber(typedLabel, caseData)?.prefix ??
    /^[A-Z]{1,10}/.exec(typedLabel.trim().toUpperCase())?.[0] ??
    caseData.details.defaultPrefix;
  return suggestExhibitNumber(caseData, prefix);
}

function isEmptyCustodyEntry({ from, to, note }: CustodyFormEntry): boolean {
  return isBlank(from + to + note);
}

function validateCustodyEntries(entries: readonly CustodyFormEntry[]): FieldErrors {
  const errors: FieldErrors = {};
  for (const [index, entry] of entries.entries()) {
    if (entry.date === null && !isEmptyCustodyEntry(entry)) {
      errors[`custodyEntries.${index}.date`] = 'Date is required.';
    }
  }
  return errors;
}

/** Trims the one-line fields and drops the list entries that were left empty. */
function normalizeFields(
  caseData: CaseData,
  { label, ...values }: ExhibitFormValues,
): typeof EXHIBIT_DEFAULTS {
  const formerLabels = values.formerLabels
    .split(/[,;]/)
    .map((text) => parseExhibitNumber(text, caseData)?.label ?? text.trim());
  return {
    ...values,
    title: values.title.trim(),
    batesStart: values.batesStart.trim(),
    batesEnd: values.batesEnd.trim(),
    source: values.source.trim(),
    custodian: values.custodian.trim(),
    depositionNumbers: values.depositionNumbers.trim(),
    formerLabels: [...new Set(formerLabels.filter(Boolean))],
    objectionResponses: values.objectionResponses.filter(
      ({ objection, response }) => !isBlank(objection + response),
    ),
    custodyEntries: values.custodyEntries.filter(
      (entry): entry is CustodyEntry => entry.date !== null && !isEmptyCustodyEntry(entry),
    ),
  };
}

export function saveExhibitForm(
  caseData: CaseData,
  exhibitId: string,
  values: ExhibitFormValues,
  context: EditContext,
): CaseData {
  const savedExhibit = findRecord(caseData.exhibits, exhibitId);
  const suggestedNumber = suggestNumberForLabel(caseData, values.label);
  const typedNumber =
    savedExhibit?.label === values.label ? savedExhibit : parseExhibitNumber(values.label, caseData);
  const { prefix, number, suffix, label } = typedNumber ?? suggestedNumber;
  const newNumber = { prefix, number, suffix, label };
  const fields = normalizeFields(caseData, values);
  const exhibit = { ...fields, ...newNumber, id: exhibitId, updatedAt: context.now };

  assertNoFieldErrors({
    ...(!typedNumber && { label: `Enter a number, such as ${suggestedNumber.label}.` }),
    ...validateExhibit(caseData.exhibits, exhibit),
    ...validateCustodyEntries(values.custodyEntries),
  });

  if (!savedExhibit || savedExhibit.label === label) return upsertExhibits(caseData, [exhibit], context);
  const caseWithOldNumber = upsertExhibits(caseData, [{ ...savedExhibit, ...fields }], context);
  return renumberExhibits(caseWithOldNumber, [{ exhibitId, newNumber }], context);
}
