import { StyleSheet } from 'react-native';
import type { Tone } from '../constants/palette';
import { RADIUS, SPACE } from '../constants/scales';
import type { IconName } from './Icon';
import { LabelBox } from './LabelBox';
import { useToneFills } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** `pill` is for a status and `tag` for an issue or category. */
  variant?: 'pill' | 'tag';
}

export function Badge({ label, tone = 'neutral', icon, variant = 'pill' }: BadgeProps) {
  const toneFills = useToneFills();
  return (
    <LabelBox
      label={label}
      icon={icon}
      variant="smallLabel"
      color={tone}
      style={[styles.badge, styles[variant], toneFills[tone]]}
    />
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.sm, paddingVertical: 2 },
  pill: { borderRadius: RADIUS.pill },
  tag: { borderRadius: RADIUS.tag },
});
