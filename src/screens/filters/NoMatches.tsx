import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

interface NoMatchesProps {
  /** Lower case: "clips". */
  pluralNoun: string;
  onClearFilters: () => void;
}

export function NoMatches({ pluralNoun, onClearFilters }: NoMatchesProps) {
  return (
    <EmptyState icon="search-outline" message={`No ${pluralNoun} match.`}>
      <Button label="Clear filters" variant="outline" onPress={onClearFilters} />
    </EmptyState>
  );
}
