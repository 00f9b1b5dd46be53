import { useMemo, useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { DetailPane } from '../../components/useDetailPane';
import { useSearchWarmup } from '../../components/useSearchWarmup';
import { VirtualList } from '../../components/VirtualList';
import { filterClips, searchClips, type ClipFilter } from '../../rules/clips/clips';
import { useCaseData } from '../../stores/StoreProvider';
import { NoMatches } from '../filters/NoMatches';
import { PickerFilterChip } from '../filters/PickerFilterChip';
import { SearchAndIssueFilters } from '../filters/SearchAndIssueFilters';
import { WITNESS_SOURCE } from '../forms/pickerSources';
import { ClipCard } from './ClipCard';
import { ImportTranscriptButton } from './transcripts/ImportTranscriptButton';

const NO_FILTER: ClipFilter = { query: '', issueIds: [], witnessId: null };

interface ClipListProps {
  pane: DetailPane;
}

export function ClipList({ pane }: ClipListProps) {
  const clips = useCaseData((caseData) => caseData.clips);
  const witnesses = useCaseData((caseData) => caseData.witnesses);
  const [filter, setFilter] = useState(NO_FILTER);
  useSearchWarmup(clips, searchClips);
  const matches = useMemo(() => filterClips(clips, filter), [clips, filter]);

  const filters = (
    <SearchAndIssueFilters searchLabel="Search clips" filter={filter} onChange={setFilter}>
      <PickerFilterChip
        label="Witness"
        source={{ ...WITNESS_SOURCE, items: witnesses }}
        selectedId={filter.witnessId}
        onChange={(witnessId) => setFilter({ ...filter, witnessId })}
      />
    </SearchAndIssueFilters>
  );
  const emptyState = (
    <EmptyState
      icon="chatbox-ellipses-outline"
      message="No clips. Add one."
      detail="Type a passage of testimony, or import a transcript and tap the lines that matter."
    >
      <Button label="New clip" icon="add" onPress={pane.openDetail} />
      <ImportTranscriptButton variant="outline" />
    </EmptyState>
  );

  return (
    <>
      <VirtualList
        spacing="cards"
        data={matches}
        renderItem={({ item }) => (
          <ClipCard clip={item} isActive={item.id === pane.detail?.recordId} onOpen={pane.openDetail} />
        )}
        ListHeaderComponent={clips.length > 0 ? filters : null}
        ListEmptyComponent={
          clips.length > 0 ? (
            <NoMatches pluralNoun="clips" onClearFilters={() => setFilter(NO_FILTER)} />
          ) : (
            emptyState
          )
        }
      />
      <AddButton label="Add clip" onPress={pane.openDetail} />
    </>
  );
}
