import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACE } from '../../constants/scales';
import { formatCitePosition } from '../../rules/cites/cites';
import type { CitedLine } from '../../types/cite';
import { LINE_ROLE_COLORS } from './lineRoleColors';

const CITE_WIDTH = 46;

interface TestimonyLineProps {
  line: CitedLine;
  isStruck?: boolean;
}

/** One line of an excerpt, with its cite in the margin. */
export function TestimonyLine({ line, isStruck }: TestimonyLineProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.line, line.startsTurn && styles.turnStart]}>
      <AppText
        variant="caption"
        color="muted"
        isFigure
        style={[styles.cite, { minWidth: CITE_WIDTH * fontScale }]}
      >
        {formatCitePosition(line)}
      </AppText>
      <AppText
        variant="mono"
        color={LINE_ROLE_COLORS[line.role]}
        style={[styles.text, isStruck && styles.struck]}
      >
        {line.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.sm },
  turnStart: { paddingTop: SPACE.sm },
  cite: { paddingTop: 2, textAlign: 'right' },
  text: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
