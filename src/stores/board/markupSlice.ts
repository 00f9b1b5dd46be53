import type { StoreApi } from 'zustand';
import {
  addMark,
  clampToPage,
  extendMark,
  getMarksForFile,
  getSavedMarks,
  removeCallout,
} from '../../rules/presenting/markup';
import { getActivePane, updateActivePane, updateWorkingPanes } from '../../rules/presenting/scenes';
import { findRecord } from '../../rules/records';
import type { BoardTool, Pane } from '../../types/board';
import type { Mark, Markup } from '../../types/boardItem';
import type { CaseData } from '../../types/caseData';
import type { Exhibit } from '../../types/exhibit';
import type { Point } from '../../types/geometry';
import type { SceneSlice } from './sceneSlice';

/** Points are in page coordinates, and every action applies to the active pane. */
export interface MarkupSlice {
  /** With no tool, a drag pans or swipes. */
  tool: BoardTool | null;
  /** By exhibit id: the saved mark-up, then its value after each change since the board opened. */
  markupHistories: Record<string, Markup[]>;
  getMarks: (exhibit: Exhibit) => readonly Mark[];
  selectTool: (tool: BoardTool | null) => void;
  beginDrag: (point: Point) => void;
  moveDrag: (point: Point) => void;
  finishDrag: () => void;
  cancelDrag: () => void;
  addMark: (mark: Mark) => void;
  closeCallout: () => void;
  clearPageMarks: () => void;
  undoMarkChange: () => void;
}

export function createMarkupSlice(
  { setState, getState }: StoreApi<SceneSlice & MarkupSlice>,
  getCaseData: () => CaseData,
): MarkupSlice {
  function updatePane(update: (pane: Pane) => Partial<Pane>) {
    setState((state) => updateActivePane(state, update));
  }

  function setHistory(exhibitId: string, history: Markup[]) {
    const marks = history.at(-1)?.marks ?? [];
    setState((state) => ({
      ...updateWorkingPanes(state, (pane) => (pane.exhibitId === exhibitId ? { marks } : {})),
      markupHistories: { ...state.markupHistories, [exhibitId]: history },
    }));
  }

  function changeMarks(getNextMarks: (pane: Pane) => readonly Mark[]) {
    const pane = getActivePane(getState());
    const sha256 = findRecord(getCaseData().exhibits, pane?.exhibitId)?.attachment?.sha256;
    if (!pane || sha256 === undefined) return;
    const marks = getNextMarks(pane);
    if (marks === pane.marks) return;
    const history = getState().markupHistories[pane.exhibitId] ?? [{ sha256, marks: [...pane.marks] }];
    setHistory(pane.exhibitId, [...history, { sha256, marks: [...marks] }]);
  }

  return {
    tool: null,
    markupHistories: {},

    getMarks: (exhibit) => {
      const markup = getState().markupHistories[exhibit.id]?.at(-1);
      return markup ? getMarksForFile(markup, exhibit) : getSavedMarks(getCaseData().boardItems, exhibit);
    },

    selectTool: (tool) =>
      setState((state) => ({
        ...updateWorkingPanes(state, () => ({ pendingMark: null, pointer: null })),
        tool,
      })),

    beginDrag: (point) => {
      const { tool } = getState();
      if (tool === 'pointer') return updatePane(() => ({ pointer: clampToPage(point) }));
      updatePane(({ pageNumber }) => ({
        pendingMark: tool && { kind: tool, pageNumber, points: [clampToPage(point)] },
      }));
    },

    moveDrag: (point) => {
      if (getState().tool === 'pointer') return updatePane(() => ({ pointer: clampToPage(point) }));
      updatePane(({ pendingMark }) => ({ pendingMark: pendingMark && extendMark(pendingMark, point) }));
    },

    finishDrag: () => {
      const pendingMark = getActivePane(getState())?.pendingMark;
      getState().cancelDrag();
      if (pendingMark) getState().addMark(pendingMark);
    },

    cancelDrag: () => updatePane(() => ({ pendingMark: null })),
    addMark: (mark) => changeMarks(({ marks }) => addMark(marks, mark)),
    closeCallout: () => changeMarks(({ marks, pageNumber }) => removeCallout(marks, pageNumber)),
    clearPageMarks: () =>
      changeMarks(({ marks, pageNumber }) => marks.filter((mark) => mark.pageNumber !== pageNumber)),

    undoMarkChange: () => {
      const exhibitId = getActivePane(getState())?.exhibitId ?? '';
      const history = getState().markupHistories[exhibitId] ?? [];
      if (history.length > 1) setHistory(exhibitId, history.slice(0, -1));
    },
  };
}
