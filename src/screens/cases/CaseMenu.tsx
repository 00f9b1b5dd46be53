import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useDevice } from '../../components/DeviceContext';
import { TextField } from '../../components/inputs/TextField';
import { useLongTask } from '../../components/LongTaskProvider';
import { MenuSheet } from '../../components/MenuSheet';
import { Sheet } from '../../components/Sheet';
import { showErrorToast } from '../../components/toast';
import { getCaseNameError } from '../../rules/case/caseDetails';
import type { CaseSummary } from '../../services/caseStorage/caseIndex';
import { deleteCase } from '../../services/caseStorage/caseLifecycle';
import { duplicateCase, renameCase } from '../../services/caseStorage/closedCases';
import { useCaseList } from '../../stores/StoreProvider';
import { SAVE_FAILED_MESSAGE } from '../../stores/useCaseEdits';
import { foldText } from '../../utils/foldText';

interface CaseMenuProps {
  summary: CaseSummary;
  isOpen: boolean;
  onClose: () => void;
}

export function CaseMenu({ summary: { id, name }, isOpen, onClose }: CaseMenuProps) {
  const device = useDevice();
  const runLongTask = useLongTask();
  const refreshSummaries = useCaseList((state) => state.refreshSummaries);
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const [typedName, setTypedName] = useState('');
  const closeSheet = () => setOpenSheet(null);
  const nameError = getCaseNameError(typedName);
  // Phone keyboards change quotes and capitals, which must not make a name impossible to type.
  const isNameConfirmed = foldText(typedName).trim() === foldText(name).trim();

  function showSheet(sheet: 'rename' | 'delete') {
    setTypedName(sheet === 'rename' ? name : '');
    setOpenSheet(sheet);
  }

  async function finishOperation(operation: Promise<void>, failureMessage: string) {
    try {
      await operation;
      closeSheet();
    } catch (error) {
      showErrorToast(error, failureMessage);
    }
    await refreshSummaries();
  }

  const submitRename = () => finishOperation(renameCase(device, id, typedName.trim()), SAVE_FAILED_MESSAGE);
  const submitDelete = () => finishOperation(deleteCase(device, id), 'Couldn’t finish deleting the case.');
  const submitDuplicate = () =>
    finishOperation(
      runLongTask('Duplicating case', (reportProgress) => duplicateCase(device, id, reportProgress)),
      SAVE_FAILED_MESSAGE,
    );

  return (
    <>
      <MenuSheet
        title={name}
        isOpen={isOpen}
        onClose={onClose}
        items={[
          { label: 'Rename', icon: 'pencil-outline', onPress: () => showSheet('rename') },
          { label: 'Duplicate', icon: 'copy-outline', onPress: submitDuplicate },
          { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: () => showSheet('delete') },
        ]}
      />
      <Sheet
        title="Rename case"
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
        footer={<Button label="Save" disabled={nameError !== undefined} onPress={submitRename} />}
      >
        <TextField label="Name" value={typedName} onChange={setTypedName} error={nameError} autoFocus />
      </Sheet>
      <Sheet
        title="Delete this case?"
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        footer={
          <Button label="Delete case" variant="red" disabled={!isNameConfirmed} onPress={submitDelete} />
        }
      >
        <AppText color="secondary">
          This erases “{name}” and all its files from this device. It can’t be undone.
        </AppText>
        <TextField
          label="Type the case name to confirm"
          value={typedName}
          onChange={setTypedName}
          autoCorrect={false}
          autoFocus
        />
      </Sheet>
    </>
  );
}
