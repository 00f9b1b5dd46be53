import type { PDF, PDFPage } from '@libpdf/core';
import type { PdfFont } from './pdfFonts';
import type { TextStyle } from './textLayout';

export const LINE_HEIGHT_RATIO = 1.2;
const BASELINE_RATIO = 0.92;
const RULE_WIDTH = 0.5;

const textEncoder = new TextEncoder();

/** In points from the top left corner of the page. */
export interface TextBox {
  left: number;
  top: number;
  width: number;
}

interface Box extends TextBox {
  height: number;
}

const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };

export interface PageCanvas {
  /** Draws the output of `wrapText` and returns the `top` of the next line. */
  drawLines: (
    lines: readonly string[],
    style: TextStyle,
    box: TextBox,
    alignment?: keyof typeof ALIGNMENT_FACTORS,
  ) => number;
  /** A box with no width or no height is a line. */
  strokeBox: (box: Box) => void;
  /** `grayLevel` runs from 0 (black) to 1 (white). */
  fillBox: (box: Box, grayLevel: number) => void;
  /** Makes everything drawn the content of the page. */
  finishPage: () => void;
}

/** Rounding also avoids exponent notation, which PDF syntax lacks. */
function roundOperand(value: number): number {
  return Math.round(value * 1000) / 1000;
}

/**
 * Draws on a new, unrotated page. It writes the operators as text, because each `page.drawText` call adds a
 * content stream, and the library's operator objects are several times slower without a JIT.
 */
export function createPageCanvas(pdf: PDF, page: PDFPage): PageCanvas {
  const pageHeight = page.height;
  const resourceNames = new Map<PdfFont, string>();
  const operators = [`${RULE_WIDTH} w`];
  const formatRectangle = ({ left, top, width, height }: Box) =>
    `${[left, pageHeight - top - height, width, height].map(roundOperand).join(' ')} re`;

  return {
    drawLines(lines, { font, fontSize }, { left, top, width }, alignment = 'left') {
      const resourceName = resourceNames.get(font) ?? page.registerFont(font.embeddedFont);
      resourceNames.set(font, resourceName);
      const lineOperators = lines.map((line, index) => {
        if (line === '') return '';
        const freeWidth = alignment === 'left' ? 0 : width - font.measureText(line, fontSize);
        const x = left + freeWidth * ALIGNMENT_FACTORS[alignment];
        const y = pageHeight - top - fontSize * (BASELINE_RATIO + index * LINE_HEIGHT_RATIO);
        return `1 0 0 1 ${roundOperand(x)} ${roundOperand(y)} Tm <${font.encodeText(line)}> Tj\n`;
      });
      operators.push(`BT /${resourceName} ${roundOperand(fontSize)} Tf\n${lineOperators.join('')}ET`);
      return top + lines.length * fontSize * LINE_HEIGHT_RATIO;
    },
    strokeBox(box) {
      operators.push(`${formatRectangle(box)} S`);
    },
    fillBox(box, grayLevel) {
      operators.push(`${grayLevel} g ${formatRectangle(box)} f 0 g`);
    },
    finishPage() {
      page.dict.set('Contents', pdf.createStream({}, textEncoder.encode(`q\n${operators.join('\n')}\nQ`)));
    },
  };
}
