import { useCallback, useMemo, useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListHeader } from '../../components/ListHeader';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { useDetailPane } from '../../components/useDetailPane';
import { useSearchWarmup } from '../../components/useSearchWarmup';
import { VirtualList } from '../../components/VirtualList';
import { filterEvents, searchEvents, type EventFilter } from '../../rules/timeline/timeline';
import { useCaseData } from '../../stores/StoreProvider';
import type { AppNavigation } from '../../types/navigation';
import { formatCount } from '../../utils/text';
import { NoMatches } from '../filters/NoMatches';
import { SearchAndIssueFilters } from '../filters/SearchAndIssueFilters';
import { EventEditor } from './EventEditor';
import { EventRow } from './EventRow';

const NO_FILTER: EventFilter = { query: '', issueIds: [] };

interface TimelineScreenProps {
  navigation: AppNavigation;
}

export function TimelineScreen({ navigation }: TimelineScreenProps) {
  const events = useCaseData((caseData) => caseData.events);
  const pane = useDetailPane(
    useCallback((eventId) => navigation.navigate('EventForm', { eventId }), [navigation]),
  );
  const [filter, setFilter] = useState(NO_FILTER);
  useSearchWarmup(events, searchEvents);
  const matches = useMemo(() => filterEvents(events, filter), [events, filter]);

  const filters = <SearchAndIssueFilters searchLabel="Search events" filter={filter} onChange={setFilter} />;
  const emptyState = (
    <EmptyState
      icon="time-outline"
      message="No events. Add one."
      detail="Put the facts in order, and link each to the exhibits and clips that prove it."
    >
      <Button label="New event" icon="add" onPress={pane.openDetail} />
    </EmptyState>
  );

  return (
    <SplitView
      pane={pane}
      renderDetail={(recordId) => <EventEditor recordId={recordId} onClose={pane.closeDetail} />}
    >
      <Screen>
        <ListHeader title="Fact Timeline" subtitle={formatCount(events.length, 'event')} />
        <VirtualList
          spacing="none"
          data={matches}
          renderItem={({ item, index }) => (
            <EventRow
              event={item}
              isLast={index === matches.length - 1}
              isActive={item.id === pane.detail?.recordId}
              onOpen={pane.openDetail}
            />
          )}
          ListHeaderComponent={events.length > 0 ? filters : null}
          ListEmptyComponent={
            events.length > 0 ? (
              <NoMatches pluralNoun="events" onClearFilters={() => setFilter(NO_FILTER)} />
            ) : (
              emptyState
            )
          }
        />
        <AddButton label="Add event" onPress={pane.openDetail} />
      </Screen>
    </SplitView>
  );
}
