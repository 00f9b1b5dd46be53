/** Characters that Unicode does not decompose into the letters or marks that a keyboard types. */
const REPLACEMENTS: [characters: string, replacement: string][] = [
  ['‘’‚‛′ʼ´', "'"],
  ['“”„‟″«»', '"'],
  ['‐‑‒–—―−', '-'],
  ['\u00ad\u200b\u200c\u200d\ufeff', ''],
  ['ł', 'l'],
  ['ø', 'o'],
  ['đð', 'd'],
  ['ħ', 'h'],
  ['ı', 'i'],
  ['ŧ', 't'],
  ['þ', 'th'],
  ['æ', 'ae'],
  ['œ', 'oe'],
  ['ß', 'ss'],
  ['ς', 'σ'],
];

const OUTSIDE_PRINTABLE_ASCII = /[^ -~]/g;
const COMBINING_ACCENT = /[\u0300-\u036f]/;

/** Starts with `REPLACEMENTS` and caches every other character on first use. */
const foldedCharacters = new Map(
  REPLACEMENTS.flatMap(([characters, replacement]) =>
    [...characters].map((character) => [character, replacement] as const),
  ),
);

function decomposeCharacter(character: string): string {
  if (character.trim() === '') return ' ';
  if (COMBINING_ACCENT.test(character)) return '';
  const decomposed = character.normalize('NFKD');
  return decomposed === character ? character : foldText(decomposed);
}

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = decomposeCharacter(character);
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Normalizes text for search: lower case, no accents, straight quotes, plain hyphens and single spaces. */
export function foldText(text: string): string {
  // Without a JIT each pattern is interpreted character by character, so typical text gets only one pass.
  const folded = text.toLowerCase().replace(OUTSIDE_PRINTABLE_ASCII, foldCharacter);
  return folded.includes('  ') ? folded.replace(/ {2,}/g, ' ') : folded;
}
