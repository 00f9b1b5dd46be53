import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { FONT_FAMILY } from '../../../constants/scales';
import { addDesignations } from '../../../rules/designations/designationEdits';
import {
  listAcceptedEntries,
  type DesignationListValues,
} from '../../../rules/designations/designationPaste';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import { usePageLoader } from '../../../stores/usePageLoader';
import type { ScreenProps } from '../../../types/navigation';
import { ValidationError } from '../../../utils/errors';
import { formatCount } from '../../../utils/text';
import { FormField } from '../../forms/FormField';
import { FormScreen } from '../../forms/FormScreen';
import { FormTextField } from '../../forms/FormTextField';
import { TranscriptLinkField } from '../../forms/linkFields';
import { useRecordForm } from '../../forms/useRecordForm';
import { CITE_INPUT_PROPS } from '../citeInputProps';
import { DesignationListPreview } from './DesignationListPreview';
import { DesignatorField } from './DesignatorField';

export function AddDesignationsScreen({ navigation, route }: ScreenProps<'AddDesignations'>) {
  const { editCase } = useCaseEdits();
  const loadPages = usePageLoader();
  const ourSide = useCaseData((caseData) => caseData.details.ourSide);
  const onlyTranscriptId = useCaseData(({ transcripts }) =>
    transcripts.length === 1 ? transcripts[0]?.id : undefined,
  );

  async function saveValues(values: DesignationListValues) {
    const { transcriptId, designator } = values;
    if (transcriptId === null) throw new ValidationError({ transcriptId: 'Choose a transcript.' });
    const entries = listAcceptedEntries(values, await loadPages(transcriptId));
    await editCase({
      label: `Saved ${formatCount(entries.length, 'designation')}`,
      offersUndo: true,
      rule: (caseData, context) =>
        addDesignations(caseData, { ...designator, transcriptId }, entries, context),
    });
  }

  const defaultTranscriptId = route.params?.transcriptId ?? onlyTranscriptId ?? null;
  const form = useRecordForm<DesignationListValues>({
    // A draft omits unchanged fields, so under one key its ranges would be restored into another transcript.
    draftKey: `designationList:${defaultTranscriptId}`,
    savedValues: {
      transcriptId: defaultTranscriptId,
      designator: { party: ourSide ?? 'plaintiff', kind: 'designation' },
      listText: '',
      keepsRemarks: true,
      omitsRejected: false,
    },
    saveValues,
    onClose: navigation.goBack,
  });
  const { control } = form;

  return (
    <FormScreen form={form} title="Add designations">
      <Card>
        <FormField control={control} name="transcriptId">
          {(field) => <TranscriptLinkField label="Transcript" {...field} />}
        </FormField>
        <FormField control={control} name="designator">
          {(field) => <DesignatorField {...field} />}
        </FormField>
        <FormTextField
          control={control}
          name="listText"
          label="Page:line ranges"
          hint="Type or paste a list, or rows from a chart."
          placeholder={'16:23-17:3\n19:3-8, 10-11\n22:15-22 Hearsay'}
          multiline
          style={styles.list}
          {...CITE_INPUT_PROPS}
        />
      </Card>
      <DesignationListPreview control={control} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ list: { height: 168, fontFamily: FONT_FAMILY.mono } });
