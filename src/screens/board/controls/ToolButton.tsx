import { AppText } from '../../../components/AppText';
import { useDevice } from '../../../components/DeviceContext';
import { Icon, type IconName } from '../../../components/Icon';
import { defineStyles } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { RADIUS } from '../../../constants/scales';

/** Six buttons share a phone's width, so their captions grow less than other text. */
const MAX_CAPTION_SCALE = 1.15;

interface ToolButtonProps {
  icon: IconName;
  label: string;
  /** A word of `label`, for a label that is too long to show. */
  caption?: string;
  onPress: () => void;
  /** When defined, the button is a switch. */
  isOn?: boolean;
  isPrimary?: boolean;
  disabled?: boolean;
}

export function ToolButton({
  icon,
  label,
  caption = label,
  onPress,
  isOn,
  isPrimary,
  disabled,
}: ToolButtonProps) {
  const styles = useStyles();
  const { playHapticFeedback } = useDevice();
  const color = isOn ? 'onAccent' : 'onBand';

  function handlePress() {
    playHapticFeedback();
    onPress();
  }

  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      label={label}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, isPrimary && styles.primary, isOn && styles.on]}
    >
      <Icon name={icon} size={24} color={color} />
      <AppText variant="tabLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    flexGrow: 1,
    flexBasis: 48,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: palette.tealFill },
  on: { backgroundColor: palette.accent },
}));
