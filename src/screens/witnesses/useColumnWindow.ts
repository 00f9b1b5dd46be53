import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { SPACE } from '../../constants/scales';
import type { Issue } from '../../types/issue';

const MIN_COLUMN_WIDTH = 96;
const MAX_COLUMN_WIDTH = 150;
/** The average width of a character in a column heading, with its share of the column gap. */
const HEADING_CHARACTER_WIDTH = 7;
const WITNESS_COLUMN_WIDTH = 280;
const MIN_WIDTH_FOR_WITNESS_COLUMN = 640;

export interface ColumnWindow {
  visibleColumns: Issue[];
  firstIndex: number;
  totalCount: number;
  /** Null on a narrow grid, where a witness's name stands above its cells. */
  witnessColumnWidth: number | null;
  /** Moves by one full window: -1 for the previous columns and 1 for the next. */
  shiftWindow: (direction: -1 | 1) => void;
  measureGrid: (event: LayoutChangeEvent) => void;
}

/** Wide enough that a long word in an issue code, such as "Misrepresentation", is not broken. */
function estimateColumnWidth(columns: readonly Issue[]): number {
  const wordWidths = columns
    .flatMap(({ code }) => code.split(/[\s-]/))
    .map((word) => word.length * HEADING_CHARACTER_WIDTH);
  return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, ...wordWidths));
}

/** Pages through the issue columns, so that names stay in view and mounted cells do not grow with the case. */
export function useColumnWindow(columns: readonly Issue[]): ColumnWindow {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(windowWidth);
  const [requestedIndex, setRequestedIndex] = useState(0);

  const rowWidth = gridWidth - 2 * SPACE.gutter;
  const witnessColumnWidth =
    rowWidth >= MIN_WIDTH_FOR_WITNESS_COLUMN * fontScale ? WITNESS_COLUMN_WIDTH * fontScale : null;
  const visibleCount = Math.max(
    1,
    Math.floor((rowWidth - (witnessColumnWidth ?? 0)) / (estimateColumnWidth(columns) * fontScale)),
  );
  const firstIndex = Math.max(0, Math.min(requestedIndex, columns.length - visibleCount));

  return {
    visibleColumns: columns.slice(firstIndex, firstIndex + visibleCount),
    firstIndex,
    totalCount: columns.length,
    witnessColumnWidth,
    shiftWindow: (direction) => setRequestedIndex(firstIndex + direction * visibleCount),
    measureGrid: ({ nativeEvent: { layout } }) => {
      // A hidden tab reports a width of 0.
      if (layout.width > 0) setGridWidth(layout.width);
    },
  };
}
