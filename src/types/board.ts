import type { Mark } from './boardItem';
import type { Attachment } from './exhibit';
import type { Confidentiality } from './fields';
import type { Point, Viewport } from './geometry';

export type BoardTool = Mark['kind'] | 'pointer';

/** The stored file that displays an attachment. It omits the original file name, which can be private. */
export interface DisplayFile {
  caseId: string;
  storedName: string;
  kind: Attachment['kind'];
  pageCount: number;
  hasAnnotations?: boolean;
}

export interface PageState {
  pageNumber: number;
  viewport: Viewport;
  marks: readonly Mark[];
  /** The mark that is being dragged out. */
  pendingMark: Mark | null;
  /** In page coordinates. */
  pointer: Point | null;
}

export interface Pane extends PageState {
  exhibitId: string;
  /** The level of a confidential exhibit that has the same file, which protects this one too. */
  fileConfidentiality: Confidentiality;
  isRevealed: boolean;
}

/** No exhibit, one exhibit, or two side by side. The controls act on the pane at `activeIndex`. */
export interface Scene {
  panes: Pane[];
  activeIndex: number;
}

export interface SceneState {
  /** What the courtroom sees: on this screen, or in the audience window while one is open. */
  published: Scene;
  /** What the presenter is preparing. It is never sent to the audience window. */
  preview: Scene | null;
  /** Null until the device has answered. */
  hasAudienceWindow: boolean | null;
  isBlank: boolean;
}

/** All that a courtroom may see of one pane. The board and the audience window render nothing else. */
export interface PaneContent {
  label: string;
  confidentiality: Confidentiality;
  /** Null for a confidential exhibit until Reveal. */
  body: (PageState & { title: string; description: string; file: DisplayFile | null }) | null;
}

/** `panes` is empty while `isBlank`, and while nothing is published. */
export interface AudienceFrame {
  isBlank: boolean;
  panes: PaneContent[];
}
