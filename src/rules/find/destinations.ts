import type { CaseData } from '../../types/caseData';
import type { CiteRange } from '../../types/cite';
import type { Exhibit } from '../../types/exhibit';
import type { Transcript } from '../../types/transcript';
import { foldText } from '../../utils/foldText';
import { findCites } from '../cites/citeParsing';
import { getBatesPageNumber, parseBatesNumber } from '../exhibits/bates';
import { findExhibitByTypedNumber } from '../numbering/exhibitNumbers';
import { findRecord } from '../records';
import { sortTranscripts } from '../transcripts/transcriptLookup';
import { isTitle } from '../witnesses/witnessNames';

/** What a query names outright. `page` is set when the query is a Bates number. */
export type Destination =
  { exhibit: Exhibit; page: number | null } | { transcript: Transcript; range: CiteRange };

// The words of "Lee Dep. Tr. at 45:12" that need not be in the transcript's name
const CITE_WORD = /^(?:at|dep|depo|deposition|tr|transcript)$/;

function listWords(text: string): string[] {
  return foldText(text)
    .split(/[\s.,()]+/)
    .filter(Boolean);
}

function findExhibitDestinations(caseData: CaseData, query: string): Destination[] {
  const exhibit = findExhibitByTypedNumber(caseData, query);
  if (exhibit) return [{ exhibit, page: null }];

  const batesNumber = parseBatesNumber(query);
  if (!batesNumber) return [];
  return caseData.exhibits
    .filter((other) => getBatesPageNumber(other, batesNumber) !== null)
    .map((other) => ({ exhibit: other, page: getBatesPageNumber(other, batesNumber) }));
}

function findCiteDestinations({ transcripts, witnesses }: CaseData, query: string): Destination[] {
  const [cite] = findCites(query);
  if (!cite) return [];
  const { range, start, end } = cite;
  const typedWords = listWords(`${query.slice(0, start)} ${query.slice(end)}`).filter(
    (word) => !CITE_WORD.test(word) && !isTitle(word),
  );

  const listNamedTranscripts = (isMatch: (word: string, typedWord: string) => boolean) =>
    sortTranscripts(transcripts).filter(({ name, witnessId }) => {
      const words = listWords(`${name} ${findRecord(witnesses, witnessId)?.name ?? ''}`);
      return typedWords.every((typedWord) => words.some((word) => isMatch(word, typedWord)));
    });
  // "lee" means Lee where there is one, and Leeson only otherwise.
  const exactMatches = listNamedTranscripts((word, typedWord) => word === typedWord);
  const matches =
    exactMatches.length > 0
      ? exactMatches
      : listNamedTranscripts((word, typedWord) => word.startsWith(typedWord));
  return matches
    .filter(({ firstPage, lastPage }) => range.startPage >= firstPage && range.startPage <= lastPage)
    .map((transcript) => ({ transcript, range }));
}

/** Reads `query` as an exhibit number ("PX-12"), a Bates number or a cite ("lee 45:12"). */
export function findDestinations(caseData: CaseData, query: string): Destination[] {
  const foldedQuery = foldText(query).trim();
  if (foldedQuery === '') return [];
  return [...findExhibitDestinations(caseData, foldedQuery), ...findCiteDestinations(caseData, foldedQuery)];
}
