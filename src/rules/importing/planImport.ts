import isEqual from 'fast-deep-equal';
import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import { EXHIBIT_DEFAULTS, type Exhibit } from '../../types/exhibit';
import type {
  AcceptedRow,
  ImportOptions,
  ListRow,
  ListTable,
  OmittedRow,
  PlannedRow,
} from '../../types/exhibitList';
import type { Issue } from '../../types/issue';
import type { ExhibitNumber, NumberSeries } from '../../types/numberSeries';
import type { Witness } from '../../types/witness';
import { joinFacts } from '../../utils/text';
import { validateExhibit } from '../exhibits/exhibitEdits';
import { createExhibitNumber, getNumberKey, suggestExhibitNumber } from '../numbering/exhibitNumbers';
import { describeNumberError, inferNewSeries, resolveNumberCell } from './assignNumbers';
import { hasField, isManifest, isNumberField } from './listColumns';
import { detectDateOrder } from './listDates';
import { createLinkResolver } from './listLinks';
import { readNumberCells, type NumberCell } from './listNumbers';
import { createExhibitMatcher } from './matchExhibits';
import { lowersConfidentiality, mergeValues } from './mergeValues';
import { readRowValues, type ValueSettings } from './rowValues';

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

interface PlanInputs {
  caseData: CaseData;
  options: ImportOptions;
  context: EditContext;
  settings: ValueSettings;
  numberCells: Map<ListRow, NumberCell>;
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

function omitRow({ rowNumber, cells }: ListRow, outcome: OmittedRow['outcome'], reason: string): OmittedRow {
  return { outcome, rowNumber, reason, text: joinFacts(cells) };
}

function getOutcome(previous: Exhibit | undefined, exhibit: Exhibit): AcceptedRow['outcome'] {
  if (!previous) return 'new';
  return isEqual(previous, exhibit) ? 'unchanged' : 'changed';
}

/** The returned function must see the rows in file order, because a row can take a number from later ones. */
function createRowPlanner({ caseData, options, context, settings, numberCells }: PlanInputs) {
  const hasNumberColumn = settings.columns.some(({ field }) => isNumberField(field));
  const numberSeries = [
    ...caseData.numberSeries,
    ...inferNewSeries(caseData, [...numberCells.values()], context.createId),
  ];
  const numbersByRow = new Map(
    Array.from(numberCells, ([row, cell]) => [row, resolveNumberCell(cell, numberSeries)]),
  );
  const matcher = createExhibitMatcher(
    caseData,
    [...numbersByRow.values()].filter((number) => number !== null),
  );
  const rowNumbersByKey = new Map<string, number>();
  let nextNumber = suggestExhibitNumber(caseData, options.barePrefix);

  function createExhibit(number: ExhibitNumber | null, values: Partial<Exhibit>): Exhibit {
    const title = values.title ?? values.neutralDescription ?? values.batesStart ?? '';
    return {
      ...EXHIBIT_DEFAULTS,
      ...values,
      ...(number ?? nextNumber),
      title,
      id: context.createId(),
      updatedAt: context.now,
    };
  }

  return function planRow(row: ListRow): PlannedRow {
    if (row.skipReason) return omitRow(row, 'skipped', row.skipReason);
    if (row.rejectReason) return omitRow(row, 'rejected', row.rejectReason);

    const numberCell = numberCells.get(row);
    const number = numbersByRow.get(row) ?? null;
    if (numberCell && !number) return omitRow(row, 'rejected', describeNumberError(numberCell, numberSeries));
    const earlierRowNumber = number && rowNumbersByKey.get(getNumberKey(number));
    if (earlierRowNumber)
      return omitRow(row, 'rejected', `Number already used. Row ${earlierRowNumber} has it.`);

    const { values, rulingDate, warnings } = readRowValues(row, settings);
    const previous = matcher.claimExhibit(number, values);
    if (hasNumberColumn && !number && !previous) return omitRow(row, 'rejected', 'No exhibit number.');
    const conflict = previous && matcher.findConflict(previous, values);
    if (conflict) {
      return omitRow(
        row,
        'rejected',
        `In the binder this document is ${conflict.label}, and ${previous.label} is another.`,
      );
    }

    const merged = previous && mergeValues(previous, values, options);
    const exhibit = merged?.exhibit ?? createExhibit(number, values);
    const errors = Object.values(validateExhibit(caseData.exhibits, exhibit));
    if (errors.length > 0) return omitRow(row, 'rejected', errors.join(' '));

    if (number) rowNumbersByKey.set(getNumberKey(number), row.rowNumber);
    else if (!previous)
      nextNumber = createExhibitNumber({ ...nextNumber, number: nextNumber.number + 1 }, numberSeries);
    if (number && getNumberKey(number) !== getNumberKey(exhibit)) {
      warnings.push(`The list numbers this document ${number.label}. It stays ${exhibit.label}.`);
    }
    if (numberCell?.otherText)
      warnings.push(`The row’s second number, “${numberCell.otherText}”, is left out.`);
    return {
      outcome: getOutcome(previous, exhibit),
      rowNumber: row.rowNumber,
      exhibit,
      previous,
      rulingDate,
      hasLowerLevel: previous !== undefined && lowersConfidentiality(previous, values),
      warnings: [...warnings, ...(merged?.warnings ?? [])],
    };
  };
}

/** Works out what importing `table` would do, and changes nothing. */
export function planImport(
  caseData: CaseData,
  table: ListTable,
  options: ImportOptions,
  context: EditContext,
): ImportPlan {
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
  const numberCells = readNumberCells(caseData, columns, dataRows, options.barePrefix);
  const rows = table.rows.map(createRowPlanner({ caseData, options, context, settings, numberCells }));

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

  return {
    rows,
    newSeries,
    newIssues: links.newIssues.filter(({ id }) => linkedIds.has(id)),
    newWitnesses: links.newWitnesses.filter(({ id }) => linkedIds.has(id)),
    assignsNumbers: numberCells.size === 0 && newRows.length > 0,
    relevantOptions: {
      barePrefix: numberCells.size === 0 || [...numberCells.values()].some(({ isBare }) => isBare),
      dateOrder: dateOrders.includes('ambiguous'),
      allowsLowerConfidentiality: acceptedRows.some(({ hasLowerLevel }) => hasLowerLevel),
    },
  };
}
