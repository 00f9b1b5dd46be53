import { AppText } from '../../../components/AppText';
import { STEP_TYPE_LABELS } from '../../../constants/labels';
import { findRecord } from '../../../rules/records';
import { useCaseData } from '../../../stores/StoreProvider';
import type { TrialStep } from '../../../types/trialStep';
import { formatCount, joinFacts } from '../../../utils/text';

interface StepSummaryProps {
  step: TrialStep;
  index: number;
}

export function StepSummary({ step, index }: StepSummaryProps) {
  const witnessName = useCaseData((caseData) => findRecord(caseData.witnesses, step.witnessId)?.name);
  const facts = joinFacts([
    step.trialDay !== null && `Day ${step.trialDay}`,
    STEP_TYPE_LABELS[step.type],
    `${step.plannedMin} min`,
    step.actualMin !== null && `${step.actualMin} actual`,
    witnessName,
    step.exhibitIds.length > 0 && formatCount(step.exhibitIds.length, 'exhibit'),
    step.clipIds.length > 0 && formatCount(step.clipIds.length, 'clip'),
  ]);
  return (
    <>
      <AppText variant="label" color={step.done ? 'muted' : 'text'} numberOfLines={3}>
        {index + 1}. {step.title}
      </AppText>
      <AppText variant="caption" color="muted">
        {facts}
      </AppText>
      {step.hotCue !== '' && !step.done && (
        <AppText variant="caption" color="warning" numberOfLines={2}>
          {step.hotCue}
        </AppText>
      )}
    </>
  );
}
