import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { defineStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { getActiveOutline } from '../../constants/palette';
import { ELEVATION, RADIUS, SPACE } from '../../constants/scales';
import type { MatrixCell } from '../../rules/witnesses/prepMatrix';
import type { Witness } from '../../types/witness';
import { formatCount } from '../../utils/text';
import { WitnessRow } from './WitnessRow';

interface MatrixRowProps {
  witness: Witness;
  cells: MatrixCell[];
  /** Null puts the name above the cells. */
  witnessColumnWidth: number | null;
  isActive: boolean;
  onOpenWitness: () => void;
  onOpenCell: (issueId: string) => void;
}

function listCountLabels({ exhibitCount, clipCount }: MatrixCell): string[] {
  return [
    ...(exhibitCount > 0 ? [formatCount(exhibitCount, 'exhibit')] : []),
    ...(clipCount > 0 ? [formatCount(clipCount, 'clip')] : []),
  ];
}

export function MatrixRow({
  witness,
  cells,
  witnessColumnWidth,
  isActive,
  onOpenWitness,
  onOpenCell,
}: MatrixRowProps) {
  const styles = useStyles();
  const isWide = witnessColumnWidth !== null;

  function renderCell(cell: MatrixCell) {
    const countLabels = listCountLabels(cell);
    const isEmpty = countLabels.length === 0;
    return (
      <Touchable
        key={cell.issue.id}
        label={`${cell.issue.code}, ${witness.name}: ${isEmpty ? 'nothing linked' : countLabels.join(', ')}`}
        onPress={() => onOpenCell(cell.issue.id)}
        style={[styles.cell, isEmpty && styles.emptyCell]}
      >
        <AppText variant="smallLabel" color={isEmpty ? 'muted' : 'teal'} style={styles.cellText}>
          {isEmpty ? '0' : countLabels.join('\n')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.row, isWide && styles.wideRow, isActive && styles.activeRow]}>
      <View style={[styles.witness, { width: witnessColumnWidth }]}>
        <WitnessRow witness={witness} onPress={onOpenWitness} />
      </View>
      {cells.length > 0 && (
        <View style={[styles.cells, isWide && styles.wideCells]}>{cells.map(renderCell)}</View>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { borderRadius: RADIUS.control, backgroundColor: palette.card, boxShadow: ELEVATION.card },
  wideRow: { flexDirection: 'row', alignItems: 'center' },
  activeRow: { boxShadow: getActiveOutline(palette) },
  witness: { paddingHorizontal: SPACE.md },
  cells: { flexDirection: 'row', gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
  wideCells: { flex: 1, paddingTop: SPACE.sm },
  cell: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.tones.teal.fill,
  },
  emptyCell: { backgroundColor: palette.page },
  cellText: { textAlign: 'center' },
}));
