import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Inline } from '../../components/Inline';
import { ProgressBar } from '../../components/ProgressBar';
import { SPACE } from '../../constants/scales';
import { getReadiness } from '../../rules/readiness/readiness';
import { useWholeCase } from '../../stores/StoreProvider';

export function ScoreBreakdown() {
  const { components } = getReadiness(useWholeCase());
  return (
    <Card title="Behind the score">
      {components.map(({ label, weight, readyCount, totalCount }) => (
        <View key={label} style={styles.component}>
          <Inline style={styles.labels}>
            <AppText variant="label">{label}</AppText>
            <AppText variant="caption" color="secondary" isFigure>
              {totalCount === 0
                ? 'None yet, so not counted'
                : `${readyCount} of ${totalCount} · weight ${weight}`}
            </AppText>
          </Inline>
          <ProgressBar label={label} fraction={totalCount === 0 ? 0 : readyCount / totalCount} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  component: { gap: SPACE.xs },
  labels: { justifyContent: 'space-between', rowGap: 0 },
});
