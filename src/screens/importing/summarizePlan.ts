import { isAcceptedRow, type ImportPlan } from '../../rules/importing/planImport';
import type { CaseData } from '../../types/caseData';
import type { PlannedRow } from '../../types/exhibitList';
import { formatCount } from '../../utils/text';

const MAX_LISTED_NAMES = 5;

function describeAddition(names: readonly string[], singular: string, plural?: string): string {
  if (names.length === 0) return '';
  const ending = names.length > MAX_LISTED_NAMES ? ' …' : '.';
  return `Adds ${formatCount(names.length, singular, plural)}: ${names.slice(0, MAX_LISTED_NAMES).join('; ')}${ending}`;
}

/** Everything that the preview shows about `plan`. */
export function summarizePlan({ issues, witnesses }: CaseData, plan: ImportPlan) {
  const items = plan.rows.map((row) => ({ id: String(row.rowNumber), row }));
  const listItems = (outcome: PlannedRow['outcome']) => items.filter(({ row }) => row.outcome === outcome);
  const warnedItems = items.filter(({ row }) => isAcceptedRow(row) && row.warnings.length > 0);
  const rejections = plan.rows.flatMap((row) =>
    row.outcome === 'rejected' ? `Row ${row.rowNumber}: ${row.reason}` : [],
  );
  const changedCount = listItems('changed').length;
  const importedCount = listItems('new').length + changedCount;

  return {
    importedCount,
    rejections,
    relevantOptions: plan.relevantOptions,
    linkTargets: { issues: [...issues, ...plan.newIssues], witnesses: [...witnesses, ...plan.newWitnesses] },
    groups: [
      { label: 'New', items: listItems('new') },
      { label: 'Changed', items: listItems('changed') },
      { label: 'Rejected', items: listItems('rejected') },
      { label: 'To check', items: warnedItems },
      { label: 'Unchanged', items: listItems('unchanged') },
      { label: 'Skipped', items: listItems('skipped') },
    ],
    warningText: [
      importedCount === 0 && 'This list adds and changes nothing.',
      rejections.length > 0 && `${formatCount(rejections.length, 'row')} can’t be imported: see Rejected.`,
      warnedItems.length > 0 &&
        `${formatCount(warnedItems.length, 'row has', 'rows have')} a value that isn’t taken as typed: see To check.`,
    ]
      .filter(Boolean)
      .join(' '),
    effectsText: [
      changedCount > 0 && `Changes ${formatCount(changedCount, 'exhibit')} already in the binder.`,
      plan.assignsNumbers ? 'The list has no number column, so new rows take the next numbers.' : '',
      describeAddition(
        plan.newIssues.map(({ code }) => code),
        'issue',
      ),
      describeAddition(
        plan.newWitnesses.map(({ name }) => name),
        'witness',
        'witnesses',
      ),
    ]
      .filter(Boolean)
      .join(' '),
  };
}
