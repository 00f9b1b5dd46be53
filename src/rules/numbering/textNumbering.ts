import type { CaseData } from '../../types/caseData';
import type { NumberedExhibit, Numbering } from '../../types/numbering';
import { memoizeByReference } from '../../utils/memoize';
import { findRecord } from '../records';
import { createMentionFinder } from './exhibitMentions';
import { getNumberKey, indexExhibitsByNumber } from './exhibitNumbers';
import { createMentionRewriter, type RewriteText } from './rewriteMentions';

const getMentionFinder = memoizeByReference(createMentionFinder);

function findNumberHolder({ exhibits, deletedExhibits }: CaseData, key: string): NumberedExhibit | undefined {
  return (
    indexExhibitsByNumber(exhibits).get(key) ??
    deletedExhibits.find((exhibit) => getNumberKey(exhibit) === key)
  );
}

/** Records which exhibits the numbers in `texts` mean now. Returns undefined when they name none. */
export function captureNumbering(caseData: CaseData, texts: readonly string[]): Numbering | undefined {
  const numberKeys = texts.flatMap(getMentionFinder(caseData)).flatMap((mention) => mention.numberKeys);
  const exhibits = [...new Set(numberKeys)]
    .flatMap((key) => findNumberHolder(caseData, key) ?? [])
    .map(({ id, prefix, number, suffix, label, formerLabels }) => ({
      id,
      prefix,
      number,
      suffix,
      label,
      formerLabels,
    }));
  if (exhibits.length === 0) return undefined;
  const { numberSeries, details } = caseData;
  return { exhibits, numberSeries, details: { defaultPrefix: details.defaultPrefix } };
}

/** Rewrites text typed under `numbering` to the current numbers. Returns null when none of them has changed. */
export function createNumberingUpdater(numbering: Numbering, { exhibits }: CaseData): RewriteText | null {
  const isCurrent = numbering.exhibits.every(({ id, label }) => findRecord(exhibits, id)?.label === label);
  return isCurrent ? null : createMentionRewriter(numbering, exhibits);
}
