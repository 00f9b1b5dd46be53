import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { ListHeader } from '../../components/ListHeader';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { SplitView } from '../../components/SplitView';
import { Tile } from '../../components/Tile';
import { useDetailPane } from '../../components/useDetailPane';
import { useLayoutSize } from '../../components/useLayoutSize';
import { SPACE } from '../../constants/scales';
import { findPaper, listRelevantPapers, PAPERS } from '../../rules/papers/papers';
import { useWholeCase } from '../../stores/StoreProvider';
import type { AppNavigation } from '../../types/navigation';
import type { PaperDefinition } from '../../types/paperDefinition';
import { BackupStatusRow } from '../backup/BackupStatusRow';
import { CaseExports } from './CaseExports';
import { PaperPane } from './PaperScreen';

const PAPER_ICONS: Partial<Record<string, IconName>> = {
  chronology: 'time-outline',
  testimonyByIssue: 'chatbox-ellipses-outline',
  witnessOutline: 'person-outline',
  custodyLog: 'swap-horizontal-outline',
  jointExhibitList: 'documents-outline',
  federalExhibitList: 'business-outline',
  witnessList: 'people-outline',
  admittedExhibits: 'checkmark-done-outline',
  designationChart: 'list-outline',
  readInScript: 'mic-outline',
};

const BINDER_LINKS = [
  {
    routeName: 'Binder',
    icon: 'book-outline',
    title: 'Stamped binder',
    facts: 'The exhibits themselves, with an index',
  },
  {
    routeName: 'JurySet',
    icon: 'file-tray-full-outline',
    title: 'Jury set',
    facts: 'Admitted exhibits, named for the jury room',
  },
] as const;

interface ExportGroupProps extends PropsWithChildren {
  title: string;
  detail: string;
}

function ExportGroup({ title, detail, children }: ExportGroupProps) {
  return (
    <View style={styles.group}>
      <View>
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
        <AppText variant="detail" color="secondary">
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export function ExportScreen() {
  const navigation = useNavigation<AppNavigation>();
  const pane = useDetailPane((paperKey = '') => navigation.navigate('ExportPaper', { paperKey }));
  const hasTwoColumns = useLayoutSize() === 'desktop' && pane.detail === null;
  const papers = listRelevantPapers(useWholeCase());
  const openAudience = findPaper(pane.detail?.recordId)?.audience;

  /** An open paper takes the room of the other column, so that its own row stays in view. */
  function getColumnStyle(audience: PaperDefinition['audience']) {
    const isCovered = openAudience !== undefined && openAudience !== audience;
    return [styles.stack, hasTwoColumns && styles.column, isCovered && styles.hidden];
  }

  function renderPapers(audience: PaperDefinition['audience']) {
    return papers
      .filter((paper) => paper.audience === audience)
      .map(({ key, name, summary }) => (
        <Row
          key={key}
          title={name}
          facts={summary}
          leading={<Tile icon={PAPER_ICONS[key] ?? 'document-text-outline'} />}
          trailing={<Icon name="chevron-forward" />}
          isActive={pane.detail?.recordId === key}
          onPress={() => pane.openDetail(key)}
        />
      ));
  }

  return (
    <SplitView
      pane={pane}
      renderDetail={(paperKey) => <PaperPane paperKey={paperKey} onClose={pane.closeDetail} />}
    >
      <Screen>
        <ListHeader title="Export" subtitle="Nothing leaves this device until you share it" />
        <ScrollPage isFullWidth>
          <View style={[styles.stack, hasTwoColumns && styles.columns]}>
            <View style={getColumnStyle('team')}>
              <ExportGroup title="For the team" detail="Attorney work product. Not for filing or service.">
                <CaseExports />
                {renderPapers('team')}
              </ExportGroup>
            </View>
            <View style={getColumnStyle('court')}>
              <ExportGroup
                title="For the court"
                detail="No work product. Check each against your court’s rules."
              >
                {renderPapers('court')}
                {BINDER_LINKS.map(({ routeName, icon, title, facts }) => (
                  <Row
                    key={routeName}
                    title={title}
                    facts={facts}
                    leading={<Tile icon={icon} />}
                    trailing={<Icon name="chevron-forward" />}
                    onPress={() => navigation.navigate(routeName)}
                  />
                ))}
                {papers.length < PAPERS.length && (
                  <AppText variant="caption" color="muted">
                    More papers appear as you add witnesses, events, testimony and rulings.
                  </AppText>
                )}
              </ExportGroup>
              <ExportGroup title="Backup" detail="The whole case, confidential items too, unencrypted.">
                <BackupStatusRow />
              </ExportGroup>
            </View>
          </View>
        </ScrollPage>
      </Screen>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.section },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  hidden: { display: 'none' },
  group: { gap: SPACE.md },
});
