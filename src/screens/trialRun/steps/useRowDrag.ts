import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type RefObject } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { clampNumber } from '../../../utils/numbers';

/** The list scrolls while the dragged row's centre is within this distance of its edge. */
const AUTO_SCROLL_MARGIN = 80;
/** The distance scrolled in one frame, for each point that the row is inside the margin. */
const AUTO_SCROLL_RATE = 0.25;

interface Drag {
  sourceIndex: number;
  targetIndex: number;
}

/** Measured from the top of the list's viewport. */
interface DragGeometry {
  sourceIndex: number;
  startTop: number;
  rowHeight: number;
  translationY: number;
}

export interface DragHandlers {
  startDrag: (index: number) => void;
  updateDrag: (translationY: number) => void;
  endDrag: (isDropped: boolean) => void;
}

function getRowCenter({ startTop, translationY, rowHeight }: DragGeometry): number {
  return startTop + translationY + rowHeight / 2;
}

/** The offset of the viewport's top in the coordinates of `getLayout`. */
function getViewportTop<Item>(list: FlashListRef<Item>): number {
  return list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
}

function findTargetIndex<Item>(list: FlashListRef<Item>, geometry: DragGeometry): number {
  const offset = getViewportTop(list) + getRowCenter(geometry);
  const { startIndex, endIndex } = list.computeVisibleIndices();
  let index = endIndex;
  while (index > startIndex && (list.getLayout(index)?.y ?? 0) > offset) index -= 1;
  return index;
}

function scrollNearEdge<Item>(list: FlashListRef<Item>, geometry: DragGeometry): void {
  const center = getRowCenter(geometry);
  const overshoot =
    center - clampNumber(center, AUTO_SCROLL_MARGIN, list.getWindowSize().height - AUTO_SCROLL_MARGIN);
  // A row picked up inside the margin must not scroll the list until it moves towards that edge.
  if (overshoot * geometry.translationY <= 0) return;
  const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + overshoot * AUTO_SCROLL_RATE);
  list.scrollToOffset({ offset, animated: false });
}

/**
 * Drag reordering for a virtualized list. Rows stay in place and a copy follows the pointer at `previewTop`,
 * so the drag continues after the source row has scrolled away and been recycled.
 */
export function useRowDrag<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  onDrop: (sourceIndex: number, targetIndex: number) => void,
) {
  const [drag, setDrag] = useState<Drag | null>(null);
  const geometryRef = useRef<DragGeometry | null>(null);
  const previewTop = useSharedValue(0);
  const isDragging = drag !== null;

  const handleFrame = useEffectEvent(() => {
    const list = listRef.current;
    const geometry = geometryRef.current;
    if (!list || !geometry) return;
    scrollNearEdge(list, geometry);
    const targetIndex = findTargetIndex(list, geometry);
    if (targetIndex !== drag?.targetIndex) setDrag({ sourceIndex: geometry.sourceIndex, targetIndex });
  });

  useEffect(() => {
    if (!isDragging) return;
    let frameId = requestAnimationFrame(function runFrame() {
      handleFrame();
      frameId = requestAnimationFrame(runFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging]);

  const dragHandlers = useMemo<DragHandlers>(
    () => ({
      startDrag: (index) => {
        const list = listRef.current;
        const layout = list?.getLayout(index);
        if (!list || !layout) return;
        const startTop = layout.y - getViewportTop(list);
        geometryRef.current = { sourceIndex: index, startTop, rowHeight: layout.height, translationY: 0 };
        previewTop.set(startTop);
        setDrag({ sourceIndex: index, targetIndex: index });
      },
      updateDrag: (translationY) => {
        if (!geometryRef.current) return;
        geometryRef.current.translationY = translationY;
        previewTop.set(geometryRef.current.startTop + translationY);
      },
      endDrag: (isDropped) => {
        const geometry = geometryRef.current;
        geometryRef.current = null;
        setDrag(null);
        if (isDropped && geometry && listRef.current)
          onDrop(geometry.sourceIndex, findTargetIndex(listRef.current, geometry));
      },
    }),
    [listRef, onDrop, previewTop],
  );

  return { drag, previewTop, dragHandlers };
}
