import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipScroller';
import { SearchBox } from '../../components/SearchBox';
import { useIsShortLandscape } from '../../components/useLayoutSize';
import { EXHIBIT_STATUS_LABELS } from '../../constants/labels';
import { SPACE } from '../../constants/scales';
import type { ExhibitFilter } from '../../rules/exhibits/exhibitSearch';
import { listKeys, toggleItem } from '../../utils/collections';

interface BinderFiltersProps {
  filter: ExhibitFilter;
  onChange: (filter: ExhibitFilter) => void;
}

export function BinderFilters({ filter, onChange }: BinderFiltersProps) {
  const isSingleRow = useIsShortLandscape();
  return (
    <View style={isSingleRow ? styles.row : styles.column}>
      <View style={isSingleRow && styles.search}>
        <SearchBox
          label="Search exhibits"
          value={filter.query}
          onChange={(query) => onChange({ ...filter, query })}
        />
      </View>
      <View style={isSingleRow && styles.chips}>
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.sm },
  // ChipScroller extends one gutter beyond each side of its parent.
  row: { flexDirection: 'row', gap: SPACE.gutter + SPACE.xs },
  search: { flex: 2 },
  chips: { flex: 3 },
});
