import type { Confidentiality } from '../../types/fields';
import type { Size } from '../../types/geometry';
import type { PageCanvas, TextBox } from '../pdf/pageCanvas';
import type { PdfFont, PdfFonts } from '../pdf/pdfFonts';
import type { Bounds } from './pdfObjects';

/** Printers leave about a quarter of an inch blank at each edge. */
const EDGE_MARGIN = 18;
const SIDE_MARGIN = 36;
const BAND_HEIGHT = 12;
const CONTENT_GAP = 4;
const STICKER = { width: 108, height: 46, padding: 5, grayLevel: 0.94 };
const PAGE_NUMBER_WIDTH = 80;

const LEGENDS: Record<Confidentiality, string | null> = {
  none: null,
  confidential: 'CONFIDENTIAL',
  attorneysEyesOnly: 'CONFIDENTIAL – ATTORNEYS’ EYES ONLY',
};

export interface PageStamps {
  exhibitLabel: string;
  docketNumber: string;
  confidentiality: Confidentiality;
  /** The index of the page in its exhibit. The first page gets the sticker. */
  pageIndex: number;
  pageCount: number;
  /** The page number that the index refers to. Null in a separately stamped file. */
  volumePageNumber: number | null;
  batesNumber: string | null;
}

interface StampText {
  text: string;
  font: PdfFont;
  maxFontSize: number;
  alignment: 'left' | 'center' | 'right';
}

/** Shrinks the text to fit, because a stamp must be whole and cannot wrap. */
function drawStampText(canvas: PageCanvas, { text, font, maxFontSize, alignment }: StampText, box: TextBox) {
  const line = font.toPrintableText(text);
  const fontSize = Math.min(maxFontSize, box.width / font.measureText(line, 1));
  canvas.drawLines([line], { font, fontSize }, box, alignment);
}

function drawSticker(canvas: PageCanvas, fonts: PdfFonts, stamps: PageStamps, left: number) {
  const box = { left, top: EDGE_MARGIN, width: STICKER.width, height: STICKER.height };
  canvas.fillBox(box, STICKER.grayLevel);
  canvas.strokeBox(box);

  const top = EDGE_MARGIN + (stamps.docketNumber === '' ? 7 : 3);
  const lines = [
    { text: 'EXHIBIT', font: fonts.bold, maxFontSize: 8, offset: 0 },
    { text: stamps.exhibitLabel, font: fonts.bold, maxFontSize: 18, offset: 9 },
    { text: stamps.docketNumber, font: fonts.regular, maxFontSize: 8, offset: 30 },
  ];
  for (const { offset, ...line } of lines) {
    const lineBox = {
      left: left + STICKER.padding,
      top: top + offset,
      width: STICKER.width - 2 * STICKER.padding,
    };
    drawStampText(canvas, { ...line, alignment: 'center' }, lineBox);
  }
}

function drawFooter(canvas: PageCanvas, fonts: PdfFonts, stamps: PageStamps, page: Size) {
  const top = page.height - EDGE_MARGIN - BAND_HEIGHT;
  const width = (page.width - PAGE_NUMBER_WIDTH) / 2 - SIDE_MARGIN;
  const pageLabel = `${stamps.exhibitLabel} · Page ${stamps.pageIndex + 1} of ${stamps.pageCount}`;
  drawStampText(
    canvas,
    { text: pageLabel, font: fonts.regular, maxFontSize: 10, alignment: 'left' },
    { left: SIDE_MARGIN, top, width },
  );
  if (stamps.volumePageNumber !== null) {
    drawStampText(
      canvas,
      { text: String(stamps.volumePageNumber), font: fonts.regular, maxFontSize: 10, alignment: 'center' },
      { left: SIDE_MARGIN + width, top, width: PAGE_NUMBER_WIDTH },
    );
  }
  if (stamps.batesNumber !== null) {
    drawStampText(
      canvas,
      { text: stamps.batesNumber, font: fonts.bold, maxFontSize: 10, alignment: 'right' },
      { left: page.width - SIDE_MARGIN - width, top, width },
    );
  }
}

export function drawStamps(canvas: PageCanvas, fonts: PdfFonts, stamps: PageStamps, page: Size): void {
  const stickerInset = SIDE_MARGIN + STICKER.width;
  const legend = LEGENDS[stamps.confidentiality];
  if (legend) {
    drawStampText(
      canvas,
      { text: legend, font: fonts.bold, maxFontSize: 10, alignment: 'center' },
      { left: stickerInset, top: EDGE_MARGIN, width: page.width - 2 * stickerInset },
    );
  }
  if (stamps.pageIndex === 0) drawSticker(canvas, fonts, stamps, page.width - stickerInset);
  drawFooter(canvas, fonts, stamps, page);
}

function getHeaderHeight({ pageIndex, confidentiality }: PageStamps): number {
  if (pageIndex === 0) return STICKER.height + CONTENT_GAP;
  return LEGENDS[confidentiality] ? BAND_HEIGHT + CONTENT_GAP : 0;
}

/** Returns the printable part of the page that no stamp touches. */
export function getContentArea(stamps: PageStamps, page: Size): Bounds {
  const y = EDGE_MARGIN + BAND_HEIGHT + CONTENT_GAP;
  return {
    x: EDGE_MARGIN,
    y,
    width: page.width - 2 * EDGE_MARGIN,
    height: page.height - y - EDGE_MARGIN - getHeaderHeight(stamps),
  };
}
