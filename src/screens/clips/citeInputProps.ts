import type { TextInputProps } from 'react-native';

/** A number pad has no colon. Android shows its default keyboard for this iOS keyboard type. */
export const CITE_INPUT_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;
