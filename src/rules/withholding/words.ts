import { foldText } from '../../utils/foldText';

// Everything but spaces, ASCII and Latin-1 punctuation, and the General Punctuation block.
const WORD_PATTERN = /[a-z0-9\u00c0-\u1fff\u2070-\uffff]+/g;

/** Splits `text` at spaces and punctuation into lower-case words without accents. */
export function listFoldedWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}
