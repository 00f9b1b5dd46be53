import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListHeader } from '../../components/ListHeader';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { TabStrip } from '../../components/TabStrip';
import { Tile } from '../../components/Tile';
import { VirtualList } from '../../components/VirtualList';
import { listOpenFlags, type OpenFlag } from '../../rules/readiness/flags';
import { useCaseData } from '../../stores/StoreProvider';
import type { ScreenProps } from '../../types/navigation';
import { formatCount, joinFacts } from '../../utils/text';

const FILTER_LABELS = { all: 'All', exhibit: 'Exhibits', witness: 'Witnesses' };

export function FlagsScreen({ navigation }: ScreenProps<'Flags'>) {
  const [filter, setFilter] = useState<keyof typeof FILTER_LABELS>('all');
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const witnesses = useCaseData((caseData) => caseData.witnesses);
  const allFlags = listOpenFlags(exhibits, witnesses);
  const flagsByFilter = {
    all: allFlags,
    exhibit: allFlags.filter(({ kind }) => kind === 'exhibit'),
    witness: allFlags.filter(({ kind }) => kind === 'witness'),
  };

  function openFlaggedRecord({ id, kind }: OpenFlag) {
    if (kind === 'exhibit') navigation.navigate('ExhibitForm', { exhibitId: id });
    else navigation.navigate('WitnessProfile', { witnessId: id });
  }

  return (
    <Screen>
      <ListHeader
        title="Open flags"
        subtitle={joinFacts([
          formatCount(flagsByFilter.exhibit.length, 'exhibit'),
          formatCount(flagsByFilter.witness.length, 'witness', 'witnesses'),
        ])}
        onBack={navigation.goBack}
      >
        <TabStrip labels={FILTER_LABELS} value={filter} onChange={setFilter} />
      </ListHeader>
      <VirtualList
        data={flagsByFilter[filter]}
        renderItem={({ item }) => (
          <Row
            title={item.title}
            leading={
              <Tile
                tone="warning"
                text={item.exhibitLabel}
                icon={item.kind === 'witness' ? 'person-outline' : undefined}
              />
            }
            trailing={<Icon name="chevron-forward" />}
            onPress={() => openFlaggedRecord(item)}
          >
            <AppText variant="detail" color="secondary">
              {item.reasons.join('\n')}
            </AppText>
          </Row>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="flag-outline"
            message="No open flags."
            detail="Flag an exhibit or a witness to keep it on this list."
          />
        }
      />
    </Screen>
  );
}
