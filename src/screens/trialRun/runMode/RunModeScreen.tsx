import { useFocusEffect } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { DetailHeader } from '../../../components/DetailHeader';
import { useDevice } from '../../../components/DeviceContext';
import { MessageScreen } from '../../../components/MessageScreen';
import { Screen } from '../../../components/Screen';
import { getOpenCourtDay } from '../../../rules/trial/recordEntries';
import { getCurrentStep } from '../../../rules/trial/steps';
import { useCaseData } from '../../../stores/StoreProvider';
import type { ScreenProps } from '../../../types/navigation';
import { joinFacts } from '../../../utils/text';
import { OvernightNotice } from '../clock/OvernightNotice';
import { CurrentStep } from './CurrentStep';
import { RunControls } from './RunControls';
import { RunModeActions } from './RunModeActions';

export function RunModeScreen({ navigation }: ScreenProps<'RunMode'>) {
  const steps = useCaseData((caseData) => caseData.steps);
  const courtDay = useCaseData(getOpenCourtDay);
  const step = getCurrentStep(steps);
  useFocusEffect(useDevice().presentation.keepScreenAwake);

  return (
    <Screen>
      <DetailHeader
        title="Run mode"
        subtitle={joinFacts([
          step && `Step ${steps.indexOf(step) + 1} of ${steps.length}`,
          courtDay ? `Court day ${courtDay.trialDay}` : 'Rehearsal',
        ])}
        onBack={navigation.goBack}
        actions={<RunModeActions />}
      />
      <OvernightNotice />
      {step ? (
        <>
          <CurrentStep key={`${step.id}:${step.witnessId}`} step={step} />
          <RunControls step={step} />
        </>
      ) : (
        <MessageScreen
          icon="checkmark-done-outline"
          message={steps.length === 0 ? 'No steps yet.' : 'Every step is done.'}
        >
          <Button label="Before you rest" onPress={() => navigation.navigate('BeforeYouRest')} />
          <Button label="New step" variant="outline" onPress={() => navigation.navigate('StepForm')} />
        </MessageScreen>
      )}
    </Screen>
  );
}
