import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Inline } from '../../components/Inline';
import { SPACE } from '../../constants/scales';
import type { Exhibit } from '../../types/exhibit';
import type { ExhibitSelection } from './useExhibitSelection';

interface SelectionControlsProps {
  selection: ExhibitSelection;
  shownExhibits: readonly Exhibit[];
}

export function SelectionControls({ selection, shownExhibits }: SelectionControlsProps) {
  const { selectedIds, isSelected, selectExhibits } = selection;
  const shownIds = shownExhibits.map(({ id }) => id);
  const shownSelectedCount = shownIds.filter(isSelected).length;
  const hiddenSelectedCount = selectedIds.length - shownSelectedCount;
  return (
    <Inline style={styles.bar}>
      <Button
        label="Select all shown"
        variant="ghost"
        size="small"
        disabled={shownSelectedCount === shownIds.length}
        onPress={() => selectExhibits([...selectedIds, ...shownIds])}
      />
      <Button
        label="Select none"
        variant="ghost"
        size="small"
        disabled={selectedIds.length === 0}
        onPress={() => selectExhibits([])}
      />
      {hiddenSelectedCount > 0 && (
        <AppText variant="smallLabel" color="warning" style={styles.hiddenCount}>
          The selection includes {hiddenSelectedCount} not shown.
        </AppText>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { rowGap: 0, paddingHorizontal: SPACE.sm },
  hiddenCount: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
