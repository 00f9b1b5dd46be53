import { parseConfidentiality, parseStatus } from '../../rules/importing/listChoices';
import { isManifest, isNumberField } from '../../rules/importing/listColumns';
import type { ListColumn, ListField, ListRow } from '../../types/exhibitList';
import { isBatesCell, isDateCell, isNumberCell } from './cellKinds';
import { hasWeakHeading } from './headings';

interface SampledColumn extends ListColumn {
  /** The column's first non-empty cells. */
  samples: string[];
}

const SAMPLE_SIZE = 50;
const MIN_DISTINCT_NUMBER_FRACTION = 0.6;
const USUAL_PREFIX_PATTERN = /^[PDJG]T?X/i;
/** Under a heading like "Number", six digits after an unusual prefix are a Bates number. */
const LONG_NUMBER_PATTERN = /^(?![PDJG]T?X).*\d{6}/i;
const QUANTITY_HEADING_PATTERN = /page|box|year|count|size|vol|folder|amount|day|dkt|docket|ecf/i;

function sampleColumn(rows: readonly ListRow[], columnIndex: number): string[] {
  const samples: string[] = [];
  for (const { cells } of rows) {
    if (cells[columnIndex]) samples.push(cells[columnIndex]);
    if (samples.length === SAMPLE_SIZE) break;
  }
  return samples;
}

function holdsMostly({ samples }: SampledColumn, isKind: (cell: string) => boolean): boolean {
  return samples.filter(isKind).length > samples.length / 2;
}

/** Exhibit numbers are distinct, unlike the marks in a "Plaintiff" column or the line numbers of a transcript. */
function holdsNumbers(column: SampledColumn): boolean {
  return (
    holdsMostly(column, isNumberCell) &&
    new Set(column.samples).size > column.samples.length * MIN_DISTINCT_NUMBER_FRACTION
  );
}

function holdsProse(column: SampledColumn): boolean {
  return holdsMostly(
    column,
    (cell) => /[^\d\s.,/-]{3}/.test(cell) && !isNumberCell(cell) && !isBatesCell(cell) && !isDateCell(cell),
  );
}

/** Returns the field that the column's values support, which can differ from the one its heading suggests. */
function confirmField(column: SampledColumn): ListField | null {
  const { field, samples } = column;
  if (isNumberField(field)) {
    if (samples.length === 0) return null;
    if (
      holdsMostly(column, (cell) => isBatesCell(cell) && LONG_NUMBER_PATTERN.test(cell)) &&
      !/ex/i.test(column.heading)
    )
      return 'batesStart';
    return hasWeakHeading(column) && !holdsNumbers(column) ? null : field;
  }
  if (field === 'title' && samples.length === 0) return null;
  const isBatesField = field === 'batesStart' || field === 'batesEnd';
  if (!isBatesField || !hasWeakHeading(column) || holdsMostly(column, isBatesCell)) return field;
  return /^id$/i.test(column.heading) && holdsNumbers(column) ? 'number' : null;
}

/** A row counter beside the exhibit numbers must not stand in for a missing number. */
function unmapSpareNumberColumns(columns: SampledColumn[]): void {
  const numberColumns = columns.filter(({ field }) => isNumberField(field));
  const [bestColumn] = [...numberColumns].sort(
    (first, second) => Number(holdsProse(first)) - Number(holdsProse(second)) || first.rank - second.rank,
  );
  for (const column of numberColumns) {
    const isPartyPair = column.field !== 'number' && bestColumn?.field !== 'number';
    if (column.rank !== bestColumn?.rank && !isPartyPair) column.field = null;
  }
}

function getTextLength({ samples }: SampledColumn): number {
  return samples.join('').length;
}

function mapTitleColumn(columns: SampledColumn[]): void {
  const titleColumns = columns.filter(({ field }) => field === 'title');
  if (!titleColumns.every(hasWeakHeading)) return;

  const descriptionColumn = columns.find(
    ({ field, samples }) => field === 'description' && samples.length > 0,
  );
  if (descriptionColumn) {
    descriptionColumn.field = 'title';
    return;
  }
  // Under a header, a Bates number is a better title than a column of unknown meaning.
  const hasBatesHeading = columns.some(({ field, heading }) => field === 'batesStart' && heading !== '');
  if (titleColumns.length > 0 || hasBatesHeading || columns.every(({ field }) => field === null)) return;
  const [longestColumn] = columns
    .filter((column) => column.field === null && holdsProse(column))
    .sort((first, second) => getTextLength(second) - getTextLength(first));
  if (longestColumn) longestColumn.field = 'title';
}

/** Checks each heading's field against the column's values, and guesses from the values where headings fail. */
export function guessColumns(headerColumns: readonly ListColumn[], rows: readonly ListRow[]): ListColumn[] {
  const columns = headerColumns.map((column, index) => ({ ...column, samples: sampleColumn(rows, index) }));
  if (isManifest(headerColumns)) return [...headerColumns];
  for (const column of columns) column.field = confirmField(column);
  unmapSpareNumberColumns(columns);

  function mapByValues(field: ListField, isMatch: (column: SampledColumn) => boolean) {
    const isMapped = columns.some((column) =>
      field === 'number' ? isNumberField(column.field) : column.field === field,
    );
    const column = columns.find((candidate) => candidate.field === null && isMatch(candidate));
    if (column && !isMapped) column.field = field;
  }
  const firstColumn = columns.find(({ samples }) => samples.length > 0);
  const hasUsualPrefix = (cell: string) => USUAL_PREFIX_PATTERN.test(cell);
  const isUnheaded = (isKind: (cell: string) => boolean) => (column: SampledColumn) =>
    column.heading === '' && holdsMostly(column, isKind);

  mapByValues(
    'number',
    (column) =>
      holdsNumbers(column) &&
      (holdsMostly(column, hasUsualPrefix) ||
        (column === firstColumn && !QUANTITY_HEADING_PATTERN.test(column.heading))),
  );
  mapByValues('batesStart', isUnheaded(isBatesCell));
  mapByValues('batesEnd', isUnheaded(isBatesCell));
  mapByValues('date', isUnheaded(isDateCell));
  mapByValues(
    'status',
    isUnheaded((cell) => parseStatus(cell) !== null),
  );
  // Whatever its heading, a column of designations must not be left out.
  mapByValues(
    'confidentiality',
    (column) =>
      column.samples.some((cell) => /conf|aeo|eyes/i.test(cell)) &&
      holdsMostly(column, (cell) => parseConfidentiality(cell) !== null),
  );
  mapTitleColumn(columns);
  return columns.map(({ heading, field, rank }) => ({ heading, field, rank }));
}
