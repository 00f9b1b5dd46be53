import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useEffect, useState, type Ref } from 'react';
import { Platform, StyleSheet, type ViewProps } from 'react-native';
import { SPACE } from '../constants/scales';
import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { ListRowFrame } from './ListRowFrame';
import { useTabBottomInset } from './useTabBottomInset';

/** FlashList keeps the first visible row in view by default, which hides rows that a filter adds above it. */
const NO_SCROLL_ANCHORING = { disabled: true };

/** FlashList's default on a phone. In a browser it would mount twice as far beyond the viewport. */
const OVERSCAN_DISTANCE = 250;
const OVERSCAN_DELAY_MS = 200;

/** A filter also renders the spare rows. Scrolling needs one, between a row's exit and the next row's entry. */
const SPARE_ROW_COUNT = 1;

/** By default FlashList mounts its first rows two at a time, with a layout pass after each pair. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 8 };

/** A phone's keyboard covers the last rows. A browser would also blur the search box when a filter scrolls the list. */
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

const RowCell = (props: ViewProps) => <ListRowFrame {...props} style={[styles.rowGap, props.style]} />;
const CardCell = (props: ViewProps) => <ListRowFrame {...props} style={[styles.cardGap, props.style]} />;
const CELL_BY_SPACING = { rows: RowCell, cards: CardCell, none: ListRowFrame };

const getItemId = (item: { id: string }) => item.id;

interface VirtualListProps<Item> extends FlashListProps<Item> {
  renderItem: ListRenderItem<Item>;
  spacing?: keyof typeof CELL_BY_SPACING;
  ref?: Ref<FlashListRef<Item>>;
}

/** False just after a list mounts or is filtered, so that its first paint waits only for the visible rows. */
function useHasOverscan(rowCount: number): boolean {
  const [stableRowCount, setStableRowCount] = useState<number>();
  useEffect(() => {
    const timeout = setTimeout(() => setStableRowCount(rowCount), OVERSCAN_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [rowCount]);
  return rowCount === stableRowCount;
}

/** A FlashList with the page's gutters. Rows are recycled, so they must hold no state of their own. */
export function VirtualList<Item extends { id: string }>({
  spacing = 'rows',
  renderItem,
  ...listProps
}: VirtualListProps<Item>) {
  const paddingBottom = ADD_BUTTON_CLEARANCE + useTabBottomInset();
  // Rows above `initialScrollIndex` would shift the visible rows if they were measured after the first paint.
  const hasOverscan = useHasOverscan(listProps.data?.length ?? 0) || !!listProps.initialScrollIndex;
  // FlashList records row indexes while rendering, so an interrupted deferred render can leave one past `data`.
  const renderExistingItem: ListRenderItem<Item> = (row) => (row.item === undefined ? null : renderItem(row));
  return (
    <FlashList
      renderItem={renderExistingItem}
      // Without this, FlashList does not render a row again when only its index has changed.
      extraData={listProps.data}
      drawDistance={hasOverscan ? OVERSCAN_DISTANCE : 0}
      maxItemsInRecyclePool={SPARE_ROW_COUNT}
      overrideProps={FIRST_RENDER_OPTIONS}
      CellRendererComponent={CELL_BY_SPACING[spacing]}
      keyExtractor={getItemId}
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
  rowGap: { paddingBottom: SPACE.sm },
  cardGap: { paddingBottom: SPACE.md },
});
