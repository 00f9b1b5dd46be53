import type { PdfFont } from './pdfFonts';

export interface TextStyle {
  font: PdfFont;
  fontSize: number;
}

/** In order of preference, a line breaks after spaces, a dash, a hyphen or slash, or any character. */
const RUN_PATTERNS = [/[^ ]+ *| +/g, /[^–—]*[–—] *|.+/g, /[^-_/]*[-_/] *|.+/g, /. */gu];

function wrapParagraph(paragraph: string, { font, fontSize }: TextStyle, maxWidth: number): string[] {
  const lines: string[] = [];
  const spaceWidth = font.measureText(' ', fontSize);
  let line = '';
  let lineWidth = 0;

  function appendText(text: string, [pattern, ...finerPatterns]: readonly RegExp[]) {
    for (const run of (pattern && text.match(pattern)) ?? []) {
      const word = run.trimEnd();
      const wordWidth = font.measureText(word, fontSize);
      if (word !== '' && line !== '' && lineWidth + wordWidth > maxWidth) {
        lines.push(line.trimEnd());
        line = '';
        lineWidth = 0;
      }
      if (wordWidth > maxWidth && finerPatterns.length > 0) {
        appendText(run, finerPatterns);
      } else {
        line += run;
        lineWidth += wordWidth + (run.length - word.length) * spaceWidth;
      }
    }
  }

  appendText(paragraph, RUN_PATTERNS);
  return [...lines, line.trimEnd()];
}

/** Returns at least one printable line. Line breaks are kept, and a word wider than `maxWidth` is split. */
export function wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
  return text
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .flatMap((paragraph) => wrapParagraph(style.font.toPrintableText(paragraph), style, maxWidth));
}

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
