import { StackActions } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { defineStyles } from '../components/theme';
import { useLayoutSize } from '../components/useLayoutSize';
import { SPACE } from '../constants/scales';
import { useCaseData } from '../stores/StoreProvider';
import { TabButtons, type TabBarProps } from './TabButtons';

/** A narrow rail on a tablet, and a sidebar with the case name on a desktop. */
export function TabSidebar({ state, navigation }: TabBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDesktop = useLayoutSize() === 'desktop';
  const caseName = useCaseData((caseData) => caseData.details.name);
  return (
    <View style={[isDesktop ? styles.sidebar : styles.rail, { paddingTop: insets.top }]}>
      <ScrollView
        style={styles.scroller}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.md }]}
      >
        {isDesktop && (
          <View>
            <Button
              label="All cases"
              icon="arrow-back"
              variant="ghost"
              size="small"
              style={styles.backButton}
              onPress={() => navigation.dispatch(StackActions.popTo('CaseList'))}
            />
            <AppText variant="heading" numberOfLines={4} style={styles.caseName}>
              {caseName}
            </AppText>
          </View>
        )}
        <View role="tablist" aria-label="Case sections" style={styles.tabs}>
          <TabButtons state={state} navigation={navigation} variant={isDesktop ? 'sidebar' : 'rail'} />
        </View>
        {isDesktop && (
          <Button
            label="Courtroom Board"
            icon="easel-outline"
            variant="outline"
            size="small"
            onPress={() => navigation.navigate('BoardSetup')}
          />
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  rail: { width: 88, backgroundColor: palette.band },
  sidebar: { width: 240, backgroundColor: palette.band },
  scroller: { borderRightWidth: 1, borderRightColor: palette.border, backgroundColor: palette.card },
  content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.md },
  backButton: { alignSelf: 'flex-start' },
  caseName: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  tabs: { flexGrow: 1, gap: SPACE.xs },
}));
