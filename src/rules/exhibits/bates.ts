import type { Exhibit } from '../../types/exhibit';
import { memoizeByReference } from '../../utils/memoize';

export interface BatesNumber {
  /** Upper case, without separators: "ABC2024". */
  prefix: string;
  number: number;
  /** 2 in "ABC000100.002", and 0 when there is none. */
  subNumber: number;
}

export interface BatesRange {
  prefix: string;
  first: number;
  last: number;
}

export type BatesFields = Pick<Exhibit, 'batesStart' | 'batesEnd'>;

const MAX_BATES_LENGTH = 100;

// "ABC000100.002", "ABC000100_0002". The number must be longer than its sub-number, unlike in "ABC.2024.000100".
const SUB_NUMBERED_PATTERN = /^(.*?)(\d{3,})[._](\d{1,4})\D*$/;
// "ABC_2024_001"
const YEAR_PREFIX_PATTERN = /[\s._-](19|20)\d\d[._]\d+\D*$/;
// "ABC0100", "ABC-2024-000100-CONF"
const PLAIN_PATTERN = /^(.*?)(\d+)\D*$/;

export function parseBatesNumber(text: string): BatesNumber | null {
  if (text.length > MAX_BATES_LENGTH) return null;
  const subNumberedMatch = SUB_NUMBERED_PATTERN.exec(text);
  const hasSubNumber =
    !YEAR_PREFIX_PATTERN.test(text) &&
    (subNumberedMatch?.[2]?.length ?? 0) > (subNumberedMatch?.[3]?.length ?? 0);
  const [, prefix = '', digits, subDigits = '0'] =
    (hasSubNumber ? subNumberedMatch : PLAIN_PATTERN.exec(text)) ?? [];
  if (!digits) return null;
  return {
    prefix: prefix.toUpperCase().replace(/[\s._/\u2010-\u2015-]/g, ''),
    number: Number(digits),
    subNumber: Number(subDigits),
  };
}

/** Equal for two spellings of one Bates number. Null when `text` holds none. */
export function getBatesKey(text: string): string | null {
  const batesNumber = parseBatesNumber(text);
  return batesNumber && `${batesNumber.prefix}|${batesNumber.number}|${batesNumber.subNumber}`;
}

/** Returns the message for the Bates end field, or null when the pair is valid. */
export function getBatesError({ batesStart, batesEnd }: BatesFields): string | null {
  if (batesEnd === '') return null;
  if (batesStart === '') return 'A Bates end needs a Bates start.';
  const start = parseBatesNumber(batesStart);
  const end = parseBatesNumber(batesEnd);
  const isReversed = start && end && start.prefix === end.prefix && compareBatesNumbers(end, start) < 0;
  return isReversed ? 'Bates end must not be below Bates start.' : null;
}

/** With no end, or an end under another prefix, the range is the start alone. */
export const getBatesRange = memoizeByReference(
  ({ batesStart, batesEnd }: BatesFields): BatesRange | null => {
    const start = parseBatesNumber(batesStart);
    const end = parseBatesNumber(batesEnd);
    return (
      start && {
        prefix: start.prefix,
        first: start.number,
        last: end?.prefix === start.prefix ? end.number : start.number,
      }
    );
  },
);

/** Returns the 1-based page of `exhibit` that carries `batesNumber`, or null when it is outside the range. */
export function getBatesPageNumber(
  exhibit: BatesFields,
  { prefix, number, subNumber }: BatesNumber,
): number | null {
  const range = getBatesRange(exhibit);
  if (range?.prefix !== prefix || number < range.first || number > range.last) return null;

  // In ABC0100.001–ABC0100.005 the sub-number counts the pages.
  const firstSubNumber = parseBatesNumber(exhibit.batesStart)?.subNumber;
  if (!subNumber || !firstSubNumber || range.first !== range.last) return number - range.first + 1;
  const lastSubNumber = parseBatesNumber(exhibit.batesEnd)?.subNumber ?? firstSubNumber;
  return subNumber >= firstSubNumber && subNumber <= lastSubNumber ? subNumber - firstSubNumber + 1 : null;
}

export function formatBatesRange({ batesStart, batesEnd }: BatesFields): string {
  return batesEnd === '' || batesEnd === batesStart ? batesStart : `${batesStart}–${batesEnd}`;
}

/** Like `getBatesPageNumber`, but digits with no prefix take the exhibit's own, as they do when spoken. */
export function findBatesPage(exhibit: Exhibit, batesNumber: BatesNumber | null): number | null {
  const range = getBatesRange(exhibit);
  if (!range || !batesNumber) return null;
  return getBatesPageNumber(exhibit, { ...batesNumber, prefix: batesNumber.prefix || range.prefix });
}

export function compareBatesNumbers(first: BatesNumber, second: BatesNumber): number {
  return first.number - second.number || first.subNumber - second.subNumber;
}

/** "05" after HM000100 is HM000105. Any other end is kept as typed. */
export function expandBatesEnd(batesStart: string, typedEnd: string): string {
  const [, stem, digits] = /^(.*\D|)(\d+)$/.exec(batesStart) ?? [];
  if (digits === undefined || !/^\d+$/.test(typedEnd)) return typedEnd;
  return stem + digits.slice(0, Math.max(0, digits.length - typedEnd.length)) + typedEnd;
}
