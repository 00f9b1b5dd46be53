import { useConfirm } from '../../components/ConfirmProvider';
import { useDevice } from '../../components/DeviceContext';
import { Notice } from '../../components/Notice';
import { showErrorToast, showToast } from '../../components/toast';
import { shareRawCaseData } from '../../services/caseStorage/recovery';
import { useCaseData, useCaseStore } from '../../stores/StoreProvider';
import { SAVE_FAILED_MESSAGE } from '../../stores/useCaseEdits';

export function DamagedCaseNotice() {
  const device = useDevice();
  const requestConfirmation = useConfirm();
  const { openCase, recoverCase } = useCaseStore().getState();
  const caseId = useCaseData((caseData) => caseData.details.id);

  function saveRawData() {
    shareRawCaseData(device, caseId).catch((error: unknown) =>
      showErrorToast(error, 'Couldn’t save the raw data.'),
    );
  }

  async function confirmAndRecover() {
    const isConfirmed = await requestConfirmation({
      title: 'Carry on from what was read?',
      message:
        'The case becomes editable with what you see now. The damaged data is set aside on this device, not erased. If you have a backup, restoring it may bring back more.',
      confirmLabel: 'Carry on',
    });
    if (!isConfirmed) return;
    try {
      await recoverCase();
      showToast('The case can be edited again.');
    } catch (error) {
      showErrorToast(error, SAVE_FAILED_MESSAGE);
    }
  }

  return (
    <Notice
      tone="danger"
      message="Part of this case couldn’t be read. It is read-only, and nothing has been written over."
      actions={[
        { label: 'Try again', onPress: () => openCase(caseId) },
        { label: 'Save raw data', onPress: saveRawData },
        { label: 'Carry on from what was read', onPress: confirmAndRecover },
      ]}
    />
  );
}
