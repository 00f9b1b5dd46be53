import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { VirtualList } from '../../components/VirtualList';
import { listMatrixCells, listMatrixColumns } from '../../rules/witnesses/prepMatrix';
import { useCaseData } from '../../stores/StoreProvider';
import type { AppNavigation } from '../../types/navigation';
import type { Witness } from '../../types/witness';
import { MatrixHeader } from './MatrixHeader';
import { MatrixRow } from './MatrixRow';
import { useColumnWindow } from './useColumnWindow';

interface MatrixGridProps {
  witnesses: readonly Witness[];
  activeWitnessId: string | undefined;
  onOpenWitness: (witnessId: string) => void;
}

export function MatrixGrid({ witnesses, activeWitnessId, onOpenWitness }: MatrixGridProps) {
  const navigation = useNavigation<AppNavigation>();
  const issues = useCaseData((caseData) => caseData.issues);
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const clips = useCaseData((caseData) => caseData.clips);
  const columns = useMemo(
    () => listMatrixColumns({ issues, exhibits, clips }, witnesses),
    [issues, exhibits, clips, witnesses],
  );
  const columnWindow = useColumnWindow(columns);
  const openCell = (witnessId: string, issueId: string) =>
    navigation.navigate('LinkedItems', { issueId, witnessId });

  return (
    <View style={styles.grid} onLayout={columnWindow.measureGrid}>
      {columns.length > 0 && <MatrixHeader columnWindow={columnWindow} />}
      <VirtualList
        data={witnesses}
        renderItem={({ item: witness }) => (
          <MatrixRow
            witness={witness}
            cells={listMatrixCells({ exhibits, clips }, witness, columnWindow.visibleColumns)}
            witnessColumnWidth={columnWindow.witnessColumnWidth}
            isActive={witness.id === activeWitnessId}
            onOpenWitness={onOpenWitness}
            onOpenCell={openCell}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="search-outline" message="No witnesses match." detail="Search by name or role." />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1 } });
