import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { EmptyState } from '../../../components/EmptyState';
import { Button } from '../../../components/Button';
import { defineStyles } from '../../../components/theme';
import { VirtualList } from '../../../components/VirtualList';
import { ELEVATION, RADIUS, SPACE } from '../../../constants/scales';
import { moveStep } from '../../../rules/trial/stepEdits';
import { useCaseData, useCaseStore } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import type { TrialStep } from '../../../types/trialStep';
import { StepRow } from './StepRow';
import { StepSummary } from './StepSummary';
import { useRowDrag } from './useRowDrag';

export interface StepListProps {
  activeStepId: string | undefined;
  /** Called with no id to add a step. */
  onOpenStep: (stepId?: string) => void;
}

export function StepList({ activeStepId, onOpenStep }: StepListProps) {
  const styles = useStyles();
  const caseStore = useCaseStore();
  const { tryEditCase } = useCaseEdits();
  const steps = useCaseData((caseData) => caseData.steps);
  const listRef = useRef<FlashListRef<TrialStep>>(null);

  const moveRow = useCallback(
    (sourceIndex: number, targetIndex: number) => {
      const step = caseStore.getState().caseData.steps[sourceIndex];
      if (!step || sourceIndex === targetIndex) return;
      void tryEditCase({
        label: `Moved step ${sourceIndex + 1} to ${targetIndex + 1}`,
        offersUndo: Math.abs(targetIndex - sourceIndex) > 1,
        rule: (caseData, context) => moveStep(caseData, step.id, targetIndex, context),
      });
    },
    [caseStore, tryEditCase],
  );
  const { drag, previewTop, dragHandlers } = useRowDrag(listRef, moveRow);
  const previewStyle = useAnimatedStyle(() => ({ transform: [{ translateY: previewTop.get() }] }));
  const draggedStep = drag && steps[drag.sourceIndex];

  function getDragRole(index: number) {
    if (index === drag?.sourceIndex) return 'source';
    if (index !== drag?.targetIndex) return null;
    return index < drag.sourceIndex ? 'dropAbove' : 'dropBelow';
  }

  return (
    <View style={styles.container}>
      <VirtualList
        ref={listRef}
        data={steps}
        // The dragged row holds the gesture, so it must stay mounted after it has scrolled away.
        maxItemsInRecyclePool={Infinity}
        renderItem={({ item, index }) => (
          <StepRow
            step={item}
            index={index}
            isLast={index === steps.length - 1}
            isActive={item.id === activeStepId}
            dragRole={getDragRole(index)}
            dragHandlers={dragHandlers}
            onOpen={onOpenStep}
            onMove={moveRow}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="play-circle-outline"
            message="No steps. Add one."
            detail="Script the trial in order: opening, witnesses, exhibits, argument and breaks."
          >
            <Button label="New step" icon="add" onPress={onOpenStep} />
          </EmptyState>
        }
      />
      {draggedStep && (
        <Animated.View style={[styles.preview, previewStyle]}>
          <StepSummary step={draggedStep} index={drag.targetIndex} />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { flex: 1, overflow: 'hidden' },
  preview: {
    position: 'absolute',
    top: 0,
    left: SPACE.xxl,
    right: SPACE.md,
    padding: SPACE.gutter,
    borderWidth: 2,
    borderColor: palette.tealText,
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
    boxShadow: ELEVATION.floating,
    pointerEvents: 'none',
  },
}));
