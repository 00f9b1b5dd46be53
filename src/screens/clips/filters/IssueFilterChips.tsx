import { Chip } from '../../../components/Chip';
import { useCaseData } from '../../../stores/StoreProvider';
import { toggleItem } from '../../../utils/collections';

interface IssueFilterChipsProps {
  issueIds: string[];
  onChange: (issueIds: string[]) => void;
}

/** Renders bare chips, to be placed in a `ChipScroller`. */
export function IssueFilterChips({ issueIds, onChange }: IssueFilterChipsProps) {
  const issues = useCaseData((caseData) => caseData.issues);
  return issues.map(({ id, code }) => (
    <Chip
      key={id}
      variant="onBand"
      label={code}
      isSelected={issueIds.includes(id)}
      onPress={() => onChange(toggleItem(issueIds, id))}
    />
  ));
}
