import type { ReportProgress } from '../../types/progress';
import type { ParsedTranscript, TranscriptPage } from '../../types/transcript';
import { UserError } from '../../utils/errors';
import { formatCount } from '../../utils/text';
import { readCover } from './cover';
import { readBlockLines } from './lines/blockLines';
import { findBlocks, type BlockLayout } from './lines/blocks';
import { hasText } from './lines/numberRuns';
import { parseRows, type Sheet } from './lines/rows';
import { numberBlocks, type NumberedBlock } from './pages/numberBlocks';
import { findPagesWithoutLines } from './pages/pagesWithoutLines';
import { REFUSALS } from './refusals';

/** Below this fraction of all rows, numbered rows are a list in some other kind of document. */
const MIN_NUMBERED_FRACTION = 0.15;
/** A transcript stays a transcript however many exhibits are bound after it. */
const SUFFICIENT_NUMBERED_COUNT = 300;
const MIN_LINES_PER_PAGE = 3;
/** An errata sheet or an exhibit at the end can have page numbers of its own. */
const MAX_OUT_OF_ORDER_FRACTION = 0.1;
const MAX_LISTED_PAGE_COUNT = 12;
const STEP_COUNT = 4;

function hasLineNumbers({ rows, blocks, linesPerPage }: BlockLayout): boolean {
  let numberedCount = 0;
  let unnumberedCount = 0;
  for (const { numberedRows, firstRow, lastRow } of blocks) {
    numberedCount += numberedRows.filter(hasText).length;
    unnumberedCount += lastRow.index - firstRow.index + 1 - numberedRows.length;
  }
  return (
    linesPerPage >= MIN_LINES_PER_PAGE &&
    numberedCount > unnumberedCount &&
    numberedCount > Math.min(rows.length * MIN_NUMBERED_FRACTION, SUFFICIENT_NUMBERED_COUNT)
  );
}

function formatPageList(pageNumbers: readonly number[]): string {
  const uniqueNumbers = [...new Set(pageNumbers)];
  const unlistedCount = uniqueNumbers.length - MAX_LISTED_PAGE_COUNT;
  const list = uniqueNumbers.slice(0, MAX_LISTED_PAGE_COUNT).join(', ');
  return `${uniqueNumbers.length === 1 ? 'page' : 'pages'} ${list}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}`;
}

function collectPages(blocks: readonly NumberedBlock[], layout: BlockLayout) {
  const pages: TranscriptPage[] = [];
  const pagesBeforeUnnumbered: number[] = [];
  const outOfOrderPages: number[] = [];
  const incompletePages: number[] = [];

  for (const block of blocks) {
    const { lines, hasUnreadableLines } = readBlockLines(block, layout);
    const previousPage = pages.at(-1)?.page ?? 0;
    if (block.page === null) {
      pagesBeforeUnnumbered.push(previousPage);
    } else if (block.page <= previousPage) {
      outOfOrderPages.push(block.page);
    } else {
      for (const page of findPagesWithoutLines(block, previousPage, layout.rows))
        pages.push({ page, lines: [] });
      pages.push({ page: block.page, lines });

      if (hasUnreadableLines) incompletePages.push(block.page);
    }
  }
  if (outOfOrderPages.length > blocks.length * MAX_OUT_OF_ORDER_FRACTION) {
    throw new UserError(
      `The page numbers in this file go back to ${outOfOrderPages[0]} partway through, so a cite could mean two places. Import each volume or witness as its own file.`,
    );
  }

  const leadingCount = pagesBeforeUnnumbered.lastIndexOf(0) + 1;
  const laterPages = pagesBeforeUnnumbered.slice(leadingCount);
  const warnings = [
    leadingCount > 0 &&
      `Left out: ${formatCount(leadingCount, 'page')} with no readable page number, at the start.`,
    laterPages.length > 0 &&
      `Left out: ${formatCount(laterPages.length, 'page')} with no readable page number, after ${formatPageList(laterPages)}.`,
    outOfOrderPages.length > 0 && `Left out: repeated or out-of-order ${formatPageList(outOfOrderPages)}.`,
    incompletePages.length > 0 &&
      `Left out: lines with no readable line number on ${formatPageList(incompletePages)}.`,
  ].filter((warning) => warning !== false);
  return { pages, warnings };
}

/** Finds the printed page and line numbers in laid-out text, whichever kind of file it came from. */
export async function parseSheets(
  sheets: readonly Sheet[],
  reportProgress: ReportProgress,
): Promise<ParsedTranscript> {
  const rows = parseRows(sheets);
  await reportProgress(1, STEP_COUNT);
  const layout = findBlocks(rows);
  if (!hasLineNumbers(layout)) throw new UserError(REFUSALS.noLineNumbers);
  await reportProgress(2, STEP_COUNT);
  const blocks = numberBlocks(layout);
  await reportProgress(3, STEP_COUNT);
  return { ...collectPages(blocks, layout), cover: readCover(layout) };
}
