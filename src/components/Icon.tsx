import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { resolveColor, type ColorRole, type Tone } from '../constants/palette';
import { usePalette } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole | Tone;
}

export const Icon = memo(function Icon({ name, size = 20, color = 'secondary' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={resolveColor(usePalette(), color)} />;
});
