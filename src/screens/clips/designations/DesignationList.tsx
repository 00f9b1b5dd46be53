import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { AddButton } from '../../../components/AddButton';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipScroller } from '../../../components/ChipScroller';
import { EmptyState } from '../../../components/EmptyState';
import type { DetailPane } from '../../../components/useDetailPane';
import { VirtualList } from '../../../components/VirtualList';
import { PARTY_LABELS } from '../../../constants/labels';
import { listDesignationRows, type DesignationFilter } from '../../../rules/designations/designationList';
import { useCaseData } from '../../../stores/StoreProvider';
import type { AppNavigation } from '../../../types/navigation';
import { listKeys } from '../../../utils/collections';
import { FilterBand } from '../../filters/FilterBand';
import { NoMatches } from '../../filters/NoMatches';
import { PickerFilterChip } from '../../filters/PickerFilterChip';
import { TRANSCRIPT_SOURCE } from '../../forms/pickerSources';
import { ImportTranscriptButton } from '../transcripts/ImportTranscriptButton';
import { DesignationHeading } from './DesignationHeading';
import { DesignationRow } from './DesignationRow';

const NO_FILTER: DesignationFilter = { transcriptId: null, party: null, isPendingOnly: false };

interface DesignationListProps {
  pane: DetailPane;
}

export function DesignationList({ pane }: DesignationListProps) {
  const navigation = useNavigation<AppNavigation>();
  const transcripts = useCaseData((caseData) => caseData.transcripts);
  const designations = useCaseData((caseData) => caseData.designations);
  const [filter, setFilter] = useState(NO_FILTER);
  const rows = useMemo(
    () => listDesignationRows(transcripts, designations, filter),
    [transcripts, designations, filter],
  );
  const hasDesignations = designations.length > 0;
  const openAddForm = () =>
    navigation.navigate('AddDesignations', { transcriptId: filter.transcriptId ?? undefined });

  const filters = (
    <FilterBand>
      <ChipScroller>
        <PickerFilterChip
          label="Transcript"
          source={{ ...TRANSCRIPT_SOURCE, items: transcripts }}
          selectedId={filter.transcriptId}
          onChange={(transcriptId) => setFilter({ ...filter, transcriptId })}
        />
        <Chip
          variant="onBand"
          label="Pending"
          isSelected={filter.isPendingOnly}
          onPress={() => setFilter({ ...filter, isPendingOnly: !filter.isPendingOnly })}
        />
        {listKeys(PARTY_LABELS).map((party) => (
          <Chip
            key={party}
            variant="onBand"
            label={PARTY_LABELS[party]}
            isSelected={filter.party === party}
            onPress={() => setFilter({ ...filter, party: filter.party === party ? null : party })}
          />
        ))}
      </ChipScroller>
    </FilterBand>
  );
  const emptyState = (
    <EmptyState
      icon="reader-outline"
      message="No designations yet."
      detail="Mark lines in an imported transcript, or paste either side’s list."
    >
      {transcripts.length > 0 ? (
        <Button label="Paste a list" icon="add" onPress={openAddForm} />
      ) : (
        <ImportTranscriptButton />
      )}
    </EmptyState>
  );

  return (
    <>
      <VirtualList
        data={rows}
        getItemType={(row) => ('party' in row ? 'designation' : 'heading')}
        renderItem={({ item }) =>
          'party' in item ? (
            <DesignationRow
              designation={item}
              isActive={item.id === pane.detail?.recordId}
              onOpen={pane.openDetail}
            />
          ) : (
            <DesignationHeading transcript={item} />
          )
        }
        ListHeaderComponent={hasDesignations ? filters : null}
        ListEmptyComponent={
          hasDesignations ? (
            <NoMatches pluralNoun="designations" onClearFilters={() => setFilter(NO_FILTER)} />
          ) : (
            emptyState
          )
        }
      />
      {transcripts.length > 0 && <AddButton label="Add designations" onPress={openAddForm} />}
    </>
  );
}
