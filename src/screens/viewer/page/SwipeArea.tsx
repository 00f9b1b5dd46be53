import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDevice } from '../../../components/DeviceContext';

const ACTIVATION_OFFSETS: [number, number] = [-20, 20];
const MIN_SWIPE_DISTANCE = 40;

/** An `offset` of 1 is a swipe to the left or upwards. */
interface SwipeAreaProps extends PropsWithChildren {
  isEnabled: boolean;
  onHorizontalSwipe: (offset: 1 | -1) => void;
  /** When omitted, the children can scroll vertically. */
  onVerticalSwipe?: (offset: 1 | -1) => void;
}

export function SwipeArea({ isEnabled, onHorizontalSwipe, onVerticalSwipe, children }: SwipeAreaProps) {
  const { presentation } = useDevice();
  useEffect(() => presentation.suppressTouchFlings(), [presentation]);

  const swipe = Gesture.Pan()
    .withTestId('swipe')
    .runOnJS(true)
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetX(ACTIVATION_OFFSETS)
    .onEnd(({ translationX, translationY }, isSuccess) => {
      const isHorizontal = Math.abs(translationX) >= Math.abs(translationY);
      const distance = isHorizontal ? translationX : translationY;
      const onSwipe = isHorizontal ? onHorizontalSwipe : onVerticalSwipe;
      if (isSuccess && Math.abs(distance) >= MIN_SWIPE_DISTANCE) onSwipe?.(distance < 0 ? 1 : -1);
    });
  if (onVerticalSwipe) swipe.activeOffsetY(ACTIVATION_OFFSETS);

  return (
    <GestureDetector gesture={swipe} touchAction={onVerticalSwipe ? 'none' : 'pan-y'}>
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
