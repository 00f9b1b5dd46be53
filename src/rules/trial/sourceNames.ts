import type { CiteMatch } from '../cites/citeParsing';
import { getSourceKey } from '../transcripts/transcriptLookup';

const MAX_NAME_WORD_COUNT = 16;
// "Ann" or "A." in "Ann Lee Dep.", which need not be the case's "Lee Dep."
const GIVEN_NAME_PATTERN = /^\(?(?:\p{Lu}[\p{L}'’-]+|\p{Lu}\.)$/u;
const LEAD_IN_PATTERN = /^\(?(?:see|impeach|read|use|cite|compare|per|play|show|from|in|with|refresh)$/i;
// A name that is cut off from what follows it: "Lee Dep.;", "(Lee Dep.)," or "Lee Dep.?"
const CLOSED_NAME_PATTERN = /[;?!]$|^\(.*\)[,.]?$/;
// What separates the cites of a list: "45:3, 47:1; and 52:8"
const CITE_SEPARATOR_PATTERN = /^[\s,;&]*(?:and\s+)?$/;

/** Finds the longest known name with which `text` ends. */
function findTrailingName(text: string, sourceKeys: ReadonlySet<string>) {
  const words = text.trim().split(/\s+/);
  for (let index = Math.max(0, words.length - MAX_NAME_WORD_COUNT); index < words.length; index += 1) {
    const name = words.slice(index).join(' ');
    const key = getSourceKey(name);
    if (key !== '' && sourceKeys.has(key)) return { name, key, previousWord: words[index - 1] ?? '' };
  }
  return null;
}

/** "Lee Dep. 45:3", "Lee Dep. at 45:3" */
function findKeyBefore(gap: string, followsCite: boolean, sourceKeys: ReadonlySet<string>): string | null {
  const match = findTrailingName(gap.replace(/\bat\s*$/i, ''), sourceKeys);
  if (!match || CLOSED_NAME_PATTERN.test(match.name)) return null;
  // In "45:3 Lee Dep., 9:2" the name can belong to either cite.
  if (followsCite && match.previousWord === '' && !/^[,;.]/.test(match.name)) return null;
  const isPartOfLongerName =
    GIVEN_NAME_PATTERN.test(match.previousWord) && !LEAD_IN_PATTERN.test(match.previousWord);
  return isPartOfLongerName ? null : match.key;
}

/** "45:3 (Lee Dep.)" */
function findKeyInParentheses(parenthesis: string, sourceKeys: ReadonlySet<string>): string | null {
  const match = findTrailingName(parenthesis, sourceKeys);
  return match?.name.startsWith('(') ? match.key : null;
}

/** "p.45:3: quoted text (Lee Dep.)". A second source typed into the line makes it ambiguous. */
function findKeyOfGeneratedLine(text: string, sourceKeys: ReadonlySet<string>): string | null {
  const keys = [...text.matchAll(/\)/g)].flatMap(
    ({ index }) => findKeyInParentheses(text.slice(0, index + 1), sourceKeys) ?? [],
  );
  return new Set(keys).size === 1 ? (keys[0] ?? null) : null;
}

/** Returns, for each of the `cites` in `text`, the key of the source that the text names for it, or null. */
export function findNamedSourceKeys(
  text: string,
  cites: readonly CiteMatch[],
  sourceKeys: ReadonlySet<string>,
): (string | null)[] {
  const keys: (string | null)[] = [];

  function findKey({ start, end }: CiteMatch, previousCite: CiteMatch | undefined): string | null {
    const gap = text.slice(previousCite?.end ?? 0, start);
    const followingText = text.slice(end);
    if (start === 0 && followingText.startsWith(': ')) return findKeyOfGeneratedLine(text, sourceKeys);
    const parenthesis = /^\s*\([^)]*\)/.exec(followingText)?.[0] ?? '';
    if (parenthesis === '' && CITE_SEPARATOR_PATTERN.test(gap)) return keys.at(-1) ?? null;
    return (
      findKeyInParentheses(parenthesis, sourceKeys) ??
      findKeyBefore(gap, previousCite !== undefined, sourceKeys)
    );
  }

  for (const [index, cite] of cites.entries()) keys.push(findKey(cite, cites[index - 1]));
  return keys;
}
