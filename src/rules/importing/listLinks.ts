import type { CaseData } from '../../types/caseData';
import type { Issue } from '../../types/issue';
import { WITNESS_DEFAULTS, type Witness } from '../../types/witness';
import { foldText } from '../../utils/foldText';

/** "Lee, Dana" and "Dr. Dana Lee" both become ["dana", "lee"]. */
function listNameWords(name: string): string[] {
  return foldText(name)
    .split(/[\s.,]+/)
    .filter((word) => !/^(|mr|mrs|ms|dr|prof)$/.test(word))
    .sort();
}

/** "Lee" and "D. Lee" are short for Dana Lee. */
function isShortName(words: readonly string[], fullWords: readonly string[]): boolean {
  return (
    words.some((word) => word.length > 1) &&
    words.every((word) => fullWords.some((fullWord) => word === fullWord || word === fullWord.charAt(0)))
  );
}

/** Turns issue codes and witness names into ids, and collects a new record for each that the case lacks. */
export function createLinkResolver({ issues, witnesses }: CaseData, createId: () => string) {
  const newIssues: Issue[] = [];
  const newWitnesses: Witness[] = [];
  const issueIdsByCode = new Map(issues.map(({ id, code }) => [code.toLowerCase(), id]));
  const knownNames = witnesses.map(({ id, name }) => ({ id, words: listNameWords(name) }));
  const witnessIdsByName = new Map(knownNames.map(({ id, words }) => [words.join(' '), id]));

  function resolveIssue(code: string): string {
    const existingId = issueIdsByCode.get(code.toLowerCase());
    if (existingId) return existingId;
    const id = createId();
    newIssues.push({ id, code, label: '' });
    issueIdsByCode.set(code.toLowerCase(), id);
    return id;
  }

  /** Returns null when `name` is short for more than one witness. */
  function resolveWitness(name: string): string | null {
    const words = listNameWords(name);
    const existingId = witnessIdsByName.get(words.join(' '));
    if (existingId) return existingId;

    const [match, otherMatch] = knownNames.filter((knownName) => isShortName(words, knownName.words));
    if (otherMatch) return null;
    const id = match?.id ?? createId();
    if (!match) newWitnesses.push({ ...WITNESS_DEFAULTS, id, name });
    witnessIdsByName.set(words.join(' '), id);
    return id;
  }

  const hasIssue = (code: string) => issueIdsByCode.has(code.toLowerCase());
  return { newIssues, newWitnesses, hasIssue, resolveIssue, resolveWitness };
}

export type LinkResolver = ReturnType<typeof createLinkResolver>;
