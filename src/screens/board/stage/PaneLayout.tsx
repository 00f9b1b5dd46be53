import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PAGE_COLORS } from '../../../constants/board';

interface PaneLayoutProps extends PropsWithChildren {
  isBlank: boolean;
}

/** Puts two panes side by side, or one above the other on an upright screen. Blank unmounts them. */
export function PaneLayout({ isBlank, children }: PaneLayoutProps) {
  const { width, height } = useWindowDimensions();
  if (isBlank) return <View accessible role="img" aria-label="Blank screen" style={styles.blank} />;
  return (
    <View testID="board-stage" style={width > height ? styles.row : styles.column}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { flex: 1, backgroundColor: PAGE_COLORS.blank },
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
});
