import { foldText } from '../../utils/foldText';

const TITLE = /^(?:dr|mr|mrs|ms|prof|hon|md|phd|esq|cpa)$/;
const GENERATION = /^(?:jr|sr|ii|iii|iv)$/;

const toKey = (word: string) => foldText(word).replaceAll('.', '');
const isNameWord = (word: string) => word !== '' && !TITLE.test(toKey(word)) && !GENERATION.test(toKey(word));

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

function getGeneration(name: string): string | undefined {
  return name
    .split(/[\s,]+/)
    .map(toKey)
    .find((word) => GENERATION.test(word));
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
    getGeneration(name) === getGeneration(otherName) &&
    words.slice(0, -1).every((word, index) => agreesWith(word, otherGivenNames[index]))
  );
}

/** Returns undefined when `name` fits no witness, or more than one. */
export function matchWitness<Named extends { name: string }>(
  witnesses: readonly Named[],
  name: string,
): Named | undefined {
  const matches = witnesses.filter((witness) => canBeSamePerson(witness.name, name));
  return matches.length === 1 ? matches[0] : matches.find((witness) => toKey(witness.name) === toKey(name));
}
