import type { Pane, Scene, SceneState } from '../../types/board';
import { FIT_VIEWPORT, fitViewport } from '../../utils/pageGeometry';

export const EMPTY_SCENE: Scene = { panes: [], activeIndex: 0 };

type PaneTarget = Pick<Pane, 'exhibitId' | 'fileConfidentiality' | 'pageNumber' | 'marks'>;

/** The scene on the presenter's screen, which the controls act on. */
export function getWorkingScene({ preview, published }: SceneState): Scene {
  return preview ?? published;
}

export function getActivePane(state: SceneState): Pane | undefined {
  const { panes, activeIndex } = getWorkingScene(state);
  return panes[activeIndex];
}

function mapPanes(scene: Scene, update: (pane: Pane) => Partial<Pane>): Scene {
  return { ...scene, panes: scene.panes.map((pane) => ({ ...pane, ...update(pane) })) };
}

export function setWorkingScene(state: SceneState, scene: Scene): SceneState {
  return state.preview ? { ...state, preview: scene } : { ...state, published: scene };
}

export function updateWorkingPanes(state: SceneState, update: (pane: Pane) => Partial<Pane>): SceneState {
  return setWorkingScene(state, mapPanes(getWorkingScene(state), update));
}

export function updateActivePane(state: SceneState, update: (pane: Pane) => Partial<Pane>): SceneState {
  const activePane = getActivePane(state);
  return updateWorkingPanes(state, (pane) => (pane === activePane ? update(pane) : {}));
}

/** Keeps the rotation and Reveal, which belong to the exhibit and not to one page. */
export function turnToPage(pane: Pane, pageNumber: number): Pane {
  return { ...pane, pageNumber, viewport: fitViewport(pane.viewport), pendingMark: null, pointer: null };
}

function createPane(target: PaneTarget): Pane {
  return { ...target, viewport: FIT_VIEWPORT, pendingMark: null, pointer: null, isRevealed: false };
}

/** While an audience window is open, a change of exhibit waits in the preview until it is published. */
function stageScene(state: SceneState, scene: Scene): SceneState {
  return state.hasAudienceWindow
    ? { ...state, preview: scene }
    : { ...state, published: scene, preview: null };
}

export function replaceActivePane(state: SceneState, target: PaneTarget): SceneState {
  const { panes, activeIndex } = getWorkingScene(state);
  const activePane = panes[activeIndex];
  const nextPanes = [...panes];
  nextPanes[activeIndex] =
    activePane?.exhibitId === target.exhibitId
      ? turnToPage(activePane, target.pageNumber)
      : createPane(target);
  return stageScene(state, { panes: nextPanes, activeIndex });
}

export function addSecondPane(state: SceneState, target: PaneTarget): SceneState {
  const activePane = getActivePane(state);
  if (!activePane) return replaceActivePane(state, target);
  return stageScene(state, { panes: [activePane, createPane(target)], activeIndex: 1 });
}

export function removeInactivePane(state: SceneState): SceneState {
  const activePane = getActivePane(state);
  return activePane ? setWorkingScene(state, { panes: [activePane], activeIndex: 0 }) : state;
}

/** A Reveal in the preview is for the presenter alone, so the courtroom needs a Reveal of its own. */
export function publishPreview(state: SceneState): SceneState {
  if (!state.preview) return state;
  const isRevealedToAudience = (exhibitId: string) =>
    state.published.panes.some((pane) => pane.exhibitId === exhibitId && pane.isRevealed);
  const published = mapPanes(state.preview, (pane) => ({
    isRevealed: pane.isRevealed && isRevealedToAudience(pane.exhibitId),
  }));
  return { ...state, published, preview: null, isBlank: false };
}

export function concealAllPanes(state: SceneState): SceneState {
  const concealScene = (scene: Scene) => mapPanes(scene, () => ({ isRevealed: false }));
  return {
    ...state,
    published: concealScene(state.published),
    preview: state.preview && concealScene(state.preview),
  };
}

/** A new audience window starts empty, because what the presenter has on screen may be private. */
export function setHasAudienceWindow(state: SceneState, hasAudienceWindow: boolean): SceneState {
  if (!hasAudienceWindow) return { ...state, hasAudienceWindow };
  const scene = getWorkingScene(state);
  return {
    ...state,
    hasAudienceWindow,
    published: EMPTY_SCENE,
    preview: scene.panes.length > 0 ? scene : null,
  };
}
