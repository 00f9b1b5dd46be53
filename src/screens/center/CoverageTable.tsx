import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { defineStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACE } from '../../constants/scales';
import { getIssueCoverage, type IssueCoverage } from '../../rules/readiness/coverage';
import { useCaseData } from '../../stores/StoreProvider';
import type { AppNavigation } from '../../types/navigation';
import { formatCount, joinFacts } from '../../utils/text';
import { CardEmptyState } from './CardEmptyState';

export function CoverageTable() {
  const styles = useStyles();
  const navigation = useNavigation<AppNavigation>();
  const issues = useCaseData((caseData) => caseData.issues);
  const exhibits = useCaseData((caseData) => caseData.exhibits);
  const clips = useCaseData((caseData) => caseData.clips);
  return (
    <Card title="Issue coverage">
      {issues.length === 0 ? (
        <CardEmptyState
          message="No issues yet."
          actionLabel="Add issues"
          onPress={() => navigation.navigate('EditCase')}
        />
      ) : (
        <View style={styles.table}>
          <View aria-hidden style={styles.row}>
            {['Issue', 'Exhibits', 'Clips'].map((heading, index) => (
              <AppText
                key={heading}
                variant="smallLabel"
                color="muted"
                style={index === 0 ? styles.issueCell : styles.countCell}
              >
                {heading}
              </AppText>
            ))}
          </View>
          {getIssueCoverage({ issues, exhibits, clips }).map((coverage) => (
            <CoverageRow
              key={coverage.issue.id}
              coverage={coverage}
              onPress={() => navigation.navigate('LinkedItems', { issueId: coverage.issue.id })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

interface CoverageRowProps {
  coverage: IssueCoverage;
  onPress: () => void;
}

function CoverageRow({
  coverage: { issue, exhibitCount, inactiveExhibitCount, clipCount, hasGap },
  onPress,
}: CoverageRowProps) {
  const styles = useStyles();
  const color = hasGap ? 'warning' : 'text';
  const remark = joinFacts([
    hasGap && 'No coverage',
    inactiveExhibitCount > 0 && `${inactiveExhibitCount} Excluded or Withdrawn`,
  ]);
  const label = [issue.code, formatCount(exhibitCount, 'exhibit'), formatCount(clipCount, 'clip'), remark]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={[styles.row, hasGap && styles.gapRow]}>
      <View style={styles.issueCell}>
        <AppText variant="label" color={color}>
          {issue.code}
        </AppText>
        {remark !== '' && (
          <AppText variant="caption" color={hasGap ? 'warning' : 'muted'}>
            {remark}
          </AppText>
        )}
      </View>
      <AppText variant="cardTitle" color={color} isFigure style={styles.countCell}>
        {exhibitCount}
      </AppText>
      <AppText variant="cardTitle" color={color} isFigure style={styles.countCell}>
        {clipCount}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  table: { gap: SPACE.xs, marginHorizontal: -SPACE.sm, marginTop: -SPACE.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
  gapRow: { backgroundColor: palette.tones.warning.fill },
  issueCell: { flex: 1 },
  countCell: { minWidth: 52, textAlign: 'right' },
}));
