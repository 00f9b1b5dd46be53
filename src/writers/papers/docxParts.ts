import {
  BorderStyle,
  Paragraph,
  Table,
  TableBorders,
  TableCell,
  TableLayoutType,
  TableRow,
  TextRun,
  WidthType,
  type IParagraphOptions,
} from 'docx';
import { formatCaption } from '../../rules/papers/caption';
import type { Paper, PaperTable } from '../../types/paper';
import type { ReportProgress } from '../../types/progress';
import { CELL_PADDING, type PageLayout } from './pageLayout';

const HEADER_FILL = 'D9D9D9';
const SECTION_FILL = 'F2F2F2';
const ROLE_INDENT = 72;
const CAPTION_GAP = 14;
const CAPTION_RULE = { style: BorderStyle.SINGLE, size: 4 };
/** Word clips an unsplittable row that is taller than a page, so only short rows are kept whole. */
const MAX_UNSPLIT_LENGTH = 200;
const MAX_UNSPLIT_LINE_COUNT = 6;

// XML 1.0 forbids these, and Word refuses a document that holds one.
const INVALID_XML_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\ufffe\uffff]/g;

export function toTwips(points: number): number {
  return Math.round(points * 20);
}

function splitLines(text: string): string[] {
  return text.replace(INVALID_XML_CHARACTERS, '').split(/\r\n|[\r\n\v\f]/);
}

export function createParagraph(text: string, options: IParagraphOptions = {}): Paragraph {
  const children = splitLines(text).map(
    (line, index) => new TextRun({ text: line, break: index > 0 ? 1 : 0 }),
  );
  return new Paragraph({ ...options, children });
}

function createFixedTable(
  rows: TableRow[],
  columnWidths: readonly number[],
  layout: PageLayout,
  hasBorders: boolean,
): Table {
  const padding = toTwips(CELL_PADDING);
  return new Table({
    rows,
    layout: TableLayoutType.FIXED,
    width: { size: toTwips(layout.contentWidth), type: WidthType.DXA },
    columnWidths: columnWidths.map(toTwips),
    margins: { top: padding, bottom: padding, left: padding, right: padding },
    borders: hasBorders ? undefined : TableBorders.NONE,
  });
}

export function createCaption({ caption }: Paper, layout: PageLayout): (Paragraph | Table)[] {
  const { courtLines, partyLines, docketLines } = formatCaption(caption);
  const spacing = { after: toTwips(CELL_PADDING) };
  const partyCell = new TableCell({
    borders: { right: CAPTION_RULE, bottom: CAPTION_RULE },
    children: partyLines.map(({ text, isIndented }) =>
      createParagraph(text, { spacing, indent: { left: isIndented ? toTwips(ROLE_INDENT) : 0 } }),
    ),
  });
  const docketCell = new TableCell({
    children: docketLines.map((text) =>
      createParagraph(text, { spacing, indent: { left: toTwips(CAPTION_GAP) } }),
    ),
  });
  const halfWidth = layout.contentWidth / 2;
  return [
    createParagraph(courtLines.join('\n'), { style: 'Court' }),
    createFixedTable(
      [new TableRow({ children: [partyCell, docketCell] })],
      [halfWidth, halfWidth],
      layout,
      false,
    ),
  ];
}

function createHeadingCell(text: string, fill: string, columnSpan?: number): TableCell {
  return new TableCell({
    columnSpan,
    shading: { fill },
    children: [createParagraph(text, { style: 'TableHeading' })],
  });
}

function createBodyRow(texts: readonly string[]): TableRow {
  return new TableRow({
    cantSplit: texts.every(
      (text) => text.length <= MAX_UNSPLIT_LENGTH && splitLines(text).length <= MAX_UNSPLIT_LINE_COUNT,
    ),
    children: texts.map(
      (text) => new TableCell({ children: [createParagraph(text, { style: 'TableText' })] }),
    ),
  });
}

export async function createBodyTable(
  { columns, sections }: PaperTable,
  layout: PageLayout,
  reportProgress: ReportProgress,
): Promise<Table> {
  const headerCells = columns.map(({ heading }) => createHeadingCell(heading, HEADER_FILL));
  const tableRows = [new TableRow({ tableHeader: true, cantSplit: true, children: headerCells })];
  const totalCount = sections.reduce((count, { rows }) => count + rows.length + 1, 1);
  for (const { heading, rows } of sections) {
    if (heading !== '')
      tableRows.push(
        new TableRow({
          cantSplit: true,
          children: [createHeadingCell(heading, SECTION_FILL, columns.length)],
        }),
      );
    for (const texts of rows) {
      tableRows.push(createBodyRow(texts));
      await reportProgress(tableRows.length, totalCount);
    }
  }
  return createFixedTable(tableRows, layout.columnWidths, layout, true);
}
