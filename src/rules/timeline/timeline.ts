import type { TimelineEvent } from '../../types/timelineEvent';
import { memoizeByReference } from '../../utils/memoize';
import { compareText } from '../../utils/text';
import { createTextSearch } from '../../utils/textSearch';
import { filterByIssues } from '../issueFilter';

const DATE_LENGTH_BY_PRECISION = { year: 'yyyy'.length, month: 'yyyy-MM'.length, day: 'yyyy-MM-dd'.length };

function getSortKey({ date, precision }: TimelineEvent): string {
  return date.slice(0, DATE_LENGTH_BY_PRECISION[precision]);
}

/**
 * Oldest first. A year sorts before its months and a month before its days. Events with equal dates keep
 * their insertion order. The sorted copy is cached, so callers must not mutate it.
 */
export const sortEvents = memoizeByReference((events: readonly TimelineEvent[]): readonly TimelineEvent[] =>
  events
    .map((event) => ({ event, key: getSortKey(event) }))
    .sort((first, second) => compareText(first.key, second.key))
    .map(({ event }) => event),
);

export const searchEvents = createTextSearch((event: TimelineEvent) => [
  getSortKey(event),
  event.title,
  event.description,
]);

export interface EventFilter {
  query: string;
  issueIds: string[];
}

/** Returns the matches, oldest first. */
export function filterEvents(
  events: readonly TimelineEvent[],
  { query, issueIds }: EventFilter,
): readonly TimelineEvent[] {
  return searchEvents(filterByIssues(sortEvents(events), issueIds), query);
}
