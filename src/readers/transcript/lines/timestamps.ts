import { getMedian } from '../statistics';

// "09:15", "9:15AM", "09:15:02", "09:15:02:29", "[09:15:02.500]"
export const TIMESTAMP = String.raw`\[?\d\d?:\d\d(?::\d\d(?::\d\d|\.\d{1,3})?)?(?: ?[AP]M?\b| ?[AP]M|[ap]m)?\]?`;

const LEADING_TIMESTAMP = new RegExp(`^( *)${TIMESTAMP}(?= |$)`);
const TRAILING_TIMESTAMP = new RegExp(`${TIMESTAMP}$`);
const WITH_SECONDS = /^\S+:\d\d:\d\d/;
const MAX_TIMESTAMP_LENGTH = 18;

/** Some reporters stamp only every fifth line, or only each question. */
const MIN_STAMPED_FRACTION = 0.08;
const MIN_STAMPED_COUNT = 3;
const FULLY_STAMPED_FRACTION = 0.8;
/** Testimony that ends in a time is neither this far right nor set off by a gap. */
const MIN_MARGIN_OFFSET = 45;

type FindTimestamp = (text: string) => number;

const findLeadingOffset: FindTimestamp = (text) =>
  LEADING_TIMESTAMP.exec(text.slice(0, MIN_MARGIN_OFFSET))?.[1]?.length ?? -1;

const findTrailingOffset: FindTimestamp = (text) => {
  const match = TRAILING_TIMESTAMP.exec(text.slice(-MAX_TIMESTAMP_LENGTH));
  return match ? text.length - match[0].length : -1;
};

function isInRightMargin(text: string, offset: number): boolean {
  return offset >= MIN_MARGIN_OFFSET && text.startsWith('  ', offset - 2);
}

/** Returns null unless the times line up, or stand apart, on enough lines to be a column of timestamps. */
function findTimestampColumn(texts: readonly string[], findOffset: FindTimestamp) {
  const times = texts
    .filter((text) => text.includes(':'))
    .map((text) => ({ text, offset: findOffset(text) }))
    .filter(({ offset }) => offset >= 0);
  const offset = getMedian(times.map((time) => time.offset));
  const isOnEveryLine = times.length > texts.filter(Boolean).length * FULLY_STAMPED_FRACTION;
  const stampedCount = times.filter(
    (time) =>
      isOnEveryLine ||
      isInRightMargin(time.text, time.offset) ||
      (time.offset === offset && (offset >= MIN_MARGIN_OFFSET || WITH_SECONDS.test(time.text.slice(offset)))),
  ).length;
  const isColumn = stampedCount >= Math.max(MIN_STAMPED_COUNT, texts.length * MIN_STAMPED_FRACTION);
  return isColumn ? { offset, isOnEveryLine } : null;
}

export function removeLeadingTimestamp(text: string): string {
  return text.replace(LEADING_TIMESTAMP, (match) => ' '.repeat(match.length));
}

/**
 * `texts` are all lines of a transcript, from just after the line number. The returned function removes a
 * line's timestamp and keeps a time that the witness said.
 */
export function createTimestampRemover(texts: readonly string[]): (text: string) => string {
  const leadingColumn = findTimestampColumn(texts, findLeadingOffset);
  const trailingColumn = findTimestampColumn(texts, findTrailingOffset);

  function isTrailingTimestamp(text: string, offset: number): boolean {
    const hasSeconds = WITH_SECONDS.test(text.slice(offset));
    if (!trailingColumn) return hasSeconds && isInRightMargin(text, offset);
    return (
      trailingColumn.isOnEveryLine ||
      hasSeconds ||
      isInRightMargin(text, offset) ||
      offset >= trailingColumn.offset - 1
    );
  }

  return (text) => {
    if (!text.includes(':')) return text;
    const trailingOffset = findTrailingOffset(text);
    const body =
      trailingOffset >= 0 && isTrailingTimestamp(text, trailingOffset) ? text.slice(0, trailingOffset) : text;
    const isStampedAtLeft = leadingColumn !== null && findLeadingOffset(body) <= leadingColumn.offset + 1;
    return isStampedAtLeft ? removeLeadingTimestamp(body) : body;
  };
}
