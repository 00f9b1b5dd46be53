import type { CaseData, CaseDetails } from '../../types/caseData';
import type { Issue } from '../../types/issue';
import { assertNoFieldErrors, type FieldErrors } from '../../utils/errors';
import { isBlank } from '../../utils/text';
import { deleteRecords } from '../links';

export const MAX_ISSUE_CODE_LENGTH = 40;

export interface CaseFormValues extends Omit<
  CaseDetails,
  'id' | 'defaultPrefix' | 'createdAt' | 'updatedAt' | 'lastBackupAt'
> {
  issues: Issue[];
}

export function toCaseFormValues({ details, issues }: Pick<CaseData, 'details' | 'issues'>): CaseFormValues {
  const { name, matterNo, court, trialDate, docketNumber, plaintiffs, defendants, judge, ourSide } = details;
  return { name, matterNo, court, trialDate, docketNumber, plaintiffs, defendants, judge, ourSide, issues };
}

export function getCaseNameError(name: string): string | undefined {
  return isBlank(name) ? 'Name is required.' : undefined;
}

function getIssueCodeError(code: string, earlierIssues: readonly Issue[]): string | undefined {
  if (code === '') return 'Issue code is required.';
  if (code.length > MAX_ISSUE_CODE_LENGTH)
    return `An issue code can have up to ${MAX_ISSUE_CODE_LENGTH} characters.`;
  const isDuplicate = earlierIssues.some((issue) => issue.code.toLowerCase() === code.toLowerCase());
  return isDuplicate ? 'Issue code already used.' : undefined;
}

/** An issue that is no longer in `values` is removed from every item. A new row left empty is ignored. */
export function saveCaseDetails(
  caseData: CaseData,
  { issues: issueRows, ...details }: CaseFormValues,
): CaseData {
  const errors: FieldErrors = {};
  const nameError = getCaseNameError(details.name);
  if (nameError) errors.name = nameError;

  const issues: Issue[] = [];
  issueRows.forEach(({ id, code, label }, index) => {
    const isNewRow = !caseData.issues.some((issue) => issue.id === id);
    if (isNewRow && isBlank(code) && isBlank(label)) return;
    const codeError = getIssueCodeError(code.trim(), issues);
    if (codeError) errors[`issues.${index}.code`] = codeError;
    issues.push({ id, code: code.trim(), label: label.trim() });
  });
  assertNoFieldErrors(errors);

  const removedIds = caseData.issues
    .map(({ id }) => id)
    .filter((id) => !issues.some((issue) => issue.id === id));
  return {
    ...deleteRecords(caseData, removedIds),
    issues,
    details: { ...caseData.details, ...details, name: details.name.trim() },
  };
}

export function countIssueUses({ exhibits, clips, events }: CaseData, issueId: string): number {
  return [...exhibits, ...clips, ...events].filter(({ issueIds }) => issueIds.includes(issueId)).length;
}
