import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/palette';
import { RADIUS, SPACE } from '../constants/scales';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { usePalette } from './theme';
import { Touchable } from './Touchable';

interface NoticeProps extends PropsWithChildren {
  message: string;
  tone?: Tone;
  icon?: IconName;
  actions?: { label: string; onPress: () => void }[];
}

export function Notice({
  message,
  tone = 'warning',
  icon = 'alert-circle-outline',
  actions = [],
  children,
}: NoticeProps) {
  const { fill } = usePalette().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.body}>
        <AppText variant="detail" color={tone}>
          {message}
        </AppText>
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={() => onPress()} style={styles.action}>
                <AppText variant="label" color={tone} style={styles.actionLabel}>
                  {label}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.control },
  body: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.gutter, marginBottom: -SPACE.md },
  action: { maxWidth: '100%', paddingVertical: SPACE.md },
  actionLabel: { textDecorationLine: 'underline' },
});
