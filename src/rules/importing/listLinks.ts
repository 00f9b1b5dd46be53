import type { CaseData } from '../../types/caseData';
import type { Issue } from '../../types/issue';
import { WITNESS_DEFAULTS, type Witness } from '../../types/witness';
import { groupItems } from '../../utils/groupItems';
import { getSurnameKey, isMoreSpecificName, listWitnessesNamed } from '../witnesses/witnessNames';

/** Turns issue codes and witness names into ids, and collects a new record for each that the case lacks. */
export function createLinkResolver({ issues, witnesses }: CaseData, createId: () => string) {
  const newIssues: Issue[] = [];
  const newWitnesses: Witness[] = [];
  const issueIdsByCode = new Map(issues.map(({ id, code }) => [code.toLowerCase(), id]));
  const witnessesBySurname = groupItems(witnesses, ({ name }) => getSurnameKey(name));
  const witnessIdsByName = new Map<string, string | null>();

  function resolveIssue(code: string): string {
    const existingId = issueIdsByCode.get(code.toLowerCase());
    if (existingId) return existingId;
    const id = createId();
    newIssues.push({ id, code, label: '' });
    issueIdsByCode.set(code.toLowerCase(), id);
    return id;
  }

  function findOrAddWitness(name: string): string | null {
    const surnameMatches = witnessesBySurname.get(getSurnameKey(name)) ?? [];
    // Otherwise "Dana Lee" and "Omar Lee" would both become a witness who is known only as "Lee".
    const candidates = surnameMatches.filter((witness) => !isMoreSpecificName(name, witness.name));
    const [match, otherMatch] = listWitnessesNamed(candidates, name);
    if (match) return otherMatch ? null : match.id;
    const witness = { ...WITNESS_DEFAULTS, id: createId(), name };
    newWitnesses.push(witness);
    witnessesBySurname.set(getSurnameKey(name), [...surnameMatches, witness]);
    // A short name that meant one witness can now mean two.
    if (surnameMatches.length > 0) witnessIdsByName.clear();
    return witness.id;
  }

  /** Returns null when `name` is short for more than one witness. */
  function resolveWitness(name: string): string | null {
    if (!witnessIdsByName.has(name)) witnessIdsByName.set(name, findOrAddWitness(name));
    return witnessIdsByName.get(name) ?? null;
  }

  const hasIssue = (code: string) => issueIdsByCode.has(code.toLowerCase());
  return { newIssues, newWitnesses, hasIssue, resolveIssue, resolveWitness };
}

export type LinkResolver = ReturnType<typeof createLinkResolver>;
