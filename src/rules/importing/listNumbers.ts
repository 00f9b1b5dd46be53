import { NUMBER_FIELDS } from '../../constants/exhibitList';
import type { CaseData } from '../../types/caseData';
import type { ListColumn, ListRow } from '../../types/exhibitList';
import { splitExhibitNumber, type TypedNumber } from '../exhibitNumbers';
import { listPrefixes } from '../numbering/series';
import { parseParty, type OfferingParty } from './listChoices';
import { isPlaceholder, listCells } from './listColumns';

/** The number cell of one row. */
export interface NumberCell {
  text: string;
  /** Null when `text` is no exhibit number. */
  typedNumber: (TypedNumber & { prefix: string }) | null;
  /** True when nothing in the list gave a prefix. */
  isBare: boolean;
  /** A second number of the row, as in a joint list with a column for each party. */
  otherText: string | undefined;
}

const USUAL_PREFIXES: Record<OfferingParty, string> = { plaintiff: 'PX', defendant: 'DX', joint: 'JX' };
const PARTY_PREFIX_PATTERNS: Record<OfferingParty, RegExp> = {
  plaintiff: /^(P|PT?X|PLT?F?|GX)$/,
  defendant: /^(D|DT?X|DEF)$/,
  joint: /^(J|JT?X)$/,
};
const PARTY_BY_FIELD = {
  number: null,
  plaintiffNumber: 'plaintiff',
  defendantNumber: 'defendant',
  jointNumber: 'joint',
} as const;

// "Plaintiff's Exhibit 4", "Def. Ex. B"
const PARTY_NUMBER_PATTERN = /^(\S+) ((?:trial )?ex(?:h|hibit)?\b.*)$/i;
// "12-1"
const HYPHENATED_PATTERN = /^(.*\d)-(\d{1,3})$/;

/** Also reads what spreadsheets and lists do to a number: "12.0", "1,001", "(12)", "Def. Ex. 12". */
export function splitListNumber(text: string): (TypedNumber & { party: OfferingParty | null }) | null {
  if (isPlaceholder(text)) return null;
  const [, partyText = '', numberText = text] = PARTY_NUMBER_PATTERN.exec(text) ?? [];
  const party = partyText ? parseParty(partyText) : null;
  const typedNumber = splitExhibitNumber(
    (party ? numberText : text)
      .replace(/^\(?(\w+)\)$/, '$1')
      .replace(/(\d),(\d{3})\b/, '$1$2')
      .replace(/\.0+$|\*{1,3}$/, ''),
  );
  return typedNumber && { ...typedNumber, party };
}

/** "Defendant's Exhibits" names one party. "Exhibits to Defendant's motion" names none. */
export function getSectionParty(section = ''): OfferingParty | null {
  const [, partyText] = /^(?:\w{1,3}[.)] )?(\S+)(?: \S+){0,3} exhibits?\b/i.exec(section) ?? [];
  return partyText ? parseParty(partyText) : null;
}

/** Reads the number cell of each row that has one. The prefix comes from the cell, its column or its section. */
export function readNumberCells(
  caseData: CaseData,
  columns: readonly ListColumn[],
  rows: readonly ListRow[],
  barePrefix: string,
): Map<ListRow, NumberCell> {
  const casePrefixes = listPrefixes(caseData);
  const getPartyPrefix = (party: OfferingParty | null) =>
    party &&
    (casePrefixes.find((prefix) => PARTY_PREFIX_PATTERNS[party].test(prefix)) ?? USUAL_PREFIXES[party]);

  // "12-2" is a sub-exhibit after "12-1". Otherwise it could be a range, and stays unreadable.
  const subdividedNumbers = new Set<string>();
  function normalizeSubExhibit(text: string): string {
    const [, mainNumber, subNumber] = HYPHENATED_PATTERN.exec(text) ?? [];
    if (mainNumber && Number(subNumber) === 1) subdividedNumbers.add(mainNumber);
    return mainNumber && subdividedNumbers.has(mainNumber) ? `${mainNumber}.${subNumber}` : text;
  }

  const numberCells = new Map<ListRow, NumberCell>();
  for (const row of rows) {
    const [cell, otherCell] = NUMBER_FIELDS.flatMap((field) =>
      listCells(columns, row, field).map((fieldCell) => ({ ...fieldCell, field })),
    ).filter(({ text }) => !isPlaceholder(text));
    if (!cell) continue;

    const [prefixCell] = listCells(columns, row, 'prefix');
    const numberText = normalizeSubExhibit(cell.text);
    const typedNumber =
      (prefixCell && splitListNumber(`${prefixCell.text}-${numberText}`)) ?? splitListNumber(numberText);
    const prefix =
      typedNumber?.prefix ??
      /^[PDJGT]T?X\b/i.exec(cell.heading)?.[0].toUpperCase() ??
      getPartyPrefix(typedNumber?.party ?? PARTY_BY_FIELD[cell.field] ?? row.sectionParty ?? null);
    numberCells.set(row, {
      text: cell.text,
      typedNumber: typedNumber && { ...typedNumber, prefix: prefix ?? barePrefix },
      isBare: typedNumber !== null && prefix === null,
      otherText: otherCell?.text,
    });
  }
  return numberCells;
}
