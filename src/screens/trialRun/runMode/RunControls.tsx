import { StyleSheet } from 'react-native';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { useDevice } from '../../../components/DeviceContext';
import { Inline } from '../../../components/Inline';
import { SPACE } from '../../../constants/scales';
import { setStepDone } from '../../../rules/trial/stepEdits';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import type { TrialStep } from '../../../types/trialStep';
import { ClockSwitch } from '../clock/ClockSwitch';
import { StopwatchButton } from './StopwatchButton';

interface RunControlsProps {
  step: TrialStep;
}

export function RunControls({ step }: RunControlsProps) {
  const { playHapticFeedback } = useDevice();
  const { tryEditCase } = useCaseEdits();
  const isClockInUse = useCaseData((caseData) => caseData.clockEntries.length > 0);

  function finishStep() {
    playHapticFeedback();
    void tryEditCase({
      label: 'Marked the step done',
      offersUndo: true,
      rule: (caseData, context) => setStepDone(caseData, step.id, true, context),
    });
  }

  return (
    <ActionBar>
      <Inline>
        {isClockInUse && <ClockSwitch />}
        <Inline style={styles.stepControls}>
          <StopwatchButton step={step} />
          <Button label="Mark done & next" size="large" style={styles.doneButton} onPress={finishStep} />
        </Inline>
      </Inline>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  stepControls: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  doneButton: { flexGrow: 1, paddingHorizontal: SPACE.md },
});
