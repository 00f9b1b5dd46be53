import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../constants/scales';

/** A row that wraps, for badges, chips and buttons. */
export function Inline({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
