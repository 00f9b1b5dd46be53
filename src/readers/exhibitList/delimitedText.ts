import Papa from 'papaparse';
import { UserError } from '../../utils/errors';
import { findHeader, HEADER_SEARCH_ROWS, scoreHeader } from './findHeader';
import {
  cleanRows,
  createRowLimitError,
  MAX_SOURCE_ROWS,
  type SourceRow,
  type SourceTable,
} from './sourceTable';

interface Dialect {
  delimiter: string;
  quoteChar: string;
  /** Turns a layout that has no separator character into tab-separated text. */
  insertTabs?: (text: string) => string;
}

const NO_QUOTE = '\0';
const CONCORDANCE_QUOTE = 'þ';
const SAMPLE_LENGTH = 50_000;
const MIN_HEADER_ONLY_REGULARITY = 0.6;

// "PX-1 Supply agreement", "Exhibit 2: Invoice", "3. Email"
const NUMBERED_LINE_PATTERN =
  /^ *((?:Exhibit |Ex\. ?|[A-Z]{1,4}[ -]?)?\d{1,4}[A-Za-z]?)(?:[.:)]| +[–—-])? +(?=\S)/gm;

const DIALECTS: Dialect[] = [
  { delimiter: '\u0014', quoteChar: CONCORDANCE_QUOTE },
  { delimiter: '¶', quoteChar: CONCORDANCE_QUOTE },
  ...['\t', ',', ';', '|', '^', '~', '\u001f', CONCORDANCE_QUOTE].map((delimiter) => ({
    delimiter,
    quoteChar: '"',
  })),
  {
    delimiter: '\t',
    quoteChar: NO_QUOTE,
    insertTabs: (text) => text.replace(/^ +/gm, '').replace(/ {2,}/g, '\t'),
  },
  { delimiter: '\t', quoteChar: NO_QUOTE, insertTabs: (text) => text.replace(NUMBERED_LINE_PATTERN, '$1\t') },
];

/** Prose is full of these, so they count as separators only under a header that they divide. */
const HEADER_ONLY_DIALECTS: Dialect[] = [':', ' '].map((delimiter) => ({ delimiter, quoteChar: '"' }));

/** The dialects that the text itself declares: Excel's "sep=;" line, or a first row like "^A^|^B^". */
function listDeclaredDialects(text: string): Dialect[] {
  const [, declaredDelimiter] = /^"?sep=(.)/i.exec(text) ?? [];
  if (declaredDelimiter) return [{ delimiter: declaredDelimiter, quoteChar: '"' }];
  const [, quoteChar, delimiter] = /^([þ^~'])[^\n]*?\1([^\w\n])\1/.exec(text) ?? [];
  return quoteChar && delimiter ? [{ delimiter, quoteChar }] : [];
}

function parseRows(text: string, { delimiter, quoteChar, insertTabs }: Dialect, maxRowCount: number) {
  const rows: SourceRow[] = [];
  let rowNumber = 0;
  let misquotedRowNumber: number | undefined;
  Papa.parse<string[]>(insertTabs?.(text) ?? text, {
    delimiter,
    quoteChar,
    escapeChar: quoteChar,
    newline: '\n',
    step: ({ data: cells, errors }, parser) => {
      rowNumber += 1;
      if (errors.length > 0) misquotedRowNumber ??= rowNumber;
      if (cells.some((cell) => cell !== '')) rows.push({ rowNumber, cells });
      if (rows.length > maxRowCount) parser.abort();
    },
  });
  return { rows, misquotedRowNumber };
}

/** The fraction of rows that have the most common cell count, not counting rows of one cell. */
function measureRegularity(rows: readonly SourceRow[]): number {
  const rowCountsByWidth = new Map<number, number>();
  for (const { cells } of rows) {
    if (cells.length > 1) rowCountsByWidth.set(cells.length, (rowCountsByWidth.get(cells.length) ?? 0) + 1);
  }
  return Math.max(0, ...rowCountsByWidth.values()) / (rows.length + 1);
}

function scoreDialect(dialect: Dialect, rows: readonly SourceRow[]): number {
  const isHeaderOnly = HEADER_ONLY_DIALECTS.includes(dialect);
  const regularity = measureRegularity(rows);
  if (isHeaderOnly && regularity <= MIN_HEADER_ONLY_REGULARITY) return 0;
  const fieldCount = scoreHeader(findHeader(rows));
  if (fieldCount >= 2) return fieldCount;
  return isHeaderOnly ? 0 : fieldCount + regularity;
}

function findBestCandidate(candidates: readonly { dialect: Dialect; rows: SourceRow[] }[]) {
  return candidates
    .map(({ dialect, rows }) => ({ dialect, score: scoreDialect(dialect, rows) }))
    .reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
}

/** Papa Parse's own guess reads ten rows, which title rows defeat. The right dialect is the one that yields a header. */
function chooseDialect(text: string): Dialect {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = [...listDeclaredDialects(sample), ...DIALECTS, ...HEADER_ONLY_DIALECTS].map(
    (dialect) => ({
      dialect,
      rows: cleanRows(parseRows(sample, dialect, HEADER_SEARCH_ROWS).rows),
    }),
  );
  // A header search that finds nothing is slow, and a dialect that divides no row cannot yield two fields.
  const dividingCandidates = candidates.filter(({ rows }) => rows.some(({ cells }) => cells.length > 1));
  const best = dividingCandidates.length > 0 ? findBestCandidate(dividingCandidates) : null;
  return (best && best.score >= 2 ? best : findBestCandidate(candidates)).dialect;
}

/** Concordance writes a line break as ®. For Excel, a CSV holds `'=text` for `=text`, and `="007"` for `007`. */
function unescapeCell(cell: string, { quoteChar }: Dialect): string {
  if (quoteChar === CONCORDANCE_QUOTE) return cell.replaceAll('®', '\n');
  return cell.replace(/^="([\d.]+)"$/, '$1').replace(/^'(?=[=+@\t\n-])/, '');
}

/** Reads CSV, text with another separator, a Concordance load file, or rows pasted from a spreadsheet. */
export function readDelimitedText(sourceText: string): SourceTable {
  const text = sourceText.replace(/\r+\n|\r/g, '\n');
  const dialect = chooseDialect(text);
  let { rows, misquotedRowNumber } = parseRows(text, dialect, MAX_SOURCE_ROWS);
  if (misquotedRowNumber !== undefined) {
    // Text separated by tabs or bars is often written with no quoting, so its quotation marks are content.
    if (dialect.quoteChar !== '"' || !'\t|'.includes(dialect.delimiter)) {
      throw new UserError(
        `Row ${misquotedRowNumber} has an unmatched quotation mark (${dialect.quoteChar}), so the rows after it can’t be told apart. Correct that row and try again.`,
      );
    }
    rows = parseRows(text, { ...dialect, quoteChar: NO_QUOTE }, MAX_SOURCE_ROWS).rows;
  }
  if (rows.length > MAX_SOURCE_ROWS) throw createRowLimitError();
  return {
    name: 'Rows',
    rows: rows.map((row) => ({ ...row, cells: row.cells.map((cell) => unescapeCell(cell, dialect)) })),
    cellCountRule: dialect.insertTabs ? 'exactlyHeader' : 'atMostHeader',
  };
}
