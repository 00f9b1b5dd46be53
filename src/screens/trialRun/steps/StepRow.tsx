import { memo } from 'react';
import { View } from 'react-native';
import { CheckboxIcon } from '../../../components/CheckboxIcon';
import { IconButton } from '../../../components/IconButton';
import { defineStyles } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { getActiveOutline } from '../../../constants/palette';
import { ELEVATION, RADIUS, SPACE } from '../../../constants/scales';
import { setStepDone } from '../../../rules/trial/stepEdits';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import type { TrialStep } from '../../../types/trialStep';
import { DragHandle } from './DragHandle';
import { StepSummary } from './StepSummary';
import type { DragHandlers } from './useRowDrag';

interface StepRowProps {
  step: TrialStep;
  index: number;
  isLast: boolean;
  /** Marks the row whose form is open beside the list. */
  isActive: boolean;
  /** `source` is the dragged row. The others mark where it would be dropped. */
  dragRole: 'source' | 'dropAbove' | 'dropBelow' | null;
  dragHandlers: DragHandlers;
  onOpen: (stepId: string) => void;
  onMove: (sourceIndex: number, targetIndex: number) => void;
}

export const StepRow = memo(function StepRow({
  step,
  index,
  isLast,
  isActive,
  dragRole,
  dragHandlers,
  onOpen,
  onMove,
}: StepRowProps) {
  const styles = useStyles();
  const { tryEditCase } = useCaseEdits();

  function toggleDone() {
    void tryEditCase({
      label: `Marked step ${index + 1} ${step.done ? 'not done' : 'done'}`,
      rule: (caseData, context) => setStepDone(caseData, step.id, !step.done, context),
    });
  }

  return (
    <View style={[styles.row, isActive && styles.active, dragRole && styles[dragRole]]}>
      <Touchable
        role="checkbox"
        label={`Done: ${step.title}`}
        aria-checked={step.done}
        onPress={toggleDone}
        style={styles.checkbox}
      >
        <CheckboxIcon isChecked={step.done} size={26} />
      </Touchable>
      <Touchable onPress={() => onOpen(step.id)} style={styles.summary}>
        <StepSummary step={step} index={index} />
      </Touchable>
      <View style={styles.moveButtons}>
        <IconButton
          icon="chevron-up"
          label={`Move up: ${step.title}`}
          disabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          icon="chevron-down"
          label={`Move down: ${step.title}`}
          disabled={isLast}
          onPress={() => onMove(index, index + 1)}
        />
      </View>
      <DragHandle index={index} {...dragHandlers} />
    </View>
  );
});

const useStyles = defineStyles((palette) => ({
  row: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
    boxShadow: ELEVATION.card,
  },
  active: { boxShadow: getActiveOutline(palette) },
  source: { opacity: 0.35 },
  dropAbove: { boxShadow: `0 -5px 0 ${palette.accent}` },
  dropBelow: { boxShadow: `0 5px 0 ${palette.accent}` },
  checkbox: { width: 52, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  summary: { flex: 1, justifyContent: 'center', paddingVertical: SPACE.md },
  moveButtons: { justifyContent: 'center' },
}));
