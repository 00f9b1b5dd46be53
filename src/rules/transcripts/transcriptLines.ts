import type { CitedLine, CitePosition, CiteRange, LineRole } from '../../types/cite';
import type { TranscriptPage } from '../../types/transcript';
import { findLowerBound } from '../../utils/collections';
import { memoizeByReference } from '../../utils/memoize';
import {
  comparePositions,
  createCiteRange,
  formatCitePosition,
  getRangeEnd,
  getRangeStart,
} from '../cites/cites';

// "Q. Did you", "Q Did you", "QUESTION: Did you"
const QUESTION_PATTERN = /^(?:Q[.:]|Q(?:\s|$)|QUESTION:)/;
const ANSWER_PATTERN = /^(?:A[.:](?![A-Z]\.)|ANSWER:|THE (?:WITNESS|DEPONENT):)/;
// "A Yes", but not the article in "A letter came"
const BARE_ANSWER_PATTERN = /^A(?:$|\s\s|\s[^a-z])/;
// "MR. O'NEIL:", "THE COURT:", "BY MS. McKAY:"
const SPEAKER_PATTERN = /^(?:(?:BY )?(?:MRS?|MS|DR)\.? [^\s:]+(?: [^\s:]+)?|\p{Lu}{2}[\p{Lu}.'’ -]{2,40}):/u;
// "(Exhibit 4 was marked.)"
const PARENTHETICAL_PATTERN = /^\([A-Z][^()]{5,}\)\.?$/;

/** Every line of a transcript in order, with its cite and role. The result is cached. */
export const listCitedLines = memoizeByReference((pages: readonly TranscriptPage[]): readonly CitedLine[] => {
  const citedLines: CitedLine[] = [];
  let currentRole: LineRole = 'other';
  let usesBareMarkers = false;

  function detectTurnRole(text: string): LineRole | null {
    if (QUESTION_PATTERN.test(text)) return 'question';
    if (ANSWER_PATTERN.test(text)) return 'answer';
    if (usesBareMarkers && currentRole !== 'answer' && BARE_ANSWER_PATTERN.test(text)) return 'answer';
    return SPEAKER_PATTERN.test(text) ? 'other' : null;
  }

  for (const { page, lines } of pages) {
    for (const { line, text: paddedText } of lines) {
      const text = paddedText.trim();
      const turnRole = detectTurnRole(text);
      if (turnRole === 'question') usesBareMarkers = /^Q(?:\s|$)/.test(text);
      currentRole = turnRole ?? currentRole;
      const isParenthetical = PARENTHETICAL_PATTERN.test(text);
      const role = isParenthetical ? 'other' : currentRole;
      citedLines.push({ page, line, text, role, startsTurn: turnRole !== null || isParenthetical });
    }
  }
  return citedLines;
});

/** Returns the index of the first line at or after `position`, or `lines.length` when there is none. */
export function findLineIndex(lines: readonly CitePosition[], position: CitePosition): number {
  return findLowerBound(lines, (line) => comparePositions(line, position) < 0);
}

/** Returns the bounds of `range` in `lines`. `endIndex` is exclusive. */
export function findRangeIndexes(lines: readonly CitePosition[], range: CiteRange) {
  return {
    startIndex: findLineIndex(lines, getRangeStart(range)),
    endIndex: findLineIndex(lines, { page: range.endPage, line: range.endLine + 1 }),
  };
}

export function listRangeLines(pages: readonly TranscriptPage[], range: CiteRange): CitedLine[] {
  const lines = listCitedLines(pages);
  const { startIndex, endIndex } = findRangeIndexes(lines, range);
  return lines.slice(startIndex, endIndex);
}

/** Returns why the transcript does not hold all of `range`, or null when it does. */
export function getMissingRangeError(pages: readonly TranscriptPage[], range: CiteRange): string | null {
  const lines = listCitedLines(pages);
  for (const position of [getRangeStart(range), getRangeEnd(range)]) {
    const line = lines[findLineIndex(lines, position)];
    if (!line || comparePositions(line, position) !== 0)
      return `${formatCitePosition(position)} isn’t in this transcript.`;
  }
  for (let page = range.startPage + 1; page < range.endPage; page += 1) {
    if (lines[findLineIndex(lines, { page, line: 0 })]?.page !== page)
      return `Page ${page} isn’t in this transcript.`;
  }
  return null;
}

/** Joins the reporter's line breaks into one paragraph for each speaker's turn. */
export function joinLineText(lines: readonly CitedLine[]): string {
  return lines
    .filter(({ text }) => text !== '')
    .map(({ text, startsTurn }) => (startsTurn ? '\n' : ' ') + text.replace(/\s+/g, ' '))
    .join('')
    .trim();
}

export function getRangeText(pages: readonly TranscriptPage[], range: CiteRange): string {
  return joinLineText(listRangeLines(pages, range));
}

/** Widens `range` to the start of its question and the end of its answer, never across an excerpt's gap. */
export function expandToQuestionAndAnswer(pages: readonly TranscriptPage[], range: CiteRange): CiteRange {
  const lines = listCitedLines(pages);
  const { startIndex, endIndex } = findRangeIndexes(lines, range);
  if (lines.slice(startIndex, endIndex).every(({ role }) => role === 'other')) return range;

  const startsQuestion = (line: CitedLine) => line.startsTurn && line.role === 'question';
  const followsGap = (index: number) => (lines[index]?.page ?? 0) - (lines[index - 1]?.page ?? 0) > 1;

  let start = getRangeStart(range);
  for (let index = startIndex; index >= 0; index -= 1) {
    const line = lines[index];
    if (line && startsQuestion(line)) start = line;
    if (start === line || followsGap(index)) break;
  }

  let end = getRangeEnd(range);
  for (let index = endIndex; index < lines.length; index += 1) {
    const line = lines[index];
    if (!line || startsQuestion(line) || followsGap(index)) break;
    if (line.role === 'answer' && line.text !== '') end = line;
  }
  return createCiteRange(start, end);
}
