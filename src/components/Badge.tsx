import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/palette';
import { RADIUS, SPACE } from '../constants/scales';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { usePalette } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** `pill` is for a status and `tag` for an issue or category. */
  variant?: 'pill' | 'tag';
}

export const Badge = memo(function Badge({ label, tone = 'neutral', icon, variant = 'pill' }: BadgeProps) {
  const { fill } = usePalette().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill, borderRadius: RADIUS[variant] }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <AppText variant="smallLabel" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 1,
  },
  label: { flexShrink: 1 },
});
