import type { KeyPress } from '../../../types/device';
import type { Point, Viewport } from '../../../types/geometry';
import { rotateViewport, scrollViewport, zoomIn, zoomOut } from '../../../utils/pageGeometry';

type ViewportUpdate = (viewport: Viewport) => Viewport;

/** Clickers send one of these three pairs. */
export const PAGE_OFFSET_BY_KEY: Partial<Record<string, 1 | -1>> = {
  PageDown: 1,
  PageUp: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
  ArrowDown: 1,
  ArrowUp: -1,
};

const DIRECTION_BY_KEY: Partial<Record<string, Point>> = {
  ArrowRight: { x: 1, y: 0 },
  ArrowLeft: { x: -1, y: 0 },
  ArrowDown: { x: 0, y: 1 },
  ArrowUp: { x: 0, y: -1 },
};

const VIEWPORT_UPDATE_BY_KEY: Partial<Record<string, ViewportUpdate>> = {
  '+': zoomIn,
  '=': zoomIn,
  '-': zoomOut,
  r: rotateViewport,
};

/** Plus and minus zoom, R rotates, and Shift with an arrow key scrolls. */
export function getViewportUpdateForKey({ key, hasShiftModifier }: KeyPress): ViewportUpdate | undefined {
  const direction = DIRECTION_BY_KEY[key];
  if (hasShiftModifier && direction) return (viewport) => scrollViewport(viewport, direction);
  return VIEWPORT_UPDATE_BY_KEY[key.toLowerCase()];
}
