import type { AudienceFrame, Pane, PaneContent, SceneState } from '../../types/board';
import type { Exhibit } from '../../types/exhibit';
import type { Confidentiality } from '../../types/fields';
import { getHigherConfidentiality } from '../confidentiality';
import { findRecord } from '../records';
import { getDisplayFile } from './pages';

function getPaneConfidentiality(pane: Pane, exhibit: Exhibit): Confidentiality {
  return getHigherConfidentiality(exhibit.confidentiality, pane.fileConfidentiality);
}

export function isConcealed(pane: Pane, exhibit: Exhibit): boolean {
  return getPaneConfidentiality(pane, exhibit) !== 'none' && !pane.isRevealed;
}

/** False when there is nothing to zoom or mark: no PDF or image, or no Reveal yet. */
export function hasVisiblePages(pane: Pane, exhibit: Exhibit): boolean {
  return !isConcealed(pane, exhibit) && exhibit.attachment !== null && exhibit.attachment.kind !== 'other';
}

/** An allow-list: a field that is not named here cannot reach the board or the audience window. */
export function getPaneContent(caseId: string, exhibit: Exhibit, pane: Pane): PaneContent {
  const { label, title, description, attachment } = exhibit;
  const confidentiality = getPaneConfidentiality(pane, exhibit);
  if (isConcealed(pane, exhibit)) return { label, confidentiality, body: null };
  const { pageNumber, viewport, pendingMark, pointer } = pane;
  const file = attachment && getDisplayFile(caseId, attachment);
  const marks = pane.marks.filter((mark) => mark.pageNumber === pageNumber);
  const body = { title, description, file, pageNumber, viewport, marks, pendingMark, pointer };
  return { label, confidentiality, body };
}

export function getAudienceFrame(
  caseId: string,
  exhibits: readonly Exhibit[],
  state: SceneState,
): AudienceFrame {
  if (state.isBlank) return { isBlank: true, panes: [] };
  const panes = state.published.panes.flatMap((pane) => {
    const exhibit = findRecord(exhibits, pane.exhibitId);
    return exhibit ? getPaneContent(caseId, exhibit, pane) : [];
  });
  return { isBlank: false, panes };
}

/** The exhibits whose content the courtroom can see. */
export function listShownExhibits(exhibits: readonly Exhibit[], state: SceneState): Exhibit[] {
  if (state.isBlank || state.hasAudienceWindow === null) return [];
  return state.published.panes.flatMap((pane) => {
    const exhibit = findRecord(exhibits, pane.exhibitId);
    return exhibit && !isConcealed(pane, exhibit) ? exhibit : [];
  });
}
