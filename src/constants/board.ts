import type { AudienceFrame } from '../types/board';

/** Exhibits and their mark-up look the same in light and dark mode. */
export const PAGE_COLORS = {
  paper: '#FFFFFF',
  highlight: 'rgba(255, 214, 0, 0.38)',
  ink: '#D11212',
  pointerHalo: 'rgba(209, 18, 18, 0.28)',
  calloutEdge: '#F59E0B',
  calloutBackdrop: 'rgba(15, 15, 26, 0.6)',
  blank: '#000000',
} as const;

export const EMPTY_AUDIENCE_FRAME: AudienceFrame = { isBlank: false, panes: [] };

/** For a field that takes an exhibit, page or Bates number: mostly digits, but letters must be available. */
export const REFERENCE_INPUT_PROPS = {
  autoFocus: true,
  autoCapitalize: 'characters',
  autoCorrect: false,
  // react-native-web does not implement submitBehavior, which replaces this prop.
  blurOnSubmit: false,
  enterKeyHint: 'go',
  keyboardType: 'numbers-and-punctuation',
  maxLength: 100,
} as const;
