import { z } from 'zod';
import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import { TRIAL_STEP_DEFAULTS, type TrialStep } from '../../types/trialStep';
import { upsertRecord } from '../links';
import { findRecord, moveRecord } from '../records';
import { getStepReferences, hasUnknownSource } from '../withholding/sourceReferences';
import { createIntegerField, parseFields, trialDayField } from './numberFields';
import { syncTimers } from './stepEdits';

const textFieldsSchema = z.object({
  title: z.string().trim().min(1, 'Title is required.'),
  hotCue: z.string().trim(),
  plannedMin: createIntegerField(0, 600, 'Planned minutes must be 0–600.'),
  actualMin: createIntegerField(0, 999_999, 'Actual minutes must be a whole number.'),
  trialDay: trialDayField,
  position: createIntegerField(1, 999_999, 'Position must be a whole number from 1.'),
});

export type StepFormValues = z.input<typeof textFieldsSchema> &
  Pick<TrialStep, 'type' | 'done' | 'witnessId' | 'exhibitIds' | 'clipIds' | 'chargedSide'>;

/** `index` is -1 for a step that is not in the run. */
export function toStepFormValues(step: Omit<TrialStep, 'id'>, index: number): StepFormValues {
  const { title, type, hotCue, done, witnessId, exhibitIds, clipIds, chargedSide } = step;
  return {
    title,
    type,
    hotCue,
    done,
    witnessId,
    exhibitIds,
    clipIds,
    chargedSide,
    plannedMin: step.plannedMin === 0 ? '' : String(step.plannedMin),
    actualMin: String(step.actualMin ?? ''),
    trialDay: String(step.trialDay ?? ''),
    position: index < 0 ? '' : String(index + 1),
  };
}

export function saveStep(
  caseData: CaseData,
  stepId: string | undefined,
  values: StepFormValues,
  context: EditContext,
): CaseData {
  const { position, ...fields } = { ...values, ...parseFields(textFieldsSchema, values) };
  const savedStep = findRecord(caseData.steps, stepId) ?? TRIAL_STEP_DEFAULTS;
  const step: TrialStep = {
    ...savedStep,
    ...fields,
    id: stepId ?? context.createId(),
    plannedMin: fields.plannedMin ?? 0,
  };
  if (step.title !== savedStep.title || step.hotCue !== savedStep.hotCue)
    delete step.hasDeletedConfidentialSource;
  if (hasUnknownSource(caseData, getStepReferences(step).ids)) step.hasDeletedConfidentialSource = true;
  if (step.witnessId !== savedStep.witnessId) step.outlineProgress = null;
  // Typed minutes are the total so far, so a running stopwatch counts on from them.
  if (step.stopwatchStartedAt && step.actualMin !== savedStep.actualMin)
    step.stopwatchStartedAt = context.now;

  const saved = upsertRecord(caseData, 'steps', step);
  const ordered = position === null ? saved : moveRecord(saved, 'steps', step.id, position - 1);
  return syncTimers(caseData, ordered, context);
}
