import type { Tone } from '../../../constants/palette';
import type { ScriptPassage } from '../../../rules/designations/readInScript';

export const SIDE_TONES: Record<ScriptPassage['side'], Tone> = {
  plaintiff: 'teal',
  defendant: 'warning',
  both: 'neutral',
};
