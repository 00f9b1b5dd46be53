import { Image, StyleSheet, View } from 'react-native';
import appConfig from '../../../app.json';
import appIcon from '../../../assets/icon-192.png';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { FoldedCard } from '../../components/FoldedCard';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { DISCLAIMER } from '../../constants/labels';
import { RADIUS, SPACE } from '../../constants/scales';
import type { ScreenProps } from '../../types/navigation';

const LICENCES = {
  'SIL Open Font License 1.1': 'Inter, JetBrains Mono',
  'Apache License 2.0': 'PDF.js, SheetJS, idb-keyval',
  'BSD 3-Clause License': 'zip.js',
  'MIT License':
    'React, React Native, Expo, React Navigation, Ionicons, Zustand, Zod, date-fns, React Hook Form, FlashList, LibPDF, unpdf, docx, Papa Parse, Workbox and others',
};

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  return (
    <Screen>
      <DetailHeader title="About" onBack={navigation.goBack} />
      <ScrollPage>
        <Card style={styles.identity}>
          <Image source={appIcon} alt="Casebound icon" style={styles.icon} />
          <AppText variant="title">Casebound</AppText>
          <AppText variant="detail" color="secondary">
            Version {appConfig.expo.version}
          </AppText>
        </Card>
        <Card title="Privacy">
          <AppText color="secondary">
            Casebound has no account, no server and no tracking, and it collects no data. Your cases stay on
            this device until you share an export or a backup.
          </AppText>
          <AppText color="secondary">
            Cases are left out of Android and iCloud backups, so keep a backup of your own. The app has no
            lock or encryption beyond the device’s.
          </AppText>
        </Card>
        <Card title="Disclaimer">
          <AppText color="secondary">
            {DISCLAIMER} Check every cite and paper against the record and the court’s own rules.
          </AppText>
        </Card>
        <FoldedCard title="Licenses" summary="The open-source software and fonts in this app.">
          {Object.entries(LICENCES).map(([licence, projects]) => (
            <View key={licence}>
              <AppText variant="label">{licence}</AppText>
              <AppText variant="detail" color="secondary">
                {projects}
              </AppText>
            </View>
          ))}
        </FoldedCard>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACE.xs },
  icon: { width: 80, height: 80, marginBottom: SPACE.sm, borderRadius: RADIUS.card },
});
