import { useDevice } from '../../../components/DeviceContext';
import { useLongTask } from '../../../components/LongTaskProvider';
import { showErrorToast } from '../../../components/toast';
import type { ExhibitFormValues } from '../../../rules/exhibits/exhibitForm';
import { storeAttachment } from '../../../services/attachments/attachments';
import { useCaseData } from '../../../stores/StoreProvider';
import type { PickedFile } from '../../../types/files';
import { removeExtension } from '../../../utils/fileExtensions';
import { isBlank } from '../../../utils/text';
import type { RecordForm } from '../../forms/useRecordForm';

/** Resolves to no file when the user cancels. */
type PickFile = () => Promise<PickedFile | null | undefined>;

/** Returns a function that stores the picked file and puts it in the form. A failure shows in a toast. */
export function useAttachFile({
  getValues,
  setValue,
  clearErrors,
}: RecordForm<ExhibitFormValues>): (pickFile: PickFile) => Promise<void> {
  const device = useDevice();
  const runLongTask = useLongTask();
  const caseId = useCaseData((caseData) => caseData.details.id);

  return async (pickFile) => {
    try {
      const file = await pickFile();
      if (!file) return;
      const attachment = await runLongTask('Attaching file', (reportProgress) =>
        storeAttachment(device, caseId, file, reportProgress),
      );
      setValue('attachment', attachment);
      if (isBlank(getValues('title'))) {
        setValue('title', removeExtension(file.name));
        clearErrors('title');
      }
    } catch (error) {
      showErrorToast(error, 'Couldn’t attach the file. The device may be out of space.');
    }
  };
}
