import type { CaseCaption } from '../../types/courtCase';
import { isBlank } from '../../utils/text';

export interface CaptionLines {
  /** Centered at the top of the first page. */
  courtLines: string[];
  /** The left half of the caption. */
  partyLines: { text: string; isIndented: boolean }[];
  /** The right half of the caption. */
  docketLines: string[];
}

/** "and" can join two parties or be part of one name, so it gets the form that is right for both. */
function formatPartyRole(role: string, names: string): string {
  if (/;|\bet al\b/i.test(names)) return `${role}s`;
  return /\band\b/i.test(names) ? `${role}(s)` : role;
}

function listPartyLines({ name, plaintiffs, defendants }: CaseCaption): CaptionLines['partyLines'] {
  if (isBlank(plaintiffs) || isBlank(defendants)) return [{ text: name, isIndented: false }];
  return [
    { text: `${plaintiffs},`, isIndented: false },
    { text: `${formatPartyRole('Plaintiff', plaintiffs)},`, isIndented: true },
    { text: 'v.', isIndented: false },
    { text: `${defendants},`, isIndented: false },
    { text: `${formatPartyRole('Defendant', defendants)}.`, isIndented: true },
  ];
}

function listDocketLines({ docketNumber, judge }: CaseCaption): string[] {
  const lines = [];
  if (!isBlank(docketNumber))
    lines.push(/\bnos?\b/i.test(docketNumber) ? docketNumber : `Case No. ${docketNumber}`);
  if (!isBlank(judge)) {
    const hasTitle = /\b(hon|honou?rable|judge|justice|magistrate|chancellor|arbitrator)\b/i.test(judge);
    lines.push(hasTitle ? judge : `Judge ${judge}`);
  }
  return lines;
}

export function formatCaption(caption: CaseCaption): CaptionLines {
  return {
    // "United States District Court, District of Oregon" breaks after "Court".
    courtLines: caption.court
      .toUpperCase()
      .replace(/\bCOURT(?:, | (?=FOR THE ))/, 'COURT\n')
      .split('\n')
      .filter((line) => !isBlank(line)),
    partyLines: listPartyLines(caption),
    docketLines: listDocketLines(caption),
  };
}

export function listMissingCaptionParts({
  court,
  docketNumber,
  plaintiffs,
  defendants,
}: CaseCaption): string[] {
  return Object.entries({ court, 'docket number': docketNumber, plaintiffs, defendants })
    .filter(([, value]) => isBlank(value))
    .map(([partName]) => partName);
}
