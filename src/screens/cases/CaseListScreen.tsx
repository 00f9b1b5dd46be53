import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListHeader } from '../../components/ListHeader';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useItemSheet } from '../../components/useItemSheet';
import { VirtualList } from '../../components/VirtualList';
import { CENTERED_COLUMN } from '../../constants/scales';
import type { CaseSummary } from '../../services/caseStorage/caseIndex';
import { useCaseList } from '../../stores/StoreProvider';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/text';
import { createTextSearch } from '../../utils/textSearch';
import { CaseMenu } from './CaseMenu';
import { CaseSummaryItem } from './CaseSummaryItem';
import { EvictionNotice } from './EvictionNotice';

const searchCases = createTextSearch<CaseSummary>(({ name, court, matterNo }) => [name, court, matterNo]);

export function CaseListScreen({ navigation }: ScreenProps<'CaseList'>) {
  const { status, summaries, refreshSummaries } = useCaseList((state) => state);
  const [query, setQuery] = useState('');
  const menu = useItemSheet<CaseSummary>();
  const hasCases = summaries.length > 0;
  const newCaseButton = <Button label="New case" icon="add" onPress={() => navigation.navigate('NewCase')} />;

  useFocusEffect(useCallback(() => void refreshSummaries(), [refreshSummaries]));

  function renderEmptyState() {
    if (status === 'loading') return null;
    if (hasCases) return <EmptyState icon="search-outline" message="No cases match." />;
    if (status === 'unavailable') {
      return (
        <EmptyState icon="warning-outline" message="This device’s storage couldn’t be read.">
          <Button label="Try again" onPress={refreshSummaries} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon="briefcase-outline"
        message="No cases yet. Create your first case."
        detail="Everything stays on this device."
      >
        {newCaseButton}
      </EmptyState>
    );
  }

  return (
    <Screen>
      <ListHeader
        isCentered
        title="Casebound"
        subtitle={hasCases ? formatCount(summaries.length, 'case') : 'Offline trial binder'}
        actions={
          <>
            <Button
              label="Restore"
              icon="archive-outline"
              variant="onBand"
              size="small"
              onPress={() => navigation.navigate('Restore')}
            />
            <IconButton
              icon="information-circle-outline"
              label="About"
              variant="onBand"
              onPress={() => navigation.navigate('About')}
            />
          </>
        }
      >
        {hasCases && <SearchBox label="Search cases" value={query} onChange={setQuery} />}
      </ListHeader>
      <View style={styles.column}>
        <VirtualList
          spacing="cards"
          data={searchCases(summaries, query)}
          renderItem={({ item }) => (
            <CaseSummaryItem
              summary={item}
              onOpen={() => navigation.navigate('Case', { caseId: item.id })}
              onOpenMenu={() => menu.openSheet(item)}
            />
          )}
          ListEmptyComponent={renderEmptyState()}
          ListFooterComponent={<EvictionNotice hasCases={hasCases} />}
        />
      </View>
      {hasCases && <ActionBar>{newCaseButton}</ActionBar>}
      {menu.item && <CaseMenu summary={menu.item} isOpen={menu.isOpen} onClose={menu.closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { ...CENTERED_COLUMN, flex: 1 } });
