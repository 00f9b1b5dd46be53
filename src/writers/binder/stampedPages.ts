import '../../utils/polyfills';
import { Matrix, PdfArray, type PDF, type PdfRef } from '@libpdf/core';
import { formatBatesRange } from '../../rules/exhibits/bates';
import type { CourtExhibit } from '../../types/courtCase';
import { createPageCanvas } from '../pdf/pageCanvas';
import type { PdfFonts } from '../pdf/pdfFonts';
import { getContentStream, formatOperands, transformRectangle, type Bounds } from './pdfObjects';
import { transformAnnotation } from './sources/annotations';
import type { SourcePage } from './sources/sourcePage';
import { drawStamps, getContentArea, type PageStamps } from './stamps';
import { wrapAndTruncateText } from './truncatedText';

export const LETTER_PORTRAIT = { width: 612, height: 792 };
const LETTER_LANDSCAPE = { width: 792, height: 612 };
const SLIP_SHEET = { margin: 96, top: 250, blockGap: 14, maxLineCount: 12 };

/** Spare saved states, for content that restores more states than it saves. */
const SAVED_STATE_COUNT = 4;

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
  const { x, y, width, height } = source.bounds;
  const uprightBounds = transformRectangle([x, y, x + width, y + height], source.orientation);
  const pageSize = uprightBounds.width > uprightBounds.height ? LETTER_LANDSCAPE : LETTER_PORTRAIT;
  const matrix = source.orientation.multiply(getFitMatrix(uprightBounds, getContentArea(stamps, pageSize)));

  const page = pdf.addPage(pageSize);
  page.dict.set('Resources', source.resources);
  if (source.transparencyGroup) page.dict.set('Group', source.transparencyGroup);

  // The stamps are drawn first, so that no graphics state left by the source can move or hide them.
  const canvas = createPageCanvas(page);
  drawStamps(canvas, fonts, stamps, pageSize);
  canvas.flushContent();

  const clipOperators = `${formatOperands([x, y, width, height])} re W n`;
  const placement = `\n${formatOperands(matrix.toArray())} cm ${clipOperators}\n${'q\n'.repeat(SAVED_STATE_COUNT)}`;
  const contents = [
    page.dict.get('Contents'),
    getContentStream(pdf, placement),
    ...source.contents,
    getContentStream(pdf, '\nQ'.repeat(SAVED_STATE_COUNT)),
  ];
  page.dict.set('Contents', new PdfArray(contents.filter((stream) => stream !== undefined)));

  for (const annotation of source.annotations) {
    transformAnnotation(annotation, matrix, (reference) => pdf.getObject(reference));
  }
  if (source.annotations.length > 0) {
    page.dict.set('Annots', new PdfArray(source.annotations.map((annotation) => pdf.register(annotation))));
  }
  return page.ref;
}

/** Adds the page that stands for an exhibit with nothing to print. */
export function addSlipSheet(
  { pdf, fonts }: OutputDocument,
  exhibit: CourtExhibit,
  stamps: PageStamps,
): PdfRef {
  const page = pdf.addPage(LETTER_PORTRAIT);
  const canvas = createPageCanvas(page);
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
  canvas.flushContent();
  return page.ref;
}
