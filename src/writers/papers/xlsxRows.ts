import type { CellObject, Row } from 'write-excel-file/universal-single-thread';
import { formatCaption } from '../../rules/papers/caption';
import type { Paper, PaperTable } from '../../types/paper';
import type { ReportProgress } from '../../types/progress';
import { BODY_FONT_SIZE, sumWidths, type PageLayout } from './pageLayout';

type CellStyle = Omit<CellObject, 'value' | 'type' | 'format'>;

/** Excel's column unit is the width of a digit, which in Times New Roman is half the font size. */
const DIGIT_WIDTH_RATIO = 0.5;
/** Capitals and East Asian characters, which are counted as two digits wide. */
const WIDE_CHARACTERS = /[A-Z\u2e80-\uffff]/g;
const LINE_HEIGHT_RATIO = 1.28;
const ROW_PADDING = 6;
/** Excel cannot split a row across pages. Two rows of this many lines fill a landscape page. */
const MAX_ROW_LINE_COUNT = 16;

const BODY_STYLE: CellStyle = { borderStyle: 'thin', alignVertical: 'top' };
const HEADER_STYLE: CellStyle = { ...BODY_STYLE, fontWeight: 'bold', backgroundColor: '#D9D9D9' };
const SECTION_STYLE: CellStyle = { ...HEADER_STYLE, alignVertical: 'center', backgroundColor: '#F2F2F2' };

export function getCharacterCapacity(width: number, fontSize: number): number {
  return Math.round(width / (fontSize * DIGIT_WIDTH_RATIO));
}

/** Estimates where a spreadsheet wraps `text`. The pieces keep their spaces and line breaks. */
function estimateLines(text: string, width: number, fontSize: number): string[] {
  const wideFraction = (text.match(WIDE_CHARACTERS)?.length ?? 0) / (text.length || 1);
  const capacity = Math.max(1, Math.floor(getCharacterCapacity(width, fontSize) / (1 + wideFraction)));
  if (text.length <= capacity && !text.includes('\n')) return [text];
  return (
    text.match(new RegExp(`[^\\n]{0,${capacity}}(?:\\s|$)|[^\\n]{${capacity}}`, 'gu'))?.filter(Boolean) ?? []
  );
}

/** A string cell is never a formula. The Text format keeps it so, and keeps leading zeros, when it is edited. */
function createCell(value: string, style: CellStyle): CellObject {
  // Some versions of Excel display a Text-format cell of over 255 characters as "####".
  return { ...style, value, type: String, format: value.length <= 255 ? '@' : undefined, wrap: true };
}

/** Every row needs a height, because some viewers do not fit a row to wrapped text, and none to a merged cell. */
function getRowHeight(lineCount: number, fontSize: number): number {
  return lineCount * fontSize * LINE_HEIGHT_RATIO + ROW_PADDING;
}

function createMergedCells(text: string, widths: readonly number[], fontSize: number, style: CellStyle): Row {
  const height = getRowHeight(estimateLines(text, sumWidths(widths), fontSize).length, fontSize);
  return [
    createCell(text, { ...style, fontSize, height, columnSpan: widths.length }),
    ...widths.slice(1).map(() => null),
  ];
}

/** Returns the number of columns that the left half of the caption spans. */
function countPartyColumns({ columnWidths, contentWidth }: PageLayout): number {
  const distancesToCenter = columnWidths.map((_, index) =>
    Math.abs(sumWidths(columnWidths.slice(0, index + 1)) - contentWidth / 2),
  );
  return distancesToCenter.indexOf(Math.min(...distancesToCenter)) + 1;
}

export function createCaptionRows({ caption, title, notes }: Paper, layout: PageLayout): Row[] {
  const { courtLines, partyLines, docketLines } = formatCaption(caption);
  const { columnWidths, tableFontSize } = layout;
  const centeredStyle: CellStyle = { align: 'center', alignVertical: 'center' };
  const createHeadingRow = (text: string) =>
    createMergedCells(text, columnWidths, BODY_FONT_SIZE, { ...centeredStyle, fontWeight: 'bold' });
  const createBlock = (text: string, widths: readonly number[]) =>
    createMergedCells(text, widths, BODY_FONT_SIZE, { alignVertical: 'top' });

  const partyText = partyLines
    .map(({ text, isIndented }) => (isIndented ? ' '.repeat(20) : '') + text)
    .join('\n');
  const docketText = docketLines.join('\n');
  const partyColumnCount = countPartyColumns(layout);
  const blockRows =
    partyColumnCount < columnWidths.length
      ? [
          [
            ...createBlock(partyText, columnWidths.slice(0, partyColumnCount)),
            ...createBlock(docketText, columnWidths.slice(partyColumnCount)),
          ],
        ]
      : [createBlock(partyText, columnWidths), createBlock(docketText, columnWidths)];

  return [
    ...(courtLines.length > 0 ? [createHeadingRow(courtLines.join('\n'))] : []),
    ...blockRows,
    createHeadingRow(title.toUpperCase()),
    ...notes.map((note) => createMergedCells(note, columnWidths, tableFontSize, centeredStyle)),
  ];
}

/** Returns one row, or several when a cell is too long for one. */
function createTableRows(
  texts: readonly string[],
  { columnWidths, tableFontSize }: PageLayout,
  style: CellStyle,
): Row[] {
  const linesByCell = columnWidths.map((width, index) =>
    estimateLines(texts[index] ?? '', width, tableFontSize),
  );
  const lineCount = Math.max(...linesByCell.map((lines) => lines.length));
  const rows: Row[] = [];
  for (let startIndex = 0; startIndex < lineCount; startIndex += MAX_ROW_LINE_COUNT) {
    const endIndex = Math.min(lineCount, startIndex + MAX_ROW_LINE_COUNT);
    const rowStyle = { ...style, height: getRowHeight(endIndex - startIndex, tableFontSize) };
    rows.push(
      linesByCell.map((lines) => createCell(lines.slice(startIndex, endIndex).join('').trimEnd(), rowStyle)),
    );
  }
  return rows;
}

/** The first row is the header row. */
export async function createBodyRows(
  { columns, sections }: PaperTable,
  layout: PageLayout,
  reportProgress: ReportProgress,
): Promise<Row[]> {
  const sheetRows = createTableRows(
    columns.map(({ heading }) => heading),
    layout,
    HEADER_STYLE,
  );
  for (const [sectionIndex, { heading, rows }] of sections.entries()) {
    if (heading !== '')
      sheetRows.push(createMergedCells(heading, layout.columnWidths, layout.tableFontSize, SECTION_STYLE));
    for (const [rowIndex, texts] of rows.entries()) {
      sheetRows.push(...createTableRows(texts, layout, BODY_STYLE));
      await reportProgress(sectionIndex + rowIndex / rows.length, sections.length);
    }
  }
  return sheetRows;
}
