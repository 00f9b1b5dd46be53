import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/palette';
import { RADIUS, SPACE } from '../constants/scales';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { usePalette } from './theme';

interface TileProps {
  icon?: IconName;
  /** A short text, such as an exhibit number. */
  text?: string;
  tone?: Tone;
  variant?: 'square' | 'round';
}

/** The tinted square at the start of a row or record card. */
export const Tile = memo(function Tile({ icon, text, tone = 'teal', variant = 'square' }: TileProps) {
  const { fill } = usePalette().tones[tone];
  return (
    <View
      style={[
        styles.tile,
        styles[variant],
        text !== undefined && variant === 'square' && styles.wide,
        { backgroundColor: fill },
      ]}
    >
      {icon && <Icon name={icon} color={tone} size={text === undefined ? 20 : 12} />}
      {text !== undefined && (
        <AppText variant="smallLabel" color={tone}>
          {text}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { minWidth: 40, minHeight: 40, alignItems: 'center', justifyContent: 'center' },
  square: { borderRadius: RADIUS.tile },
  round: { borderRadius: RADIUS.pill },
  wide: { minWidth: 56, paddingHorizontal: SPACE.xs },
});
