import type { Exhibit } from '../../types/exhibit';
import type { ExhibitNumber } from '../../types/numberSeries';
import { foldText } from '../../utils/foldText';
import { groupItems } from '../../utils/groupItems';
import { getBatesKey } from '../bates';
import { createMentionFinder } from '../exhibitMentions';
import {
  createExhibitNumber,
  findExhibitByNumber,
  getNumberKey,
  parseExhibitNumber,
} from '../exhibitNumbers';
import { listNumberKeys, parseLabel, type NumberedCase } from '../numbering/numberIndex';

export interface NameMatch {
  /** The exhibits that the name could mean. Only a single one is a match. */
  candidates: Exhibit[];
  /** The exhibit number in the name, whether or not an exhibit has it. */
  number: ExhibitNumber | null;
  /** True when the name gave `number` no prefix. */
  isBare: boolean;
}

// "012", "12A Invoice", "12-a Invoice", "12.1 - Photo". A leading date or Bates number is no exhibit number.
const LEADING_DIGITS_PATTERN =
  /^(?!\d{1,4}[-. ]\d{1,2}[-. ]\d{1,4})(\d{1,4}(?:-?[a-z]|\.\d{1,3})?)(?=$|[ )]|\. |-[a-z]{2})/i;
// "B", "AA - Invoice", but not "A letter"
const LEADING_LETTERS_PATTERN = /^([A-Z]{1,2})(?=$| - )/;
const MAX_BATES_PREFIX_WORDS = 5;
/** A shorter number with no prefix is more likely an exhibit number or a year. */
const MIN_BARE_BATES_LENGTH = 5;

export function removeExtension(fileName: string): string {
  return fileName.replace(/\.[a-z][a-z\d]{1,4}$/i, '');
}

/** The key of every stretch of `text` that starts at a word and ends at a number, leftmost number first. */
function listBatesKeys(text: string): string[] {
  const wordOffsets = Array.from(text.matchAll(/[a-z\d]+/gi), ({ index }) => index);
  // The sub-number of "ABC000100.002" is tried before the number alone.
  const endOffsets = [...text.matchAll(/(\d+)([._]\d{1,4}(?!\d))?/g)].flatMap(
    ({ index, 0: wholeNumber, 1: digits = '' }) => [index + wholeNumber.length, index + digits.length],
  );
  return [...new Set(endOffsets)].flatMap((end) =>
    wordOffsets
      .filter((start) => start < end)
      .slice(-MAX_BATES_PREFIX_WORDS)
      .map((start) => text.slice(start, end))
      .filter((stretch) => /[a-z]/i.test(stretch) || stretch.length >= MIN_BARE_BATES_LENGTH)
      .flatMap((stretch) => getBatesKey(stretch) ?? []),
  );
}

/** Matches by exhibit number, Bates start or title. A number with no prefix takes `barePrefix`. */
export function createFileNameMatcher({ exhibits, numberSeries }: NumberedCase, barePrefix: string) {
  const settings = { exhibits, numberSeries, details: { defaultPrefix: barePrefix } };
  const findMentions = createMentionFinder(settings);
  const exhibitsByBatesKey = groupItems(exhibits, ({ batesStart }) => getBatesKey(batesStart));
  const exhibitsByTitle = groupItems(exhibits, ({ title }) => foldText(removeExtension(title)));
  const exhibitsByFileName = groupItems(exhibits, ({ attachment }) => attachment?.originalName);
  const formerHolders = groupItems(
    exhibits.flatMap((exhibit) =>
      listNumberKeys(exhibit, numberSeries)
        .slice(1)
        .map((key) => ({ key, exhibit })),
    ),
    ({ key }) => key,
  );

  /** A number that starts the name is the file's own. Later ones count only when none does. */
  function readNumbers(stem: string): { numbers: ExhibitNumber[]; isBare: boolean } {
    const text = stem.replaceAll('_', ' ');
    const [, leadingText] = LEADING_DIGITS_PATTERN.exec(text) ?? LEADING_LETTERS_PATTERN.exec(text) ?? [];
    const leadingNumber = leadingText && parseExhibitNumber(leadingText, settings);
    const allMentions = findMentions(text);
    const [firstMention] = allMentions;
    const mentions =
      firstMention?.start === 0
        ? [firstMention]
        : allMentions.filter(({ hasTypedPrefix }) => hasTypedPrefix || !leadingNumber);
    const numbers = mentions
      .flatMap(({ numberKeys }) => numberKeys.slice(0, 2))
      .map((key) => createExhibitNumber(parseLabel(key, numberSeries), numberSeries));
    const keepsLeadingNumber =
      leadingNumber && (numbers.length === 0 || findExhibitByNumber(exhibits, leadingNumber));
    if (keepsLeadingNumber) return { numbers: [leadingNumber, ...numbers], isBare: true };
    return { numbers, isBare: firstMention?.hasTypedPrefix === false };
  }

  return function matchFileName(fileName: string): NameMatch {
    const stem = removeExtension(fileName);
    const { numbers, isBare } = readNumbers(stem);
    const byNumber = numbers.flatMap(
      (number) =>
        findExhibitByNumber(exhibits, number) ??
        formerHolders.get(getNumberKey(number))?.map(({ exhibit }) => exhibit) ??
        [],
    );
    const batesKey = listBatesKeys(stem).find((key) => exhibitsByBatesKey.has(key));
    const byBates = (batesKey && exhibitsByBatesKey.get(batesKey)) || [];
    // The number tells apart two exhibits with one Bates start. Where the two disagree, neither wins.
    const isConfirmed = byNumber.some((exhibit) => byBates.includes(exhibit));
    const candidates = new Set([
      ...byNumber,
      ...(isConfirmed ? [] : byBates),
      ...(exhibitsByFileName.get(fileName) ?? []),
    ]);
    return {
      candidates: candidates.size > 0 ? [...candidates] : (exhibitsByTitle.get(foldText(stem)) ?? []),
      number: numbers[0] ?? null,
      isBare,
    };
  };
}
