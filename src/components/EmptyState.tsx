import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/scales';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  message: string;
  detail?: string;
}

/** `children` are the buttons that fill the list. */
export function EmptyState({ icon, message, detail, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={48} color="muted" />
      <AppText variant="heading" style={styles.text}>
        {message}
      </AppText>
      {!!detail && (
        <AppText variant="detail" color="secondary" style={styles.text}>
          {detail}
        </AppText>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.xxl,
  },
  actions: { gap: SPACE.sm, maxWidth: '100%', marginTop: SPACE.sm },
  text: { maxWidth: 420, textAlign: 'center' },
});
