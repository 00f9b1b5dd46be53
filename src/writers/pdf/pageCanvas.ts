import '../../utils/polyfills';
import { ops, PdfString, type PDFPage } from '@libpdf/core';
import type { PdfFont } from './pdfFonts';
import type { TextStyle } from './textLayout';

export const LINE_HEIGHT_RATIO = 1.2;
const BASELINE_RATIO = 0.92;
const RULE_WIDTH = 0.5;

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
  /** Writes everything drawn since the last call to the page. */
  flushContent: () => void;
}

function encodeGlyphs({ embeddedFont }: PdfFont, text: string): PdfString {
  const glyphIds = embeddedFont.encodeTextToGids(text);
  const view = new DataView(new ArrayBuffer(glyphIds.length * 2));
  glyphIds.forEach((glyphId, index) => view.setUint16(index * 2, glyphId));
  return PdfString.fromBytes(new Uint8Array(view.buffer));
}

/** Batches drawing on a new, unrotated page, because each `page.drawText` call adds a content stream. */
export function createPageCanvas(page: PDFPage): PageCanvas {
  const pageHeight = page.height;
  const resourceNames = new Map<PdfFont, string>();
  const operators: Parameters<PDFPage['drawOperators']>[0] = [];
  const toRectangle = ({ left, top, width, height }: Box) =>
    ops.rectangle(left, pageHeight - top - height, width, height);

  return {
    drawLines(lines, { font, fontSize }, { left, top, width }, alignment = 'left') {
      const resourceName = resourceNames.get(font) ?? page.registerFont(font.embeddedFont);
      resourceNames.set(font, resourceName);
      operators.push(ops.beginText(), ops.setFont(resourceName, fontSize));
      lines.forEach((line, index) => {
        if (line === '') return;
        const freeWidth = alignment === 'left' ? 0 : width - font.measureText(line, fontSize);
        const x = left + freeWidth * ALIGNMENT_FACTORS[alignment];
        const y = pageHeight - top - fontSize * (BASELINE_RATIO + index * LINE_HEIGHT_RATIO);
        operators.push(ops.setTextMatrix(1, 0, 0, 1, x, y), ops.showText(encodeGlyphs(font, line)));
      });
      operators.push(ops.endText());
      return top + lines.length * fontSize * LINE_HEIGHT_RATIO;
    },
    strokeBox(box) {
      operators.push(toRectangle(box), ops.stroke());
    },
    fillBox(box, grayLevel) {
      operators.push(
        ops.setNonStrokingGray(grayLevel),
        toRectangle(box),
        ops.fill(),
        ops.setNonStrokingGray(0),
      );
    },
    flushContent() {
      page.drawOperators([
        ops.pushGraphicsState(),
        ops.setLineWidth(RULE_WIDTH),
        ...operators.splice(0),
        ops.popGraphicsState(),
      ]);
    },
  };
}
