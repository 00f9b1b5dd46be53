import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { usePalette } from '../../components/theme';
import { formatScore } from '../../rules/readiness/readiness';

const DIAMETER = 104;
const STROKE_WIDTH = 8;
const CENTER = DIAMETER / 2;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface ReadinessRingProps {
  score: number | null;
}

export function ReadinessRing({ score }: ReadinessRingProps) {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={`Readiness score ${formatScore(score)}`} style={styles.ring}>
      <Svg width={DIAMETER} height={DIAMETER} style={styles.drawing}>
        <Circle {...RING} stroke={palette.bandWell} />
        {!!score && (
          <Circle
            {...RING}
            stroke={palette.accent}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <AppText variant="hero" color="onBand" isFigure maxFontSizeMultiplier={1.2}>
        {formatScore(score)}
      </AppText>
      <AppText variant="caption" color="onBandSecondary" maxFontSizeMultiplier={1.2}>
        Readiness
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
