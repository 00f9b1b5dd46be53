import type { CaseData } from '../../types/caseData';
import type { Clip } from '../../types/clip';
import type { Exhibit } from '../../types/exhibit';
import type { Issue } from '../../types/issue';
import type { Witness } from '../../types/witness';
import { listIssueIds, listWitnessItems, OTHER_ISSUE, type LinkedItems } from './linkedItems';

export interface MatrixCell {
  issue: Issue;
  exhibitCount: number;
  clipCount: number;
}

/** Returns the issues of the case, then `OTHER_ISSUE` if any witness links an item with no issue. */
export function listMatrixColumns(
  caseData: Pick<CaseData, 'issues' | 'exhibits' | 'clips'>,
  witnesses: readonly Witness[],
): Issue[] {
  const hasUncodedItem = witnesses.some((witness) => {
    const { exhibits, clips } = listWitnessItems(caseData, witness);
    return [...exhibits, ...clips].some(({ issueIds }) => issueIds.length === 0);
  });
  return hasUncodedItem ? [...caseData.issues, OTHER_ISSUE] : caseData.issues;
}

export function listMatrixCells(
  caseData: LinkedItems,
  witness: Witness,
  columns: readonly Issue[],
): MatrixCell[] {
  const { exhibits, clips } = listWitnessItems(caseData, witness);
  return columns.map((issue) => {
    const hasIssue = (item: Exhibit | Clip) => listIssueIds(item).includes(issue.id);
    return {
      issue,
      exhibitCount: exhibits.filter(hasIssue).length,
      clipCount: clips.filter(hasIssue).length,
    };
  });
}
