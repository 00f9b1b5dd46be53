import { useConfirm } from '../../components/ConfirmProvider';
import { useDevice } from '../../components/DeviceContext';
import { showErrorToast } from '../../components/toast';
import { CONFIDENTIALITY_LABELS } from '../../constants/labels';
import { shareAttachment } from '../../services/attachments/attachments';
import { useCaseData } from '../../stores/StoreProvider';
import type { Attachment } from '../../types/exhibit';
import type { Confidentiality } from '../../types/fields';

/** Returns a function that shares an exhibit's original file, and asks first if the exhibit is confidential. */
export function useShareAttachment(): (
  attachment: Attachment,
  confidentiality: Confidentiality,
) => Promise<void> {
  const device = useDevice();
  const requestConfirmation = useConfirm();
  const caseId = useCaseData((caseData) => caseData.details.id);

  return async (attachment, confidentiality) => {
    const isConfirmed =
      confidentiality === 'none' ||
      (await requestConfirmation({
        title: 'Share a confidential file?',
        message: `This exhibit is marked ${CONFIDENTIALITY_LABELS[confidentiality]}. The file is shared as it is, with no legend added.`,
        confirmLabel: 'Share',
      }));
    if (!isConfirmed) return;
    try {
      await shareAttachment(device, caseId, attachment);
    } catch (error) {
      showErrorToast(error, 'Couldn’t share the file. Try again.');
    }
  };
}
