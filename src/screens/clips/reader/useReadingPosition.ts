import { useCallback, useEffect, useRef } from 'react';
import { updateRecord } from '../../../rules/records';
import { useCaseEdits } from '../../../stores/useCaseEdits';
import type { CitePosition } from '../../../types/cite';

const SAVE_DELAY_MS = 600;

/** Returns a function that stores the reading position once scrolling pauses, or when the reader closes. */
export function useReadingPosition(transcriptId: string): (position: CitePosition) => void {
  const { editCase } = useCaseEdits();
  const pendingRef = useRef<{ position: CitePosition; timeout: ReturnType<typeof setTimeout> }>(null);

  const savePendingPosition = useCallback(() => {
    if (!pendingRef.current) return;
    const { position, timeout } = pendingRef.current;
    clearTimeout(timeout);
    pendingRef.current = null;
    const edit = editCase({
      label: 'Saved reading position',
      isBookkeeping: true,
      rule: (caseData) => updateRecord(caseData, 'transcripts', transcriptId, { readingPosition: position }),
    });
    // The user asked for no save, so a failure shows no error. The next scroll tries again.
    void Promise.allSettled([edit]);
  }, [editCase, transcriptId]);

  useEffect(() => savePendingPosition, [savePendingPosition]);

  return useCallback(
    ({ page, line }) => {
      clearTimeout(pendingRef.current?.timeout);
      pendingRef.current = {
        position: { page, line },
        timeout: setTimeout(savePendingPosition, SAVE_DELAY_MS),
      };
    },
    [savePendingPosition],
  );
}
