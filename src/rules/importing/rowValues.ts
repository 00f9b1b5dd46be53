import { CONFIDENTIALITY_LABELS } from '../../constants/labels';
import type { Exhibit } from '../../types/exhibit';
import type { DateOrder, ListColumn, ListField, ListRow } from '../../types/exhibitList';
import type { Confidentiality } from '../../types/fields';
import { MAX_ISSUE_CODE_LENGTH } from '../case/caseDetails';
import { getHigherConfidentiality } from '../confidentiality';
import { expandBatesEnd } from '../exhibits/bates';
import { WITHHELD_TEXT } from '../withholding/notes';
import { parseBatesCell } from './listBates';
import {
  isAffirmative,
  isNegative,
  parseConfidentiality,
  parseParty,
  parsePlannedUse,
  parseStatus,
} from './listChoices';
import { hasField, isPlaceholder, listCells, type ListCell } from './listColumns';
import { parseListDate } from './listDates';
import type { LinkResolver } from './listLinks';

export interface ValueSettings {
  columns: readonly ListColumn[];
  isVerbatim: boolean;
  currentYear: number;
  getDateOrder: (columnIndex: number) => DateOrder;
  links: LinkResolver;
}

export interface RowValues {
  /** Only the fields for which the row has a value, so that an empty cell erases nothing. */
  values: Partial<Exhibit>;
  /** The day of the ruling in `values.status`, where the list gives one. */
  rulingDate: string | undefined;
  warnings: string[];
}

interface RowContext extends ValueSettings {
  row: ListRow;
  warnings: string[];
}

const NO_SPONSOR_PATTERN = /^(all|any|various|multiple|stip(ulat\w+)?\.?|self[- ]auth.*|[\d\s.]+)$/i;
const NO_DATE_PATTERN = /^(undated|no date|n\.?\/?d\.?|[0/]+)$/i;
/** A comma separates two full names, but not the halves of "Lee, Dana". */
const NAME_SEPARATOR_PATTERN = /[;/&\n]| and | or |(?<=\w \w{2,30}),(?= \w+ \w\w)/;

const LINE_FIELDS = ['title', 'source', 'custodian', 'depositionNumbers', 'neutralDescription'] as const;
const NOTE_FIELDS = ['description', 'authNotes', 'foundationNotes', 'servedObjection'] as const;

function listValueCells({ columns, row, isVerbatim }: RowContext, field: ListField): ListCell[] {
  return listCells(columns, row, field).filter(
    ({ text }) => text !== WITHHELD_TEXT && (isVerbatim || field === 'title' || !isPlaceholder(text)),
  );
}

function readLine(context: RowContext, field: ListField): string | undefined {
  const text = listValueCells(context, field)[0]?.text;
  return context.isVerbatim ? text : text?.replace(/\s+/g, ' ');
}

function readNote(context: RowContext, field: ListField): string | undefined {
  const cells = listValueCells(context, field);
  return cells.length > 1
    ? cells.map(({ heading, text }) => `${heading}: ${text}`).join('\n')
    : cells[0]?.text;
}

function parseDateCell({ getDateOrder, currentYear }: RowContext, { text, columnIndex }: ListCell) {
  return parseListDate(text, getDateOrder(columnIndex), currentYear);
}

function findDate(context: RowContext, cells: readonly ListCell[]): string | undefined {
  return cells.flatMap((cell) => parseDateCell(context, cell) ?? [])[0];
}

function readDate(context: RowContext): string | undefined {
  const cells = listValueCells(context, 'date').filter(({ text }) => !NO_DATE_PATTERN.test(text));
  const date = findDate(context, cells);
  if (cells[0] && !date) context.warnings.push(`“${cells[0].text}” isn’t one whole date, so it is left out.`);
  return date;
}

function readBates(context: RowContext): Partial<Exhibit> {
  const startText = listValueCells(context, 'batesStart')[0]?.text;
  const endText = readLine(context, 'batesEnd');
  if (context.isVerbatim || !startText) return { batesStart: startText, batesEnd: endText };
  const { batesStart, batesEnd, hasMoreRanges } = parseBatesCell(startText);
  if (hasMoreRanges) context.warnings.push(`Only the first Bates range of “${startText}” is kept.`);
  if (!endText) return { batesStart, batesEnd: batesEnd || undefined };
  // Beside an end column, the start is one number even where it resembles a range.
  if (hasMoreRanges) return { batesStart, batesEnd: parseBatesCell(endText).batesStart };
  return {
    batesStart: startText,
    batesEnd: /^\d+$/.test(startText) ? endText : expandBatesEnd(startText, endText),
  };
}

