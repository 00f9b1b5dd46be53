import { createBlock, type Block, type BlockLayout } from '../lines/blocks';
import { hasText } from '../lines/numberRuns';
import { chooseSeries } from './chooseSeries';
import { labelBlocks, type Label, type LabeledBlock, type Side } from './labels';

export interface NumberedBlock extends LabeledBlock {
  /** Null when neither the page nor its neighbours give its number. */
  page: number | null;
}

/** Two neighbouring pages score 2 when their numbers are consecutive, and 1 when they only ascend. */
function scoreOrder(blocks: readonly LabeledBlock[]): number {
  function scoreStep(labels: readonly Label[], nextLabels: readonly Label[] = []): number {
    if (
      labels.some(({ value, kind }) =>
        nextLabels.some((next) => next.kind === kind && next.value === value + 1),
      )
    )
      return 2;
    return Number((labels[0]?.value ?? Infinity) < (nextLabels[0]?.value ?? 0));
  }
  const scoreSide = (side: Side) =>
    blocks.reduce((score, block, index) => score + scoreStep(block[side], blocks[index + 1]?.[side]), 0);
  return Math.max(scoreSide('top'), scoreSide('bottom'));
}

function compareAcross(first: Block, second: Block): number {
  const areSideBySide = first.firstRow.top <= second.lastRow.top && second.firstRow.top <= first.lastRow.top;
  return (
    first.firstRow.sheetIndex - second.firstRow.sheetIndex ||
    (areSideBySide
      ? first.firstRow.columnIndex - second.firstRow.columnIndex
      : first.firstRow.top - second.firstRow.top)
  );
}

/** `blocks` run down each column. Some condensed transcripts run across the sheet instead. */
function sortInReadingOrder(blocks: LabeledBlock[]): LabeledBlock[] {
  const blocksAcross = [...blocks].sort(compareAcross);
  return scoreOrder(blocksAcross) > scoreOrder(blocks) ? blocksAcross : blocks;
}

/** A "13" in the left margin after a short page of 12 lines was read as a blank line, but is a page number. */
function takeLastLineAsLabel(block: NumberedBlock | undefined, page: number): boolean {
  if (block?.lastRow.number !== page || hasText(block.lastRow)) return false;
  Object.assign(block, createBlock(block.numberedRows.slice(0, -1)));
  return true;
}

/** Numbers a page whose label has another form than the series, if it counts on from its neighbour's. */
function extendNumbering(blocks: NumberedBlock[], side: Side, direction: -1 | 1): void {
  const blocksInFileOrder = [...blocks].sort((first, second) => first.firstRow.index - second.firstRow.index);
  const blocksAbove = new Map(blocksInFileOrder.map((block, index) => [block, blocksInFileOrder[index - 1]]));
  let neighbourPage: number | null = null;
  for (const block of direction === 1 ? blocks : [...blocks].reverse()) {
    if (block.page === null && neighbourPage !== null) {
      const page: number = neighbourPage + direction;
      const isPrinted =
        block[side].some(({ value }) => value === page) ||
        takeLastLineAsLabel(side === 'top' ? blocksAbove.get(block) : block, page);
      if (isPrinted) block.page = page;
    }
    neighbourPage = block.page;
  }
}

/** One page between pages 4 and 6 is page 5, and one before page 2 is page 1. Any other gap stays open. */
function fillExactGaps(blocks: NumberedBlock[], linesPerPage: number): void {
  // Part of a page could be the rest of its neighbour, cut off by unreadable line numbers.
  const isWholePage = ({ firstRow, lastRow }: Block) =>
    firstRow.number <= 2 && lastRow.number >= linesPerPage - 1;
  let previous = { index: -1, page: 0 };
  blocks.forEach(({ page }, index) => {
    if (page === null) return;
    const blocksBetween = blocks.slice(previous.index + 1, index);
    if (page - previous.page === index - previous.index && blocksBetween.every(isWholePage)) {
      blocksBetween.forEach((block, offset) => {
        block.page = previous.page + 1 + offset;
      });
    }
    previous = { index, page };
  });
}

/** Returns the blocks in reading order, with their printed page numbers. */
export function numberBlocks({ blocks, rows, linesPerPage }: BlockLayout): NumberedBlock[] {
  const labeledBlocks = sortInReadingOrder(labelBlocks(blocks, rows));
  const { side, labels } = chooseSeries(labeledBlocks, rows);
  const numberedBlocks = labeledBlocks.map((block, index) => ({
    ...block,
    page: labels[index]?.value ?? null,
  }));
  extendNumbering(numberedBlocks, side, 1);
  extendNumbering(numberedBlocks, side, -1);
  fillExactGaps(numberedBlocks, linesPerPage);
  return numberedBlocks;
}
