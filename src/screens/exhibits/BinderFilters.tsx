import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipScroller';
import { SearchBox } from '../../components/SearchBox';
import { EXHIBIT_STATUS_LABELS } from '../../constants/labels';
import type { ExhibitFilter } from '../../rules/exhibitSearch';
import { listKeys, toggleItem } from '../../utils/collections';

interface BinderFiltersProps {
  filter: ExhibitFilter;
  onChange: (filter: ExhibitFilter) => void;
}

export function BinderFilters({ filter, onChange }: BinderFiltersProps) {
  return (
    <>
      <SearchBox
        label="Search exhibits"
        value={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <ChipScroller>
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
      </ChipScroller>
    </>
  );
}
