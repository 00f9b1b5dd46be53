import { useDevice } from '../components/DeviceContext';
import { requireTranscript } from '../rules/transcripts/transcriptLookup';
import { loadTranscriptPages } from '../services/transcripts/transcriptFiles';
import { useCaseStore } from './StoreProvider';

/** For Save handlers, which must wait for a transcript's pages before they can validate a cite. */
export function usePageLoader() {
  const device = useDevice();
  const caseStore = useCaseStore();
  return async function loadPages(transcriptId: string) {
    const { caseData } = caseStore.getState();
    return loadTranscriptPages(device, caseData.details.id, requireTranscript(caseData, transcriptId));
  };
}
