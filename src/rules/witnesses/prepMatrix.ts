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
  const uncodedIds = new Set(
    [...caseData.exhibits, ...caseData.clips]
      .filter(({ issueIds }) => issueIds.length === 0)
      .map(({ id }) => id),
  );
  const hasUncodedItem = witnesses.some(({ exhibitIds, clipIds }) =>
    [...exhibitIds, ...clipIds].some((id) => uncodedIds.has(id)),
  );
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
