import { memo } from 'react';
import { AppText } from '../../components/AppText';
import { defineStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACE } from '../../constants/scales';
import type { MatrixCell } from '../../rules/witnesses/prepMatrix';
import type { Witness } from '../../types/witness';
import { formatCount } from '../../utils/text';

interface MatrixCellButtonProps extends MatrixCell {
  witness: Witness;
  onOpen: (witnessId: string, issueId: string) => void;
}

export const MatrixCellButton = memo(function MatrixCellButton({
  witness,
  issue,
  exhibitCount,
  clipCount,
  onOpen,
}: MatrixCellButtonProps) {
  const styles = useStyles();
  const countLabels = [
    ...(exhibitCount > 0 ? [formatCount(exhibitCount, 'exhibit')] : []),
    ...(clipCount > 0 ? [formatCount(clipCount, 'clip')] : []),
  ];
  const isEmpty = countLabels.length === 0;
  return (
    <Touchable
      label={`${issue.code}, ${witness.name}: ${isEmpty ? 'nothing linked' : countLabels.join(', ')}`}
      onPress={() => onOpen(witness.id, issue.id)}
      style={[styles.cell, isEmpty && styles.emptyCell]}
    >
      <AppText variant="smallLabel" color={isEmpty ? 'muted' : 'teal'} style={styles.text}>
        {isEmpty ? '0' : countLabels.join('\n')}
      </AppText>
    </Touchable>
  );
});

const useStyles = defineStyles((palette) => ({
  cell: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.tones.teal.fill,
  },
  emptyCell: { backgroundColor: palette.page },
  text: { textAlign: 'center' },
}));
