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
import { CELL_PADDING, type PageLayout } from './pageLayout';

const HEADER_FILL = 'D9D9D9';
const ROLE_INDENT = 72;
const CAPTION_GAP = 14;
const CAPTION_RULE = { style: BorderStyle.SINGLE, size: 4 };

// XML 1.0 forbids these, and Word refuses a document that holds one.
const INVALID_XML_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\ufffe\uffff]/g;

export function toTwips(points: number): number {
  return Math.round(points * 20);
}

export function splitLines(text: string): string[] {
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

/** Returns the table with only its header row. `insertTableRows` adds the others. */
export function createBodyTable({ columns }: PaperTable, layout: PageLayout): Table {
  const headerCells = columns.map(
    ({ heading }) =>
      new TableCell({
        shading: { fill: HEADER_FILL },
        children: [createParagraph(heading, { style: 'TableHeading' })],
      }),
  );
  const headerRow = new TableRow({ tableHeader: true, cantSplit: true, children: headerCells });
  return createFixedTable([headerRow], layout.columnWidths, layout, true);
}
