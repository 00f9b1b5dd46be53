import { saveEventForm, toEventFormValues } from '../../../src/rules/timeline/eventForm';
import { sortEvents } from '../../../src/rules/timeline/timeline';
import { formatCalendarDate } from '../../../src/utils/calendarDates';
import { buildCase, buildEvent } from '../../builders/caseRecords';

function saveEvent(precision, [year, month, day]) {
  return saveEventForm(buildCase(), 'event', {
    ...toEventFormValues(buildEvent()),
    precision,
    date: { year, month, day },
  }).events[0];
}

test('a year sorts before its months, and a month before its days', () => {
  const events = [
    buildEvent({ date: '2024-01-01' }),
    buildEvent({ date: '2024-01-01', precision: 'month' }),
    buildEvent({ date: '2024-01-01', precision: 'year' }),
    buildEvent({ date: '2023-12-31' }),
  ];
  expect(sortEvents(events).map(({ date, precision }) => formatCalendarDate(date, precision))).toEqual([
    'Dec 31, 2023',
    '2024',
    'January 2024',
    'Jan 1, 2024',
  ]);
});

test.each([
  ['day', '2024-03-14'],
  ['month', '2024-03-01'],
  ['year', '2024-01-01'],
])('a date of %s precision is stored as %s', (precision, expected) => {
  expect(saveEvent(precision, ['2024', '03', '14']).date).toBe(expected);
});

test.each([
  ['day', ['2024', '03', ''], 'Date is required.'],
  ['day', ['0024', '03', '14'], 'Enter the year as four digits.'],
  ['month', ['2024', '', ''], 'Choose a month.'],
  ['year', ['24', '', ''], 'Enter the year as four digits.'],
])('%s precision rejects %j', (precision, dateParts, message) => {
  expect(() => saveEvent(precision, dateParts)).toThrow(message);
});

test('the form invents no month or day for an event known only by year', () => {
  expect(toEventFormValues(buildEvent({ date: '2024-01-01', precision: 'year' })).date).toEqual({
    year: '2024',
    month: '',
    day: '',
  });
});
