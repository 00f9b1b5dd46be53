import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../constants/scales';

interface FieldPairProps extends PropsWithChildren {
  /** Below this width for each field, the fields stack. A date needs 170. */
  minFieldWidth?: number;
}

export function FieldPair({ minFieldWidth = 120, children }: FieldPairProps) {
  const flexBasis = minFieldWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={[styles.field, { flexBasis }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.lg },
  field: { flexGrow: 1, flexShrink: 1 },
});
