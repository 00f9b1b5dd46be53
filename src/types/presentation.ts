import type { ComponentType } from 'react';
import type { AudienceFrame } from './board';
import type { Size } from './geometry';

/** `width` and `height` are in points, and set the resolution at which the page is rasterized. */
export interface PageProps extends Size {
  pageNumber: number;
  onLoad: () => void;
  onError: () => void;
}

export interface PagedDocument {
  /** The upright size, after the file's own rotation and crop. `pageNumber` starts at 1. */
  getPageSize: (pageNumber: number) => Promise<Size>;
  Page: ComponentType<PageProps>;
  /** Prepares a page in memory without displaying it, where that is faster. Returns a function that cancels. */
  preloadPage?: (pageNumber: number) => () => void;
  close: () => void;
}

/** The link between the presenter's window and a second window on the projector. */
export interface AudienceChannel {
  /** True inside the audience window itself. */
  isAudienceWindow: boolean;
  openWindow: () => void;
  /** Reports whether an audience window is open, first for the present state and then for each change. */
  subscribeToWindowState: (listener: (isOpen: boolean) => void) => () => void;
  sendFrame: (frame: AudienceFrame) => void;
  /** For the audience window, which counts as open while it is subscribed. */
  subscribeToFrames: (listener: (frame: AudienceFrame) => void) => () => void;
}

/** The device functions that display exhibits. */
export interface Presentation {
  /** Keeps the screen on until the returned function is called. Several callers can hold it at once. */
  keepScreenAwake: () => () => void;
  /** Stops a quick swipe from cancelling the tap after it, until the returned function is called. */
  suppressTouchFlings: () => () => void;
  /** Loads the PDF renderer ahead of the first `openPdf`. */
  preloadPdfRenderer: () => void;
  openPdf: (uri: string, hasAnnotations?: boolean) => Promise<PagedDocument>;
  /** Null on a device that cannot open a second window. */
  audience: AudienceChannel | null;
}
