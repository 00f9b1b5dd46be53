import { use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { COLOR_NAMES, resolveColor, type ColorRole, type Tone } from '../constants/palette';
import { TEXT_STYLES } from '../constants/scales';
import { FontScaleLimitContext } from './FixedBar';
import { defineStyles, FontScaleContext } from './theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorRole | Tone;
  /** Tabular digits, for counts, clocks and columns. Off for prose, because Inter also widens hyphens. */
  isFigure?: boolean;
}

/** Larger text gets more lines, so that it is truncated after about the same number of words. */
function scaleLineLimit(numberOfLines: number | undefined, fontScale: number): number | undefined {
  if (!numberOfLines) return undefined;
  return Math.max(numberOfLines, Math.round(numberOfLines * fontScale));
}

export function AppText({ variant = 'body', color = 'text', isFigure, style, ...textProps }: AppTextProps) {
  const colorStyles = useColorStyles();
  const maxFontScale = use(FontScaleLimitContext) ?? textProps.maxFontSizeMultiplier;
  const fontScale = Math.min(use(FontScaleContext), maxFontScale ?? Infinity);
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={maxFontScale}
      numberOfLines={scaleLineLimit(textProps.numberOfLines, fontScale)}
      style={[styles[variant], isFigure && styles.figure, colorStyles[color], style]}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, figure: { fontVariant: ['tabular-nums'] } });

// An inline style would be processed again on each render of each text.
const useColorStyles = defineStyles((palette) =>
  Object.fromEntries(COLOR_NAMES.map((name) => [name, { color: resolveColor(palette, name) }])),
);
