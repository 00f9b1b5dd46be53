import { NUMBER_FIELDS } from '../../constants/exhibitList';
import type { CaseData } from '../../types/caseData';
import type { OfferingParty } from '../../types/exhibit';
import type { ListColumn, ListRow } from '../../types/exhibitList';
import { splitExhibitNumber, type TypedNumber } from '../numbering/exhibitNumbers';
import { getPartyPrefix, listPrefixes } from '../numbering/series';
import { parseParty } from './listChoices';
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

const PARTY_BY_FIELD = {
  number: null,
  plaintiffNumber: 'plaintiff',
  defendantNumber: 'defendant',
  jointNumber: 'joint',
} as const;

// "Plaintiff's Exhibit 4", "Def. Ex. B"
const PARTY_NUMBER_PATTERN = /^(\S+) ((?:trial )?ex(?:h|hibit)?\b.*)$/i;
// "12-1"
const HYPHENATED_PATTERN = /^(.+)-(\d{1,3})$/;
// "DTX No."
const PREFIX_HEADING_PATTERN = /^[PDJGT]T?X\b/i;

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

/** Returns a function that splits off the suffix of a hyphenated sub-exhibit, going by the list's other numbers. */
function createSubExhibitSplitter(texts: readonly string[]) {
  // "12-2" is a sub-exhibit beside "12-1". Otherwise it could be a range, and stays unreadable.
  const subdividedNumbers = new Set(texts.flatMap((text) => /^(.*\d)-0*1$/.exec(text)?.[1] ?? []));
  // "B-1" is a sub-exhibit in a list of bare letters. Otherwise B is its prefix.
  const hasBareLetters = texts.some((text) => /^[A-Z]{1,2}$/.test(text));
  return (text: string) => {
    const [, mainNumber = '', subNumber] = HYPHENATED_PATTERN.exec(text) ?? [];
    const isSubExhibit =
      subdividedNumbers.has(mainNumber) ||
      /^[A-Z]+[ -][A-Z]$/.test(mainNumber) ||
      (hasBareLetters && /^([A-Z])\1?$/.test(mainNumber));
    return isSubExhibit && Number(subNumber) > 0
      ? { numberText: mainNumber, suffix: `.${Number(subNumber)}` }
      : { numberText: text, suffix: '' };
  };
}

/** Reads the number cell of each row that has one. The prefix comes from the cell, its column or its section. */
export function readNumberCells(
  caseData: CaseData,
  columns: readonly ListColumn[],
  rows: readonly ListRow[],
  barePrefix: string,
): Map<ListRow, NumberCell> {
  const casePrefixes = listPrefixes(caseData);

  const numberedRows = rows.flatMap((row) => {
    const [cell, otherCell] = NUMBER_FIELDS.flatMap((field) =>
      listCells(columns, row, field).map((fieldCell) => ({ ...fieldCell, field })),
    ).filter(({ text }) => !isPlaceholder(text));
    const [partyCell] = listCells(columns, row, 'offeringParty');
    return cell
      ? {
          row,
          cell,
          otherText: otherCell?.text === cell.text ? undefined : otherCell?.text,
          rowParty: partyCell && parseParty(partyCell.text),
        }
      : [];
  });
  const splitSubExhibit = createSubExhibitSplitter(numberedRows.map(({ cell }) => cell.text));
  // Where two parties of a party column both start at 1 or A, each has its own series.
  const toOrdinal = (text: string) => (text === 'A' ? '1' : text);
  const partiesByText = new Map(numberedRows.map(({ cell, rowParty }) => [toOrdinal(cell.text), rowParty]));
  const hasPartySeries = numberedRows.some(
    ({ cell, rowParty }) => rowParty && rowParty !== (partiesByText.get(toOrdinal(cell.text)) ?? rowParty),
  );

  return new Map(
    numberedRows.map(({ row, cell, otherText, rowParty }) => {
      const [prefixCell] = listCells(columns, row, 'prefix');
      const { numberText, suffix } = splitSubExhibit(cell.text);
      const typedNumber =
        (prefixCell && splitListNumber(`${prefixCell.text}-${numberText}`)) ?? splitListNumber(numberText);
      const party =
        typedNumber?.party ?? PARTY_BY_FIELD[cell.field] ?? (hasPartySeries ? rowParty : row.sectionParty);
      const prefix =
        typedNumber?.prefix ??
        PREFIX_HEADING_PATTERN.exec(cell.heading)?.[0].toUpperCase() ??
        (party && getPartyPrefix(party, casePrefixes));
      const numberCell: NumberCell = {
        text: cell.text,
        typedNumber:
          typedNumber && !(suffix && typedNumber.suffix)
            ? { ...typedNumber, prefix: prefix ?? barePrefix, suffix: suffix || typedNumber.suffix }
            : null,
        isBare: typedNumber !== null && !prefix,
        otherText,
      };
      return [row, numberCell];
    }),
  );
}
