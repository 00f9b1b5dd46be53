import { foldText } from '../../utils/foldText';

const TITLE = /^(?:dr|mr|mrs|ms|prof|hon|md|phd|esq|cpa)$/;
const GENERATION = /^(?:jr|sr|ii|iii|iv)$/;

const toKey = (word: string) => foldText(word).replaceAll('.', '');
export const isTitle = (word: string) => TITLE.test(toKey(word));
const isNameWord = (word: string) => word !== '' && !isTitle(word) && !GENERATION.test(toKey(word));

/** "Dr. Dana M. Lee, Jr." and "Lee, Dana M." both give Dana, M. and Lee. */
function listNameWords(name: string): string[] {
  return name
    .split(',')
    .reverse()
    .flatMap((part) => part.split(/\s+/).filter(isNameWord));
}

export function getSurname(name: string): string {
  return listNameWords(name).at(-1) ?? name;
}

function findWord(name: string, pattern: RegExp): string | undefined {
  return name
    .split(/[\s,]+/)
    .map(toKey)
    .find((word) => pattern.test(word));
}

/** "Mr. Lee" is not "Mrs. Lee". */
function haveConflictingTitles(...names: string[]): boolean {
  return [/^mr$/, /^mr?s$/].every((pattern) => names.some((name) => findWord(name, pattern)));
}

/** A given name agrees with itself, with its initial, and with one that is left out. */
function agreesWith(word: string, otherWord: string | undefined): boolean {
  return otherWord === undefined || word === otherWord || word === otherWord[0] || otherWord === word[0];
}

function canBeSamePerson(name: string, otherName: string): boolean {
  const words = listNameWords(name).map(toKey);
  const otherWords = listNameWords(otherName).map(toKey);
  const otherGivenNames = otherWords.slice(0, -1);
  return (
    words.at(-1) === otherWords.at(-1) &&
    findWord(name, GENERATION) === findWord(otherName, GENERATION) &&
    !haveConflictingTitles(name, otherName) &&
    words.slice(0, -1).every((word, index) => agreesWith(word, otherGivenNames[index]))
  );
}

/** Equal for the names that can be one person's. */
export function getSurnameKey(name: string): string {
  return toKey(getSurname(name));
}

/** "Dana Lee" is more specific than "D. Lee" and "Ms. Lee". */
export function isMoreSpecificName(name: string, otherName: string): boolean {
  const getFirstNameLength = (text: string) => toKey(listNameWords(text).slice(0, -1)[0] ?? '').length;
  return getFirstNameLength(name) > getFirstNameLength(otherName);
}

/** Lists the witnesses that `name` can mean. A witness with exactly that name excludes the others. */
export function listWitnessesNamed<Named extends { name: string }>(
  witnesses: readonly Named[],
  name: string,
): Named[] {
  const matches = witnesses.filter((witness) => canBeSamePerson(witness.name, name));
  const getNameKey = (text: string) => toKey(listNameWords(text).join(' '));
  const exactMatch = matches.find((witness) => getNameKey(witness.name) === getNameKey(name));
  return exactMatch ? [exactMatch] : matches;
}

/** Returns undefined when `name` fits no witness, or more than one. */
export function matchWitness<Named extends { name: string }>(
  witnesses: readonly Named[],
  name: string,
): Named | undefined {
  const matches = listWitnessesNamed(witnesses, name);
  return matches.length === 1 ? matches[0] : undefined;
}
