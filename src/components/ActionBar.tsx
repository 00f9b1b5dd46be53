import type { PropsWithChildren } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CENTERED_COLUMN, SPACE } from '../constants/scales';
import { FixedBar } from './FixedBar';
import { defineStyles } from './theme';
import { ToastClearance } from './ToastClearance';

/** Holds a pushed screen's main action at the bottom, above the home bar and the keyboard. */
export function ActionBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={[styles.bar, { paddingBottom: bottom }]}>
      <FixedBar style={styles.content}>
        <ToastClearance />
        {children}
      </FixedBar>
    </KeyboardStickyView>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: { borderTopWidth: 1, borderTopColor: palette.border, backgroundColor: palette.card },
  content: {
    ...CENTERED_COLUMN,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.md,
  },
}));
