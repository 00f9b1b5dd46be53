import '../../utils/polyfills';
import { ensureString } from 'ensure-string';
import type { ReportProgress } from '../../types/progress';
import { UserError } from '../../utils/errors';
import { getStageProgress, scaleProgress, waitCancellably } from '../../utils/progress';
import { readZipEntries } from '../zip';
import { assertColumnLimit, type SourceRow, type SourceTable } from './sourceTable';
import { createParagraphNumberer } from './wordNumbering';
import {
  findChild,
  findElements,
  getAttribute,
  getProperty,
  getTagName,
  listChildren,
  parseDocumentXml,
  parseXml,
  type XmlNode,
} from './wordXml';

type ReadParagraph = (paragraph: XmlNode) => string;

const PART_NAMES = ['word/document.xml', 'word/numbering.xml', 'word/styles.xml'] as const;
const MAX_PART_BYTES = 80 * 1024 * 1024;
/** The part of the progress bar that parsing the XML takes. */
const PARSE_FRACTION = 0.8;

/** Elements that stand for a character, and those whose content is not in the visible text. */
const FIXED_TEXT_BY_TAG = new Map([
  ['w:tab', ' '],
  ['w:br', '\n'],
  ['w:cr', '\n'],
  ['w:noBreakHyphen', '-'],
  ...['w:pPr', 'w:rPr', 'w:del', 'w:moveFrom', 'mc:Fallback'].map((tagName) => [tagName, ''] as const),
]);

function throwDamagedError(cause: unknown): never {
  throw new UserError('This file is damaged, or only part of it was copied. Get a new copy.', { cause });
}

async function unzipParts(bytes: Uint8Array): Promise<Record<string, Uint8Array | undefined>> {
  const entries = await readZipEntries({
    name: '',
    byteSize: bytes.length,
    readBytes: async (start, end) => bytes.subarray(start, end),
  }).catch(throwDamagedError);
  if (entries.some(({ byteSize }) => byteSize > MAX_PART_BYTES))
    throw new UserError('This file is too large to read. Save the list as CSV.');

  const parts: Record<string, Uint8Array | undefined> = {};
  for (const name of PART_NAMES) {
    parts[name] = await entries
      .find(({ path }) => path === name)
      ?.readBytes()
      .catch(throwDamagedError);
  }
  return parts;
}

function isBoxChecked(checkBox: XmlNode): boolean {
  const state = findChild(checkBox, 'w:checked') ?? findChild(checkBox, 'w:default');
  return state !== undefined && !['0', 'false'].includes(getAttribute(state, 'w:val') ?? '1');
}

function readText(node: XmlNode): string {
  const tagName = getTagName(node);
  if (tagName === 'w:t')
    return listChildren(node)
      .map((child) => child['#text'])
      .join('');
  if (tagName === 'w:checkBox') return isBoxChecked(node) ? '☒' : '';
  return FIXED_TEXT_BY_TAG.get(tagName) ?? listChildren(node).map(readText).join('');
}

function readRow(row: XmlNode, previousRow: SourceRow | undefined, readParagraph: ReadParagraph): SourceRow {
  const cells: string[] = [];
  const mergedColumns: number[] = [];
  let widestSpan = 1;
  function appendEmptyCells(count: number) {
    assertColumnLimit(cells.length + count);
    for (let index = 0; index < count; index += 1) cells.push('');
  }

  appendEmptyCells(Number(getProperty(findChild(row, 'w:trPr'), 'w:gridBefore') ?? 0));
  for (const cell of findElements(row, 'w:tc')) {
    const properties = findChild(cell, 'w:tcPr');
    if (findChild(properties, 'w:vMerge') && getProperty(properties, 'w:vMerge') !== 'restart') {
      mergedColumns.push(cells.length);
      cells.push(previousRow?.cells[cells.length] ?? '');
    } else {
      cells.push(findElements(cell, 'w:p').map(readParagraph).join('\n'));
    }
    const span = Number(getProperty(properties, 'w:gridSpan') ?? 1);
    appendEmptyCells(span - 1);
    widestSpan = Math.max(widestSpan, span);
  }
  return { rowNumber: (previousRow?.rowNumber ?? 0) + 1, cells, mergedColumns, widestSpan };
}

/** Paragraphs and tables in document order. A one-cell table only frames its content. */
function listBlocks(node: XmlNode): XmlNode[] {
  return listChildren(node).flatMap((child) => {
    const isBlock = 'w:p' in child || ('w:tbl' in child && findElements(child, 'w:tc').length > 1);
    return isBlock ? [child] : listBlocks(child);
  });
}

async function readTableRows(
  table: XmlNode,
  readParagraph: ReadParagraph,
  reportProgress: ReportProgress,
): Promise<SourceRow[]> {
  const rows: SourceRow[] = [];
  const rowElements = findElements(table, 'w:tr');
  for (const row of rowElements) {
    await reportProgress(rows.length, rowElements.length);
    const isDeleted = findChild(findChild(row, 'w:trPr'), 'w:del') !== undefined;
    if (!isDeleted) rows.push(readRow(row, rows.at(-1), readParagraph));
  }
  return rows;
}

/**
 * Returns null when the zip is no Word document. Consecutive tables of one width are one list, split by pages
 * or headings, so they are joined, with the paragraph between them as a section row.
 */
export async function readWordTables(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<SourceTable[] | null> {
  const parts = await waitCancellably(unzipParts(bytes), () => reportProgress(0, 1));
  if (!parts['word/document.xml']) return null;
  const parsePart = (name: (typeof PART_NAMES)[number]) => parseXml(ensureString(parts[name] ?? ''));
  const getParagraphNumber = createParagraphNumberer(
    parsePart('word/numbering.xml'),
    parsePart('word/styles.xml'),
  );
  const readParagraph: ReadParagraph = (paragraph) =>
    `${getParagraphNumber(paragraph)} ${readText(paragraph)}`.trim();

  const document = await parseDocumentXml(
    ensureString(parts['word/document.xml']),
    scaleProgress(reportProgress, 0, PARSE_FRACTION),
  );
  const tables: SourceTable[] = [];
  let heading = '';
  const blocks = listBlocks(document);
  const reportBlockProgress = scaleProgress(reportProgress, PARSE_FRACTION, 1);
  for (const [index, block] of blocks.entries()) {
    if ('w:p' in block) {
      heading = readParagraph(block) || heading;
      continue;
    }
    const rows = await readTableRows(
      block,
      readParagraph,
      getStageProgress(reportBlockProgress, index, blocks.length),
    );
    const previousRows = tables.at(-1)?.rows;
    if (previousRows && previousRows.at(-1)?.cells.length === rows[0]?.cells.length) {
      for (const row of heading ? [{ cells: [heading] }, ...rows] : rows) {
        previousRows.push({ ...row, rowNumber: previousRows.length + 1 });
      }
    } else {
      tables.push({ name: `Table ${tables.length + 1}`, rows, caption: heading });
    }
    heading = '';
  }
  if (tables.length === 0)
    throw new UserError('This Word document has no table. Copy its list and paste the rows.');
  return tables;
}
