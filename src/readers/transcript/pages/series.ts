import { countOccurrences } from '../../../utils/collections';
import type { Label, LabeledBlock, Side } from './labels';

/** One reading of the page numbers: the labels of one form on one side of the pages. */
export interface Series {
  side: Side;
  /** One entry for each block. */
  labels: (Label | undefined)[];
}

const NEIGHBOUR_OFFSETS = [-1, 1, -2, 2];

export function listLabels(series: Series): Label[] {
  return series.labels.filter((label) => label !== undefined);
}

/** Removes numbers that most pages repeat, such as the reporter's postal code. */
function removeConstants(candidates: Label[][]): Label[][] {
  const counts = countOccurrences(
    candidates.flatMap((labels) => [...new Set(labels.map(({ value }) => value))]),
  );
  const maxCount = Math.max(1, candidates.length / 2);
  return candidates.map((labels) => labels.filter(({ value }) => (counts.get(value) ?? 0) <= maxCount));
}

/** For each index, the first value after it. */
function listNextValues(labels: readonly (Label | undefined)[]): number[] {
  const nextValues = new Array<number>(labels.length).fill(Infinity);
  for (let index = labels.length - 2; index >= 0; index -= 1) {
    nextValues[index] = labels[index + 1]?.value ?? nextValues[index + 1] ?? Infinity;
  }
  return nextValues;
}

/**
 * Takes a label that counts on from a neighbouring page's. A lone page of an excerpt has no such neighbour,
 * so its label only has to lie between the numbers around it.
 */
export function buildSeries(
  blocks: readonly LabeledBlock[],
  side: Side,
  kinds: readonly Label['kind'][],
): Series {
  const candidates = removeConstants(
    blocks.map((block) => block[side].filter(({ kind }) => kinds.includes(kind))),
  );
  const confirmedLabels = candidates.map((labels, index) =>
    labels.find(({ value }) =>
      NEIGHBOUR_OFFSETS.some((offset) =>
        candidates[index + offset]?.some((other) => other.value === value + offset),
      ),
    ),
  );
  const nextValues = listNextValues(confirmedLabels);

  let previousValue = 0;
  const labels = confirmedLabels.map((confirmedLabel, index) => {
    const isInOrder = ({ value, kind }: Label) =>
      kind !== 'attached' && value > previousValue && value < (nextValues[index] ?? Infinity);
    const label = confirmedLabel ?? candidates[index]?.find(isInOrder);
    previousValue = label?.value ?? previousValue;
    return label;
  });
  return { side, labels };
}
