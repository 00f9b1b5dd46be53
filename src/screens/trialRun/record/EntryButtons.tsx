import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Inline } from '../../../components/Inline';
import { usePalette } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { RECORD_ENTRY_LABELS } from '../../../constants/labels';
import { RADIUS, SPACE } from '../../../constants/scales';
import { RECORD_ENTRY_TONES } from '../../../constants/tones';
import type { RecordEntry } from '../../../types/trialRecord';

/** Above this text scale two labels no longer fit side by side. */
const MAX_PAIRED_FONT_SCALE = 1.4;

interface EntryButtonsProps {
  kinds: readonly RecordEntry['kind'][];
  onPress: (kind: RecordEntry['kind']) => void;
}

export function EntryButtons({ kinds, onPress }: EntryButtonsProps) {
  const { tones } = usePalette();
  const isStacked = useWindowDimensions().fontScale > MAX_PAIRED_FONT_SCALE;
  return (
    <Inline>
      {kinds.map((kind) => (
        <Touchable
          key={kind}
          onPress={() => onPress(kind)}
          style={[
            styles.button,
            (isStacked || kind === 'admittedLimited') && styles.fullWidth,
            { backgroundColor: tones[RECORD_ENTRY_TONES[kind]].fill },
          ]}
        >
          <AppText variant="button" color={RECORD_ENTRY_TONES[kind]} style={styles.label}>
            {RECORD_ENTRY_LABELS[kind]}
          </AppText>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 56,
    justifyContent: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  fullWidth: { flexBasis: '100%' },
  label: { textAlign: 'center' },
});
