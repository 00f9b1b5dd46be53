import { useWatch } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { formatCite } from '../../../rules/cites/cites';
import { saveDesignationForm, toDesignationFormValues } from '../../../rules/designations/designationEdits';
import { formatDesignationKind, RULING_LABELS } from '../../../rules/designations/designationRulings';
import { findRecord } from '../../../rules/records';
import { rewriteDesignationText } from '../../../rules/numbering/recordText';
import { useCaseData } from '../../../stores/StoreProvider';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import { usePageLoader } from '../../../stores/usePageLoader';
import type { Designation } from '../../../types/designation';
import { joinFacts } from '../../../utils/text';
import { DeleteRecordButton } from '../../forms/DeleteRecordButton';
import { FormChoiceField } from '../../forms/FormChoiceField';
import { FormField } from '../../forms/FormField';
import { FormScreen } from '../../forms/FormScreen';
import { FormTextField } from '../../forms/FormTextField';
import { useRecordForm } from '../../forms/useRecordForm';
import { CITE_INPUT_PROPS } from '../citeInputProps';
import { DesignatedTestimonyCard } from './DesignatedTestimonyCard';
import { DesignatorField } from './DesignatorField';

const RULING_HINTS: Record<keyof typeof RULING_LABELS, string> = {
  sustained: 'The objection was sustained, so these lines are not read.',
  overruled: 'The objection was overruled, so these lines are read.',
  withdrawn: 'The party withdrew its designation of these lines.',
};

interface DesignationEditorProps {
  designation: Designation;
  onClose: () => void;
}

export function DesignationEditor({ designation, onClose }: DesignationEditorProps) {
  const { editCase } = useCaseEdits();
  const loadPages = usePageLoader();
  const transcript = useCaseData((caseData) => findRecord(caseData.transcripts, designation.transcriptId));
  const form = useRecordForm({
    draftKey: `designation:${designation.id}`,
    savedValues: toDesignationFormValues(designation),
    rewriteFields: rewriteDesignationText,
    saveValues: async (values) => {
      const pages = await loadPages(designation.transcriptId);
      await editCase({
        label: 'Edited designation',
        rule: (caseData) => saveDesignationForm(caseData, designation, values, pages),
      });
    },
    onClose,
  });
  const { control } = form;
  const ruling = useWatch({ control, name: 'ruling' });

  return (
    <FormScreen
      form={form}
      title={formatCite(transcript?.name ?? '', designation)}
      subtitle={joinFacts([formatDesignationKind(designation), designation.objection])}
    >
      <Card>
        <FormChoiceField
          control={control}
          name="ruling"
          label="Ruling"
          labels={RULING_LABELS}
          hint={ruling ? RULING_HINTS[ruling] : undefined}
          isOptional
        />
        {ruling && (
          <FormTextField
            control={control}
            name="rulingCites"
            label="Only as to these lines"
            hint="Leave empty for the whole range, or list parts, such as 45:5-8, 12."
            {...CITE_INPUT_PROPS}
          />
        )}
      </Card>
      <DesignatedTestimonyCard transcript={transcript} designation={designation} />
      <Card title="Objection and response">
        <FormTextField control={control} name="objection" label="Objection" multiline />
        <FormTextField
          control={control}
          name="response"
          label="Response"
          hint="The objection and response are printed on the designation chart."
          multiline
        />
      </Card>
      <Card title="Designation">
        <FormTextField control={control} name="cite" label="Page:line range" {...CITE_INPUT_PROPS} />
        <FormField control={control} name="designator">
          {(field) => <DesignatorField {...field} />}
        </FormField>
      </Card>
      <DeleteRecordButton
        recordId={designation.id}
        noun="designation"
        message="Its objection, response and ruling are deleted too. To keep it on the chart, mark it Withdrawn instead."
        onDeleted={form.closeForm}
      />
    </FormScreen>
  );
}
