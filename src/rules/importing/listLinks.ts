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
  return words.every((word) =>
    fullWords.some((fullWord) => word === fullWord || word === fullWord.charAt(0)),
  );
}

/** Turns issue codes and witness names into ids, and collects a new record for each that the case lacks. */
export function createLinkResolver({ issues, witnesses }: CaseData, createId: () => string) {
  const newIssues: Issue[] = [];
  const newWitnesses: Witness[] = [];
  const issueIdsByCode = new Map(issues.map(({ id, code }) => [code.toLowerCase(), id]));
  const witnessIdsByName = new Map<string, string>();
  const namesByWord = new Map<string, { id: string; words: string[] }[]>();

  function indexWitness({ id, name }: Witness) {
    const words = listNameWords(name);
    witnessIdsByName.set(words.join(' '), id);
    for (const word of new Set(words)) {
      const names = namesByWord.get(word) ?? [];
      names.push({ id, words });
      namesByWord.set(word, names);
    }
  }
  witnesses.forEach(indexWitness);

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

    const [rarestWordNames = []] = words
      .filter((word) => word.length > 1)
      .map((word) => namesByWord.get(word) ?? [])
      .sort((first, second) => first.length - second.length);
    const [match, otherMatch] = rarestWordNames.filter((knownName) => isShortName(words, knownName.words));
    if (otherMatch) return null;
    if (match) return match.id;
    const witness = { ...WITNESS_DEFAULTS, id: createId(), name };
    newWitnesses.push(witness);
    indexWitness(witness);
    return witness.id;
  }

  const hasIssue = (code: string) => issueIdsByCode.has(code.toLowerCase());
  return { newIssues, newWitnesses, hasIssue, resolveIssue, resolveWitness };
}

export type LinkResolver = ReturnType<typeof createLinkResolver>;
