import { useEffect, useState } from 'react';
import { useDevice } from '../components/DeviceContext';
import { loadTranscriptPages } from '../services/transcripts/transcriptFiles';
import type { Transcript, TranscriptPage } from '../types/transcript';
import { getUserMessage } from '../utils/errors';
import { useCaseData } from './StoreProvider';

/** Both fields are null while the pages load, and when there is no transcript. */
interface TranscriptPagesState {
  pages: TranscriptPage[] | null;
  errorMessage: string | null;
}

const PENDING_STATE: TranscriptPagesState = { pages: null, errorMessage: null };

export function useTranscriptPages(transcript: Transcript | null | undefined): TranscriptPagesState {
  const device = useDevice();
  const caseId = useCaseData((caseData) => caseData.details.id);
  const [result, setResult] = useState<TranscriptPagesState & { storedName: string }>();
  const { name = '', textFile } = transcript ?? {};

  useEffect(() => {
    if (!textFile) return;
    const { storedName } = textFile;
    let isCurrent = true;
    loadTranscriptPages(device, caseId, { name, textFile }).then(
      (pages) => {
        if (isCurrent) setResult({ storedName, pages, errorMessage: null });
      },
      (error: unknown) => {
        const errorMessage = getUserMessage(error, `Couldn’t read ${name}. Close it and try again.`);
        if (isCurrent) setResult({ storedName, pages: null, errorMessage });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [device, caseId, name, textFile]);

  return result && result.storedName === textFile?.storedName ? result : PENDING_STATE;
}
