import { saveCaseDetails, toCaseFormValues } from '../../rules/caseDetails';
import { useCaseData } from '../../stores/StoreProvider';
import { useCaseEdits } from '../../stores/useCaseEdits';
import type { ScreenProps } from '../../types/routes/navigation';
import { useRecordForm } from '../forms/useRecordForm';
import { CaseForm } from './CaseForm';

export function EditCaseScreen({ navigation }: ScreenProps<'EditCase'>) {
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
  return <CaseForm title="Edit case" form={form} />;
}
