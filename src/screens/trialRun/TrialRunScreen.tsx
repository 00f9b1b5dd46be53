import { useCallback, useState } from 'react';
import { ListHeader } from '../../components/ListHeader';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { TabStrip } from '../../components/TabStrip';
import { useDetailPane } from '../../components/useDetailPane';
import { getStepTotals } from '../../rules/trial/steps';
import { useCaseData } from '../../stores/StoreProvider';
import type { AppNavigation } from '../../types/navigation';
import { ClockView } from './clock/ClockView';
import { OvernightNotice } from './clock/OvernightNotice';
import { RecordView } from './record/RecordView';
import { StepEditor } from './steps/StepEditor';
import { StepsView } from './steps/StepsView';
import { TrialRunActions } from './TrialRunActions';

const SECTION_LABELS = { steps: 'Steps', record: 'Record', clock: 'Clock' };

interface TrialRunScreenProps {
  navigation: AppNavigation;
}

export function TrialRunScreen({ navigation }: TrialRunScreenProps) {
  const [section, setSection] = useState<keyof typeof SECTION_LABELS>('steps');
  const { plannedMin, doneMin } = getStepTotals(useCaseData((caseData) => caseData.steps));
  const pane = useDetailPane(
    useCallback((stepId) => navigation.navigate('StepForm', { stepId }), [navigation]),
  );
  return (
    <SplitView
      pane={pane}
      renderDetail={(recordId) => <StepEditor recordId={recordId} onClose={pane.closeDetail} />}
    >
      <Screen>
        <ListHeader
          title="Trial Run"
          subtitle={`${plannedMin} min planned · ${doneMin} min done`}
          actions={<TrialRunActions />}
        >
          <TabStrip labels={SECTION_LABELS} value={section} onChange={setSection} />
        </ListHeader>
        <OvernightNotice />
        {section === 'steps' && (
          <StepsView activeStepId={pane.detail?.recordId} onOpenStep={pane.openDetail} />
        )}
        {section === 'record' && <RecordView />}
        {section === 'clock' && <ClockView />}
      </Screen>
    </SplitView>
  );
}
