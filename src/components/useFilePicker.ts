import type { PickedFile } from '../types/files';
import { useDevice } from './DeviceContext';
import { showErrorToast } from './toast';

const PICKER_FAILED_MESSAGE = 'The file couldn’t be opened. The device may be out of space.';

/** Returns a function that opens the file picker. `onPick` receives an empty list when the user cancels. */
export function useFilePicker(
  options: { multiple: boolean },
  onPick: (files: PickedFile[]) => void,
): () => void {
  const device = useDevice();
  return () => {
    device.pickFiles(options).then(onPick, (error: unknown) => showErrorToast(error, PICKER_FAILED_MESSAGE));
  };
}
