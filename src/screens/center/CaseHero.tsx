import { StackActions, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Inline } from '../../components/Inline';
import { usePalette } from '../../components/theme';
import { useCurrentTime } from '../../components/useCurrentTime';
import { useLayoutSize } from '../../components/useLayoutSize';
import { RADIUS, SPACE } from '../../constants/scales';
import { formatTrialCountdown } from '../../rules/case/trialDate';
import { getReadiness } from '../../rules/readiness/readiness';
import { useCaseData } from '../../stores/StoreProvider';
import type { AppNavigation } from '../../types/navigation';
import { toCalendarDate } from '../../utils/calendarDates';
import { ReadinessRing } from './ReadinessRing';

const REFRESH_INTERVAL_MS = 60_000;

export function CaseHero() {
  const palette = usePalette();
  const navigation = useNavigation<AppNavigation>();
  const today = toCalendarDate(new Date(useCurrentTime(REFRESH_INTERVAL_MS)));
  // The desktop sidebar already holds All cases and Courtroom Board.
  const hasSidebar = useLayoutSize() === 'desktop';
  const { name, court, trialDate } = useCaseData((caseData) => caseData.details);
  const hasExhibits = useCaseData((caseData) => caseData.exhibits.length > 0);
  const score = useCaseData((caseData) => getReadiness(caseData).score);

  return (
    <LinearGradient colors={[palette.band, palette.heroEnd]} style={styles.hero}>
      <Inline style={styles.toolbar}>
        {!hasSidebar && (
          <IconButton
            icon="arrow-back"
            label="All cases"
            variant="onBand"
            onPress={() => navigation.dispatch(StackActions.popTo('CaseList'))}
          />
        )}
        <Inline style={styles.actions}>
          <Button
            label="Find"
            icon="search-outline"
            variant="onBand"
            size="small"
            onPress={() => navigation.navigate('Find')}
          />
          <Button
            label="Edit case"
            icon="pencil-outline"
            variant="onBand"
            size="small"
            onPress={() => navigation.navigate('EditCase')}
          />
        </Inline>
      </Inline>
      <AppText role="heading" variant="hero" color="onBand">
        {name}
      </AppText>
      <View style={styles.summary}>
        <View style={styles.facts}>
          {court !== '' && (
            <AppText variant="detail" color="onBandSecondary">
              {court}
            </AppText>
          )}
          <AppText variant="label" color="onBand">
            {formatTrialCountdown(trialDate, today)}
          </AppText>
          {!hasExhibits && (
            <Button
              label="Start with exhibits"
              icon="documents-outline"
              variant="amber"
              size="small"
              style={styles.mainButton}
              onPress={() => navigation.navigate('Tabs', { screen: 'Exhibits' })}
            />
          )}
          {hasExhibits && !hasSidebar && (
            <Button
              label="Courtroom Board"
              icon="easel-outline"
              variant="amber"
              size="small"
              style={styles.mainButton}
              onPress={() => navigation.navigate('BoardSetup')}
            />
          )}
        </View>
        <ReadinessRing score={score} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.section + SPACE.gutter,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  toolbar: { marginBottom: SPACE.xs },
  actions: { flexShrink: 1, marginLeft: 'auto' },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.lg },
  facts: { flex: 1, gap: SPACE.xs },
  mainButton: { alignSelf: 'flex-start', marginTop: SPACE.sm },
});
