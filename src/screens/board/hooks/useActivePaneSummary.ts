import { useShallow } from 'zustand/react/shallow';
import { findCallout } from '../../../rules/presenting/markup';
import { getPageCount } from '../../../rules/presenting/pages';
import { hasVisiblePages } from '../../../rules/presenting/publicContent';
import { getActivePane, getWorkingScene } from '../../../rules/presenting/scenes';
import { findRecord } from '../../../rules/records';
import { useBoardState, type BoardState } from '../../../stores/board/boardStore';
import { useCaseData } from '../../../stores/StoreProvider';
import type { Exhibit } from '../../../types/exhibit';

function summarizeActivePane(state: BoardState, exhibits: readonly Exhibit[]) {
  const pane = getActivePane(state);
  const exhibit = findRecord(exhibits, pane?.exhibitId);
  if (!pane || !exhibit) return null;
  const hasPages = hasVisiblePages(pane, exhibit);
  return {
    exhibit,
    hasPages,
    pageNumber: pane.pageNumber,
    rotation: pane.viewport.rotation,
    hasPreviousPage: hasPages && pane.pageNumber > 1,
    hasNextPage: hasPages && pane.pageNumber < getPageCount(exhibit),
    hasPageMarks: hasPages && pane.marks.some((mark) => mark.pageNumber === pane.pageNumber),
    hasCallout: hasPages && findCallout(pane.marks, pane.pageNumber) !== undefined,
    canUndo: hasPages && (state.markupHistories[exhibit.id]?.length ?? 0) > 1,
    isSideBySide: getWorkingScene(state).panes.length > 1,
  };
}

/** What the controls need to know, or null with no exhibit. It does not change during a drag or a pinch. */
export function useActivePaneSummary() {
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  return useBoardState(useShallow((state) => summarizeActivePane(state, exhibits)));
}
