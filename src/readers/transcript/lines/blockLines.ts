import type { TranscriptLine } from '../../../types/transcript';
import { UserError } from '../../../utils/errors';
import { REFUSALS } from '../refusals';
import { isTrueOfMost } from '../statistics';
import { getTextAfterNumber, type Block, type BlockLayout } from './blocks';
import type { NumberedRow } from './numberRuns';
import type { Row } from './rows';
import { removeLeadingTimestamp } from './timestamps';

interface BlockLines {
  lines: TranscriptLine[];
  /** Some lines were left out, because their numbers are unreadable and their neighbours do not fix them. */
  hasUnreadableLines: boolean;
}

// What OCR makes of a line number: "l", "1O", "2S", "ll."
const MISREAD_NUMBER = /^ *(?!\d+\b)[\dlIi!\]OoSsZzB]{1,2}[.,]?(?= |$)/;
const FIRST_WORD = /^ *\S{1,3}(?= |$)/;
const MIN_SIDE_BY_SIDE_LINE_COUNT = 10;

function collapseSpaces(text: string): string {
  const trimmedText = text.trim();
  return trimmedText.includes('  ') ? trimmedText.replace(/ {2,}/g, ' ') : trimmedText;
}

/** Returns the text after a mark that stands where `neighbour` has its number, or null without such a mark. */
function getTextAfterMark(row: Row | undefined, neighbour: NumberedRow, markPattern: RegExp): string | null {
  if (row?.columnIndex !== neighbour.columnIndex) return null;
  const text = removeLeadingTimestamp(row.text);
  const markEnd = markPattern.exec(text)?.[0].length;
  return markEnd !== undefined && Math.abs(markEnd - neighbour.numberEnd) <= 1 ? text.slice(markEnd) : null;
}

function getUnnumberedText(row: Row, neighbour: NumberedRow): string {
  const text = removeLeadingTimestamp(row.text);
  return row.indent < neighbour.numberEnd || text.trim() === '' ? text : row.text;
}

/** A line that repeats its own number has it in both margins, or has a second page beside it. */
function removeRepeatedNumbers(lines: TranscriptLine[]): TranscriptLine[] {
  const repeatsNumber = ({ line, text }: TranscriptLine) => ` ${text} `.includes(` ${line} `);
  if (lines.length < MIN_SIDE_BY_SIDE_LINE_COUNT || !isTrueOfMost(lines, repeatsNumber)) return lines;
  if (lines.every(({ line, text }) => ` ${text}`.endsWith(`  ${line}`))) {
    return lines.map(({ line, text }) => ({ line, text: text.slice(0, -String(line).length) }));
  }
  if (isTrueOfMost(lines, ({ line, text }) => `${text} `.trimStart().includes(`  ${line} `))) {
    throw new UserError(REFUSALS.sideBySide);
  }
  return lines;
}

export function readBlockLines(
  block: Block,
  { rows, linesPerPage, removeTimestamp }: BlockLayout,
): BlockLines {
  const { numberedRows, firstRow, lastRow } = block;
  const lines: TranscriptLine[] = [];
  let hasUnreadableLines = false;

  function addLine(line: number, texts: string[]) {
    lines.push({ line, text: texts.map(removeTimestamp).join(' ') });
  }

  if (firstRow.number > 1) {
    const text = getTextAfterMark(rows[firstRow.index - 1], firstRow, MISREAD_NUMBER);
    if (text && firstRow.number === 2) addLine(1, [text]);
    else hasUnreadableLines = true;
  }

  numberedRows.forEach((row, index) => {
    const next = numberedRows[index + 1];
    const rowsBetween = next ? rows.slice(row.index + 1, next.index) : [];
    const missingCount = next ? next.number - row.number - 1 : 0;
    if (missingCount === 0) {
      // A single-spaced row between two lines is cited by the line above it.
      addLine(row.number, [
        getTextAfterNumber(row),
        ...rowsBetween.map((other) => getUnnumberedText(other, row)),
      ]);
      return;
    }
    addLine(row.number, [getTextAfterNumber(row)]);
    if (rowsBetween.length === missingCount) {
      rowsBetween.forEach((other, offset) =>
        addLine(row.number + 1 + offset, [
          getTextAfterMark(other, row, FIRST_WORD) ?? getUnnumberedText(other, row),
        ]),
      );
    } else if (rowsBetween.length > 0) {
      hasUnreadableLines = true;
    }
  });

  if (lastRow.number === linesPerPage - 1) {
    const text = getTextAfterMark(rows[lastRow.index + 1], lastRow, MISREAD_NUMBER);
    if (text) addLine(linesPerPage, [text]);
  }

  return {
    lines: removeRepeatedNumbers(lines).map(({ line, text }) => ({ line, text: collapseSpaces(text) })),
    hasUnreadableLines,
  };
}
