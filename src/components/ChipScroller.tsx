import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../constants/scales';
import { ChipGroup } from './ChipGroup';
import { useLayoutSize } from './useLayoutSize';

/** Filter chips in a `ListHeader`. They scroll sideways, and wrap on a desktop, where a mouse cannot swipe. */
export function ChipScroller({ children }: PropsWithChildren) {
  if (useLayoutSize() === 'desktop') return <ChipGroup>{children}</ChipGroup>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.gutter },
  content: { alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
});
