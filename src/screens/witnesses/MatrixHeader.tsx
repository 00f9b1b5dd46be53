import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { defineStyles } from '../../components/theme';
import { SPACE } from '../../constants/scales';
import type { ColumnWindow } from './useColumnWindow';

interface MatrixHeaderProps {
  columnWindow: ColumnWindow;
}

export function MatrixHeader({ columnWindow }: MatrixHeaderProps) {
  const styles = useStyles();
  const { visibleColumns, firstIndex, totalCount, witnessColumnWidth, shiftWindow } = columnWindow;
  const endIndex = firstIndex + visibleColumns.length;
  const visibleRange =
    visibleColumns.length === 1 ? `Issue ${endIndex}` : `Issues ${firstIndex + 1}–${endIndex}`;
  return (
    <View style={[styles.header, witnessColumnWidth !== null && styles.wideHeader]}>
      <View style={[styles.pager, { width: witnessColumnWidth }]}>
        {visibleColumns.length < totalCount && (
          <>
            <IconButton
              icon="chevron-back"
              label="Previous issues"
              disabled={firstIndex === 0}
              onPress={() => shiftWindow(-1)}
            />
            <AppText variant="label" color="secondary" aria-live="polite" style={styles.centeredText}>
              {visibleRange} of {totalCount}
            </AppText>
            <IconButton
              icon="chevron-forward"
              label="Next issues"
              disabled={endIndex === totalCount}
              onPress={() => shiftWindow(1)}
            />
          </>
        )}
      </View>
      <View style={[styles.columns, witnessColumnWidth !== null && styles.wideColumns]}>
        {visibleColumns.map(({ id, code }) => (
          <AppText key={id} variant="smallLabel" style={styles.centeredText}>
            {code}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  header: {
    paddingHorizontal: SPACE.gutter,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
    backgroundColor: palette.card,
  },
  wideHeader: { flexDirection: 'row', alignItems: 'center' },
  pager: { flexDirection: 'row', alignItems: 'center' },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, padding: SPACE.sm },
  wideColumns: { flex: 1, paddingVertical: SPACE.md },
  centeredText: { flex: 1, minWidth: 0, textAlign: 'center' },
}));
