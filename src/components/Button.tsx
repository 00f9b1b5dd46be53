import type { StyleProp, ViewStyle } from 'react-native';
import { INPUT_HEIGHT, RADIUS, SPACE } from '../constants/scales';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { defineStyles } from './theme';
import { Touchable } from './Touchable';

const CONTENT_COLOR_BY_VARIANT = {
  teal: 'onBand',
  amber: 'onAccent',
  red: 'onBand',
  outline: 'tealText',
  ghost: 'tealText',
  ghostRed: 'danger',
  onBand: 'onBand',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLOR_BY_VARIANT;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  disabled?: boolean;
  /** For a button repeated in a list. It must start with `label`: "Offer PX-4". */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'teal',
  size = 'medium',
  icon,
  disabled,
  accessibleName,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const color = CONTENT_COLOR_BY_VARIANT[variant];
  return (
    <Touchable
      label={accessibleName ?? label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, styles[variant], styles[size], style]}
    >
      {icon && <Icon name={icon} color={color} size={size === 'small' ? 18 : 20} />}
      <AppText variant={size === 'small' ? 'label' : 'button'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  small: { paddingHorizontal: SPACE.md },
  medium: { minHeight: INPUT_HEIGHT, paddingHorizontal: SPACE.gutter },
  large: { minHeight: 60, paddingHorizontal: SPACE.section },
  teal: { backgroundColor: palette.tealFill },
  amber: { backgroundColor: palette.accent },
  red: { backgroundColor: palette.dangerFill },
  outline: { borderWidth: 1.5, borderColor: palette.tealText },
  ghost: {},
  ghostRed: {},
  onBand: { backgroundColor: palette.bandWell },
}));
