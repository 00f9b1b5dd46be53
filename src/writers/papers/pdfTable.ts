import type { PaperTable } from '../../types/paper';
import type { ReportProgress } from '../../types/progress';
import { LINE_HEIGHT_RATIO } from '../pdf/pageCanvas';
import type { PdfFont, PdfFonts } from '../pdf/pdfFonts';
import { wrapText, type TextStyle } from '../pdf/textLayout';
import { CELL_PADDING, PAGE_MARGIN, type PageLayout } from './pageLayout';
import type { PdfPageFlow } from './pdfPageFlow';

const HEADER_GRAY = 0.85;
const SECTION_GRAY = 0.95;
const ROW_PADDING = 2 * CELL_PADDING;
/** A row of up to this many lines moves to the next page whole. A taller row is split. */
const MAX_UNSPLIT_LINE_COUNT = 10;
const MIN_SPLIT_LINE_COUNT = 3;

interface WrappedRow {
  cells: { lines: string[]; width: number }[];
  lineCount: number;
  style: TextStyle;
  grayLevel?: number;
}

function drawRowLines(flow: PdfPageFlow, row: WrappedRow, startIndex = 0, endIndex = row.lineCount) {
  const { canvas, top } = flow;
  const height = (endIndex - startIndex) * row.style.fontSize * LINE_HEIGHT_RATIO + ROW_PADDING;
  let left = PAGE_MARGIN;
  for (const { lines, width } of row.cells) {
    if (row.grayLevel !== undefined) canvas.fillBox({ left, top, width, height }, row.grayLevel);
    canvas.strokeBox({ left, top, width, height });
    const textBox = { left: left + CELL_PADDING, top: top + CELL_PADDING, width: width - 2 * CELL_PADDING };
    canvas.drawLines(lines.slice(startIndex, endIndex), row.style, textBox);
    left += width;
  }
  flow.top += height;
}

/** Returns the height of the part of `row` that must be on the page where it starts. */
function getLeadingHeight({ lineCount, style }: WrappedRow): number {
  const leadingLineCount = lineCount > MAX_UNSPLIT_LINE_COUNT ? MIN_SPLIT_LINE_COUNT : lineCount;
  return leadingLineCount * style.fontSize * LINE_HEIGHT_RATIO + ROW_PADDING;
}

/** Draws the header row on every page, and keeps each section heading with its first row. */
export async function drawTable(
  flow: PdfPageFlow,
  { columns, sections }: PaperTable,
  { fonts, layout }: { fonts: PdfFonts; layout: PageLayout },
  reportProgress: ReportProgress,
): Promise<void> {
  function wrapRow(
    texts: readonly string[],
    widths: readonly number[],
    font: PdfFont,
    grayLevel?: number,
  ): WrappedRow {
    const style = { font, fontSize: layout.tableFontSize };
    const cells = widths.map((width, index) => ({
      width,
      lines: wrapText(texts[index] ?? '', style, width - 2 * CELL_PADDING),
    }));
    return { cells, lineCount: Math.max(...cells.map(({ lines }) => lines.length)), style, grayLevel };
  }

  const headerRow = wrapRow(
    columns.map(({ heading }) => heading),
    layout.columnWidths,
    fonts.bold,
    HEADER_GRAY,
  );

  function startTablePage() {
    flow.startPage();
    drawRowLines(flow, headerRow);
  }

  function drawSplittableRow(row: WrappedRow) {
    for (let startIndex = 0; startIndex < row.lineCount;) {
      if (startIndex > 0 || flow.countFittingLines(layout.tableFontSize, ROW_PADDING) < 1) startTablePage();
      const endIndex = Math.min(
        row.lineCount,
        startIndex + Math.max(1, flow.countFittingLines(layout.tableFontSize, ROW_PADDING)),
      );
      drawRowLines(flow, row, startIndex, endIndex);
      startIndex = endIndex;
    }
  }

  const totalCount = sections.reduce((count, { rows }) => count + rows.length, 0);
  let completedCount = 0;
  // These wait for the next body row, so that none of them ends a page.
  let leadingRows = [headerRow];
  for (const { heading, rows } of sections) {
    if (heading !== '') leadingRows.push(wrapRow([heading], [layout.contentWidth], fonts.bold, SECTION_GRAY));
    for (const texts of rows) {
      const rowGroup = [...leadingRows, wrapRow(texts, layout.columnWidths, fonts.regular)];
      if (rowGroup.reduce((height, row) => height + getLeadingHeight(row), 0) > flow.getRemainingHeight()) {
        if (leadingRows.includes(headerRow)) flow.startPage();
        else startTablePage();
      }
      rowGroup.forEach(drawSplittableRow);
      leadingRows = [];
      completedCount += 1;
      await reportProgress(completedCount, totalCount);
    }
  }
  leadingRows.forEach(drawSplittableRow);
}
