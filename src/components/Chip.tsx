import { RADIUS, SPACE } from '../constants/scales';
import type { IconName } from './Icon';
import { LabelBox } from './LabelBox';
import { defineStyles } from './theme';
import { Touchable } from './Touchable';

const CONTENT_COLOR_BY_STATE = {
  plainOff: 'secondary',
  plainOn: 'onBand',
  onBandOff: 'onBand',
  onBandOn: 'band',
} as const;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` needs a `radiogroup` parent. */
  role?: 'checkbox' | 'radio' | 'switch';
  variant?: 'plain' | 'onBand';
  icon?: IconName;
}

export function Chip({ label, isSelected, onPress, role = 'checkbox', variant = 'plain', icon }: ChipProps) {
  const styles = useStyles();
  const state = `${variant}${isSelected ? 'On' : 'Off'}` as const;
  const color = CONTENT_COLOR_BY_STATE[state];
  return (
    <Touchable role={role} label={label} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <LabelBox
        label={label}
        icon={icon}
        variant="label"
        color={color}
        style={[styles.pill, styles[state]]}
      />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  pill: {
    textAlign: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  plainOff: { borderColor: palette.inputEdge },
  plainOn: { backgroundColor: palette.tealFill },
  onBandOff: { backgroundColor: palette.bandWell },
  onBandOn: { backgroundColor: palette.onBand },
}));
