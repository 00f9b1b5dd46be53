import { View } from 'react-native';
import { defineStyles } from '../../components/theme';
import { getActiveOutline } from '../../constants/palette';
import { ELEVATION, RADIUS, SPACE } from '../../constants/scales';
import type { MatrixCell } from '../../rules/witnesses/prepMatrix';
import type { Witness } from '../../types/witness';
import { MatrixCellButton } from './MatrixCellButton';
import { WitnessRow } from './WitnessRow';

interface MatrixRowProps {
  witness: Witness;
  cells: MatrixCell[];
  /** Null puts the name above the cells. */
  witnessColumnWidth: number | null;
  isActive: boolean;
  onOpenWitness: (witnessId: string) => void;
  onOpenCell: (witnessId: string, issueId: string) => void;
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

  return (
    <View style={[styles.row, isWide && styles.wideRow, isActive && styles.activeRow]}>
      <View style={[styles.witness, { width: witnessColumnWidth }]}>
        <WitnessRow witness={witness} onPress={() => onOpenWitness(witness.id)} />
      </View>
      {cells.length > 0 && (
        <View style={[styles.cells, isWide && styles.wideCells]}>
          {cells.map((cell, index) => (
            <MatrixCellButton key={index} {...cell} witness={witness} onOpen={onOpenCell} />
          ))}
        </View>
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
}));
