import {
  FIT_VIEWPORT,
  getCalloutLayout,
  getPagePlacement,
  panViewport,
  toPagePoint,
  zoomIn,
  zoomOut,
  zoomViewportAt,
} from '../../src/utils/pageGeometry';

const geometry = { pageSize: { width: 600, height: 800 }, stageSize: { width: 400, height: 400 } };
const ROTATIONS = [0, 90, 180, 270];

const matchPoint = ({ x, y }) => ({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) });

test.each([
  [0, { x: 50, y: 0 }],
  [90, { x: 400, y: 50 }],
  [180, { x: 350, y: 400 }],
  [270, { x: 0, y: 350 }],
])('at %i degrees, the origin of a fitted page is at %j', (rotation, stagePoint) => {
  const placement = getPagePlacement(geometry, { ...FIT_VIEWPORT, rotation });
  expect(toPagePoint(placement, stagePoint)).toEqual(matchPoint({ x: 0, y: 0 }));
});

test.each(ROTATIONS)('at %i degrees, a pinch keeps the page point under the fingers', (rotation) => {
  const viewport = { ...FIT_VIEWPORT, rotation };
  const focalPoint = { x: 150, y: 260 };
  const zoomedViewport = zoomViewportAt(geometry, viewport, 3, focalPoint);
  expect(toPagePoint(getPagePlacement(geometry, zoomedViewport), focalPoint)).toEqual(
    matchPoint(toPagePoint(getPagePlacement(geometry, viewport), focalPoint)),
  );
});

test('a pan stops at the edge of the page', () => {
  const viewport = panViewport(geometry, { ...FIT_VIEWPORT, zoom: 2 }, { x: 5000, y: 5000 });
  expect(toPagePoint(getPagePlacement(geometry, viewport), { x: 0, y: 0 })).toEqual(
    matchPoint({ x: 0, y: 0 }),
  );
});

test('zooming out stops at the whole page', () => {
  expect(zoomOut(zoomOut(zoomIn(FIT_VIEWPORT)))).toEqual(FIT_VIEWPORT);
});

test('a callout frame shows exactly its region', () => {
  const { frame, placement } = getCalloutLayout(geometry, 0, { x: 0.1, y: 0.2, width: 0.5, height: 0.1 });
  const corners = [frame, { x: frame.x + frame.width, y: frame.y + frame.height }];
  expect(corners.map((corner) => toPagePoint(placement, corner))).toEqual([
    matchPoint({ x: 0.1, y: 0.2 }),
    matchPoint({ x: 0.6, y: 0.3 }),
  ]);
});
