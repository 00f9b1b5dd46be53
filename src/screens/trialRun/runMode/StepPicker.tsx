import { useMemo } from 'react';
import { PickerSheet, type PickerSource } from '../../../components/inputs/PickerSheet';
import { STEP_TYPE_LABELS } from '../../../constants/labels';
import { makeStepCurrent } from '../../../rules/trial/stepEdits';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import type { TrialStep } from '../../../types/trialStep';
import { createTextSearch } from '../../../utils/textSearch';

const STEP_SOURCE: Omit<PickerSource<TrialStep>, 'items'> = {
  pluralNoun: 'steps',
  describeItem: ({ title, type }) => ({
    title,
    facts: STEP_TYPE_LABELS[type],
    tile: { icon: 'play-outline' },
  }),
  searchItems: createTextSearch((step) => [step.title]),
};

interface StepPickerProps {
  isOpen: boolean;
  onClose: () => void;
}

export function StepPicker({ isOpen, onClose }: StepPickerProps) {
  const { tryEditCase } = useCaseEdits();
  const steps = useCaseData((caseData) => caseData.steps);
  const undoneSteps = useMemo(() => steps.filter(({ done }) => !done), [steps]);

  function chooseStep(stepId: string) {
    onClose();
    if (stepId === undoneSteps[0]?.id) return;
    void tryEditCase({
      label: 'Took a step out of order',
      offersUndo: true,
      rule: (caseData, context) => makeStepCurrent(caseData, stepId, context),
    });
  }

  return (
    <PickerSheet
      title="Which step comes now?"
      isOpen={isOpen}
      onClose={onClose}
      source={{ ...STEP_SOURCE, items: undoneSteps }}
      selectedIds={undoneSteps.slice(0, 1).map(({ id }) => id)}
      onToggle={chooseStep}
    />
  );
}
