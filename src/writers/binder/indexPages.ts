import '../../utils/polyfills';
import { PdfArray, type PdfRef } from '@libpdf/core';
import { RECORD_ENTRY_LABELS } from '../../constants/labels';
import { LETTER_PORTRAIT } from '../../constants/pageSizes';
import { formatBatesRange } from '../../rules/exhibits/bates';
import type { CourtExhibit } from '../../types/courtCase';
import { formatCalendarDate } from '../../utils/calendarDates';
import { createPageCanvas, LINE_HEIGHT_RATIO, type PageCanvas } from '../pdf/pageCanvas';
import { wrapAndTruncateText, type TextStyle } from '../pdf/textLayout';
import { createPageLink } from './navigation';
import type { OutputDocument } from './stampedPages';

const MARGIN = 54;
const TABLE_TOP = 84;
const TABLE_WIDTH = LETTER_PORTRAIT.width - 2 * MARGIN;
const INDEX_FONT_SIZE = 10;
const CELL_PADDING = 5;
const MAX_CELL_LINE_COUNT = 40;
const HEADER_GRAY_LEVEL = 0.92;

export interface IndexEntry {
  exhibit: CourtExhibit;
  page: PdfRef;
  pageNumber: number;
}

interface Column {
  heading: string;
  /** 0 for the column that takes the remaining width. */
  width: number;
  alignment?: 'right';
  getText: (entry: IndexEntry) => string;
}

interface TableRow {
  cells: { column: Column; lines: string[] }[];
  style: TextStyle;
  height: number;
}

function describeExhibit({ description, ruling }: CourtExhibit): string {
  const isInactive = ruling?.kind === 'excluded' || ruling?.kind === 'withdrawn';
  return isInactive ? `${description} [${RECORD_ENTRY_LABELS[ruling.kind]}]` : description;
}

const COLUMNS: Column[] = [
  { heading: 'Exhibit', width: 68, getText: ({ exhibit }) => exhibit.label },
  { heading: 'Description', width: 0, getText: ({ exhibit }) => describeExhibit(exhibit) },
  {
    heading: 'Date',
    width: 72,
    getText: ({ exhibit }) => (exhibit.date ? formatCalendarDate(exhibit.date) : ''),
  },
  { heading: 'Bates Range', width: 122, getText: ({ exhibit }) => formatBatesRange(exhibit) },
  { heading: 'Page', width: 38, alignment: 'right', getText: ({ pageNumber }) => String(pageNumber) },
];

/** Leaves out the columns that are empty for every entry. */
function selectColumns(entries: readonly IndexEntry[]): Column[] {
  const columns = COLUMNS.filter(
    ({ width, getText }) => width === 0 || entries.some((entry) => getText(entry) !== ''),
  );
  const remainingWidth = columns.reduce((remainder, { width }) => remainder - width, TABLE_WIDTH);
  return columns.map((column) => ({ ...column, width: column.width || remainingWidth }));
}

function createRow(
  columns: readonly Column[],
  style: TextStyle,
  getText: (column: Column) => string,
): TableRow {
  const cells = columns.map((column) => ({
    column,
    lines: wrapAndTruncateText(getText(column), style, column.width - 2 * CELL_PADDING, MAX_CELL_LINE_COUNT),
  }));
  const lineCount = Math.max(...cells.map(({ lines }) => lines.length));
  return { cells, style, height: lineCount * INDEX_FONT_SIZE * LINE_HEIGHT_RATIO + 2 * CELL_PADDING };
}

function drawRow(canvas: PageCanvas, { cells, style, height }: TableRow, top: number): void {
  let left = MARGIN;
  for (const { column, lines } of cells) {
    const box = {
      left: left + CELL_PADDING,
      top: top + CELL_PADDING,
      width: column.width - 2 * CELL_PADDING,
    };
    canvas.drawLines(lines, style, box, column.alignment);
    left += column.width;
  }
  canvas.strokeBox({ left: MARGIN, top: top + height, width: TABLE_WIDTH, height: 0 });
}

function startIndexPage({ pdf, fonts }: OutputDocument, header: TableRow, pageIndex: number) {
  const page = pdf.addPage({ ...LETTER_PORTRAIT, insertAt: pageIndex });
  const canvas = createPageCanvas(pdf, page);
  const links = new PdfArray();
  page.dict.set('Annots', links);

  const title = pageIndex === 0 ? 'INDEX OF EXHIBITS' : 'INDEX OF EXHIBITS (CONTINUED)';
  canvas.drawLines(
    [title],
    { font: fonts.bold, fontSize: 12 },
    { left: MARGIN, top: MARGIN, width: TABLE_WIDTH },
    'center',
  );
  canvas.fillBox(
    { left: MARGIN, top: TABLE_TOP, width: TABLE_WIDTH, height: header.height },
    HEADER_GRAY_LEVEL,
  );
  drawRow(canvas, header, TABLE_TOP);
  return { reference: page.ref, pageIndex, canvas, links, top: TABLE_TOP + header.height };
}

/** Inserts the index before all other pages, with each row linked to its exhibit. Resolves to its first page. */
export async function insertIndex(
  document: OutputDocument,
  entries: readonly IndexEntry[],
  beforePage: () => Promise<void>,
): Promise<PdfRef> {
  const { pdf, fonts } = document;
  const columns = selectColumns(entries);
  const header = createRow(
    columns,
    { font: fonts.bold, fontSize: INDEX_FONT_SIZE },
    ({ heading }) => heading,
  );
  const firstPage = startIndexPage(document, header, 0);
  let page = firstPage;

  for (const entry of entries) {
    const row = createRow(columns, { font: fonts.regular, fontSize: INDEX_FONT_SIZE }, ({ getText }) =>
      getText(entry),
    );
    if (page.top + row.height > LETTER_PORTRAIT.height - MARGIN) {
      page.canvas.finishPage();
      await beforePage();
      page = startIndexPage(document, header, page.pageIndex + 1);
    }
    drawRow(page.canvas, row, page.top);
    page.top += row.height;
    const bounds = {
      x: MARGIN,
      y: LETTER_PORTRAIT.height - page.top,
      width: TABLE_WIDTH,
      height: row.height,
    };
    page.links.push(createPageLink(pdf, bounds, entry.page));
  }
  page.canvas.finishPage();
  return firstPage.reference;
}
