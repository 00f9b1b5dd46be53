import type { Exhibit } from '../../types/exhibit';
import {
  createMentionFinder,
  isOldNumber,
  isOtherPaperExhibit,
  listMentionKeys,
  type ExhibitMention,
} from '../numbering/exhibitMentions';
import { getNumberKey } from '../numbering/exhibitNumbers';
import { listNumberKeys, type NumberedCase } from '../numbering/numberIndex';

/** Keeps a range such as "PX-1–500" from filling the screen with buttons. */
const MAX_LINKS_PER_LINE = 24;
// "p.45:3–20: I signed Exhibit 4. (Lee Dep.)"
const TESTIMONY_PATTERN = /^p\.[\d:–]+: (.*\)|.*)/;

/** "Exhibit 4" in quoted testimony, like "Lee Dep. Ex. 4", is numbered by that proceeding and is not PX-4. */
function filterTrialMentions(text: string, mentions: readonly ExhibitMention[]): ExhibitMention[] {
  const testimonyEnd = TESTIMONY_PATTERN.exec(text)?.[0].length ?? 0;
  let isTrialList = true;
  return mentions.filter((mention) => {
    if (mention.form === 'prefixed') isTrialList = true;
    if (mention.form === 'worded')
      isTrialList = mention.start >= testimonyEnd && !isOtherPaperExhibit(text, mention);
    return isTrialList && !isOldNumber(text, mention);
  });
}

/** Returns a function that finds the exhibits that one line names. A current number wins over a former one. */
export function createExhibitLinkFinder(numberedCase: NumberedCase): (text: string) => Exhibit[] {
  const { exhibits, numberSeries } = numberedCase;
  const findMentions = createMentionFinder(numberedCase);
  const exhibitsByKey = new Map<string, Exhibit>();
  for (const exhibit of exhibits) {
    if (exhibit.formerLabels.length === 0) continue;
    for (const key of listNumberKeys(exhibit, numberSeries)) exhibitsByKey.set(key, exhibit);
  }
  for (const exhibit of exhibits) exhibitsByKey.set(getNumberKey(exhibit), exhibit);

  return function findExhibitLinks(text) {
    const keys = filterTrialMentions(text, findMentions(text)).flatMap(listMentionKeys);
    return [...new Set(keys.flatMap((key) => exhibitsByKey.get(key) ?? []))].slice(0, MAX_LINKS_PER_LINE);
  };
}
