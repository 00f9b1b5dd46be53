import { useState } from 'react';
import { useDevice } from '../../components/DeviceContext';
import { saveCaseDetails, toCaseFormValues } from '../../rules/case/caseDetails';
import { createEmptyCase } from '../../rules/case/emptyCase';
import { addCase } from '../../services/caseStorage/caseLifecycle';
import type { ScreenProps } from '../../types/navigation';
import { useRecordForm } from '../forms/useRecordForm';
import { CaseForm } from './CaseForm';

export function NewCaseScreen({ navigation }: ScreenProps<'NewCase'>) {
  const device = useDevice();
  const [emptyCase] = useState(() =>
    createEmptyCase(device.createId(), device.getCurrentTime().toISOString()),
  );
  const form = useRecordForm({
    draftKey: 'new-case',
    savedValues: toCaseFormValues(emptyCase),
    saveValues: (values) => addCase(device, saveCaseDetails(emptyCase, values)),
    onClose: navigation.goBack,
    onSaved: () => navigation.replace('Case', { caseId: emptyCase.details.id }),
  });
  return <CaseForm title="New case" form={form} />;
}
