import { useCaseData } from '../../../stores/StoreProvider';
import type { ScreenProps } from '../../../types/navigation';
import { DeletedRecordScreen } from '../../forms/DeletedRecordScreen';
import { useEditedRecord } from '../../forms/useEditedRecord';
import { DesignationEditor } from './DesignationEditor';

export function DesignationFormScreen({ navigation, route }: ScreenProps<'DesignationForm'>) {
  const designations = useCaseData((caseData) => caseData.designations);
  const designation = useEditedRecord(designations, route.params.designationId);
  if (!designation) return <DeletedRecordScreen noun="designation" onBack={navigation.goBack} />;
  return <DesignationEditor key={designation.id} designation={designation} onClose={navigation.goBack} />;
}
