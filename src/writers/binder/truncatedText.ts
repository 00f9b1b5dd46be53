import { wrapText, type TextStyle } from '../pdf/textLayout';

/** Wraps text that must stay on one page. If it is too long, its last line is an ellipsis. */
export function wrapAndTruncateText(
  text: string,
  style: TextStyle,
  maxWidth: number,
  maxLineCount: number,
): string[] {
  const lines = wrapText(text, style, maxWidth);
  return lines.length > maxLineCount ? [...lines.slice(0, maxLineCount - 1), '…'] : lines;
}
