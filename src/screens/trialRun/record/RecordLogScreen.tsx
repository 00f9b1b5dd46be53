import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailHeader } from '../../../components/DetailHeader';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { VirtualList } from '../../../components/VirtualList';
import { CENTERED_COLUMN } from '../../../constants/scales';
import { useCaseData } from '../../../stores/StoreProvider';
import type { ScreenProps } from '../../../types/navigation';
import { formatCount } from '../../../utils/text';
import { RecordEntryRow } from './RecordEntryRow';

export function RecordLogScreen({ navigation }: ScreenProps<'RecordLog'>) {
  const recordEntries = useCaseData((caseData) => caseData.recordEntries);
  const newestFirstEntries = useMemo(() => [...recordEntries].reverse(), [recordEntries]);
  return (
    <Screen>
      <DetailHeader
        title="Record log"
        subtitle={`${formatCount(recordEntries.length, 'entry', 'entries')}, newest first`}
        onBack={navigation.goBack}
      />
      <View style={styles.column}>
        <VirtualList
          data={newestFirstEntries}
          renderItem={({ item }) => (
            <RecordEntryRow
              entry={item}
              onPress={() => navigation.navigate('RecordEntryForm', { entryId: item.id })}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="list-outline"
              message="Nothing logged yet."
              detail="Go back and tap an exhibit to log it as shown, offered or ruled on."
            />
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, ...CENTERED_COLUMN } });
