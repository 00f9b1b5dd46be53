import type { TranscriptCover } from '../../types/transcript';
import { createCalendarDate, MONTH_ABBREVIATIONS } from '../../utils/calendarDates';
import { getTextAfterNumber, type BlockLayout } from './lines/blocks';
import type { Row } from './lines/rows';
import { findWitnessName } from './witnessName';

const COVER_PAGE_COUNT = 2;
const MAX_COVER_ROW_COUNT = 200;
const FIRST_QUESTION = /^Q[.: ]/;

const MONTHS = MONTH_ABBREVIATIONS.map((name) => name.toLowerCase());
const MONTH = String.raw`(${MONTHS.join('|')})[a-z]{0,6}\.?`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th)?`;
// "May 9, 2018", "9 May 2018", "9th day of May, 2018"
const SPELLED_DATE = new RegExp(
  String.raw`\b(?:${MONTH}\s+${DAY}|${DAY}\s+(?:day\s+of\s+)?${MONTH}),?\s+(\d{4})\b`,
  'gi',
);
// "5/9/2018". American reporters put the month first.
const NUMERIC_DATE = /\b(\d\d?)\/(\d\d?)\/(\d{4})\b/g;
// "notice dated April 4, 2018"
const OTHER_DATE_LEAD = /\b(?:dated|filed|entered|expires|docket|nyscef|clerk):?\s*$/i;
const DATE_LEAD_LENGTH = 16;

const EYES_ONLY_LEGEND = /\b(?:eyes|counsel)\s+only\b/i;
const CONFIDENTIAL_LEGEND =
  /\b(?:confidential|c o n f i d e n t i a l|protective\s+order|under\s+seal|sealed)\b/i;
const NEGATED_LEGEND = /\b(?:non|not)[-\s]*confidential/gi;

const PROCEEDING_PATTERNS = [
  ['deposition', /\bdeposition\b|\bexamination\s+before\s+trial\b/i],
  ['trial', /\btrial\b/i],
  ['hearing', /\b(?:hearing|argument)\b/i],
] as const;

function findDate(coverText: string): string | null {
  const findMatch = (pattern: RegExp) =>
    [...coverText.matchAll(pattern)].find(
      ({ index }) => !OTHER_DATE_LEAD.test(coverText.slice(Math.max(0, index - DATE_LEAD_LENGTH), index)),
    );
  const spelledMatch = findMatch(SPELLED_DATE);
  if (spelledMatch) {
    const [, leadingMonth, trailingDay, leadingDay, trailingMonth = '', year] = spelledMatch;
    const monthIndex = MONTHS.indexOf((leadingMonth ?? trailingMonth).toLowerCase());
    return createCalendarDate(Number(year), monthIndex + 1, Number(trailingDay ?? leadingDay));
  }
  const [, month, day, year] = findMatch(NUMERIC_DATE) ?? [];
  return year ? createCalendarDate(Number(year), Number(month), Number(day)) : null;
}

function findConfidentiality(text: string): TranscriptCover['confidentiality'] {
  if (EYES_ONLY_LEGEND.test(text)) return 'attorneysEyesOnly';
  return CONFIDENTIAL_LEGEND.test(text.replace(NEGATED_LEGEND, '')) ? 'confidential' : 'none';
}

function getCoverText({ rows, blocks, removeTimestamp }: BlockLayout): string {
  const coverBlocks = blocks.slice(0, COVER_PAGE_COUNT);
  const numberedRows = new Set<Row>(coverBlocks.flatMap((block) => block.numberedRows));
  const texts = rows
    .slice(0, Math.min(MAX_COVER_ROW_COUNT, (coverBlocks.at(-1)?.lastRow.index ?? 0) + 1))
    .map((row) => (numberedRows.has(row) ? removeTimestamp(getTextAfterNumber(row)) : row.text).trim())
    .filter(Boolean);
  const questionIndex = texts.findIndex((text) => FIRST_QUESTION.test(text));
  return (questionIndex < 0 ? texts : texts.slice(0, questionIndex)).join('\n');
}

/** A legend can start in the running header of a later page, where the confidential part begins. */
function getMarginText({ rows, blocks }: BlockLayout): string {
  const marginRows = blocks.flatMap((block, index) =>
    rows.slice(block.lastRow.index + 1, blocks[index + 1]?.firstRow.index ?? 0),
  );
  return [...new Set(marginRows.map((row) => row.text.trim()))].join('\n');
}

export function readCover(layout: BlockLayout): TranscriptCover {
  const coverText = getCoverText(layout);
  return {
    witnessName: findWitnessName(coverText),
    date: findDate(coverText),
    proceeding: PROCEEDING_PATTERNS.find(([, pattern]) => pattern.test(coverText))?.[0] ?? null,
    confidentiality: findConfidentiality(`${coverText}\n${getMarginText(layout)}`),
  };
}
