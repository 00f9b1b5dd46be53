import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { defineStyles } from '../../../components/theme';
import { TruncatedList } from '../../../components/TruncatedList';
import { RADIUS, SPACE } from '../../../constants/scales';
import { listWitnessTimes } from '../../../rules/trial/clockTotals';
import { useCaseData } from '../../../stores/StoreProvider';
import { formatHoursAndMinutes } from '../../../utils/durations';
import { useCurrentTime } from '../../../components/useCurrentTime';

const REFRESH_INTERVAL_MS = 15_000;
/** Leaves room for the longest bar's label. */
const MAX_BAR_PERCENT = 68;

export function WitnessTimeChart() {
  const styles = useStyles();
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const clockEntries = useCaseData((caseData) => caseData.clockEntries);
  const steps = useCaseData((caseData) => caseData.steps);
  const witnesses = useCaseData((caseData) => caseData.witnesses);
  const times = listWitnessTimes({ clockEntries, steps, witnesses }, now);
  const scaleMin = Math.max(1, ...times.flatMap(({ plannedMin, actualMin }) => [plannedMin, actualMin]));

  function renderBar(minutes: number, variant: 'planned' | 'actual' | 'overrun') {
    return (
      <View style={styles.barRow}>
        <View
          style={[styles.bar, styles[variant], { width: `${(MAX_BAR_PERCENT * minutes) / scaleMin}%` }]}
        />
        <AppText
          isFigure
          variant="caption"
          color={variant === 'overrun' ? 'danger' : 'secondary'}
          style={styles.barLabel}
        >
          {formatHoursAndMinutes(minutes)} {variant === 'planned' ? 'planned' : 'actual'}
        </AppText>
      </View>
    );
  }

  return (
    <Card title="Time by witness">
      {times.length === 0 && (
        <AppText variant="detail" color="secondary">
          Link a witness to a step to compare planned and actual time.
        </AppText>
      )}
      <TruncatedList
        items={times}
        renderItem={({ id, name, plannedMin, actualMin }) => (
          <View key={id} style={styles.witness}>
            <AppText variant="label">{name}</AppText>
            {renderBar(plannedMin, 'planned')}
            {renderBar(actualMin, actualMin > plannedMin ? 'overrun' : 'actual')}
          </View>
        )}
      />
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  witness: { gap: 2, paddingBottom: SPACE.md },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  bar: { minWidth: 3, height: SPACE.md, borderRadius: RADIUS.tag },
  barLabel: { flexShrink: 1 },
  planned: { backgroundColor: palette.inputEdge },
  actual: { backgroundColor: palette.tealText },
  overrun: { backgroundColor: palette.tones.danger.text },
}));
