import { useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from '../../components/theme';
import { SPACE } from '../../constants/scales';
import { useCaseState } from '../../stores/StoreProvider';
import { DamagedCaseNotice } from './DamagedCaseNotice';

/** Shows the damaged-case notice above a screen. The notice then takes over the top inset. */
export function DamagedCaseFrame({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDamaged = useCaseState((state) => state.status === 'damaged');
  const remainingInsets = useMemo(() => (isDamaged ? { ...insets, top: 0 } : insets), [isDamaged, insets]);
  return (
    <>
      {isDamaged && (
        <View style={[styles.band, { paddingTop: insets.top + SPACE.sm }]}>
          <DamagedCaseNotice />
        </View>
      )}
      <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const useStyles = defineStyles((palette) => ({ band: { padding: SPACE.sm, backgroundColor: palette.band } }));
