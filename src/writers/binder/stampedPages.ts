import '../../utils/polyfills';
import { Matrix, type PDF, type PdfRef } from '@libpdf/core';
import { LETTER_LANDSCAPE, LETTER_PORTRAIT } from '../../constants/pageSizes';
import { formatBatesRange } from '../../rules/exhibits/bates';
import type { CourtExhibit } from '../../types/courtCase';
import { createPageCanvas } from '../pdf/pageCanvas';
import type { PdfFonts } from '../pdf/pdfFonts';
import { wrapAndTruncateText } from '../pdf/textLayout';
import type { Bounds } from './pdfObjects';
import { addPageForSource, appendSourceContent, getUprightBounds } from './sources/placeSource';
import type { SourcePage } from './sources/sourcePage';
import { drawStamps, getContentArea, type PageStamps } from './stamps';

const SLIP_SHEET = { margin: 96, top: 250, blockGap: 14, maxLineCount: 12 };

export interface OutputDocument {
  pdf: PDF;
  fonts: PdfFonts;
}

/** Centers `content` in `area`, and shrinks it if it is larger. */
function getFitMatrix(content: Bounds, area: Bounds): Matrix {
  const scale = Math.min(1, area.width / content.width, area.height / content.height);
  const x = area.x + (area.width - content.width * scale) / 2 - content.x * scale;
  const y = area.y + (area.height - content.height * scale) / 2 - content.y * scale;
  return new Matrix(scale, 0, 0, scale, x, y);
}

/** Adds an upright Letter page with `source` scaled to fit between the stamps, so that they cover none of it. */
export function addStampedPage(
  { pdf, fonts }: OutputDocument,
  source: SourcePage,
  stamps: PageStamps,
): PdfRef {
  const uprightBounds = getUprightBounds(source);
  const pageSize = uprightBounds.width > uprightBounds.height ? LETTER_LANDSCAPE : LETTER_PORTRAIT;
  const matrix = source.orientation.multiply(getFitMatrix(uprightBounds, getContentArea(stamps, pageSize)));

  const page = addPageForSource(pdf, source, pageSize);

  // The stamps are drawn first, so that no graphics state left by the source can move or hide them.
  const canvas = createPageCanvas(pdf, page);
  drawStamps(canvas, fonts, stamps, pageSize);
  canvas.finishPage();

  appendSourceContent(pdf, page, source, matrix);
  return page.ref;
}

/** Adds the page that stands for an exhibit with nothing to print. */
export function addSlipSheet(
  { pdf, fonts }: OutputDocument,
  exhibit: CourtExhibit,
  stamps: PageStamps,
): PdfRef {
  const page = pdf.addPage(LETTER_PORTRAIT);
  const canvas = createPageCanvas(pdf, page);
  const explanation =
    exhibit.file?.kind === 'other'
      ? 'This exhibit is an electronic file and is not reproduced here.'
      : 'This exhibit is not reproduced here.';
  const blocks = [
    { text: exhibit.label, font: fonts.bold, fontSize: 32 },
    { text: exhibit.description, font: fonts.regular, fontSize: 16 },
    { text: formatBatesRange(exhibit), font: fonts.regular, fontSize: 12 },
    { text: explanation, font: fonts.bold, fontSize: 12 },
  ];

  const box = {
    left: SLIP_SHEET.margin,
    top: SLIP_SHEET.top,
    width: LETTER_PORTRAIT.width - 2 * SLIP_SHEET.margin,
  };
  for (const { text, ...style } of blocks.filter((block) => block.text !== '')) {
    const lines = wrapAndTruncateText(text, style, box.width, SLIP_SHEET.maxLineCount);
    box.top = canvas.drawLines(lines, style, box, 'center') + SLIP_SHEET.blockGap;
  }
  drawStamps(canvas, fonts, stamps, LETTER_PORTRAIT);
  canvas.finishPage();
  return page.ref;
}