/** A tick or a date takes its meaning from the heading, as under "Admitted" or "May offer". */
function readChoice<Choice>(
  context: RowContext,
  field: ListField,
  parseChoice: (text: string) => Choice | null,
) {
  for (const cell of listValueCells(context, field)) {
    if (isNegative(cell.text)) continue;
    const isMark =
      isAffirmative(cell.text) || /^\d+\/\d+$/.test(cell.text) || parseDateCell(context, cell) !== null;
    const choice = parseChoice(isMark ? cell.heading : cell.text);
    if (choice) return choice;
    context.warnings.push(
      `“${cell.text}” under ${cell.heading || 'its column'} isn’t recognized, so it is left out.`,
    );
  }
  return undefined;
}

function readConfidentiality({ columns, row, warnings }: RowContext): Confidentiality | undefined {
  if (!hasField(columns, 'confidentiality')) return undefined;
  return listCells(columns, row, 'confidentiality')
    .map(({ text, heading }): Confidentiality => {
      if (isNegative(text) || /^[\u2010-\u2015-]+$/.test(text)) return 'none';
      const level = parseConfidentiality(isAffirmative(text) ? heading : text);
      if (level) return level;
      warnings.push(
        `Confidentiality “${text}” isn’t recognized, so it is read as ${CONFIDENTIALITY_LABELS.attorneysEyesOnly}.`,
      );
      return 'attorneysEyesOnly';
    })
    .reduce(getHigherConfidentiality, 'none');
}

function readIssueIds(context: RowContext): string[] | undefined {
  const { links, isVerbatim, warnings } = context;
  const splitCodes = (text: string, separator: RegExp) =>
    links.hasIssue(text) ? [text] : text.split(separator).map((code) => code.trim());
  const issueIds = listValueCells(context, 'issueIds')
    .flatMap(({ text }) => splitCodes(text, isVerbatim ? /; / : /[;|\n]/))
    .flatMap((text) => (isVerbatim ? text : splitCodes(text, /,/)))
    .flatMap((code) => {
      if (code === '' || code === WITHHELD_TEXT) return [];
      if (code.length <= MAX_ISSUE_CODE_LENGTH) return links.resolveIssue(code);
      warnings.push(`The issue “${code}” is over ${MAX_ISSUE_CODE_LENGTH} characters, so it is left out.`);
      return [];
    });
  return issueIds.length > 0 ? [...new Set(issueIds)] : undefined;
}

function readSponsorId(context: RowContext): string | undefined {
  const text = listValueCells(context, 'sponsorWitnessId')[0]?.text;

  const [name, otherName] = text?.split(NAME_SEPARATOR_PATTERN).map((part) => part.trim()) ?? [];
  if (!name || NO_SPONSOR_PATTERN.test(name)) return undefined;
  if (otherName) context.warnings.push(`Only the first witness of “${text}” is kept as the sponsor.`);
  const witnessId = context.links.resolveWitness(name);
  if (!witnessId)
    context.warnings.push(`“${name}” could be more than one witness, so the sponsor is left out.`);
  return witnessId ?? undefined;
}

/** Reads every mapped cell of `row` except its number. */
export function readRowValues(row: ListRow, settings: ValueSettings): RowValues {
  const context: RowContext = { row, warnings: [], ...settings };
  const values: Partial<Exhibit> = {
    ...readBates(context),
    date: readDate(context),
    status: readChoice(context, 'status', parseStatus),
    confidentiality: readConfidentiality(context),
    offeringParty: readChoice(context, 'offeringParty', parseParty),
    plannedUse: readChoice(context, 'plannedUse', parsePlannedUse),
    issueIds: readIssueIds(context),
    sponsorWitnessId: readSponsorId(context),
  };
  for (const field of LINE_FIELDS) values[field] = readLine(context, field);
  for (const field of NOTE_FIELDS) values[field] = readNote(context, field);
  return {
    values: Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined)),
    rulingDate: findDate(context, [
      ...listValueCells(context, 'status'),
      ...listValueCells(context, 'rulingDate'),
    ]),
    warnings: context.warnings,
  };
}
