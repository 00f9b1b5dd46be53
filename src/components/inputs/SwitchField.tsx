import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/scales';
import { AppText } from '../AppText';
import { defineStyles } from '../theme';
import { Touchable } from '../Touchable';
import type { FieldProps } from './LabeledField';

/** The whole row is the control, which the platform `Switch` cannot be. */
export function SwitchField({ label, hint, value, onChange }: FieldProps<boolean>) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        {!!hint && (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.inputEdge },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.tealText },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: palette.onBand },
}));
