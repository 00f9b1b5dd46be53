import { useState } from 'react';
import { Chip } from '../../components/Chip';
import { PickerSheet, type PickerSource } from '../../components/inputs/PickerSheet';
import { findRecord } from '../../rules/records';

interface PickerFilterChipProps<Item> {
  /** Shown while the filter is off: "Witness". */
  label: string;
  source: PickerSource<Item>;
  selectedId: string | null;
  onChange: (id: string | null) => void;
}

/** Filters by one record from a list too long for chips. A press opens the picker, or clears the filter. */
export function PickerFilterChip<Item extends { id: string }>({
  label,
  source,
  selectedId,
  onChange,
}: PickerFilterChipProps<Item>) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedItem = findRecord(source.items, selectedId);
  const isSelected = selectedId !== null;

  function selectItem(id: string) {
    onChange(id);
    setIsPickerOpen(false);
  }

  return (
    <>
      <Chip
        variant="onBand"
        icon={isSelected ? 'close' : 'chevron-down'}
        label={selectedItem ? source.describeItem(selectedItem).title : label}
        isSelected={isSelected}
        onPress={() => (isSelected ? onChange(null) : setIsPickerOpen(true))}
      />
      <PickerSheet
        title={`Filter by ${label.toLowerCase()}`}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        source={source}
        selectedIds={isSelected ? [selectedId] : []}
        onToggle={selectItem}
      />
    </>
  );
}
