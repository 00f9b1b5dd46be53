import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/scales';
import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { ListRowFrame } from './ListRowFrame';
import { useTabBottomInset } from './useTabBottomInset';

/** FlashList keeps the first visible row in view by default, which hides rows that a filter adds above it. */
const NO_SCROLL_ANCHORING = { disabled: true };

/** FlashList's default on a phone. In a browser it would mount twice as far beyond the viewport. */
const DRAW_DISTANCE = 250;

/** By default FlashList mounts its first rows two at a time, with a layout pass after each pair. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 8 };

/** A phone's keyboard covers the last rows. A browser would also blur the search box when a filter scrolls the list. */
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

const RowSeparator = () => <View style={styles.rowGap} />;
const CardSeparator = () => <View style={styles.cardGap} />;
const SEPARATORS = { rows: RowSeparator, cards: CardSeparator, none: undefined };

const getItemId = (item: { id: string }) => item.id;

interface VirtualListProps<Item> extends FlashListProps<Item> {
  renderItem: ListRenderItem<Item>;
  spacing?: keyof typeof SEPARATORS;
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList with the page's gutters. Rows are recycled, so they must hold no state of their own. */
export function VirtualList<Item extends { id: string }>({
  spacing = 'rows',
  renderItem,
  ...listProps
}: VirtualListProps<Item>) {
  const paddingBottom = ADD_BUTTON_CLEARANCE + useTabBottomInset();
  // FlashList records row indexes while rendering, so an interrupted deferred render can leave one past `data`.
  const renderExistingItem = useCallback<ListRenderItem<Item>>(
    (row) => (row.item === undefined ? null : renderItem(row)),
    [renderItem],
  );
  return (
    <FlashList
      renderItem={renderExistingItem}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_RENDER_OPTIONS}
      CellRendererComponent={ListRowFrame}
      keyExtractor={getItemId}
      ItemSeparatorComponent={SEPARATORS[spacing]}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md },
  rowGap: { height: SPACE.sm },
  cardGap: { height: SPACE.md },
});
