import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CENTERED_COLUMN, SPACE } from '../constants/scales';
import { AppText } from './AppText';
import { VirtualList } from './VirtualList';

interface Section<Item> {
  title: string;
  items: readonly Item[];
  /** Shown before the heading. A section with an icon is listed even when it has no items. */
  icon?: ReactElement;
}

type ListEntry<Item> = { id: string; heading: string; icon?: ReactElement } | { id: string; item: Item };

interface SectionedListProps<Item> {
  /** An item can be in several sections. */
  sections: readonly Section<Item>[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
}

function listEntries<Item extends { id: string }>({ title, items, icon }: Section<Item>): ListEntry<Item>[] {
  if (items.length === 0 && !icon) return [];
  return [
    { id: title, heading: `${title} (${items.length})`, icon },
    ...items.map((item) => ({ id: `${title}:${item.id}`, item })),
  ];
}

/** A virtualized list under headings that show their item counts. */
export function SectionedList<Item extends { id: string }>({
  sections,
  renderItem,
  header,
  emptyState,
}: SectionedListProps<Item>) {
  const entries = useMemo(() => sections.flatMap(listEntries), [sections]);

  return (
    <View style={styles.column}>
      <VirtualList
        data={entries}
        getItemType={(entry) => ('heading' in entry ? 'heading' : 'item')}
        renderItem={({ item: entry }) =>
          'heading' in entry ? (
            <View style={styles.heading}>
              {entry.icon}
              <AppText role="heading" aria-level={2} variant="cardTitle" style={styles.headingText}>
                {entry.heading}
              </AppText>
            </View>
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
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.md },
  headingText: { flex: 1 },
});
