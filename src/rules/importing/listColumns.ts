import { MANIFEST_HEADINGS, NUMBER_FIELDS } from '../../constants/exhibitList';
import type { ListColumn, ListField, ListRow } from '../../types/exhibitList';
import { groupItems } from '../../utils/groupItems';
import { memoizeByReference } from '../../utils/memoize';

export interface ListCell {
  text: string;
  heading: string;
  columnIndex: number;
}

const CUMULATIVE_FIELDS: ListField[] = [
  'status',
  'confidentiality',
  'issueIds',
  'plannedUse',
  'offeringParty',
  'description',
  'authNotes',
  'foundationNotes',
  'servedObjection',
];

export function isNumberField(field: ListField | null): boolean {
  return NUMBER_FIELDS.some((numberField) => numberField === field);
}

/** The app's own manifest holds stored values, so none of its text is interpreted or tidied. */
export function isManifest(columns: readonly ListColumn[]): boolean {
  return columns.map(({ heading }) => heading).join() === MANIFEST_HEADINGS.join();
}

/** What people type in a cell that has no value. */
export function isPlaceholder(text: string): boolean {
  return /^(n\/a|n\.a\.|#n\/a|none|null|nan|tbd|tba|[\u2010-\u2015?-]+)$/i.test(text) || text === 'NA';
}

const indexColumnsByField = memoizeByReference((columns: readonly ListColumn[]) => {
  const rankedColumns = columns
    .map((column, columnIndex) => ({ ...column, columnIndex }))
    .sort((first, second) => first.rank - second.rank);
  return groupItems(rankedColumns, ({ field }) => field);
});

export function hasField(columns: readonly ListColumn[], field: ListField): boolean {
  return indexColumnsByField(columns).has(field);
}

/** The non-empty cells of `row` in the columns mapped to `field`, best column first. */
export function listCells(columns: readonly ListColumn[], row: ListRow, field: ListField): ListCell[] {
  const cells: ListCell[] = [];
  for (const { heading, columnIndex } of indexColumnsByField(columns).get(field) ?? []) {
    const text = row.cells[columnIndex];
    if (text) cells.push({ text, heading, columnIndex });
  }
  return cells;
}

/** The user's correction. Unless several columns of `field` add up, the chosen column replaces the others. */
export function mapColumn(
  columns: readonly ListColumn[],
  columnIndex: number,
  field: ListField | null,
): ListColumn[] {
  const isExclusive = field !== null && !CUMULATIVE_FIELDS.includes(field);
  return columns.map((column, index) => {
    if (index === columnIndex) return { ...column, field };
    return isExclusive && column.field === field ? { ...column, field: null } : column;
  });
}
