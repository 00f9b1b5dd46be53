import { foldText } from '../../utils/foldText';
import type { CiteMatch } from '../citeParsing';

const MAX_NAME_WORD_COUNT = 16;
// "Ann" or "A." in "Ann Lee Dep.", which need not be the case's "Lee Dep."
const GIVEN_NAME_PATTERN = /^\(?(?:\p{Lu}[\p{L}'’-]+|\p{Lu}\.)$/u;
const LEAD_IN_PATTERN = /^\(?(?:see|impeach|read|use|cite|compare|per|play|show|from|in|with|refresh)$/i;
// What separates the cites of a list: "45:3, 47:1; and 52:8"
const CITE_SEPARATOR_PATTERN = /^[\s,;&]*(?:and\s+)?$/;

/** Equal for "Lee Dep.", "lee depo" and "(Lee Deposition)". */
export function getSourceKey(name: string): string {
  return foldText(name)
    .replace(/\bdepo(?:sition)?\b/g, 'dep')
    .replace(/[^\p{L}\d]/gu, '');
}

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
function findKeyBefore(precedingText: string, sourceKeys: ReadonlySet<string>): string | null {
  const match = findTrailingName(precedingText.replace(/\bat\s*$/i, ''), sourceKeys);
  if (!match) return null;
  const isPartOfLongerName =
    GIVEN_NAME_PATTERN.test(match.previousWord) && !LEAD_IN_PATTERN.test(match.previousWord);
  return isPartOfLongerName ? null : match.key;
}

/** "45:3 (Lee Dep.)", or the generated form "p.45:3: quoted text (Lee Dep.)" */
function findKeyAfter(
  text: string,
  { start, end }: CiteMatch,
  sourceKeys: ReadonlySet<string>,
): string | null {
  const followingText = text.slice(end);
  const isGeneratedForm = start === 0 && followingText.startsWith(': ');
  const match = findTrailingName(
    isGeneratedForm ? followingText : (/^\s*\([^)]*\)/.exec(followingText)?.[0] ?? ''),
    sourceKeys,
  );
  return match?.name.startsWith('(') ? match.key : null;
}

/** Returns, for each of the `cites` in `text`, the key of the source that the text names for it, or null. */
export function findNamedSourceKeys(
  text: string,
  cites: readonly CiteMatch[],
  sourceKeys: ReadonlySet<string>,
): (string | null)[] {
  const keys: (string | null)[] = [];
  for (const [index, cite] of cites.entries()) {
    // A name in parentheses directly after a cite belongs to that cite, not to the next one.
    const gap = text.slice(cites[index - 1]?.end ?? 0, cite.start);
    const precedingText = index === 0 ? gap : gap.replace(/^\s*\([^)]*\)/, '');
    const inheritedKey = CITE_SEPARATOR_PATTERN.test(gap) ? keys.at(-1) : null;
    keys.push(
      findKeyBefore(precedingText, sourceKeys) ??
        findKeyAfter(text, cite, sourceKeys) ??
        inheritedKey ??
        null,
    );
  }
  return keys;
}
