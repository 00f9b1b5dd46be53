import { Chip } from '../../components/Chip';
import { SearchWithChips } from '../../components/SearchWithChips';
import { EXHIBIT_STATUS_LABELS } from '../../constants/labels';
import type { ExhibitFilter } from '../../rules/exhibits/exhibitSearch';
import { listKeys, toggleItem } from '../../utils/collections';

interface BinderFiltersProps {
  filter: ExhibitFilter;
  onChange: (filter: ExhibitFilter) => void;
}

export function BinderFilters({ filter, onChange }: BinderFiltersProps) {
  return (
    <SearchWithChips
      label="Search exhibits"
      value={filter.query}
      onChange={(query) => onChange({ ...filter, query })}
    >
      <Chip
        role="switch"
        variant="onBand"
        icon="lock-closed"
        label="Confidential only"
        isSelected={filter.isConfidentialOnly}
        onPress={() => onChange({ ...filter, isConfidentialOnly: !filter.isConfidentialOnly })}
      />
      {listKeys(EXHIBIT_STATUS_LABELS).map((status) => (
        <Chip
          key={status}
          variant="onBand"
          label={EXHIBIT_STATUS_LABELS[status]}
          isSelected={filter.statuses.includes(status)}
          onPress={() => onChange({ ...filter, statuses: toggleItem(filter.statuses, status) })}
        />
      ))}
    </SearchWithChips>
  );
}
