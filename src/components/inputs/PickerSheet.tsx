import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/palette';
import { SPACE } from '../../constants/scales';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import { ModalPanel } from '../ModalPanel';
import { Row } from '../Row';
import { SearchBox } from '../SearchBox';
import { Tile } from '../Tile';
import { VirtualList } from '../VirtualList';
import { useSearchWarmup } from '../useSearchWarmup';

/** How a picker lists, shows and searches one kind of record. */
export interface PickerSource<Item> {
  /** Lower case: "exhibits". */
  pluralNoun: string;
  items: readonly Item[];
  describeItem: (item: Item) => {
    title: string;
    facts?: string;
    tile: { icon?: IconName; text?: string; tone?: Tone };
  };
  /** Returns the matching items in display order. `query` is trimmed and can be empty. */
  searchItems: (items: readonly Item[], query: string) => readonly Item[];
}

interface PickerListProps<Item> {
  source: PickerSource<Item>;
  selectedIds: readonly string[];
  onToggle: (id: string) => void;
}

interface PickerSheetProps<Item> extends PickerListProps<Item> {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

export function PickerSheet<Item extends { id: string }>({
  title,
  isOpen,
  onClose,
  ...listProps
}: PickerSheetProps<Item>) {
  return (
    <ModalPanel
      variant="list"
      title={title}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <PickerList {...listProps} />
    </ModalPanel>
  );
}

function PickerList<Item extends { id: string }>({ source, selectedIds, onToggle }: PickerListProps<Item>) {
  const { pluralNoun, items, describeItem, searchItems } = source;
  const [query, setQuery] = useState('');
  useSearchWarmup(items, searchItems);
  const matches = useMemo(() => searchItems(items, query.trim()), [searchItems, items, query]);
  return (
    <>
      <View style={styles.search}>
        <SearchBox label={`Search ${pluralNoun}`} value={query} onChange={setQuery} />
      </View>
      <VirtualList
        spacing="none"
        data={matches}
        renderItem={({ item }) => {
          const { title, facts, tile } = describeItem(item);
          return (
            <Row
              variant="flat"
              title={title}
              facts={facts}
              leading={<Tile {...tile} />}
              isChecked={selectedIds.includes(item.id)}
              onPress={() => onToggle(item.id)}
            />
          );
        }}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            message={items.length === 0 ? `No ${pluralNoun} yet.` : `No ${pluralNoun} match.`}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACE.gutter } });
