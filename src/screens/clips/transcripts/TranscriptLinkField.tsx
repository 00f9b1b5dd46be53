import type { FieldProps } from '../../../components/inputs/LabeledField';
import { LinkField } from '../../../components/inputs/LinkField';
import { useCaseData } from '../../../stores/StoreProvider';
import { TRANSCRIPT_SOURCE } from './transcriptSource';

export function TranscriptLinkField({ value, onChange, ...labelProps }: FieldProps<string | null>) {
  const items = useCaseData((caseData) => caseData.transcripts);
  return (
    <LinkField
      {...labelProps}
      isSingle
      source={{ ...TRANSCRIPT_SOURCE, items }}
      pickLabel="Choose transcript"
      value={value === null ? [] : [value]}
      onChange={(ids) => onChange(ids[0] ?? null)}
    />
  );
}
