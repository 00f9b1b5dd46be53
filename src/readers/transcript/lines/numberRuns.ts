import type { Row } from './rows';

export type NumberedRow = Row & { number: number };

/** In characters. Numbers can be aligned left or right, and OCR shifts them a little. */
const ALIGNMENT_TOLERANCE = 2;
const LOOKAHEAD_COUNT = 4;
const MAX_FIRST_STEP = 3;
// "12", "Page 12"
const PAGE_NUMBER_ROW = /^ *(page +)?\d+$/i;

/** Either edge counts, because a timestamp before the number can be on some rows only. */
export function areAligned(first: Row, second: Row): boolean {
  return (
    Math.abs(first.numberEnd - second.numberEnd) <= ALIGNMENT_TOLERANCE ||
    Math.abs(first.indent - second.indent) < ALIGNMENT_TOLERANCE
  );
}

export function hasText(row: NumberedRow): boolean {
  return row.text.length > row.numberEnd;
}

function canFollow(previous: NumberedRow, row: NumberedRow | undefined, maxStep: number): boolean {
  if (row?.columnIndex !== previous.columnIndex) return false;
  const isOtherPage = row.prefixPage !== null && row.prefixPage !== previous.prefixPage;
  const step = row.number - previous.number;
  return step >= 1 && step <= maxStep && !isOtherPage && areAligned(previous, row);
}

/** True of "1 Main Street" between lines 8 and 9, and of a 13 that OCR read as 18. */
function interruptsRun(last: NumberedRow, row: NumberedRow, upcoming: readonly NumberedRow[]): boolean {
  if (!areAligned(last, row)) return upcoming.some((next) => canFollow(last, next, 1));
  const [next] = upcoming;
  return canFollow(last, next, 2) && !canFollow(row, next, 1);
}

function startsRun(row: NumberedRow, upcoming: readonly NumberedRow[]): boolean {
  // Two bare page numbers with a short page between them are not a run.
  if (!hasText(row) && row.number > 1) return canFollow(row, upcoming[0], 1);
  const next = upcoming.find((other) => areAligned(row, other));

  const isOnlyLine = row.number === 1 && hasText(row) && next?.index !== row.index + 1;
  return isOnlyLine || canFollow(row, next, hasText(row) ? MAX_FIRST_STEP : 1);
}

/** A footer such as "40 Court Street" recurs word for word, and out of sequence. */
function removeRunningFooters(rows: NumberedRow[]): NumberedRow[] {
  const counts = new Map<string, number>();
  rows.forEach((row, index) => {
    const isInSequence =
      rows[index - 1]?.number === row.number - 1 || rows[index + 1]?.number === row.number + 1;
    if (!isInSequence && hasText(row)) counts.set(row.text, (counts.get(row.text) ?? 0) + 1);
  });
  return rows.filter((row) => (counts.get(row.text) ?? 0) < 2);
}

/** Groups the rows that start with a number into runs that ascend down one margin. */
export function findNumberRuns(rows: readonly Row[]): NumberedRow[][] {
  const numberedRows = removeRunningFooters(rows.filter((row): row is NumberedRow => row.number !== null));
  const runs: NumberedRow[][] = [];
  let run: NumberedRow[] = [];

  function continuesAfterGap(last: NumberedRow, row: NumberedRow): boolean {
    // Single-spaced text puts two rows on each line.
    const hasRoom = row.index - last.index <= 2 * (row.number - last.number);
    return (
      hasRoom &&
      canFollow(last, row, Infinity) &&
      !rows
        .slice(last.index + 1, row.index)
        .some(
          (other) => PAGE_NUMBER_ROW.test(other.text) && (other.number === null || !areAligned(last, other)),
        )
    );
  }

  numberedRows.forEach((row, index) => {
    const last = run.at(-1);
    if (last && canFollow(last, row, 1)) {
      run.push(row);
      return;
    }
    const upcoming = numberedRows.slice(index + 1, index + 1 + LOOKAHEAD_COUNT);
    if (last && interruptsRun(last, row, upcoming)) return;
    // After a gap, a bare number that nothing follows is a page number.
    if (last && (hasText(row) || canFollow(row, upcoming[0], 1)) && continuesAfterGap(last, row)) {
      run.push(row);
    } else if (startsRun(row, upcoming)) {
      run = [row];
      runs.push(run);
    }
  });
  return runs;
}
