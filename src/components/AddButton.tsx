import { ELEVATION, RADIUS, SPACE } from '../constants/scales';
import { Icon } from './Icon';
import { defineStyles } from './theme';
import { ToastClearance } from './ToastClearance';
import { Touchable } from './Touchable';
import { useLayoutSize } from './useLayoutSize';
import { useTabBottomInset } from './useTabBottomInset';

const DIAMETER = 56;

/** The bottom padding that keeps a list's last row clear of the button. */
export const ADD_BUTTON_CLEARANCE = DIAMETER + 2 * SPACE.lg;

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

export function AddButton({ label, onPress }: AddButtonProps) {
  const marginBottom = useTabBottomInset();
  const isPhone = useLayoutSize() === 'phone';
  return (
    <Touchable label={label} onPress={() => onPress()} style={[useStyles().button, { marginBottom }]}>
      {isPhone && <ToastClearance marginBottom={SPACE.lg} />}
      <Icon name="add" size={28} color="onBand" />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    position: 'absolute',
    right: SPACE.gutter,
    bottom: SPACE.lg,
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.tealFill,
    boxShadow: ELEVATION.floating,
  },
}));
