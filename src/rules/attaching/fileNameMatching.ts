import type { Exhibit } from '../../types/exhibit';
import type { ExhibitNumber } from '../../types/numberSeries';
import { removeExtension } from '../../utils/fileExtensions';
import { foldText } from '../../utils/foldText';
import { groupItems } from '../../utils/groupItems';
import { getBatesKey } from '../exhibits/bates';
import { createMentionFinder, isOtherPaperExhibit, type ExhibitMention } from '../numbering/exhibitMentions';
import {
  createExhibitNumber,
  findExhibitByNumber,
  getNumberKey,
  parseExhibitNumber,
} from '../numbering/exhibitNumbers';
import { listNumberKeys, parseLabel, type NumberedCase } from '../numbering/numberIndex';

export interface NameMatch {
  /** The exhibits that the name could mean. Only a single one is a match. */
  candidates: Exhibit[];
  /** The exhibit number in the name, whether or not an exhibit has it. */
  number: ExhibitNumber | null;
  /** The exhibit that had the name's number before a renumbering, unless a Bates start confirms the match. */
  formerHolder: Exhibit | undefined;
  /** True when the name gave `number` no prefix. */
  isBare: boolean;
}

// "012", "12A Invoice", "12-a Invoice", "12.1 - Photo".
const LEADING_DIGITS_PATTERN = /^(\d{1,4}(?:-?[a-z]|\.\d{1,3})?)(?=$|[ )]|\. |-[a-z]{2})/i;
// "2023-03-04", "3.4.23", "4 March 2023"
const LEADING_DATE_PATTERN =
  /^\d{1,4}([-. ])(\d{1,2}|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*)\1\d{2}/i;
// "B", "AA - Invoice", but not "A letter"
const LEADING_LETTERS_PATTERN = /^([A-Z]{1,2})(?=$| - )/;
const MAX_BATES_PREFIX_WORDS = 5;
/** A shorter number with no prefix is more likely an exhibit number or a year. */
const MIN_BARE_BATES_LENGTH = 5;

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

  /** In a name, "PX-12-B" and "PX-12.1" are sub-exhibits, not pin cites. Only an unspaced dash makes a range. */
  function readMention(text: string, { start, end, numberKeys }: ExhibitMention): ExhibitNumber[] {
    const toNumber = (key = '') => createExhibitNumber(parseLabel(key, numberSeries), numberSeries);
    const [, letter = '', decimals = ''] =
      /^(?:[-(]([a-z])(?![a-z\d-])|(\.[1-9]\d*))/i.exec(text.slice(end)) ?? [];
    const first = toNumber(numberKeys[0] + letter.toUpperCase() + decimals);
    const last = toNumber(numberKeys.at(-1));
    const isRange =
      numberKeys.length > 1 && !text.slice(start, end).includes(' - ') && findExhibitByNumber(exhibits, last);
    return isRange ? [first, last] : [first];
  }

  /** A number that starts the name is the file's own. Later ones count only when none does. */
  function readNumbers(stem: string): { numbers: ExhibitNumber[]; isBare: boolean } {
    const text = stem.replaceAll('_', ' ');
    const [, leadingText = ''] =
      LEADING_DIGITS_PATTERN.exec(text) ?? LEADING_LETTERS_PATTERN.exec(text) ?? [];
    const leadingNumber = LEADING_DATE_PATTERN.test(text) ? null : parseExhibitNumber(leadingText, settings);
    const allMentions = findMentions(text).filter(
      (mention) => mention.hasTypedPrefix || (!leadingNumber && !isOtherPaperExhibit(text, mention)),
    );
    const mentions = allMentions[0]?.start === 0 ? allMentions.slice(0, 1) : allMentions;
    const numbers = mentions.flatMap((mention) => readMention(text, mention));
    if (leadingNumber && (numbers.length === 0 || findExhibitByNumber(exhibits, leadingNumber))) {
      return { numbers: [leadingNumber, ...numbers], isBare: true };
    }
    return { numbers, isBare: mentions[0]?.hasTypedPrefix === false };
  }

  const listFormerHolders = (number: ExhibitNumber) =>
    formerHolders.get(getNumberKey(number))?.map(({ exhibit }) => exhibit) ?? [];

  return function matchFileName(fileName: string): NameMatch {
    const stem = removeExtension(fileName);
    const { numbers, isBare } = readNumbers(stem);
    const byNumber = numbers.flatMap(
      (number) => findExhibitByNumber(exhibits, number) ?? listFormerHolders(number),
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
      formerHolder: isConfirmed ? undefined : numbers.flatMap(listFormerHolders)[0],
      isBare,
    };
  };
}
