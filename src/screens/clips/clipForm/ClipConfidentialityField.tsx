import type { Control } from 'react-hook-form';
import { ChoiceField } from '../../../components/inputs/ChoiceField';
import { CONFIDENTIALITY_LABELS } from '../../../constants/labels';
import type { ClipFormValues } from '../../../rules/clips/clipForm';
import { getHigherConfidentiality } from '../../../rules/confidentiality';
import { FormField } from '../../forms/FormField';
import { useClipTranscript } from './useClipTranscript';

interface ClipConfidentialityFieldProps {
  control: Control<ClipFormValues>;
}

export function ClipConfidentialityField({ control }: ClipConfidentialityFieldProps) {
  const minimumLevel = useClipTranscript(control)?.confidentiality ?? 'none';
  const hint = `Its transcript is ${CONFIDENTIALITY_LABELS[minimumLevel]}, so the clip can’t be lower.`;
  return (
    <FormField control={control} name="confidentiality">
      {({ value, onChange }) => (
        <ChoiceField
          label="Confidentiality"
          labels={CONFIDENTIALITY_LABELS}
          hint={minimumLevel === 'none' ? undefined : hint}
          value={getHigherConfidentiality(value, minimumLevel)}
          onChange={(level) => onChange(getHigherConfidentiality(level, minimumLevel))}
        />
      )}
    </FormField>
  );
}
