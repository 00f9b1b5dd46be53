import { escapeMarkup } from '../../utils/escapeMarkup';
import { splitLines } from './docxParts';
import type { ReadPart, RowWriter } from './officeFile';

const DOCUMENT_PATH = 'word/document.xml';
const SECTION_FILL = 'F2F2F2';
/** Word clips an unsplittable row that is taller than a page, so only short rows are kept whole. */
const MAX_UNSPLIT_LENGTH = 200;
const MAX_UNSPLIT_LINE_COUNT = 6;
const UNSPLIT_ROW_PROPERTIES = '<w:trPr><w:cantSplit/></w:trPr>';

function formatCell(text: string, styleId: string, cellProperties = ''): string {
  const lines = splitLines(escapeMarkup(text)).map((line) => `<w:t xml:space="preserve">${line}</w:t>`);
  const paragraph = `<w:p><w:pPr><w:pStyle w:val="${styleId}"/></w:pPr><w:r>${lines.join('<w:br/>')}</w:r></w:p>`;
  return `<w:tc>${cellProperties}${paragraph}</w:tc>`;
}

function formatSectionRow(heading: string, columnCount: number): string {
  const cellProperties = `<w:tcPr><w:gridSpan w:val="${columnCount}"/><w:shd w:val="clear" w:fill="${SECTION_FILL}"/></w:tcPr>`;
  return `<w:tr>${UNSPLIT_ROW_PROPERTIES}${formatCell(heading, 'TableHeading', cellProperties)}</w:tr>`;
}

function formatBodyRow(texts: readonly string[]): string {
  const isShort = texts.every(
    (text) => text.length <= MAX_UNSPLIT_LENGTH && splitLines(text).length <= MAX_UNSPLIT_LINE_COUNT,
  );
  const cells = texts.map((text) => formatCell(text, 'TableText'));
  return `<w:tr>${isShort ? UNSPLIT_ROW_PROPERTIES : ''}${cells.join('')}</w:tr>`;
}

/** Appends the rows to the last table of the template. */
export function createDocxRowWriter(readPart: ReadPart, columnCount: number): RowWriter {
  const documentXml = readPart(DOCUMENT_PATH);
  const tableEnd = documentXml.lastIndexOf('</w:tbl>');
  const rows: string[] = [];
  return {
    addHeading: (heading) => rows.push(formatSectionRow(heading, columnCount)),
    addRow: (texts) => rows.push(formatBodyRow(texts)),
    getChangedParts: () => ({
      [DOCUMENT_PATH]: [documentXml.slice(0, tableEnd), ...rows, documentXml.slice(tableEnd)],
    }),
  };
}
