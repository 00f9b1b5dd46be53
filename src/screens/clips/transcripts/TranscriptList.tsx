import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AddButton } from '../../../components/AddButton';
import { EmptyState } from '../../../components/EmptyState';
import { SearchBox } from '../../../components/SearchBox';
import { VirtualList } from '../../../components/VirtualList';
import { searchTranscripts } from '../../../rules/transcripts/transcriptLookup';
import { useCaseData } from '../../../stores/StoreProvider';
import type { AppNavigation } from '../../../types/navigation';
import { FilterBand } from '../../filters/FilterBand';
import { NoMatches } from '../../filters/NoMatches';
import { ImportTranscriptButton } from './ImportTranscriptButton';
import { TranscriptCard } from './TranscriptCard';

export function TranscriptList() {
  const navigation = useNavigation<AppNavigation>();
  const transcripts = useCaseData((caseData) => caseData.transcripts);
  const [query, setQuery] = useState('');
  const hasTranscripts = transcripts.length > 0;

  const filters = (
    <FilterBand>
      <SearchBox label="Search by name" value={query} onChange={setQuery} />
    </FilterBand>
  );
  const emptyState = (
    <EmptyState
      icon="book-outline"
      message="No transcripts yet."
      detail="Import the reporter’s text, PTF or PDF file to read, clip and designate it."
    >
      <ImportTranscriptButton />
    </EmptyState>
  );

  return (
    <>
      <VirtualList
        spacing="cards"
        data={searchTranscripts(transcripts, query)}
        renderItem={({ item }) => <TranscriptCard transcript={item} />}
        ListHeaderComponent={hasTranscripts ? filters : null}
        ListEmptyComponent={
          hasTranscripts ? (
            <NoMatches pluralNoun="transcripts" onClearFilters={() => setQuery('')} />
          ) : (
            emptyState
          )
        }
      />
      <AddButton label="Add transcripts" onPress={() => navigation.navigate('ImportTranscripts')} />
    </>
  );
}
