import type { CellObject, Row } from 'write-excel-file/universal-single-thread';
import { formatCaption } from '../../rules/papers/caption';
import type { Paper } from '../../types/paper';
import { BODY_FONT_SIZE, sumWidths, type PageLayout } from './pageLayout';

type CellStyle = Omit<CellObject, 'value' | 'type' | 'format'>;

const ROW_KINDS = ['header', 'section', 'body'] as const;
type RowKind = (typeof ROW_KINDS)[number];

export interface SheetRow {
  kind: RowKind;
  texts: string[];
  height: number;
}

/** Excel's column unit is the width of a digit, which in Times New Roman is half the font size. */
const DIGIT_WIDTH_RATIO = 0.5;
/** Capitals and East Asian characters, which are counted as two digits wide. */
const WIDE_CHARACTERS = /[A-Z\u2e80-\uffff]/g;
const LINE_HEIGHT_RATIO = 1.28;
const ROW_PADDING = 6;
/** Excel cannot split a row across pages. Two rows of this many lines fill a landscape page. */
const MAX_ROW_LINE_COUNT = 16;
/** Some versions of Excel display a longer cell in the Text format as "####". */
const MAX_TEXT_FORMAT_LENGTH = 255;

const BODY_STYLE: CellStyle = { borderStyle: 'thin', alignVertical: 'top' };
const HEADER_STYLE: CellStyle = { ...BODY_STYLE, fontWeight: 'bold', backgroundColor: '#D9D9D9' };
const ROW_STYLES: Record<RowKind, CellStyle> = {
  header: HEADER_STYLE,
  section: { ...HEADER_STYLE, alignVertical: 'center', backgroundColor: '#F2F2F2' },
  body: BODY_STYLE,
};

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
  return {
    ...style,
    value,
    type: String,
    format: value.length <= MAX_TEXT_FORMAT_LENGTH ? '@' : undefined,
    wrap: true,
  };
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

/** One cell in each style of the table, so that the library defines those styles in the template. */
export function createStyleSampleRow(): Row {
  const sampleTexts = ['', ' '.repeat(MAX_TEXT_FORMAT_LENGTH + 1)];
  return ROW_KINDS.flatMap((kind) => sampleTexts.map((text) => createCell(text, ROW_STYLES[kind])));
}

/** Returns the index in the sample row of the cell whose style `text` takes. */
export function getStyleSampleIndex(kind: RowKind, text: string): number {
  return 2 * ROW_KINDS.indexOf(kind) + Number(text.length > MAX_TEXT_FORMAT_LENGTH);
}

export function createSectionRow(heading: string, { columnWidths, tableFontSize }: PageLayout): SheetRow {
  const lineCount = estimateLines(heading, sumWidths(columnWidths), tableFontSize).length;
  const texts = columnWidths.map((_, index) => (index === 0 ? heading : ''));
  return { kind: 'section', texts, height: getRowHeight(lineCount, tableFontSize) };
}

/** Returns one row, or several when a cell is too long for one. */
export function createTableRows(
  kind: RowKind,
  texts: readonly string[],
  { columnWidths, tableFontSize }: PageLayout,
): SheetRow[] {
  const linesByCell = columnWidths.map((width, index) =>
    estimateLines(texts[index] ?? '', width, tableFontSize),
  );
  const lineCount = Math.max(...linesByCell.map((lines) => lines.length));
  const rows: SheetRow[] = [];
  for (let startIndex = 0; startIndex < lineCount; startIndex += MAX_ROW_LINE_COUNT) {
    const endIndex = Math.min(lineCount, startIndex + MAX_ROW_LINE_COUNT);
    rows.push({
      kind,
      texts: linesByCell.map((lines) => lines.slice(startIndex, endIndex).join('').trimEnd()),
      height: getRowHeight(endIndex - startIndex, tableFontSize),
    });
  }
  return rows;
}
