import type { CaseData } from '../../types/caseData';
import type { Exhibit } from '../../types/exhibit';
import { isConfidential } from '../confidentiality';
import { createMentionFinder } from '../numbering/exhibitMentions';
import { listNumberKeys } from '../numbering/numberIndex';
import { appendBatesRangeEnds, createBatesMatcher } from './batesMatcher';
import { createTitleMatcher } from './titleMatcher';
import { listFoldedWords } from './words';

/**
 * Returns a function that finds the one of `exhibits` which a text names by its number, a former number,
 * one of its Bates numbers or its title. A call takes time linear in the text, whatever the size of the case.
 */
export function createNamedExhibitFinder(
  caseData: CaseData,
  exhibits = caseData.exhibits.filter(isConfidential),
): (text: string) => Exhibit | undefined {
  if (exhibits.length === 0) return () => undefined;

  const findMentions = createMentionFinder(caseData);
  const findExhibitByBatesNumber = createBatesMatcher(exhibits);
  const findExhibitByTitle = createTitleMatcher(exhibits);
  const exhibitsByNumberKey = new Map(
    exhibits.flatMap((exhibit) =>
      listNumberKeys(exhibit, caseData.numberSeries).map((key) => [key, exhibit] as const),
    ),
  );

  return function findNamedExhibit(text) {
    if (text === '') return undefined;
    const numberKey = findMentions(text)
      .flatMap(({ numberKeys, alternativeKeys }) => [...numberKeys, ...alternativeKeys])
      .find((key) => exhibitsByNumberKey.has(key));
    if (numberKey) return exhibitsByNumberKey.get(numberKey);
    const words = listFoldedWords(appendBatesRangeEnds(text));
    return findExhibitByBatesNumber(words) ?? findExhibitByTitle(words);
  };
}
