import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CENTERED_COLUMN, SPACE } from '../constants/scales';
import { AppText } from './AppText';
import { VirtualList } from './VirtualList';

type ListEntry<Item> = { id: string; heading: string } | { id: string; item: Item };

interface SectionedListProps<Item> {
  /** A section with no items is left out. An item can be in several sections. */
  sections: { title: string; items: readonly Item[] }[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** A virtualized list under headings that show their item counts. */
export function SectionedList<Item extends { id: string }>({
  sections,
  renderItem,
  header,
  emptyState,
}: SectionedListProps<Item>) {
  const entries = sections
    .filter(({ items }) => items.length > 0)
    .flatMap(({ title, items }): ListEntry<Item>[] => [
      { id: title, heading: `${title} (${items.length})` },
      ...items.map((item) => ({ id: `${title}:${item.id}`, item })),
    ]);
  return (
    <View style={styles.column}>
      <VirtualList
        data={entries}
        getItemType={(entry) => ('heading' in entry ? 'heading' : 'item')}
        renderItem={({ item: entry }) =>
          'heading' in entry ? (
            <AppText role="heading" aria-level={2} variant="cardTitle" style={styles.heading}>
              {entry.heading}
            </AppText>
          ) : (
            renderItem(entry.item)
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...CENTERED_COLUMN },
  heading: { paddingTop: SPACE.md },
});
