import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import type { PaperTable } from '../../types/paper';
import type { ColumnDefinition, DataColumn } from '../../types/paperDefinition';
import type { ColumnSetting, PaperLayout } from '../../types/paperLayout';
import { assertNoFieldErrors, UserError, type FieldErrors } from '../../utils/errors';
import { upsertRecord } from '../links';

const ADDED_COLUMN_WIDTH = 70;
const MAX_HEADING_LENGTH = 60;
const MAX_COLUMN_COUNT = 12;

export function listDefaultColumnSettings(columns: readonly ColumnDefinition[]): ColumnSetting[] {
  return columns.map(({ key, heading, isHiddenByDefault }) => ({
    key,
    heading,
    mode: isHiddenByDefault ? 'hidden' : 'filled',
  }));
}

/** Returns the saved settings, followed by any column that they lack, hidden. */
export function listColumnSettings(
  columns: readonly ColumnDefinition[],
  paperLayouts: readonly PaperLayout[],
  paperKey: string,
): ColumnSetting[] {
  const savedSettings = paperLayouts.find((layout) => layout.paperKey === paperKey)?.columns;
  if (!savedSettings) return listDefaultColumnSettings(columns);
  const missingColumns = columns.filter(({ key }) => !savedSettings.some((setting) => setting.key === key));
  return [
    ...savedSettings,
    ...missingColumns.map(({ key, heading }) => ({ key, heading, mode: 'hidden' as const })),
  ];
}

export function saveColumnSettings(
  caseData: CaseData,
  { paperKey, columns }: Omit<PaperLayout, 'id'>,
  { createId }: EditContext,
): CaseData {
  const trimmedColumns = columns.map((column) => ({ ...column, heading: column.heading.trim() }));
  const errors: FieldErrors = {};
  trimmedColumns.forEach(({ heading }, index) => {
    if (heading === '') errors[`columns.${index}.heading`] = 'Heading is required.';
    if (heading.length > MAX_HEADING_LENGTH)
      errors[`columns.${index}.heading`] = `Use ${MAX_HEADING_LENGTH} characters or fewer.`;
  });
  assertNoFieldErrors(errors);

  const visibleCount = columns.filter(({ mode }) => mode !== 'hidden').length;
  if (visibleCount === 0) throw new UserError('Keep at least one column.');
  if (visibleCount > MAX_COLUMN_COUNT)
    throw new UserError(
      `A page fits ${MAX_COLUMN_COUNT} columns. Hide ${visibleCount - MAX_COLUMN_COUNT} more.`,
    );

  const id = caseData.paperLayouts.find((layout) => layout.paperKey === paperKey)?.id ?? createId();
  return upsertRecord(caseData, 'paperLayouts', { id, paperKey, columns: trimmedColumns });
}

interface TableInput<Item> {
  columns: readonly DataColumn<Item>[];
  paperLayouts: readonly PaperLayout[];
  paperKey: string;
  sections: { heading: string; items: readonly Item[] }[];
}

/** Formats `sections` in the columns that the case remembers for the paper. Empty sections are dropped. */
export function buildTable<Item>({
  columns,
  paperLayouts,
  paperKey,
  sections,
}: TableInput<Item>): PaperTable {
  const visibleColumns = listColumnSettings(columns, paperLayouts, paperKey)
    .filter(({ mode }) => mode !== 'hidden')
    .map(({ key, heading, mode }) => {
      const column = columns.find((candidate) => candidate.key === key);
      return {
        paperColumn: { heading, width: column?.width ?? ADDED_COLUMN_WIDTH, isFlexible: column?.isFlexible },
        formatCell: mode === 'filled' ? column?.formatCell : undefined,
      };
    });
  return {
    kind: 'table',
    columns: visibleColumns.map(({ paperColumn }) => paperColumn),
    sections: sections
      .filter(({ items }) => items.length > 0)
      .map(({ heading, items }) => ({
        heading,
        rows: items.map((item, index) =>
          visibleColumns.map(({ formatCell }) => formatCell?.(item, index) ?? ''),
        ),
      })),
  };
}
