import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ELEVATION, RADIUS, SPACE } from '../constants/scales';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { defineStyles } from './theme';
import { hideToast, useToastState } from './toast';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 4_000;
const ERROR_OR_ACTION_DURATION_MS = 10_000;

interface ToastHostProps {
  /** `top` keeps the toast off a sheet's buttons. */
  edge?: 'top' | 'bottom';
}

/** A native modal covers the root host, so each modal has its own. The most recently mounted one draws. */
export function ToastHost({ edge = 'bottom' }: ToastHostProps) {
  const styles = useStyles();
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const clearance = useToastState((state) => state.clearance);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const toast = useToastState((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => {
    useToastState.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useToastState.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(
      hideToast,
      toast.isError || toast.action ? ERROR_OR_ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const offset = edge === 'top' ? insets.top : Math.max(insets.bottom, keyboardHeight) + clearance;
  return (
    <View style={[styles.host, { [edge]: offset + SPACE.md }]}>
      <View role="alert" style={[styles.toast, toast.isError && styles.error]}>
        <AppText variant="detail" color="onBand" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.action && (
          <Touchable onPress={() => toast.action?.onPress()} style={styles.button}>
            <AppText variant="label" color="accent">
              {toast.action.label}
            </AppText>
          </Touchable>
        )}
        <Touchable label="Dismiss" onPress={() => hideToast()} style={styles.button}>
          <Icon name="close" color="onBand" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  host: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.control,
    backgroundColor: palette.toast,
    boxShadow: ELEVATION.floating,
  },
  error: { backgroundColor: palette.dangerFill },
  message: { flex: 1, paddingVertical: SPACE.md },
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.sm },
}));
