import type { PagePlacement, Point, Rectangle, Size, StageGeometry, Viewport } from '../types/geometry';
import { clampNumber } from './numbers';

export const MAX_ZOOM = 6;
const ZOOM_STEP = 1.5;
export const FIT_VIEWPORT: Viewport = { zoom: 1, center: { x: 0.5, y: 0.5 }, rotation: 0 };

/** The largest fraction of the stage's width or height that a callout fills. */
const CALLOUT_STAGE_FRACTION = 0.92;

function rotateVector({ x, y }: Point, degrees: number): Point {
  const cosine = Math.round(Math.cos((degrees * Math.PI) / 180));
  const sine = Math.round(Math.sin((degrees * Math.PI) / 180));
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

function rotateSize(size: Size, degrees: number): Size {
  return degrees % 180 === 0 ? size : { width: size.height, height: size.width };
}

function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

export function getFitScale(contentSize: Size, stageSize: Size): number {
  return Math.min(stageSize.width / contentSize.width, stageSize.height / contentSize.height);
}

/** Places a page of `size` so that `pagePoint` lies at the center of the stage. */
function centerPage(size: Size, rotation: number, pagePoint: Point, stageSize: Size): PagePlacement {
  const offset = rotateVector(
    { x: (0.5 - pagePoint.x) * size.width, y: (0.5 - pagePoint.y) * size.height },
    rotation,
  );
  const center = { x: stageSize.width / 2 + offset.x, y: stageSize.height / 2 + offset.y };
  return { ...size, center, rotation };
}

function getDisplaySize({ pageSize, stageSize }: StageGeometry, { zoom, rotation }: Viewport): Size {
  return scaleSize(pageSize, zoom * getFitScale(rotateSize(pageSize, rotation), stageSize));
}

/** Centers the page on an axis where it fits the stage, and leaves no gap at its edges on the others. */
function clampViewport(geometry: StageGeometry, viewport: Viewport): Viewport {
  const displaySize = getDisplaySize(geometry, viewport);
  const visibleSize = rotateSize(geometry.stageSize, viewport.rotation);
  const marginX = Math.min(0.5, visibleSize.width / displaySize.width / 2);
  const marginY = Math.min(0.5, visibleSize.height / displaySize.height / 2);
  const center = {
    x: clampNumber(viewport.center.x, marginX, 1 - marginX),
    y: clampNumber(viewport.center.y, marginY, 1 - marginY),
  };
  return { ...viewport, center };
}

export function getPagePlacement(geometry: StageGeometry, viewport: Viewport): PagePlacement {
  const { center, rotation } = clampViewport(geometry, viewport);
  return centerPage(getDisplaySize(geometry, viewport), rotation, center, geometry.stageSize);
}

/** The result is outside 0 to 1 for a `stagePoint` beside the page. */
export function toPagePoint({ center, rotation, width, height }: PagePlacement, stagePoint: Point): Point {
  const offset = rotateVector({ x: stagePoint.x - center.x, y: stagePoint.y - center.y }, -rotation);
  return { x: 0.5 + offset.x / width, y: 0.5 + offset.y / height };
}

/** Moves the page by `translation`, in stage coordinates. */
export function panViewport(geometry: StageGeometry, viewport: Viewport, translation: Point): Viewport {
  const { width, height } = geometry.stageSize;
  const center = toPagePoint(getPagePlacement(geometry, viewport), {
    x: width / 2 - translation.x,
    y: height / 2 - translation.y,
  });
  return clampViewport(geometry, { ...viewport, center });
}

/** Moves the view a fifth of the visible area in `direction`, a unit vector on the screen. */
export function scrollViewport(viewport: Viewport, direction: Point): Viewport {
  const { x, y } = rotateVector(direction, -viewport.rotation);
  const distance = 0.2 / viewport.zoom;
  const margin = 0.5 / viewport.zoom;
  const center = {
    x: clampNumber(viewport.center.x + x * distance, margin, 1 - margin),
    y: clampNumber(viewport.center.y + y * distance, margin, 1 - margin),
  };
  return { ...viewport, center };
}

export function fitViewport({ rotation }: Viewport): Viewport {
  return { ...FIT_VIEWPORT, rotation };
}

export function rotateViewport({ rotation }: Viewport): Viewport {
  return { ...FIT_VIEWPORT, rotation: (rotation + 90) % 360 };
}

function zoomViewport(viewport: Viewport, factor: number): Viewport {
  const zoom = Math.min(viewport.zoom * factor, MAX_ZOOM);
  return zoom > 1 ? { ...viewport, zoom } : fitViewport(viewport);
}

export function zoomIn(viewport: Viewport): Viewport {
  return zoomViewport(viewport, ZOOM_STEP);
}

export function zoomOut(viewport: Viewport): Viewport {
  return zoomViewport(viewport, 1 / ZOOM_STEP);
}

/** Zooms so that the part of the page under `focalPoint`, in stage coordinates, stays under it. */
export function zoomViewportAt(
  geometry: StageGeometry,
  viewport: Viewport,
  factor: number,
  focalPoint: Point,
): Viewport {
  const zoomedViewport = zoomViewport(clampViewport(geometry, viewport), factor);
  const growth = zoomedViewport.zoom / viewport.zoom - 1;
  return panViewport(geometry, zoomedViewport, {
    x: (geometry.stageSize.width / 2 - focalPoint.x) * growth,
    y: (geometry.stageSize.height / 2 - focalPoint.y) * growth,
  });
}

export function getBoundingBox(points: readonly Point[]): Rectangle {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Enlarges `region`, in page coordinates, into a centered `frame`. Both results are in stage coordinates. */
export function getCalloutLayout(
  { pageSize, stageSize }: StageGeometry,
  rotation: number,
  region: Rectangle,
): { frame: Rectangle; placement: PagePlacement } {
  const regionSize = rotateSize(
    { width: region.width * pageSize.width, height: region.height * pageSize.height },
    rotation,
  );
  const scale = CALLOUT_STAGE_FRACTION * getFitScale(regionSize, stageSize);
  const { width, height } = scaleSize(regionSize, scale);
  const regionCenter = { x: region.x + region.width / 2, y: region.y + region.height / 2 };
  return {
    frame: { x: (stageSize.width - width) / 2, y: (stageSize.height - height) / 2, width, height },
    placement: centerPage(scaleSize(pageSize, scale), rotation, regionCenter, stageSize),
  };
}
