import type { BatesSequence } from '../../types/binder';

/** Longer text would not fit its corner of the page. */
const MAX_TEXT_LENGTH = 30;
const MAX_DIGIT_COUNT = 12;

// The last run of digits is the counter: "ABC-2024-000100-CONF".
const BATES_PATTERN = /^(.*?)(\d+)(\D*)$/;

export const BATES_SEQUENCE_ERROR = `Type the whole first number, such as ABC000001, with up to ${MAX_TEXT_LENGTH} characters and ${MAX_DIGIT_COUNT} digits.`;

export function parseBatesSequence(text: string): BatesSequence | null {
  const firstText = text.trim();
  if (firstText.length > MAX_TEXT_LENGTH) return null;
  const [, prefix = '', digits, suffix = ''] = BATES_PATTERN.exec(firstText) ?? [];
  if (!digits || digits.length > MAX_DIGIT_COUNT) return null;
  return { prefix, firstNumber: Number(digits), digitCount: digits.length, suffix };
}

/** `pageIndex` counts from 0 across all exhibits and volumes. */
export function formatBatesNumber(
  { prefix, firstNumber, digitCount, suffix }: BatesSequence,
  pageIndex: number,
): string {
  return prefix + String(firstNumber + pageIndex).padStart(digitCount, '0') + suffix;
}
