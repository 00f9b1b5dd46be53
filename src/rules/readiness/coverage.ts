import type { CaseData } from '../../types/caseData';
import type { Exhibit } from '../../types/exhibit';
import type { Issue } from '../../types/issue';
import { countOccurrences } from '../../utils/collections';
import { memoizeByReference } from '../../utils/memoize';
import { isActiveExhibit } from '../exhibits/exhibitStatus';

export interface IssueCoverage {
  issue: Issue;
  exhibitCount: number;
  /** How many of `exhibitCount` are Excluded or Withdrawn. */
  inactiveExhibitCount: number;
  clipCount: number;
  /** True when the issue has no clip and no active exhibit. */
  hasGap: boolean;
}

const countByIssue = memoizeByReference((records: readonly { issueIds: string[] }[]) =>
  countOccurrences(records.flatMap(({ issueIds }) => issueIds)),
);

const listInactiveExhibits = memoizeByReference((exhibits: readonly Exhibit[]) =>
  exhibits.filter((exhibit) => !isActiveExhibit(exhibit)),
);

export function getIssueCoverage({
  issues,
  exhibits,
  clips,
}: Pick<CaseData, 'issues' | 'exhibits' | 'clips'>): IssueCoverage[] {
  return issues.map((issue) => {
    const exhibitCount = countByIssue(exhibits).get(issue.id) ?? 0;
    const inactiveExhibitCount = countByIssue(listInactiveExhibits(exhibits)).get(issue.id) ?? 0;
    const clipCount = countByIssue(clips).get(issue.id) ?? 0;
    const hasGap = clipCount === 0 && exhibitCount === inactiveExhibitCount;
    return { issue, exhibitCount, inactiveExhibitCount, clipCount, hasGap };
  });
}
