import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';

const INITIAL_COUNT = 8;
const INCREMENT = 40;

interface TruncatedListProps<Item> {
  items: readonly Item[];
  /** The returned element needs a `key`. */
  renderItem: (item: Item) => ReactElement;
}

/** Rows inside a card, where a virtualized list cannot nest. It mounts a few and offers the rest. */
export function TruncatedList<Item>({ items, renderItem }: TruncatedListProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  if (items.length === 0) return null;
  return (
    <View>
      {items.slice(0, visibleCount).map((item) => renderItem(item))}
      {items.length > visibleCount && (
        <Button
          label={`Show more (${items.length - visibleCount} left)`}
          variant="ghost"
          size="small"
          onPress={() => setVisibleCount(visibleCount + INCREMENT)}
        />
      )}
    </View>
  );
}
