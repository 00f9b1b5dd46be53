import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polyline, Rect } from 'react-native-svg';
import { PAGE_COLORS } from '../../../constants/board';
import type { Mark } from '../../../types/boardItem';
import type { PagePlacement, Point, Size } from '../../../types/geometry';
import { getBoundingBox } from '../../../utils/pageGeometry';

/** As a fraction of the page width, so that a stroke covers the same text on every screen. */
const STROKE_WIDTH = 0.005;
const POINTER_RADIUS = 8;

interface MarkShapeProps extends Size {
  mark: Mark;
}

function MarkShape({ mark, width, height }: MarkShapeProps) {
  const points = mark.points.map(({ x, y }) => ({ x: x * width, y: y * height }));
  const testID = `${mark.kind}-mark`;
  if (mark.kind === 'highlight') {
    return <Rect testID={testID} {...getBoundingBox(points)} fill={PAGE_COLORS.highlight} />;
  }
  if (mark.kind === 'callout') {
    return (
      <Rect
        testID={testID}
        {...getBoundingBox(points)}
        fill="none"
        stroke={PAGE_COLORS.calloutEdge}
        strokeWidth={2}
      />
    );
  }
  return (
    <Polyline
      testID={testID}
      points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
      fill="none"
      stroke={PAGE_COLORS.ink}
      strokeWidth={STROKE_WIDTH * width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface MarkLayerProps {
  placement: PagePlacement;
  marks: readonly Mark[];
  pointer: Point | null;
}

/** Covers the stage and not the zoomed page, because Android draws an SVG into a bitmap of its own size. */
export function MarkLayer({ placement, marks, pointer }: MarkLayerProps) {
  if (marks.length === 0 && !pointer) return null;
  const { center, rotation, width, height } = placement;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%">
        <G
          transform={`translate(${center.x} ${center.y}) rotate(${rotation}) translate(${-width / 2} ${-height / 2})`}
        >
          {marks.map((mark, index) => (
            <MarkShape key={index} mark={mark} width={width} height={height} />
          ))}
          {pointer && (
            <Circle
              testID="pointer-mark"
              cx={pointer.x * width}
              cy={pointer.y * height}
              r={POINTER_RADIUS}
              fill={PAGE_COLORS.ink}
              stroke={PAGE_COLORS.pointerHalo}
              strokeWidth={POINTER_RADIUS * 2}
            />
          )}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
