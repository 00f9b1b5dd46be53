import type { CaseData } from '../../types/caseData';
import type { Exhibit } from '../../types/exhibit';
import { foldText } from '../../utils/foldText';
import { memoizeByReference } from '../../utils/memoize';
import { formatCount } from '../../utils/text';
import { isConfidential } from '../confidentiality';
import { findBatesPage, parseBatesNumber } from '../exhibits/bates';
import { isActiveExhibit } from '../exhibits/exhibitStatus';
import { findExhibitByTypedNumber, getNumberKey, sortExhibits } from '../numbering/exhibitNumbers';
import { listBoardExhibits } from './board';
import { getPageCount } from './pages';

export interface CallUpMatch {
  id: string;
  exhibit: Exhibit;
  pageNumber: number;
}

interface CallUpResult {
  matches: CallUpMatch[];
  /** The one exhibit that the text names beyond doubt, which Enter shows. */
  exactMatch: CallUpMatch | undefined;
}

// "12 p 3", "PX-12, page 3", "12:3", "12/3", "12 at 3"
const PAGE_SUFFIX_PATTERN = /^(.*?[^\s,])[\s,]*(?:(?:page|pg|p|at)\.?|[:/])\s*([1-9]\d*)$/i;

/** The list can be on a mirrored screen, so an exhibit that the jury may not know of shows its number only. */
export function getPublicTitle(exhibit: Exhibit): string | null {
  const isPublic =
    !isConfidential(exhibit) && isActiveExhibit(exhibit) && exhibit.plannedUse !== 'impeachmentOnly';
  return isPublic ? exhibit.title : null;
}

function toSearchText(text: string): string {
  return foldText(text).replace(/[\s-]/g, '');
}

const getSearchText = memoizeByReference((exhibit: Exhibit) =>
  toSearchText([exhibit.label, getNumberKey(exhibit), getPublicTitle(exhibit)].join('|')),
);

/** Returns the exhibits whose number or public title contains `query`. */
export function searchPublicText(exhibits: readonly Exhibit[], query: string): Exhibit[] {
  const searchText = toSearchText(query);
  return exhibits.filter((exhibit) => getSearchText(exhibit).includes(searchText));
}

function createMatch(exhibit: Exhibit, pageNumber = 1): CallUpMatch {
  return { id: `${exhibit.id}:${pageNumber}`, exhibit, pageNumber };
}

function findNumberMatch(caseData: CaseData, text: string): CallUpMatch | undefined {
  const exhibit = findExhibitByTypedNumber(caseData, text);
  if (exhibit) return createMatch(exhibit);
  const [, numberText = '', pageText] = PAGE_SUFFIX_PATTERN.exec(text) ?? [];
  const pagedExhibit = findExhibitByTypedNumber(caseData, numberText);
  return pagedExhibit && createMatch(pagedExhibit, Number(pageText));
}

/** Lists the exhibit number match, then Bates matches, then partial matches. Empty text lists the board. */
export function findCallUpMatches(caseData: CaseData, query: string): CallUpResult {
  const text = query.trim().replace(/^(exhibit|exh?\.?)\s+/i, '');
  if (text === '') {
    return {
      matches: listBoardExhibits(caseData).map((exhibit) => createMatch(exhibit)),
      exactMatch: undefined,
    };
  }

  const exhibits = sortExhibits(caseData.exhibits);
  // "EX" can be a prefix of the case's own, so the text is first read as typed.
  const numberMatch = findNumberMatch(caseData, query.trim()) ?? findNumberMatch(caseData, text);
  const batesNumber = parseBatesNumber(text);
  const batesMatches = exhibits.flatMap((exhibit) => {
    const pageNumber = findBatesPage(exhibit, batesNumber);
    return pageNumber === null ? [] : createMatch(exhibit, pageNumber);
  });
  const partialMatches = searchPublicText(exhibits, text).map((exhibit) => createMatch(exhibit));

  const matches = [...(numberMatch ? [numberMatch] : []), ...batesMatches, ...partialMatches];
  // Bare digits could be a mistyped exhibit number, and padded ones could be either kind of number.
  const isExactBates = batesMatches.length === 1 && batesNumber?.prefix !== '';
  const isAmbiguous = text.startsWith('0') && batesMatches.length > 0;
  return {
    matches: [...new Map(matches.map((match) => [match.id, match])).values()],
    exactMatch: isAmbiguous ? undefined : (numberMatch ?? (isExactBates ? batesMatches[0] : undefined)),
  };
}

/** Returns the message for a page that the exhibit's file lacks, or null. */
export function getCallUpError({ exhibit, pageNumber }: CallUpMatch): string | null {
  const pageCount = getPageCount(exhibit);
  return pageNumber > pageCount
    ? `${exhibit.label} has ${formatCount(pageCount, 'page')} here, so page ${pageNumber} can’t be shown.`
    : null;
}
