import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { usePalette } from '../../../components/theme';
import { SPACE } from '../../../constants/scales';

/** What a courtroom sees between exhibits. It says nothing about any case. `children` are its controls. */
export function NeutralCover({ children }: PropsWithChildren) {
  const palette = usePalette();
  return (
    <LinearGradient colors={[palette.band, palette.heroEnd]} style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.message}>
            <Icon name="easel-outline" size={64} color="onBandSecondary" />
            <AppText role="heading" variant="title" color="onBand" style={styles.heading}>
              No exhibit on display
            </AppText>
          </View>
          <View style={styles.controls}>{children}</View>
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', padding: SPACE.gutter },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.lg },
  heading: { textAlign: 'center' },
  controls: { width: '100%', maxWidth: 420, gap: SPACE.md },
});
