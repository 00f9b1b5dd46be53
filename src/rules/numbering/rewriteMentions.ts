import type { NumberedExhibit, Numbering } from '../../types/numbering';
import type { ExhibitNumber } from '../../types/numberSeries';
import { escapeRegExp } from '../../utils/text';
import { findRecord } from '../records';
import {
  createMentionFinder,
  isOldNumber,
  isOtherPaperExhibit,
  OLD_NUMBER_MARK,
  type ExhibitMention,
} from './exhibitMentions';
import { compareExhibitNumbers, getNumberKey } from './exhibitNumbers';

interface RewriteOptions {
  /** For a document's own wording, where "Exhibit 3 to the lease" is no trial exhibit. */
  requiresPrefix?: boolean;
  /** Passages that stay as they are wherever the text quotes them, such as testimony. */
  quotations?: readonly string[];
}

export type RewriteText = (text: string, options?: RewriteOptions) => string;

function findQuotedSpans(text: string, quotations: readonly string[]): { start: number; end: number }[] {
  return quotations.flatMap((quotation) => {
    const source = escapeRegExp(quotation.trim()).replace(/\s+/g, '\\s+');
    return Array.from(text.matchAll(new RegExp(source, 'g')), (match) => ({
      start: match.index,
      end: match.index + match[0].length,
    }));
  });
}

function formatWithoutPrefix({ label, prefix }: ExhibitNumber): string {
  return label.slice(prefix.length + 1);
}

/**
 * `newExhibits` are all the exhibits of the case, with their numbers after the change. Any other exhibit of
 * `oldNumbering` has been deleted.
 */
export function createMentionRewriter(
  oldNumbering: Numbering,
  newExhibits: readonly NumberedExhibit[],
): RewriteText {
  const findMentions = createMentionFinder(oldNumbering);
  const outcomesByKey = new Map(
    [...newExhibits].sort(compareExhibitNumbers).flatMap((newNumber, rank) => {
      const oldNumber = findRecord(oldNumbering.exhibits, newNumber.id);
      return oldNumber ? [[getNumberKey(oldNumber), { oldNumber, newNumber, rank }] as const] : [];
    }),
  );

  const newKeys = new Set(newExhibits.map(getNumberKey));
  const deletedLabelsByKey = new Map(
    oldNumbering.exhibits
      .filter((exhibit) => !outcomesByKey.has(getNumberKey(exhibit)))
      .map((exhibit) => [getNumberKey(exhibit), exhibit.label + OLD_NUMBER_MARK]),
  );

  /** `listPrefix` is the prefix that a reader carries over from the previous item, or '' if the list breaks there. */
  function formatMention(
    typedNumber: string,
    { form, numberKeys }: ExhibitMention,
    listPrefix: string | undefined,
  ) {
    const outcomes = numberKeys.flatMap((key) => outcomesByKey.get(key) ?? []);
    const [first] = outcomes;
    const last = outcomes.at(-1);
    // Text is withheld by the deleted exhibits that it names, so a rewritten list or range must keep them.
    const deletedLabels = numberKeys.flatMap((key) => deletedLabelsByKey.get(key) ?? []);
    if (!first || !last) {
      const isInRewrittenList = form === 'continued' && listPrefix !== undefined;
      if (isInRewrittenList && deletedLabels.length > 0)
        return { replacement: deletedLabels.join(', '), prefix: '' };
      const isTaken = numberKeys.some((key) => newKeys.has(key));
      return isTaken ? { replacement: typedNumber + OLD_NUMBER_MARK, prefix: '' } : null;
    }

    const impliedPrefix = (form === 'continued' ? listPrefix : undefined) ?? first.oldNumber.prefix;
    const isUnchanged = outcomes.every(({ oldNumber, newNumber }) => oldNumber.label === newNumber.label);
    const isContiguous = outcomes.every(({ rank }, index) => rank === first.rank + index);
    if (isUnchanged && isContiguous && impliedPrefix === first.oldNumber.prefix) return null;

    const isBare = form !== 'prefixed' && first.newNumber.prefix === impliedPrefix;
    const firstText = isBare ? formatWithoutPrefix(first.newNumber) : first.newNumber.label;
    const isStillRange = last !== first && last.newNumber.prefix === first.newNumber.prefix && isContiguous;
    const replacement = isStillRange
      ? `${firstText}–${formatWithoutPrefix(last.newNumber)}`
      : [firstText, ...outcomes.slice(1).map(({ newNumber }) => newNumber.label)].join(', ');
    const prefix = deletedLabels.length > 0 ? '' : last.newNumber.prefix;
    return { replacement: [replacement, ...deletedLabels].join(', '), prefix };
  }

  return function rewriteText(text, { requiresPrefix = false, quotations = [] } = {}) {
    const mentions = findMentions(text);
    if (mentions.length === 0) return text;
    const quotedSpans = findQuotedSpans(
      text,
      quotations.filter((quotation) => findMentions(quotation).length > 0),
    );

    let result = '';
    let copiedLength = 0;
    let listPrefix: string | undefined;
    let isListSkipped = false;
    for (const mention of mentions) {
      if (mention.form !== 'continued') {
        isListSkipped =
          quotedSpans.some(({ start, end }) => mention.start >= start && mention.end <= end) ||
          (mention.form === 'worded' && (requiresPrefix || isOtherPaperExhibit(text, mention)));
      }
      const typedNumber = text.slice(mention.numberStart, mention.end);
      const formatted =
        isListSkipped || isOldNumber(text, mention) ? null : formatMention(typedNumber, mention, listPrefix);
      listPrefix = formatted?.prefix;
      if (!formatted) continue;
      result += text.slice(copiedLength, mention.numberStart) + formatted.replacement;
      copiedLength = mention.end;
    }
    return result + text.slice(copiedLength);
  };
}
