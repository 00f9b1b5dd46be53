import type { ExhibitNames } from '../../types/exhibit';
import type { Numbering } from '../../types/numbering';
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
  numbering: Numbering,
  exhibits: readonly ExhibitNames[],
): (text: string) => ExhibitNames | undefined {
  if (exhibits.length === 0) return () => undefined;

  const findMentions = createMentionFinder(numbering);
  const findExhibitByBatesNumber = createBatesMatcher(exhibits);
  const findExhibitByTitle = createTitleMatcher(exhibits);
  const exhibitsByNumberKey = new Map(
    exhibits.flatMap((exhibit) =>
      listNumberKeys(exhibit, numbering.numberSeries).map((key) => [key, exhibit] as const),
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
