import type { StoreApi } from 'zustand';
import { findAdjacentBoardExhibit } from '../../rules/board';
import { getPageCount } from '../../rules/presenting/pages';
import { isConcealed } from '../../rules/presenting/publicContent';
import * as scenes from '../../rules/presenting/scenes';
import { findRecord } from '../../rules/records';
import type { SceneState } from '../../types/board';
import type { CaseData } from '../../types/caseData';
import type { Exhibit } from '../../types/exhibit';
import type { Viewport } from '../../types/geometry';
import type { MarkupSlice } from './markupSlice';

export interface SceneSlice extends SceneState {
  /** Replaces the active pane and deselects the tool, so that the next drag swipes. Blank stays as it is. */
  openExhibit: (exhibit: Exhibit, pageNumber: number) => void;
  /** Also ends Blank, unless the exhibit waits in the preview. */
  callUpExhibit: (exhibit: Exhibit, pageNumber: number, options: { isSideBySide: boolean }) => void;
  openAdjacentExhibit: (offset: 1 | -1) => void;
  /** Returns false when the exhibit has no such page. */
  turnPage: (offset: 1 | -1) => boolean;
  activatePane: (paneIndex: number) => void;
  removeInactivePane: () => void;
  updateViewport: (update: (viewport: Viewport) => Viewport) => void;
  setIsRevealed: (isRevealed: boolean) => void;
  concealAllPanes: () => void;
  toggleBlank: () => void;
  publishPreview: () => void;
  discardPreview: () => void;
  setHasAudienceWindow: (hasAudienceWindow: boolean) => void;
}

export function createSceneSlice(
  { setState, getState }: StoreApi<SceneSlice & MarkupSlice>,
  getCaseData: () => CaseData,
): SceneSlice {
  function createTarget(exhibit: Exhibit, pageNumber: number) {
    return { exhibitId: exhibit.id, pageNumber, marks: getState().getMarks(exhibit) };
  }

  return {
    published: scenes.EMPTY_SCENE,
    preview: null,
    hasAudienceWindow: null,
    isBlank: false,

    openExhibit: (exhibit, pageNumber) =>
      setState((state) => ({
        ...scenes.replaceActivePane(state, createTarget(exhibit, pageNumber)),
        tool: null,
      })),

    callUpExhibit: (exhibit, pageNumber, { isSideBySide }) => {
      const placePane = isSideBySide ? scenes.addSecondPane : scenes.replaceActivePane;
      const next = placePane(getState(), createTarget(exhibit, pageNumber));
      setState({ ...next, tool: null, isBlank: next.isBlank && next.preview !== null });
    },

    openAdjacentExhibit: (offset) => {
      const exhibitId = scenes.getActivePane(getState())?.exhibitId ?? null;
      const exhibit = findAdjacentBoardExhibit(getCaseData(), exhibitId, offset);
      if (exhibit) getState().openExhibit(exhibit, 1);
    },

    turnPage: (offset) => {
      const pane = scenes.getActivePane(getState());
      const exhibit = findRecord(getCaseData().exhibits, pane?.exhibitId);
      if (!pane || !exhibit || isConcealed(pane, exhibit)) return false;
      const pageNumber = pane.pageNumber + offset;
      if (pageNumber < 1 || pageNumber > getPageCount(exhibit)) return false;
      setState((state) => scenes.updateActivePane(state, () => scenes.turnToPage(pane, pageNumber)));
      return true;
    },

    activatePane: (activeIndex) => {
      const scene = scenes.getWorkingScene(getState());
      if (scene.activeIndex !== activeIndex)
        setState(scenes.setWorkingScene(getState(), { ...scene, activeIndex }));
    },

    setIsRevealed: (isRevealed) =>
      setState((state) => scenes.updateActivePane(state, () => ({ isRevealed }))),
    updateViewport: (update) =>
      setState((state) => scenes.updateActivePane(state, ({ viewport }) => ({ viewport: update(viewport) }))),
    removeInactivePane: () => setState(scenes.removeInactivePane),
    concealAllPanes: () => setState(scenes.concealAllPanes),
    toggleBlank: () => setState(({ isBlank }) => ({ isBlank: !isBlank })),
    publishPreview: () => setState(scenes.publishPreview),
    discardPreview: () => setState({ preview: null }),
    setHasAudienceWindow: (isOpen) => setState((state) => scenes.setHasAudienceWindow(state, isOpen)),
  };
}
