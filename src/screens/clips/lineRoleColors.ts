import type { ColorRole, Tone } from '../../constants/palette';
import type { LineRole } from '../../types/cite';

export const LINE_ROLE_COLORS: Record<LineRole, ColorRole | Tone> = {
  question: 'info',
  answer: 'text',
  other: 'secondary',
};
