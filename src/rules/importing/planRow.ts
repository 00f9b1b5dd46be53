import isEqual from 'fast-deep-equal';
import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import { EXHIBIT_DEFAULTS, type Exhibit } from '../../types/exhibit';
import type { AcceptedRow, ImportOptions, ListRow, OmittedRow, PlannedRow } from '../../types/exhibitList';
import type { ExhibitNumber } from '../../types/numberSeries';
import { joinFacts } from '../../utils/text';
import { validateExhibit } from '../exhibits/exhibitEdits';
import { createExhibitNumber, getNumberKey, suggestExhibitNumber } from '../numbering/exhibitNumbers';
import { describeNumberError, inferNewSeries, resolveNumberCell } from './assignNumbers';
import { isNumberField } from './listColumns';
import type { NumberCell } from './listNumbers';
import { createExhibitMatcher } from './matchExhibits';
import { lowersConfidentiality, mergeValues } from './mergeValues';
import { readRowValues, type ValueSettings } from './rowValues';

interface PlanInputs {
  caseData: CaseData;
  options: ImportOptions;
  context: EditContext;
  settings: ValueSettings;
  numberCells: Map<ListRow, NumberCell>;
}

function omitRow({ rowNumber, cells }: ListRow, outcome: OmittedRow['outcome'], reason: string): OmittedRow {
  return { outcome, rowNumber, reason, text: joinFacts(cells) };
}

function getOutcome(previous: Exhibit | undefined, exhibit: Exhibit): AcceptedRow['outcome'] {
  if (!previous) return 'new';
  return isEqual(previous, exhibit) ? 'unchanged' : 'changed';
}

/** The returned function must see the rows in file order, because a row can take a number from later ones. */
export function createRowPlanner({ caseData, options, context, settings, numberCells }: PlanInputs) {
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
