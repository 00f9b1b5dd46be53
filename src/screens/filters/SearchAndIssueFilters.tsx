import type { PropsWithChildren } from 'react';
import { Chip } from '../../components/Chip';
import { SearchWithChips } from '../../components/SearchWithChips';
import { useCaseData } from '../../stores/StoreProvider';
import { toggleItem } from '../../utils/collections';
import { FilterBand } from './FilterBand';

interface SearchAndIssueFiltersProps<Filter> extends PropsWithChildren {
  searchLabel: string;
  filter: Filter;
  onChange: (filter: Filter) => void;
}

/** `children` are further chips, placed before the issues. */
export function SearchAndIssueFilters<Filter extends { query: string; issueIds: string[] }>({
  searchLabel,
  filter,
  onChange,
  children,
}: SearchAndIssueFiltersProps<Filter>) {
  const issues = useCaseData((caseData) => caseData.issues);
  return (
    <FilterBand>
      <SearchWithChips
        label={searchLabel}
        value={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      >
        {children}
        {issues.map(({ id, code }) => (
          <Chip
            key={id}
            variant="onBand"
            label={code}
            isSelected={filter.issueIds.includes(id)}
            onPress={() => onChange({ ...filter, issueIds: toggleItem(filter.issueIds, id) })}
          />
        ))}
      </SearchWithChips>
    </FilterBand>
  );
}
