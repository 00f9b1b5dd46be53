import type { Exhibit, ExhibitStatus, OfferingParty } from '../../types/exhibit';
import type { Confidentiality } from '../../types/fields';
import { foldText } from '../../utils/foldText';

/** Returns a parser that gives the first choice whose pattern matches the text's words, or null. */
function createChoiceParser<Choice>(patterns: [Choice, RegExp][]): (text: string) => Choice | null {
  return (text) => {
    const words = foldText(text)
      .replace(/['.]/g, '')
      .replace(/[^a-z\d]+/g, ' ')
      .trim();
    return patterns.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
  };
}

/** A tick, which says that the column's heading applies: "X" under "Admitted". */
export function isAffirmative(text: string): boolean {
  return /^(x|y|yes|true|1|[✓✔☑☒√])$/i.test(text);
}

export function isNegative(text: string): boolean {
  return /^(n|no|false|0|☐|not (admitted|offered))$/i.test(text);
}

export const parseConfidentiality = createChoiceParser<Confidentiality>([
  ['attorneysEyesOnly', /\b(aeo|oceo|hc|eyes only|counsel only|attorneys? only|highly conf(idential)?)\b/],
  ['none', /^(none|public|n a|na|no designation|(not|non|un) ?(confidential|designated|privileged|sealed))$/],
  [
    'confidential',
    /^(c|conf|confidential(ity)?)( information| y n| yes no)?( subject to (the )?protective order)?$/,
  ],
]);

export const parseStatus = createChoiceParser<ExhibitStatus>([
  ['draft', /^draft$/],
  ['needsFoundation', /^(needs? ?foundation|foundation needed)$/],
  ['ready', /^(trial )?ready( for trial)?$/],
  [
    'admitted',
    /^(date |pre ?)?(admitted|admit|adm|evid|((received|recd) )?in(to)? evid(ence)?)\b|^received$/,
  ],
  ['excluded', /^(date )?(excluded|refused|rejected|stricken)\b/],
  ['withdrawn', /^(date )?(withdrawn|withdrew|w d)\b/],
]);

export const parseParty = createChoiceParser<OfferingParty>([
  ['joint', /^(j|jt|jx|joint|jointly|both|both parties)$/],
  ['plaintiff', /^(p|px|pl|pla|plf|pltf|pltff|ptf|plaintiff|petitioner|government|govt|gov)s?$/],
  ['defendant', /^(d|dx|def|deft|dft|defendant|defense|respondent)s?$/],
]);

export const parsePlannedUse = createChoiceParser<NonNullable<Exhibit['plannedUse']> | null>([
  [null, /\bnot\b|^(will|expect).* may\b/],
  ['impeachmentOnly', /^(for )?impeach(ment)?\b/],
  ['expect', /^(expect(s|ed)?|will)\b|^[ew]$/],
  ['may', /^(may(be)?|if (the )?need(ed)?)\b|^m$/],
]);
