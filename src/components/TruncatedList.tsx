import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';

const INITIAL_COUNT = 8;
const INCREMENT = 40;

interface TruncatedListProps<Item> {
  items: readonly Item[];
  /** The returned element needs a `key`. */
  renderItem: (item: Item) => ReactElement;
  gap?: number;
}

/** Items inside a card or form, where a virtualized list cannot nest. It mounts a few and offers the rest. */
export function TruncatedList<Item>({ items, renderItem, gap }: TruncatedListProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  if (items.length === 0) return null;
  return (
    <View style={{ gap }}>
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
