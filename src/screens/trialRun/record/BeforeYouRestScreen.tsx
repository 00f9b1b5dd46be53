import { useMemo } from 'react';
import { AppText } from '../../../components/AppText';
import { DetailHeader } from '../../../components/DetailHeader';
import { Screen } from '../../../components/Screen';
import { CALL_PLAN_LABELS } from '../../../constants/labels';
import { buildRestChecklist } from '../../../rules/trial/restChecklist';
import { useWholeCase } from '../../../stores/StoreProvider';
import type { CaseData } from '../../../types/caseData';
import type { AppNavigation, ScreenProps } from '../../../types/navigation';
import { joinFacts } from '../../../utils/text';
import { FindingList, type FindingGroup } from './FindingList';

function listGroups(caseData: CaseData, navigation: AppNavigation): FindingGroup[] {
  const checklist = buildRestChecklist(caseData);
  return [
    { heading: 'Shown but never offered', findings: checklist.shownNotOffered },
    { heading: 'Offered with no ruling', findings: checklist.awaitingRuling },
    { heading: 'Planned but unused', findings: checklist.plannedUnused },
    {
      heading: 'Our witnesses not yet called',
      findings: checklist.uncalledWitnesses.map(({ id, name, role, callPlan }) => ({
        id,
        title: name,
        icon: 'person-outline',
        facts: joinFacts([role, callPlan && CALL_PLAN_LABELS[callPlan]]),
        onPress: () => navigation.navigate('WitnessProfile', { witnessId: id }),
      })),
    },
    {
      heading: 'Issues with no admitted exhibit',
      findings: checklist.issuesWithoutAdmittedExhibit.map(({ id, code, label }) => ({
        id,
        title: code,
        icon: 'pricetag-outline',
        facts: label,
        onPress: () => navigation.navigate('LinkedItems', { issueId: id }),
      })),
    },
  ];
}

export function BeforeYouRestScreen({ navigation }: ScreenProps<'BeforeYouRest'>) {
  const caseData = useWholeCase();
  const groups = useMemo(() => listGroups(caseData, navigation), [caseData, navigation]);
  return (
    <Screen>
      <DetailHeader title="Before you rest" onBack={navigation.goBack} />
      <FindingList
        groups={groups}
        header={
          <AppText variant="detail" color="secondary">
            What your record and trial run leave open. Tap an exhibit to log it.
          </AppText>
        }
      />
    </Screen>
  );
}
