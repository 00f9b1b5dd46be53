import type { CaseData } from '../../types/caseData';
import { TIMELINE_EVENT_DEFAULTS, type TimelineEvent } from '../../types/timelineEvent';
import { assertNoFieldErrors, type FieldErrors } from '../../utils/errors';
import { isBlank } from '../../utils/text';
import { upsertRecord } from '../links';
import { findRecord } from '../records';
import { getEventReferences, hasUnknownSource } from '../withholding/sourceReferences';

/** The digits of a date: "2024", "03", "14". A part that the user has not given is "". */
export interface DateParts {
  year: string;
  month: string;
  day: string;
}

export interface EventFormValues extends Omit<TimelineEvent, 'id' | 'date'> {
  date: DateParts;
}

export function splitDate(date: string | null): DateParts {
  const [year = '', month = '', day = ''] = date?.split('-') ?? [];
  return { year, month, day };
}

/** Replaces the parts finer than `precision` with `filler`. */
function truncateDate(
  { year, month, day }: DateParts,
  precision: TimelineEvent['precision'],
  filler: string,
): DateParts {
  return { year, month: precision === 'year' ? filler : month, day: precision === 'day' ? day : filler };
}

export function toEventFormValues(event: TimelineEvent | undefined): EventFormValues {
  const { precision, title, description, issueIds, exhibitIds, clipIds } = event ?? TIMELINE_EVENT_DEFAULTS;
  const date = truncateDate(splitDate(event?.date ?? null), precision, '');
  return { date, precision, title, description, issueIds, exhibitIds, clipIds };
}

/** A month or year is stored as its first day. */
export function saveEventForm(caseData: CaseData, id: string, values: EventFormValues): CaseData {
  const { year, month, day } = truncateDate(values.date, values.precision, '01');
  const errors: FieldErrors = {};
  if (day === '') errors.date = 'Date is required.';
  else if (month === '') errors.date = 'Choose a month.';
  else if (!/^[1-9]\d{3}$/.test(year)) errors.date = 'Enter the year as four digits.';
  if (isBlank(values.title)) errors.title = 'Title is required.';
  assertNoFieldErrors(errors);
  const savedEvent = findRecord(caseData.events, id) ?? TIMELINE_EVENT_DEFAULTS;
  const event = { ...savedEvent, ...values, id, date: `${year}-${month}-${day}`, title: values.title.trim() };
  if (event.title !== savedEvent.title || event.description !== savedEvent.description)
    delete event.hasDeletedConfidentialSource;
  if (hasUnknownSource(caseData, getEventReferences(event).ids)) event.hasDeletedConfidentialSource = true;
  return upsertRecord(caseData, 'events', event);
}
