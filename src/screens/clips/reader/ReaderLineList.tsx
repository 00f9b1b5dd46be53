import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, type ViewToken } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { containsPosition } from '../../../rules/cites/cites';
import type { MarkSources } from '../../../rules/transcripts/lineMarks';
import type { CitedLine, CiteRange } from '../../../types/cite';
import { computeReaderLayout, countRowsInHeight } from './readerLayout';
import { ReaderLine } from './ReaderLine';

/** The number of screen heights that stay mounted. */
const WINDOW_SIZE = 5;
const BATCH_SIZE = 12;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

/** A new object scrolls the list again, also to the same index. */
export interface ScrollRequest {
  index: number;
  /** The lines to mark in the margin. */
  target: CiteRange | null;
}

interface ReaderLineListProps {
  lines: readonly CitedLine[];
  markSources: MarkSources;
  selection: CiteRange | null;
  scrollRequest: ScrollRequest;
  onPressLine: (line: CitedLine) => void;
  /** Must keep its identity between renders. */
  onTopLineChange: (line: CitedLine) => void;
}

/** A FlatList, because FlashList estimates the offsets of unmounted rows and lands only near a distant one. */
export function ReaderLineList({
  lines,
  markSources,
  selection,
  scrollRequest,
  onPressLine,
  onTopLineChange,
}: ReaderLineListProps) {
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const listWidth = width - left - right;
  const layout = useMemo(
    () => computeReaderLayout(lines, listWidth, fontScale),
    [lines, listWidth, fontScale],
  );
  const listRef = useRef<FlatList<CitedLine>>(null);
  const [initialIndex] = useState(scrollRequest.index);
  // Left in place, the initial props keep the first rows mounted, and blank a browser's list at offset 0.
  const [hasScrolled, setHasScrolled] = useState(false);
  const topIndexRef = useRef(initialIndex);

  function getRowLayout(index: number) {
    const [offset = 0, nextOffset = offset] = layout.offsets.slice(index, index + 2);
    return { index, offset, length: nextOffset - offset };
  }

  const scrollToRow = useEffectEvent((index: number) =>
    listRef.current?.scrollToOffset({ offset: getRowLayout(index).offset, animated: false }),
  );
  // Rotating the device wraps the text differently, which moves every row.
  useEffect(() => scrollToRow(topIndexRef.current), [layout]);
  useEffect(() => scrollToRow(scrollRequest.index), [scrollRequest]);

  const trackTopLine = useCallback(
    ({ viewableItems: [topItem] }: { viewableItems: ViewToken<CitedLine>[] }) => {
      if (topItem?.index == null || topItem.index === topIndexRef.current) return;
      topIndexRef.current = topItem.index;
      onTopLineChange(topItem.item);
    },
    [onTopLineChange],
  );

  return (
    <FlatList
      ref={listRef}
      style={styles.list}
      data={lines}
      initialScrollIndex={hasScrolled ? null : initialIndex}
      getItemLayout={(_lines, index) => getRowLayout(index)}
      initialNumToRender={hasScrolled ? 0 : countRowsInHeight(layout, initialIndex, height)}
      maxToRenderPerBatch={BATCH_SIZE}
      windowSize={WINDOW_SIZE}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onScroll={() => setHasScrolled(true)}
      onViewableItemsChanged={trackTopLine}
      renderItem={({ item, index }) => (
        <ReaderLine
          line={item}
          height={getRowLayout(index).length}
          layout={layout}
          markSources={markSources}
          startsPage={lines[index - 1]?.page !== item.page}
          isSelected={selection !== null && containsPosition(selection, item)}
          isTarget={scrollRequest.target !== null && containsPosition(scrollRequest.target, item)}
          onPress={onPressLine}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
