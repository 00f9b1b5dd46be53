import { useConfirm } from '../../components/ConfirmProvider';
import { useDevice } from '../../components/DeviceContext';
import { useLongTask } from '../../components/LongTaskProvider';
import { showErrorToast } from '../../components/toast';
import { EXPORT_FORMATS } from '../../services/exports/exportFormats';
import { runExport } from '../../services/exports/runExport';
import { useCaseStore } from '../../stores/StoreProvider';
import type { ExportFormat, ExportOptions } from '../../types/exportFormat';

const EXPORT_FAILED_MESSAGE =
  'Couldn’t share the file. Check that the device has free space, then try again.';

/** Returns a function that runs an export under a progress bar. A failure shows in a toast. */
export function useShareExport() {
  const device = useDevice();
  const caseStore = useCaseStore();
  const requestConfirmation = useConfirm();
  const runLongTask = useLongTask();

  return async function shareExport(
    progressTitle: string,
    format: ExportFormat,
    options: ExportOptions,
  ): Promise<void> {
    if (!EXPORT_FORMATS.some(({ key }) => key === format.key)) {
      throw new Error(
        `Format "${format.key}" must be listed in EXPORT_FORMATS, so that the leak test covers it.`,
      );
    }
    const warnings: string[] = [];
    const reportWarning = (message: string) => warnings.push(message);
    try {
      await runLongTask(progressTitle, (reportProgress) =>
        runExport(format, caseStore.getState().caseData, options, { device, reportProgress, reportWarning }),
      );
    } catch (error) {
      showErrorToast(error, EXPORT_FAILED_MESSAGE);
      return;
    }
    if (warnings.length > 0) {
      await requestConfirmation({
        title: 'Check the file',
        message: warnings.join('\n\n'),
        confirmLabel: 'OK',
        cancelLabel: null,
      });
    }
  };
}
