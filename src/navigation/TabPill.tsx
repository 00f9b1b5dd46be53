import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { defineStyles } from '../components/theme';
import { ToastClearance } from '../components/ToastClearance';
import { ELEVATION, RADIUS, SPACE } from '../constants/scales';
import { TabButtons, type TabBarProps } from './TabButtons';

/** The phone's tab bar. It is in normal flow, so it never covers content. */
export function TabPill({ state, navigation }: TabBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;
  return (
    <View
      role="tablist"
      aria-label="Case sections"
      style={[styles.pill, { marginBottom: Math.max(insets.bottom, SPACE.sm) }]}
    >
      <ToastClearance marginBottom={SPACE.sm} />
      <TabButtons state={state} navigation={navigation} variant="pill" />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    justifyContent: 'center',
    height: 64,
    marginHorizontal: 6,
    marginTop: SPACE.xs,
    padding: 5,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.card,
    boxShadow: ELEVATION.floating,
  },
}));
