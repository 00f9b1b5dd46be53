import { getIssueTone } from '../constants/tones';
import type { Issue } from '../types/issue';
import { Badge } from './Badge';

interface IssueTagsProps {
  /** All issues of the case, which set the order and colours. */
  issues: readonly Issue[];
  issueIds: readonly string[];
}

/** Renders bare tags, to be placed in an `Inline`. */
export function IssueTags({ issues, issueIds }: IssueTagsProps) {
  // Keyed by index, so that a recycled row reuses its tags.
  return issues
    .filter(({ id }) => issueIds.includes(id))
    .map((issue, index) => (
      <Badge key={index} variant="tag" label={issue.code} tone={getIssueTone(issues.indexOf(issue))} />
    ));
}
