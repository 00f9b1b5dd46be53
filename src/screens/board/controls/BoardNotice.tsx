import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { SPACE } from '../../../constants/scales';

const SUCCESS_DURATION_MS = 2_500;

/** The board shows no toasts. `message` must hold nothing from the case but an exhibit number. */
export interface BoardMessage {
  message: string;
  isError: boolean;
}

interface BoardNoticeProps extends BoardMessage {
  onDismiss: () => void;
}

export function BoardNotice({ message, isError, onDismiss }: BoardNoticeProps) {
  const dismissNotice = useEffectEvent(onDismiss);
  useEffect(() => {
    if (isError) return;
    const timeout = setTimeout(() => dismissNotice(), SUCCESS_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [message, isError]);

  return (
    <View role="alert" style={styles.notice}>
      {isError ? (
        <Notice message={message} tone="danger" actions={[{ label: 'Dismiss', onPress: onDismiss }]} />
      ) : (
        <Notice message={message} tone="success" icon="checkmark-circle-outline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', top: 0, right: 0, width: '100%', maxWidth: 420, padding: SPACE.sm },
});
