import { UserError } from '../../../utils/errors';
import { getTextAfterNumber } from '../lines/blocks';
import type { Row } from '../lines/rows';
import { REFUSALS } from '../refusals';
import { getMedian } from '../statistics';
import { findRowLabels, type Label, type LabeledBlock, type Side } from './labels';
import { listLabels, type Series } from './series';

const QUESTION_OR_ANSWER = /^ *(?:Q[.: ]|A[.:] )/;

/** Follows the numbering through pages without line numbers: front matter (-1) or a word index (1). */
function findOutermostLabel(label: Label, direction: -1 | 1, outerRows: Row[], rows: readonly Row[]): Label {
  let outermost = label;
  for (const row of outerRows) {
    const isSamePosition = row.indent === label.row.indent || row.text.length === label.row.text.length;
    if (!isSamePosition) continue;
    const expectedValue = outermost.value + direction;
    outermost =
      findRowLabels(row, rows).find(({ value, kind }) => value === expectedValue && kind === label.kind) ??
      outermost;
  }
  return outermost;
}

/** The usual distance from a label to the lines above it and below it, in the unit of `field`. */
function measureDistances(top: Series, blocks: readonly LabeledBlock[], field: 'index' | 'top') {
  const distances = blocks.flatMap((block, index) => {
    const row = top.labels[index]?.row;
    const blockAbove = blocks[index - 1];
    if (!row || blockAbove?.lastRow.columnIndex !== row.columnIndex) return [];
    return { above: row[field] - blockAbove.lastRow[field], below: block.firstRow[field] - row[field] };
  });
  return {
    above: getMedian(distances.map(({ above }) => above)),
    below: getMedian(distances.map(({ below }) => below)),
  };
}

/**
 * Without page breaks, a number between two pages could head the second or end the first, and the wrong
 * choice shifts every cite by a page. The two ends of the file show which it is.
 */
export function chooseLabelSide(
  top: Series,
  bottom: Series,
  blocks: readonly LabeledBlock[],
  rows: readonly Row[],
): Side {
  const topSurplus = listLabels(top).length - listLabels(bottom).length;
  const labels = [...listLabels(top), ...listLabels(bottom)].sort(
    (first, second) => first.row.index - second.row.index,
  );
  const [firstInnerLabel] = labels;
  const lastInnerLabel = labels.at(-1);
  // Each column of a condensed sheet adds one to the surplus. In a single column, so can a cover or an index.
  const isCondensed =
    new Set(blocks.map(({ firstRow }) => firstRow.columnIndex)).size > Math.max(1, blocks.length / 3);
  if (Math.abs(topSurplus) > (isCondensed ? 0 : 1) || !firstInnerLabel || !lastInnerLabel)
    return topSurplus > 0 ? 'top' : 'bottom';

  const hasLabelAbove = top.labels[0] !== undefined;
  const hasLabelBelow = bottom.labels.at(-1) !== undefined;
  const frontRows = hasLabelAbove ? rows.slice(0, firstInnerLabel.row.index).reverse() : [];
  const backRows = hasLabelBelow ? rows.slice(lastInnerLabel.row.index + 1) : [];
  const firstLabel = findOutermostLabel(firstInnerLabel, -1, frontRows, rows);
  const lastLabel = findOutermostLabel(lastInnerLabel, 1, backRows, rows);
  const marginRowCounts = measureDistances(top, blocks, 'index');

  const listValues = (edgeRows: Row[]) =>
    edgeRows
      .flatMap((row) => findRowLabels(row, rows))
      .filter(({ kind }) => kind === firstLabel.kind)
      .map(({ value }) => value);
  const startsFile =
    hasLabelAbove &&
    listValues(rows.slice(0, marginRowCounts.above)).some((value) => value <= firstLabel.value);
  const endsFile = hasLabelBelow && listValues(rows.slice(-marginRowCounts.below)).includes(lastLabel.value);

  if (startsFile || (hasLabelAbove && !hasLabelBelow)) return 'top';
  if (endsFile) return 'bottom';
  if (!hasLabelAbove && firstLabel.value === 1) return 'bottom';

  // Reporters who number pages at the top often leave the number off the title page, but not off testimony.
  const startsWithTestimony = blocks[0]?.numberedRows.some((row) =>
    QUESTION_OR_ANSWER.test(getTextAfterNumber(row)),
  );
  const lacksTopLabel =
    !hasLabelAbove &&
    (startsWithTestimony || (blocks[0]?.firstRow.index ?? 0) > marginRowCounts.above + marginRowCounts.below);
  if (!hasLabelAbove && !lacksTopLabel && firstLabel.value === 2) return 'top';

  // Double spacing alone makes a difference of one row.
  const spacing = measureDistances(top, blocks, 'top');
  const suggestsTop =
    spacing.below < spacing.above - 1 || (hasLabelAbove && firstLabel.value === 2) || !hasLabelBelow;
  const suggestsBottom = spacing.above < spacing.below - 1 || firstLabel.value === 1 || lacksTopLabel;
  if (suggestsTop === suggestsBottom) throw new UserError(REFUSALS.unclearPageBreaks);
  return suggestsTop ? 'top' : 'bottom';
}
