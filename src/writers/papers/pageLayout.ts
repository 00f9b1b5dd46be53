import { LETTER_LANDSCAPE, LETTER_PORTRAIT } from '../../constants/pageSizes';
import type { Paper, PaperColumn } from '../../types/paper';

// All lengths are in points.
const TABLE_FONT_SIZE = 10;
/** The width of an average bold character at `TABLE_FONT_SIZE`, with some to spare. */
const HEADING_CHARACTER_WIDTH = 5.4;

export const PAGE_MARGIN = 72;
export const CELL_PADDING = 4;
export const BODY_FONT_SIZE = 12;
export const MARGIN_FONT_SIZE = 9;
export const OFFICE_FONT_FAMILY = 'Times New Roman';

export interface PageLayout {
  isLandscape: boolean;
  pageWidth: number;
  pageHeight: number;
  contentWidth: number;
  /** They add up to `contentWidth`. */
  columnWidths: number[];
  tableFontSize: number;
}

export function sumWidths(widths: readonly number[]): number {
  return widths.reduce((total, width) => total + width, 0);
}

/** A renamed column widens to fit the longest word of its heading. */
function getMinimumWidth({ heading, width }: PaperColumn): number {
  const wordLength = Math.max(...heading.split(' ').map((word) => word.length));
  return Math.max(width, Math.min(wordLength, 20) * HEADING_CHARACTER_WIDTH + 2 * CELL_PADDING);
}

/** Letter, in portrait if the columns fit. Columns too wide for landscape shrink together with their font. */
export function computePageLayout({ body }: Paper): PageLayout {
  const columns = body.kind === 'table' ? body.columns : [];
  const minimumWidths = columns.map(getMinimumWidth);
  const minimumTotal = sumWidths(minimumWidths);
  const isLandscape = minimumTotal > LETTER_PORTRAIT.width - 2 * PAGE_MARGIN;
  const { width: pageWidth, height: pageHeight } = isLandscape ? LETTER_LANDSCAPE : LETTER_PORTRAIT;
  const contentWidth = pageWidth - 2 * PAGE_MARGIN;

  const freeWidth = contentWidth - minimumTotal;
  const resizesAll = freeWidth < 0 || !columns.some(({ isFlexible }) => isFlexible);
  const weights = columns.map((column) => (resizesAll || column.isFlexible ? getMinimumWidth(column) : 0));
  const totalWeight = sumWidths(weights);
  return {
    isLandscape,
    pageWidth,
    pageHeight,
    contentWidth,
    columnWidths: minimumWidths.map(
      (width, index) => width + (freeWidth * (weights[index] ?? 0)) / totalWeight,
    ),
    // Word sizes fonts in half points.
    tableFontSize: Math.floor(2 * TABLE_FONT_SIZE * Math.min(1, contentWidth / minimumTotal)) / 2,
  };
}
