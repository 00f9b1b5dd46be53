import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { SPACE } from '../constants/scales';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { useDevice } from './DeviceContext';
import { ProgressBar } from './ProgressBar';
import { defineStyles } from './theme';

export interface ProgressOverlayProps {
  title: string;
  fraction: number;
  onCancel: () => void;
}

/** A plain view, because iOS cannot present the share sheet over a native modal that is closing. */
export function ProgressOverlay({ title, fraction, onCancel }: ProgressOverlayProps) {
  const styles = useStyles();
  const { presentation } = useDevice();
  // A phone suspends the app, and so the task, when its screen locks.
  useEffect(() => presentation.keepScreenAwake(), [presentation]);
  // The keyboard would cover Cancel.
  useEffect(() => Keyboard.dismiss(), []);
  // Back would otherwise close the screen under the overlay, and leave its task running.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCancel();
      return true;
    });
    return () => subscription.remove();
  }, [onCancel]);

  const percent = (
    <AppText variant="label" color="secondary" isFigure>
      {Math.floor(100 * fraction)}%
    </AppText>
  );
  return (
    <View role="dialog" aria-label={title} aria-modal style={styles.backdrop}>
      <Card title={title} action={percent} style={styles.card}>
        <ProgressBar label={title} fraction={fraction} />
        <Button label="Cancel" variant="outline" onPress={onCancel} />
      </Card>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.gutter,
    backgroundColor: palette.backdrop,
  },
  card: { width: '100%', maxWidth: 400 },
}));
