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
  return issues.map(
    ({ id, code }, index) =>
      issueIds.includes(id) && <Badge key={id} variant="tag" label={code} tone={getIssueTone(index)} />,
  );
}
