import type { ExhibitNames } from '../../types/exhibit';
import type { Numbering } from '../../types/numbering';
import { createMentionFinder, listMentionKeys } from '../numbering/exhibitMentions';
import { listNumberKeys } from '../numbering/numberIndex';
import { appendBatesRangeEnds, createBatesMatcher } from './batesMatcher';
import { createTitleMatcher } from './titleMatcher';
import { listFoldedWords } from './words';

type FindExhibit = (text: string) => ExhibitNames | undefined;

/** Matches a current or former number. */
function createNumberFinder(numbering: Numbering, exhibits: readonly ExhibitNames[]): FindExhibit {
  if (exhibits.length === 0) return () => undefined;
  const findMentions = createMentionFinder(numbering);
  const exhibitsByNumberKey = new Map(
    exhibits.flatMap((exhibit) =>
      listNumberKeys(exhibit, numbering.numberSeries).map((key) => [key, exhibit] as const),
    ),
  );
  return (text) =>
    findMentions(text)
      .flatMap(listMentionKeys)
      .map((key) => exhibitsByNumberKey.get(key))
      .find(Boolean);
}

/** Matches a Bates number or a title. */
export function createDocumentFinder(exhibits: readonly ExhibitNames[]): FindExhibit {
  if (exhibits.length === 0) return () => undefined;
  const findExhibitByBatesNumber = createBatesMatcher(exhibits);
  const findExhibitByTitle = createTitleMatcher(exhibits);
  return (text) => {
    const words = listFoldedWords(appendBatesRangeEnds(text));
    return findExhibitByBatesNumber(words) ?? findExhibitByTitle(words);
  };
}

/**
 * Returns a function that finds the one of `exhibits` which a text names by its number, a former number,
 * one of its Bates numbers or its title. A call takes time linear in the text, whatever the size of the case.
 */
export function createNamedExhibitFinder(
  numbering: Numbering,
  exhibits: readonly ExhibitNames[],
): FindExhibit {
  const findByNumber = createNumberFinder(numbering, exhibits);
  const findByDocument = createDocumentFinder(exhibits);
  return (text) => (text === '' ? undefined : (findByNumber(text) ?? findByDocument(text)));
}
