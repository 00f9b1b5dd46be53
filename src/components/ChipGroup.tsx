import { StyleSheet, type ViewProps } from 'react-native';
import { Inline } from './Inline';

/** Chips that wrap. A chip's touch target is taller than its pill, so the rows need no gap. */
export function ChipGroup(viewProps: Omit<ViewProps, 'style'>) {
  return <Inline {...viewProps} style={styles.group} />;
}

const styles = StyleSheet.create({ group: { rowGap: 0 } });
