import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Chip } from '../../components/Chip';
import { ListHeader } from '../../components/ListHeader';
import { Screen } from '../../components/Screen';
import { SearchWithChips } from '../../components/SearchWithChips';
import { useKeyPress } from '../../components/useKeyPress';
import { findDestinations } from '../../rules/find/destinations';
import { useCaseData, useCaseStore } from '../../stores/StoreProvider';
import type { ScreenProps } from '../../types/navigation';
import { listKeys } from '../../utils/collections';
import { FindResults, type FindScope } from './FindResults';
import { COLLECTION_TITLES, describeDestination } from './resultSections';

const SCOPE_LABELS: Record<FindScope, string> = {
  all: 'All',
  transcripts: 'Transcripts',
  ...COLLECTION_TITLES,
};

export function FindScreen({ navigation }: ScreenProps<'Find'>) {
  const caseStore = useCaseStore();
  const hasTranscripts = useCaseData((caseData) => caseData.transcripts.length > 0);
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState<FindScope>('all');
  const deferredQuery = useDeferredValue(query.trim());

  useKeyPress(({ key }) => {
    if (key === 'Escape') navigation.goBack();
  });

  function openOnlyDestination() {
    const [destination, ...others] = findDestinations(caseStore.getState().caseData, query);
    if (destination && others.length === 0) describeDestination(destination).openResult(navigation);
  }

  return (
    <Screen>
      <ListHeader title="Find" onBack={navigation.goBack}>
        <SearchWithChips
          label="Search this case"
          value={query}
          onChange={setQuery}
          onSubmit={openOnlyDestination}
          autoFocus
        >
          {listKeys(SCOPE_LABELS)
            .filter((key) => key !== 'transcripts' || hasTranscripts)
            .map((key) => (
              <Chip
                key={key}
                variant="onBand"
                label={SCOPE_LABELS[key]}
                isSelected={key === scope}
                onPress={() => setScope(key === scope ? 'all' : key)}
              />
            ))}
        </SearchWithChips>
      </ListHeader>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <FindResults query={deferredQuery} scope={scope} isOutdated={deferredQuery !== query.trim()} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
