import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import type { AcceptedRow, ImportOptions, ListTable, PlannedRow } from '../../types/exhibitList';
import type { Issue } from '../../types/issue';
import type { NumberSeries } from '../../types/numberSeries';
import type { ReportProgress } from '../../types/progress';
import type { Witness } from '../../types/witness';
import { mapWithProgress } from '../../utils/progress';
import { inferNewSeries, resolveNumberCell } from './assignNumbers';
import { hasField, isManifest, isNumberField } from './listColumns';
import { detectDateOrder } from './listDates';
import { createLinkResolver } from './listLinks';
import { readNumberCells } from './listNumbers';
import { createRowPlanner } from './planRow';
import type { ValueSettings } from './rowValues';
import { assignSponsorSides } from './sponsorSides';

export interface ImportPlan {
  /** In file order. */
  rows: PlannedRow[];
  newSeries: NumberSeries[];
  newIssues: Issue[];
  newWitnesses: Witness[];
  /** The list has no number column, so its new rows take the next numbers. */
  assignsNumbers: boolean;
  /** The options that make a difference to this list. */
  relevantOptions: Record<keyof ImportOptions, boolean>;
}

export function getDefaultImportOptions({ details }: CaseData): ImportOptions {
  return { barePrefix: details.defaultPrefix, dateOrder: 'monthFirst', allowsLowerConfidentiality: false };
}

export function getMappingError({ columns }: ListTable): string | null {
  const isUsable =
    columns.some(({ field }) => isNumberField(field)) ||
    hasField(columns, 'title') ||
    hasField(columns, 'batesStart');
  return isUsable ? null : 'No column of exhibit numbers, titles or Bates numbers was found in the header.';
}

export function isAcceptedRow(row: PlannedRow): row is AcceptedRow {
  return 'exhibit' in row;
}

/** Works out what importing `table` would do, and changes nothing. */
export async function planImport(
  caseData: CaseData,
  table: ListTable,
  options: ImportOptions,
  context: EditContext,
  reportProgress: ReportProgress,
): Promise<ImportPlan> {
  const { columns } = table;
  const dataRows = table.rows.filter(({ skipReason, rejectReason }) => !skipReason && !rejectReason);
  const dateOrders = columns.map(({ field }, index) =>
    field === 'date' || field === 'rulingDate' || field === 'status'
      ? detectDateOrder(dataRows.map(({ cells }) => cells[index] ?? ''))
      : null,
  );
  const links = createLinkResolver(caseData, context.createId);
  const settings: ValueSettings = {
    columns,
    links,
    isVerbatim: isManifest(columns),
    currentYear: Number(context.today.slice(0, 4)),
    getDateOrder: (columnIndex) => {
      const order = dateOrders[columnIndex];
      return order && order !== 'ambiguous' ? order : options.dateOrder;
    },
  };
  await reportProgress(0, 1);
  const numberCells = readNumberCells(caseData, columns, dataRows, options.barePrefix);
  await reportProgress(0, 1);
  const planRow = createRowPlanner({ caseData, options, context, settings, numberCells });
  const rows = await mapWithProgress(table.rows, planRow, reportProgress);

  // Rejected rows leave nothing behind: no series style, issue or witness.
  const acceptedRows = rows.filter(isAcceptedRow);
  const newRows = acceptedRows.filter(({ outcome }) => outcome === 'new');
  const newRowNumbers = new Set(newRows.map(({ rowNumber }) => rowNumber));
  const acceptedCells = [...numberCells]
    .filter(([row]) => newRowNumbers.has(row.rowNumber))
    .map(([, cell]) => cell);
  const newSeries = inferNewSeries(caseData, acceptedCells, context.createId);
  const numberSeries = [...caseData.numberSeries, ...newSeries];
  newRows.forEach((row, index) => {
    const numberCell = acceptedCells[index];
    if (numberCell) row.exhibit = { ...row.exhibit, ...resolveNumberCell(numberCell, numberSeries) };
  });
  const linkedIds = new Set(
    acceptedRows.flatMap(({ exhibit }) => [...exhibit.issueIds, exhibit.sponsorWitnessId]),
  );

  await reportProgress(1, 1);
  return {
    rows,
    newSeries,
    newIssues: links.newIssues.filter(({ id }) => linkedIds.has(id)),
    newWitnesses: assignSponsorSides(
      caseData,
      links.newWitnesses.filter(({ id }) => linkedIds.has(id)),
      acceptedRows.map(({ exhibit }) => exhibit),
    ),
    assignsNumbers: numberCells.size === 0 && newRows.length > 0,
    relevantOptions: {
      barePrefix: numberCells.size === 0 || [...numberCells.values()].some(({ isBare }) => isBare),
      dateOrder: dateOrders.includes('ambiguous'),
      allowsLowerConfidentiality: acceptedRows.some(({ hasLowerLevel }) => hasLowerLevel),
    },
  };
}
