import type { PropsWithChildren, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CENTERED_COLUMN, SPACE } from '../constants/scales';

/** Keeps a focused field clear of the `ActionBar` that sits on the keyboard. */
const KEYBOARD_CLEARANCE = 104;

interface ScrollPageProps extends PropsWithChildren {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  contentRef?: Ref<View>;
  /** Fills the width, for children that form columns. */
  isFullWidth?: boolean;
}

/** A scrolling column of cards, at most 720 wide, that keeps the focused field above the keyboard. */
export function ScrollPage({ scrollRef, contentRef, isFullWidth, children }: ScrollPageProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, !isFullWidth && CENTERED_COLUMN, { marginBottom: bottom }]}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACE.md,
    padding: SPACE.gutter,
  },
});
