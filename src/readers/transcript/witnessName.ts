/** In order of preference. Each captures the text that starts with the name. */
const NAME_LEADS = [
  // "(WITNESS: DANA LEE)", but not the speaker "THE WITNESS:"
  /(?:^|\()(?:witness|deponent):\s*(.+)/gim,
  // "DEPOSITION OF ACME, LLC by DANA LEE", "… by and through its designee, DANA LEE"
  /\bdeposition\s+of\b[^]{1,80}?\b(?:LLC|LLP|Inc|Corp\w*|Company|Ltd)\W+(?:by\s+and\s+through|by|through)\s+(?:its\s+(?:\w+\s+)?(?:designee|representative)\W+)?(.+)/gi,
  // "VIDEOTAPED DEPOSITION OF: DANA LEE", "DEPOSITION UPON ORAL EXAMINATION OF DANA LEE"
  /\b(?:deposition|examination|testimony|before\s+trial)\s+of\b:?\s*(?:(?:the\s+)?(?:plaintiff|defendant|witness),?\s+)?(.+)/gi,
];

const HONORIFIC = /^(?:Dr|Mr|Mrs|Ms)\.? +/i;
const NAME_END = /[,();]| {3}| [-–—]| (?:taken|was|held|on|at|in|volume|vol|pursuant|called|via)\b/i;
const NAME_WORD = /^\p{Lu}[\p{L}'’.-]*$/u;
const NAME_PARTICLE = /^(?:de|del|della|der|di|da|la|le|van|von|bin|al)$/;
const NOT_A_NAME_WORD = /^(?:the|of|and|LLC|LLP|Inc|Corp|Corporation|Company|Ltd)\.?$/i;
const COMPANY_SUFFIX = /^, *(?:LLC|LLP|Inc|Ltd)\b/i;
const MAX_WORD_COUNT = 5;

/** "O'BRIEN-McCOY" becomes "O'Brien-McCoy". A word in mixed case, and a numeral such as III, stay as printed. */
function toNameCase(word: string): string {
  const isCapitals = word.replaceAll('Mc', 'MC') === word.toUpperCase();
  if (!isCapitals || /^(?:II|III|IV)$/.test(word)) return word;
  return word
    .toLowerCase()
    .replace(/(?:^|['’.-])\p{L}/gu, (start) => start.toUpperCase())
    .replace(/\bMc(\p{L})/gu, (_match, letter: string) => `Mc${letter.toUpperCase()}`);
}

function parsePersonName(leadText: string): string | null {
  const text = leadText.replace(HONORIFIC, '');
  const [name = ''] = text.split(NAME_END);
  const words = name
    .trim()
    .replace(/(\p{L}{3})\.$/u, '$1')
    .split(/ +/);
  const isPerson =
    words.length >= 2 &&
    words.length <= MAX_WORD_COUNT &&
    !COMPANY_SUFFIX.test(text.slice(name.length)) &&
    words.every((word) => (NAME_WORD.test(word) || NAME_PARTICLE.test(word)) && !NOT_A_NAME_WORD.test(word));
  return isPerson ? words.map(toNameCase).join(' ') : null;
}

export function findWitnessName(coverText: string): string | null {
  const leadTexts = NAME_LEADS.flatMap((pattern) =>
    [...coverText.matchAll(pattern)].map((match) => match[1] ?? ''),
  );
  return leadTexts.map(parsePersonName).find((name) => name !== null) ?? null;
}
