import { PixelRatio } from 'react-native';
import { MAX_FORM_WIDTH, MIN_TARGET_SIZE, SPACE, TEXT_STYLES } from '../../../constants/scales';
import type { CitedLine } from '../../../types/cite';
import { wrapToColumns } from '../../../utils/wrapToColumns';

/** The advance width of every JetBrains Mono glyph, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.6;
const CITE_DIGIT_WIDTH = 8;
const MIN_COLUMN_COUNT = 6;
/** Above this width the text is drawn at body size. */
const WIDE_ROW_WIDTH = 700;

export const ISSUE_STRIPE_WIDTH = 5;
export const PARTY_MARK_WIDTH = 18;

/**
 * Text is monospaced and wrapped here, so every row's offset is known before it is mounted. That is what
 * lets the list land exactly on a cite. Sizes already include the system's font scale.
 */
export interface ReaderLayout {
  rowWidth: number;
  citeWidth: number;
  fontSize: number;
  lineHeight: number;
  columnCount: number;
  /** The top of each row, then the total height. */
  offsets: number[];
}

export function computeReaderLayout(
  lines: readonly CitedLine[],
  listWidth: number,
  fontScale: number,
): ReaderLayout {
  const rowWidth = Math.min(listWidth, MAX_FORM_WIDTH);
  const textStyle = rowWidth > WIDE_ROW_WIDTH ? TEXT_STYLES.body : TEXT_STYLES.mono;
  const fontSize = Math.round(textStyle.fontSize * fontScale);
  const lineHeight = Math.round(textStyle.lineHeight * fontScale);
  const citeWidth = `${lines.at(-1)?.page}:00`.length * CITE_DIGIT_WIDTH * fontScale + SPACE.sm;
  const textWidth = rowWidth - ISSUE_STRIPE_WIDTH - citeWidth - SPACE.sm - PARTY_MARK_WIDTH;
  // Some platforms round each glyph up to a whole pixel.
  const glyphWidth = Math.max(
    fontSize * GLYPH_WIDTH_RATIO,
    PixelRatio.roundToNearestPixel(fontSize * GLYPH_WIDTH_RATIO),
  );
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor((textWidth - SPACE.xs) / glyphWidth));

  const offsets = [0];
  let totalHeight = 0;
  for (const { text } of lines) {
    totalHeight += Math.max(MIN_TARGET_SIZE, wrapToColumns(text, columnCount).length * lineHeight + SPACE.sm);
    offsets.push(totalHeight);
  }
  return { rowWidth, citeWidth, fontSize, lineHeight, columnCount, offsets };
}

/** The number of rows, from `startIndex` on, that fill `height`. */
export function countRowsInHeight({ offsets }: ReaderLayout, startIndex: number, height: number): number {
  const endOffset = (offsets[startIndex] ?? 0) + height;
  const endIndex = offsets.findIndex((offset) => offset >= endOffset);
  return (endIndex < 0 ? offsets.length - 1 : endIndex) - startIndex;
}
