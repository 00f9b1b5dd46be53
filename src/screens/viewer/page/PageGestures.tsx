import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { PagePlacement, Point, StageGeometry, Viewport } from '../../../types/geometry';
import { fitViewport, panViewport, toPagePoint, zoomViewportAt } from '../../../utils/pageGeometry';

const DOUBLE_TAP_ZOOM = 2.5;
const MAX_TAP_DISTANCE = 16;

/** Points are in page coordinates. */
interface ToolHandlers {
  onBegin: (point: Point) => void;
  onMove: (point: Point) => void;
  onFinish: () => void;
  onCancel: () => void;
}

export interface PageHandlers {
  onViewportChange: (update: (viewport: Viewport) => Viewport) => void;
  onCloseCallout?: () => void;
  /** When set, a one-finger drag goes to the tool and does not pan the page. */
  tool?: ToolHandlers;
}

interface PageGesturesProps extends PageHandlers {
  geometry: StageGeometry;
  /** The placement under the finger: the callout's while one is open. */
  placement: PagePlacement;
  isZoomed: boolean;
  hasCallout: boolean;
}

/** Callbacks run on the JavaScript thread, because the audience window follows the same state. */
export function PageGestures({
  geometry,
  placement,
  isZoomed,
  hasCallout,
  onViewportChange,
  onCloseCallout,
  tool,
}: PageGesturesProps) {
  const toolDrag = Gesture.Pan()
    .withTestId('tool-drag')
    .runOnJS(true)
    .enabled(tool !== undefined)
    .minDistance(1)
    .maxPointers(1)
    .onBegin((event) => tool?.onBegin(toPagePoint(placement, event)))
    .onUpdate((event) => tool?.onMove(toPagePoint(placement, event)))
    .onFinalize((_event, isSuccess) => (isSuccess ? tool?.onFinish() : tool?.onCancel()));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isZoomed && !hasCallout)
    .minPointers(tool ? 2 : 1)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onChange(({ changeX, changeY }) =>
      onViewportChange((viewport) => panViewport(geometry, viewport, { x: changeX, y: changeY })),
    );

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(!hasCallout)
    .onStart(() => tool?.onCancel())
    .onChange(({ scaleChange, focalX, focalY }) =>
      onViewportChange((viewport) =>
        zoomViewportAt(geometry, viewport, scaleChange, { x: focalX, y: focalY }),
      ),
    );

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!tool && !hasCallout)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((event) =>
      onViewportChange((viewport) =>
        isZoomed ? fitViewport(viewport) : zoomViewportAt(geometry, viewport, DOUBLE_TAP_ZOOM, event),
      ),
    );

  const calloutTap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!tool && hasCallout)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => onCloseCallout?.());

  return (
    <GestureDetector gesture={Gesture.Simultaneous(toolDrag, pan, pinch, doubleTap, calloutTap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
