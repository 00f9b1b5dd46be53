import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/palette';
import { RADIUS, SPACE } from '../constants/scales';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useToneFills } from './theme';

interface TileProps {
  icon?: IconName;
  /** A short text, such as an exhibit number. */
  text?: string;
  tone?: Tone;
  variant?: 'square' | 'round';
}

/** The tinted square at the start of a row or record card. */
export function Tile({ icon, text, tone = 'teal', variant = 'square' }: TileProps) {
  const toneFills = useToneFills();
  const isWide = text !== undefined && variant === 'square';
  const tileStyle = [styles.tile, styles[variant], isWide && styles.wide, toneFills[tone]];
  if (!icon) {
    return (
      <AppText variant="smallLabel" color={tone} style={[tileStyle, styles.centeredText]}>
        {text}
      </AppText>
    );
  }
  return (
    <View style={[tileStyle, styles.centeredContent]}>
      <Icon name={icon} color={tone} size={text === undefined ? 20 : 12} />
      {text !== undefined && (
        <AppText variant="smallLabel" color={tone}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 40, minHeight: 40 },
  square: { borderRadius: RADIUS.tile },
  round: { borderRadius: RADIUS.pill },
  wide: { minWidth: 56, paddingHorizontal: SPACE.xs },
  centeredText: { paddingVertical: SPACE.md, textAlign: 'center' },
  centeredContent: { alignItems: 'center', justifyContent: 'center' },
});
