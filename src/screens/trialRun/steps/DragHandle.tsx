import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDevice } from '../../../components/DeviceContext';
import { Icon } from '../../../components/Icon';
import { MIN_TARGET_SIZE } from '../../../constants/scales';
import type { DragHandlers } from './useRowDrag';

interface DragHandleProps extends DragHandlers {
  index: number;
}

/** Hidden from screen readers, whose users reorder with the up and down buttons. */
export function DragHandle({ index, startDrag, updateDrag, endDrag }: DragHandleProps) {
  const { playHapticFeedback } = useDevice();
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    // The drag must claim the touch before the list starts to scroll.
    .minDistance(0)
    .activeCursor('grabbing')
    .onStart(() => {
      playHapticFeedback();
      startDrag(index);
    })
    .onUpdate(({ translationY }) => updateDrag(translationY))
    .onEnd((_event, isSuccessful) => endDrag(isSuccessful));
  return (
    <GestureDetector gesture={panGesture}>
      <View aria-hidden collapsable={false} testID={`drag-handle-${index + 1}`} style={styles.handle}>
        <Icon name="reorder-three" size={26} color="muted" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'stretch',
    width: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
