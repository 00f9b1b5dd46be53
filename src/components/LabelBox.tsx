import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import type { ColorRole, Tone } from '../constants/palette';
import { SPACE, TEXT_STYLES } from '../constants/scales';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface LabelBoxProps {
  label: string;
  icon?: IconName;
  variant: keyof typeof TEXT_STYLES;
  color: ColorRole | Tone;
  /** The box's fill, border and padding. */
  style: StyleProp<TextStyle & ViewStyle>;
}

/** The body of a badge or chip. Lists hold many, so one without an icon is a single view. */
export function LabelBox({ label, icon, variant, color, style }: LabelBoxProps) {
  if (!icon) {
    return (
      <AppText variant={variant} color={color} style={[styles.box, style]}>
        {label}
      </AppText>
    );
  }
  return (
    <View style={[styles.box, styles.row, style]}>
      <Icon name={icon} size={TEXT_STYLES[variant].fontSize} color={color} />
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  label: { flexShrink: 1 },
});
