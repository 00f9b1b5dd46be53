import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { Screen } from '../../components/Screen';
import { defineStyles } from '../../components/theme';
import { ToastClearance } from '../../components/ToastClearance';
import { useLayoutSize } from '../../components/useLayoutSize';
import { useTabBottomInset } from '../../components/useTabBottomInset';
import { DISCLAIMER } from '../../constants/labels';
import { SPACE } from '../../constants/scales';
import { BackupStatusRow } from '../backup/BackupStatusRow';
import { CaseHero } from './CaseHero';
import { CountTiles } from './CountTiles';
import { CoverageTable } from './CoverageTable';
import { CueList } from './CueList';
import { ScoreBreakdown } from './ScoreBreakdown';
import { WitnessReadinessList } from './WitnessReadinessList';

export function CommandCenterScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const marginBottom = useTabBottomInset();
  const isWide = useLayoutSize() !== 'phone';
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <Screen>
      <FocusedStatusBar style="light" />
      <View style={[styles.statusBarBand, { height: insets.top }]} />
      <ScrollView>
        <CaseHero />
        <View style={[styles.stack, styles.content]}>
          <CountTiles />
          <View style={[styles.stack, isWide && styles.columns]}>
            <View style={columnStyle}>
              <CueList />
              <CoverageTable />
            </View>
            <View style={columnStyle}>
              <WitnessReadinessList />
              <ScoreBreakdown />
            </View>
          </View>
          <BackupStatusRow />
        </View>
      </ScrollView>
      <View style={{ marginBottom }}>
        <ToastClearance />
        <AppText variant="caption" color="muted" style={styles.footer}>
          {DISCLAIMER}
        </AppText>
      </View>
    </Screen>
  );
}

const useStyles = defineStyles((palette) => ({
  statusBarBand: { backgroundColor: palette.band },
  content: { marginTop: -SPACE.section, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
  stack: { gap: SPACE.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  footer: {
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    textAlign: 'center',
  },
}));
