import type { CaseData } from '../../types/caseData';
import type { Witness } from '../../types/witness';
import { ValidationError } from '../../utils/errors';
import { isBlank } from '../../utils/text';
import { upsertRecord } from '../links';
import { addOutlineSources, EMPTY_OUTLINE, isOutlineEdited, type OutlineDraft } from './outlineEdits';
import { findRecord } from '../records';
import { hasUnknownSource } from '../withholding/sourceReferences';

type OutlineField = Extract<keyof Witness, `outline${string}`> | 'generatedOutline';

export interface WitnessFormValues extends Omit<Witness, 'id' | OutlineField> {
  outline: OutlineDraft;
}

export function toWitnessFormValues(witness: Omit<Witness, 'id'>): WitnessFormValues {
  const {
    outline: text,
    generatedOutline: generatedText,
    outlineSourceIds: sourceIds,
    outlineHasDeletedConfidentialSource: hasDeletedConfidentialSource,
    outlineEdited,
    ...fields
  } = witness;
  return { ...fields, outline: { text, generatedText, sourceIds, hasDeletedConfidentialSource } };
}

/** Exports withhold an edited outline by its sources, so every doubtful case counts as a source. */
function resolveOutline(caseData: CaseData, witnessId: string, values: WitnessFormValues): OutlineDraft {
  if (isBlank(values.outline.text)) return EMPTY_OUTLINE;

  // Typed text can quote any item that is linked while it is typed.
  const isTextChanged = values.outline.text !== findRecord(caseData.witnesses, witnessId)?.outline;
  const outline =
    isTextChanged && isOutlineEdited(values.outline)
      ? addOutlineSources(values.outline, values)
      : values.outline;

  return hasUnknownSource(caseData, outline.sourceIds)
    ? { ...outline, hasDeletedConfidentialSource: true }
    : outline;
}

export function saveWitnessForm(caseData: CaseData, witnessId: string, values: WitnessFormValues): CaseData {
  if (isBlank(values.name)) throw new ValidationError({ name: 'Name is required.' });
  const outline = resolveOutline(caseData, witnessId, values);
  return upsertRecord(caseData, 'witnesses', {
    ...values,
    id: witnessId,
    name: values.name.trim(),
    role: values.role.trim(),
    outline: outline.text,
    outlineEdited: isOutlineEdited(outline),
    generatedOutline: outline.generatedText,
    outlineSourceIds: outline.sourceIds,
    outlineHasDeletedConfidentialSource: outline.hasDeletedConfidentialSource,
  });
}
