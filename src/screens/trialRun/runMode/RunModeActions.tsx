import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import { setTickKeys } from '../../../rules/trial/outlineProgress';
import { setStepDone } from '../../../rules/trial/stepEdits';
import { getCurrentStep } from '../../../rules/trial/steps';
import { resetStopwatch } from '../../../rules/trial/stopwatch';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import type { EditRule } from '../../../types/edit';
import type { AppNavigation } from '../../../types/navigation';
import { StepPicker } from './StepPicker';

export function RunModeActions() {
  const navigation = useNavigation<AppNavigation>();
  const { tryEditCase, undoEdit } = useCaseEdits();
  const steps = useCaseData((caseData) => caseData.steps);
  const [openSheet, setOpenSheet] = useState<'menu' | 'stepPicker' | null>(null);
  const step = getCurrentStep(steps);
  const previousStep = steps[(step ? steps.indexOf(step) : steps.length) - 1];
  const witnessId = step?.witnessId;
  const applyEdit = (label: string, rule: EditRule) => tryEditCase({ label, rule, offersUndo: true });

  const items: MenuItem[] = [
    { label: 'Courtroom Board', icon: 'easel-outline', onPress: () => navigation.navigate('BoardSetup') },
    { label: 'Undo the last change', icon: 'arrow-undo-outline', onPress: undoEdit },
  ];
  if (previousStep) {
    items.push({
      label: 'Back to the previous step',
      icon: 'play-skip-back-outline',
      onPress: () =>
        applyEdit('Went back a step', (caseData, context) =>
          setStepDone(caseData, previousStep.id, false, context),
        ),
    });
  }
  if (step) {
    items.push(
      { label: 'Take a step out of order', icon: 'swap-vertical', onPress: () => setOpenSheet('stepPicker') },
      {
        label: 'Edit step',
        icon: 'create-outline',
        onPress: () => navigation.navigate('StepForm', { stepId: step.id }),
      },
      {
        label: 'Reset stopwatch',
        icon: 'stopwatch-outline',
        onPress: () => applyEdit('Reset the stopwatch', (caseData) => resetStopwatch(caseData, step.id)),
      },
    );
  }
  if (witnessId) {
    items.push({
      label: 'Clear outline ticks',
      icon: 'square-outline',
      onPress: () => applyEdit('Cleared the ticks', (caseData) => setTickKeys(caseData, witnessId, [])),
    });
  }

  return (
    <>
      <IconButton
        icon="reader-outline"
        label="Record"
        variant="well"
        onPress={() => navigation.navigate('Record')}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label="Run actions"
        variant="well"
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        title="Run actions"
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        items={items}
      />
      <StepPicker isOpen={openSheet === 'stepPicker'} onClose={() => setOpenSheet(null)} />
    </>
  );
}
