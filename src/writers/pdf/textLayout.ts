import type { PdfFont } from './pdfFonts';

export interface TextStyle {
  font: PdfFont;
  fontSize: number;
}

/** A line can break after spaces or after an en or em dash, but not at the hyphen of "PX-12". */
const UNBREAKABLE_RUN = /[^ –—]*[–—]* */g;

function wrapParagraph(paragraph: string, { font, fontSize }: TextStyle, maxWidth: number): string[] {
  const lines: string[] = [];
  const spaceWidth = font.measureText(' ', fontSize);
  let line = '';
  let lineWidth = 0;

  function appendRun(run: string) {
    const word = run.trimEnd();
    const wordWidth = font.measureText(word, fontSize);
    if (wordWidth > maxWidth && [...word].length > 1) return [...run].forEach(appendRun);
    if (line !== '' && lineWidth + wordWidth > maxWidth && word !== '') {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += run;
    lineWidth += wordWidth + (run.length - word.length) * spaceWidth;
  }

  paragraph.match(UNBREAKABLE_RUN)?.forEach(appendRun);
  return [...lines, line.trimEnd()];
}

/** Returns at least one printable line. Line breaks are kept, and a word wider than `maxWidth` is split. */
export function wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
  return text
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .flatMap((paragraph) => wrapParagraph(style.font.toPrintableText(paragraph), style, maxWidth));
}
