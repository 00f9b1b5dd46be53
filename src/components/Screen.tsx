import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { defineStyles } from './theme';

/** The root of every screen. The navigator applies the side insets, and headers the top one. */
export function Screen({ children }: PropsWithChildren) {
  return <View style={useStyles().screen}>{children}</View>;
}

const useStyles = defineStyles((palette) => ({ screen: { flex: 1, backgroundColor: palette.page } }));
