import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListHeader } from '../../components/ListHeader';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { SearchBox } from '../../components/SearchBox';
import { SplitView } from '../../components/SplitView';
import { useDetailPane } from '../../components/useDetailPane';
import { useCaseData } from '../../stores/StoreProvider';
import type { AppNavigation } from '../../types/navigation';
import { formatCount } from '../../utils/text';
import { WITNESS_SOURCE } from '../forms/pickerSources';
import { MatrixGrid } from './MatrixGrid';
import { WitnessEditor } from './profile/WitnessEditor';

const MIN_WITNESS_COUNT_FOR_SEARCH = 8;

export function PrepMatrixScreen() {
  const navigation = useNavigation<AppNavigation>();
  const pane = useDetailPane((witnessId) =>
    navigation.navigate('WitnessProfile', witnessId ? { witnessId } : undefined),
  );
  const witnesses = useCaseData((caseData) => caseData.witnesses);
  const [query, setQuery] = useState('');
  const shownWitnesses = useMemo(() => WITNESS_SOURCE.searchItems(witnesses, query), [witnesses, query]);
  const readyCount = witnesses.filter(({ prepStatus }) => prepStatus === 'ready').length;
  const hasWitnesses = witnesses.length > 0;

  return (
    <Screen>
      <SplitView
        pane={pane}
        renderDetail={(recordId) => <WitnessEditor recordId={recordId} onClose={pane.closeDetail} />}
      >
        <ListHeader
          title="Prep Matrix"
          subtitle={
            hasWitnesses
              ? `${readyCount} of ${formatCount(witnesses.length, 'witness', 'witnesses')} ready`
              : '0 witnesses'
          }
        >
          {(witnesses.length >= MIN_WITNESS_COUNT_FOR_SEARCH || query !== '') && (
            <SearchBox label="Search witnesses" value={query} onChange={setQuery} />
          )}
        </ListHeader>
        {hasWitnesses ? (
          <MatrixGrid
            witnesses={shownWitnesses}
            activeWitnessId={pane.detail?.recordId}
            onOpenWitness={pane.openDetail}
          />
        ) : (
          <ScrollPage>
            <EmptyState
              icon="people-outline"
              message="No witnesses. Add one."
              detail="Link exhibits and clips to a witness to see which issues they cover and to generate an outline."
            >
              <Button label="New witness" icon="add" onPress={pane.openDetail} />
            </EmptyState>
          </ScrollPage>
        )}
        <AddButton label="Add witness" onPress={pane.openDetail} />
      </SplitView>
    </Screen>
  );
}
