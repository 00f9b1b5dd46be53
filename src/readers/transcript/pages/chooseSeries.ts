import { UserError } from '../../../utils/errors';
import type { Row } from '../lines/rows';
import { REFUSALS } from '../refusals';
import { countSuccessors, getMedian, isTrueOfMost } from '../statistics';
import type { Label, LabeledBlock } from './labels';
import { chooseLabelSide } from './labelSide';
import { buildSeries, listLabels, type Series } from './series';

/** Above a half, so that the sheet numbers of a transcript condensed two to a page do not compete. */
const MIN_COMPETING_FRACTION = 0.6;

function countLabels(series: Series): number {
  return listLabels(series).length;
}

/** Returns the series that label about as many pages as the best one, the fullest first. */
function listCompetingSeries(
  blocks: readonly LabeledBlock[],
  rows: readonly Row[],
  kindGroups: Label['kind'][][],
): Series[] {
  const pairs = kindGroups.map((kinds) => ({
    top: buildSeries(blocks, 'top', kinds),
    bottom: buildSeries(blocks, 'bottom', kinds),
  }));
  const bestCount = Math.max(...pairs.flatMap(({ top, bottom }) => [countLabels(top), countLabels(bottom)]));
  const isCompeting = (series: Series) =>
    countLabels(series) >= Math.max(bestCount * MIN_COMPETING_FRACTION, blocks.length / 2);

  return pairs
    .flatMap((pair) => {
      const { top, bottom } = pair;
      const topRows = new Set(listLabels(top).map((label) => label.row));
      const isShared =
        isCompeting(top) && isCompeting(bottom) && listLabels(bottom).some((label) => topRows.has(label.row));
      return isShared
        ? [pair[chooseLabelSide(top, bottom, blocks, rows)]]
        : [top, bottom].filter(isCompeting);
    })
    .sort((first, second) => countLabels(second) - countLabels(first));
}

function measureDistanceToLines({ side, labels }: Series, blocks: readonly LabeledBlock[]): number {
  return getMedian(
    blocks.flatMap(({ firstRow, lastRow }, index) => {
      const label = labels[index];
      return label ? Math.abs(label.row.index - (side === 'top' ? firstRow : lastRow).index) : [];
    }),
  );
}

/** Tells the reporter's numbers from those that an exhibit or an appendix was stamped with later. */
function chooseReporterSeries(first: Series, second: Series, blocks: readonly LabeledBlock[]): Series {
  const valuePairs = first.labels.flatMap((label, index) => {
    const other = second.labels[index];
    return label && other ? { first: label.value, second: other.value } : [];
  });
  if (valuePairs.length === 0 || isTrueOfMost(valuePairs, (pair) => pair.first === pair.second)) return first;

  // A stamp counts every sheet, so only the reporter's numbers skip in an excerpt.
  const successorSurplus =
    countSuccessors(valuePairs.map((pair) => pair.first)) -
    countSuccessors(valuePairs.map((pair) => pair.second));
  if (successorSurplus !== 0) return successorSurplus < 0 ? first : second;

  // A stamp goes outside whatever was printed before it.
  const distanceSurplus = measureDistanceToLines(first, blocks) - measureDistanceToLines(second, blocks);
  const [inner, outer] = distanceSurplus < 0 ? [first, second] : [second, first];
  // A running header also lies between a top number and the lines, so a nearer bottom number proves nothing.
  const isConclusive = distanceSurplus !== 0 && (inner.side === 'top' || outer.side === 'bottom');
  if (!isConclusive) throw new UserError(REFUSALS.conflictingPageNumbers);
  return inner;
}

export function chooseSeries(blocks: readonly LabeledBlock[], rows: readonly Row[]): Series {
  const clearSeries = listCompetingSeries(blocks, rows, [['named'], ['separate']]);
  const competingSeries =
    clearSeries.length > 0
      ? clearSeries
      : listCompetingSeries(blocks, rows, [['named', 'separate', 'attached']]);
  if (competingSeries.length === 0) throw new UserError(REFUSALS.noPageNumbers);
  return competingSeries.reduce((best, series) => chooseReporterSeries(best, series, blocks));
}
