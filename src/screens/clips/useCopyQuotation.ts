import { useDevice } from '../../components/DeviceContext';
import { showErrorToast, showToast } from '../../components/toast';
import { formatQuotation } from '../../rules/clips/clips';
import type { CiteRange } from '../../types/cite';

export function useCopyQuotation() {
  const { copyText } = useDevice();
  return async function copyQuotation(source: string, range: CiteRange, text: string) {
    try {
      await copyText(formatQuotation(source, range, text));
      showToast('Copied the quote with its cite.');
    } catch (error) {
      showErrorToast(error, 'Couldn’t copy to the clipboard.');
    }
  };
}
