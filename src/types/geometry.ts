/** Page coordinates run from 0 to 1, from the top left of the unrotated page. Stage coordinates are points. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Point, Size {}

/** The visible part of a page. It is independent of screen size, so two windows can share one. */
export interface Viewport {
  /** 1 fits the whole page. */
  zoom: number;
  /** In page coordinates. */
  center: Point;
  /** Clockwise degrees, a multiple of 90. */
  rotation: number;
}

/** Where a page is drawn, in stage coordinates. `width` and `height` are measured before rotation. */
export interface PagePlacement extends Size {
  center: Point;
  rotation: number;
}

/** A page, and the area of the screen (the stage) that displays it. */
export interface StageGeometry {
  pageSize: Size;
  stageSize: Size;
}
