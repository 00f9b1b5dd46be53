import { RADIUS } from '../constants/scales';
import { Icon, type IconName } from './Icon';
import { defineStyles } from './theme';
import { Touchable } from './Touchable';

const ICON_COLOR_BY_VARIANT = { plain: 'secondary', well: 'text', onBand: 'onBand' } as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLOR_BY_VARIANT;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'plain', disabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={22} color={ICON_COLOR_BY_VARIANT[variant]} />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  plain: {},
  well: { backgroundColor: palette.well },
  onBand: { backgroundColor: palette.bandWell },
}));
