import { useNavigation } from '@react-navigation/native';
import type { FieldProps } from '../../components/inputs/LabeledField';
import { LinkField } from '../../components/inputs/LinkField';
import { useCaseData } from '../../stores/StoreProvider';
import type { AppNavigation } from '../../types/navigation';
import { CLIP_SOURCE, EXHIBIT_SOURCE, TRANSCRIPT_SOURCE, WITNESS_SOURCE } from './pickerSources';

export function ExhibitLinksField(fieldProps: FieldProps<string[]>) {
  const items = useCaseData((caseData) => caseData.exhibits);
  const navigation = useNavigation<AppNavigation>();
  const openExhibit = (exhibitId: string) => navigation.navigate('ExhibitForm', { exhibitId });
  return (
    <LinkField
      {...fieldProps}
      source={{ ...EXHIBIT_SOURCE, items }}
      pickLabel="Link exhibits"
      onOpenItem={openExhibit}
    />
  );
}

export function ClipLinksField(fieldProps: FieldProps<string[]>) {
  const items = useCaseData((caseData) => caseData.clips);
  const navigation = useNavigation<AppNavigation>();
  const openClip = (clipId: string) => navigation.navigate('ClipForm', { clipId });
  return (
    <LinkField
      {...fieldProps}
      source={{ ...CLIP_SOURCE, items }}
      pickLabel="Link clips"
      onOpenItem={openClip}
    />
  );
}

function toSingleLinkProps({ value, onChange, ...labelProps }: FieldProps<string | null>) {
  return {
    ...labelProps,
    isSingle: true,
    value: value === null ? [] : [value],
    onChange: (ids: string[]) => onChange(ids[0] ?? null),
  };
}

export function WitnessLinkField(fieldProps: FieldProps<string | null>) {
  const items = useCaseData((caseData) => caseData.witnesses);
  return (
    <LinkField
      {...toSingleLinkProps(fieldProps)}
      source={{ ...WITNESS_SOURCE, items }}
      pickLabel="Choose witness"
    />
  );
}

export function TranscriptLinkField(fieldProps: FieldProps<string | null>) {
  const items = useCaseData((caseData) => caseData.transcripts);
  return (
    <LinkField
      {...toSingleLinkProps(fieldProps)}
      source={{ ...TRANSCRIPT_SOURCE, items }}
      pickLabel="Choose transcript"
    />
  );
}
