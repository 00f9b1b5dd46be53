import type { ExhibitNames } from '../../types/exhibit';
import { listFoldedWords } from './words';

const MIN_TITLE_WORD_COUNT = 3;

interface TrieNode {
  children: Map<string, TrieNode>;
  /** The exhibit whose title ends at this node. */
  exhibit?: ExhibitNames;
}

/** "Lee's e-mail" is two words, although it is matched as four. */
function countTitleWords(title: string): number {
  return title.split(/[ _]/).filter((word) => listFoldedWords(word).length > 0).length;
}

/** "price list drafts" holds the title "Price list draft". */
function removeFinalS(word: string): string {
  return word.length > 1 && word.endsWith('s') ? word.slice(0, -1) : word;
}

function buildTrie(exhibits: readonly ExhibitNames[]): TrieNode {
  const root: TrieNode = { children: new Map() };
  for (const exhibit of exhibits) {
    if (countTitleWords(exhibit.title) < MIN_TITLE_WORD_COUNT) continue;
    let node = root;
    for (const word of listFoldedWords(exhibit.title).map(removeFinalS)) {
      const child = node.children.get(word) ?? { children: new Map() };
      node.children.set(word, child);
      node = child;
    }
    node.exhibit ??= exhibit;
  }
  return root;
}

/** Matches a title of three words or more, whatever its case, accents and punctuation. */
export function createTitleMatcher(exhibits: readonly ExhibitNames[]) {
  const root = buildTrie(exhibits);
  return function findExhibitByTitle(words: readonly string[]): ExhibitNames | undefined {
    const stems = words.map(removeFinalS);
    for (let startIndex = 0; startIndex < stems.length; startIndex += 1) {
      let node: TrieNode | undefined = root;
      for (let index = startIndex; node && !node.exhibit; index += 1)
        node = node.children.get(stems[index] ?? '');
      if (node) return node.exhibit;
    }
    return undefined;
  };
}
