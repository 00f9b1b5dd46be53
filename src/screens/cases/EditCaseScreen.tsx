import { Card } from '../../components/Card';
import { saveCaseDetails, toCaseFormValues } from '../../rules/case/caseDetails';
import { useCaseData } from '../../stores/StoreProvider';
import { useCaseEdits } from '../../stores/useCaseEdits';
import type { ScreenProps } from '../../types/navigation';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { useRecordForm } from '../forms/useRecordForm';
import { CaptionFields } from './CaptionFields';
import { CaseForm } from './CaseForm';

export function EditCaseScreen({ navigation, route }: ScreenProps<'EditCase'>) {
  const { editCase } = useCaseEdits();
  const details = useCaseData((caseData) => caseData.details);
  const issues = useCaseData((caseData) => caseData.issues);
  const form = useRecordForm({
    draftKey: 'case',
    savedValues: toCaseFormValues({ details, issues }),
    saveValues: (values) => {
      const removesIssues = issues.some(({ id }) => !values.issues.some((issue) => issue.id === id));
      return editCase({
        label: removesIssues ? 'Edited case and removed issues' : 'Edited case',
        offersUndo: removesIssues,
        rule: (caseData) => saveCaseDetails(caseData, values),
      });
    },
    onClose: navigation.goBack,
  });
  if (route.params?.section !== 'caption') return <CaseForm title="Edit case" form={form} />;
  return (
    <FormScreen title="Edit caption" form={form}>
      <Card>
        <FormTextField control={form.control} name="court" label="Court" autoCapitalize="words" />
        <CaptionFields control={form.control} />
      </Card>
    </FormScreen>
  );
}
