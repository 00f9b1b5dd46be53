import type { StoreApi } from 'zustand';
import { findAdjacentBoardExhibit, isOnBoard } from '../../rules/presenting/board';
import { isActiveExhibit } from '../../rules/exhibits/exhibitStatus';
import { getPageCount } from '../../rules/presenting/pages';
import { isConcealed } from '../../rules/presenting/publicContent';
import * as scenes from '../../rules/presenting/scenes';
import { findRecord } from '../../rules/records';
import { findConfidentialCopy } from '../../rules/withholding/confidentialFiles';
import type { SceneState } from '../../types/board';
import type { CaseData } from '../../types/caseData';
import type { Exhibit } from '../../types/exhibit';
import type { Viewport } from '../../types/geometry';
import type { MarkupSlice } from './markupSlice';

export interface SceneSlice extends SceneState {
  /** The last board item that was opened. The sequence resumes from it after another exhibit is called up. */
  lastBoardExhibitId: string | null;
  /** Takes `caseData`, because a selector of this store does not run again when the case changes. */
  findAdjacentExhibit: (caseData: CaseData, offset: 1 | -1) => Exhibit | undefined;
  /** Replaces the active pane and deselects the tool, so that the next drag swipes. Blank stays as it is. */
  openExhibit: (exhibit: Exhibit, pageNumber: number) => void;
  /** Also ends Blank, unless the exhibit waits in the preview. */
  callUpExhibit: (exhibit: Exhibit, pageNumber: number, options: { isSideBySide: boolean }) => void;
  openAdjacentExhibit: (offset: 1 | -1) => void;
  /** Returns false when the exhibit has no such page. */
  turnPage: (offset: 1 | -1) => boolean;
  /** Turns the page. Past either end of a board item, it opens the adjacent one. */
  advancePresentation: (offset: 1 | -1) => void;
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
  function placeExhibit(exhibit: Exhibit, pageNumber: number, placePane: typeof scenes.replaceActivePane) {
    const state = getState();
    const isInSequence = isActiveExhibit(exhibit) && isOnBoard(getCaseData(), exhibit.id);
    const fileConfidentiality =
      findConfidentialCopy(getCaseData().exhibits, exhibit)?.confidentiality ?? 'none';
    return {
      ...placePane(state, {
        exhibitId: exhibit.id,
        fileConfidentiality,
        pageNumber,
        marks: state.getMarks(exhibit),
      }),
      lastBoardExhibitId: isInSequence ? exhibit.id : state.lastBoardExhibitId,
      tool: null,
    };
  }

  function isActivePaneOffBoard() {
    const pane = scenes.getActivePane(getState());
    return pane !== undefined && !isOnBoard(getCaseData(), pane.exhibitId);
  }

  return {
    published: scenes.EMPTY_SCENE,
    preview: null,
    hasAudienceWindow: null,
    isBlank: false,
    lastBoardExhibitId: null,

    findAdjacentExhibit: (caseData, offset) => {
      const { lastBoardExhibitId } = getState();
      const pane = scenes.getActivePane(getState());
      if (pane && isOnBoard(caseData, pane.exhibitId))
        return findAdjacentBoardExhibit(caseData, pane.exhibitId, offset);
      return offset === 1
        ? findAdjacentBoardExhibit(caseData, lastBoardExhibitId, 1)
        : findRecord(caseData.exhibits, lastBoardExhibitId);
    },

    openExhibit: (exhibit, pageNumber) =>
      setState(placeExhibit(exhibit, pageNumber, scenes.replaceActivePane)),

    callUpExhibit: (exhibit, pageNumber, { isSideBySide }) => {
      const next = placeExhibit(
        exhibit,
        pageNumber,
        isSideBySide ? scenes.addSecondPane : scenes.replaceActivePane,
      );
      setState({ ...next, isBlank: next.isBlank && next.preview !== null });
    },

    openAdjacentExhibit: (offset) => {
      const exhibit = getState().findAdjacentExhibit(getCaseData(), offset);
      if (exhibit) getState().openExhibit(exhibit, 1);
    },

    advancePresentation: (offset) => {
      if (!getState().turnPage(offset) && !isActivePaneOffBoard()) getState().openAdjacentExhibit(offset);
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
