// The docx library formats and compresses a document in one synchronous call, which for a long table freezes
// the progress bar and Cancel for many seconds. It therefore writes everything except the rows written here.
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { unzipSync, Zip, ZipDeflate } from 'fflate';
import type { PaperTable } from '../../types/paper';
import type { ReportProgress } from '../../types/progress';
import { concatenateBytes } from '../../utils/bytes';
import { escapeMarkup } from '../../utils/escapeMarkup';
import { splitLines } from './docxParts';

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

async function writeDocumentPart(
  entry: ZipDeflate,
  documentXml: string,
  { columns, sections }: PaperTable,
  reportProgress: ReportProgress,
) {
  const writeText = (xml: string, isFinal = false) => entry.push(utf8fromStringLoose(xml), isFinal);
  const tableEndIndex = documentXml.lastIndexOf('</w:tbl>');
  writeText(documentXml.slice(0, tableEndIndex));
  for (const [sectionIndex, { heading, rows }] of sections.entries()) {
    if (heading !== '') writeText(formatSectionRow(heading, columns.length));
    for (const [rowIndex, texts] of rows.entries()) {
      writeText(formatBodyRow(texts));
      await reportProgress(sectionIndex + rowIndex / rows.length, sections.length);
    }
  }
  writeText(documentXml.slice(tableEndIndex), true);
}

/** Returns a copy of a .docx file with the rows of `table` appended to its last table. */
export async function appendTableRows(
  docxBytes: Uint8Array,
  table: PaperTable,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [path, bytes] of Object.entries(unzipSync(docxBytes))) {
    const entry = new ZipDeflate(path);
    zip.add(entry);
    if (path === DOCUMENT_PATH)
      await writeDocumentPart(entry, utf8toStringLoose(bytes), table, reportProgress);
    else entry.push(bytes, true);
  }
  zip.end();
  return concatenateBytes(chunks);
}
