import { useEffect, useMemo, useState } from 'react';
import { useDevice } from '../../components/DeviceContext';
import type { FindPhrase } from '../../rules/find/phrase';
import { searchTestimony, type TestimonyHit } from '../../rules/find/testimonySearch';
import { sortTranscripts } from '../../rules/transcripts/transcriptLookup';
import { createTestimonyIndexLoader } from '../../services/transcripts/testimonyIndexes';
import { useCaseData } from '../../stores/StoreProvider';
import type { Transcript } from '../../types/transcript';
import { waitForPaint } from '../../utils/waitForPaint';
import { yieldToUi } from '../../utils/yieldToUi';

/** How long the search may hold the UI thread, and how often it shows what it has found so far. */
const TIME_SLICE_MS = 16;
const PUBLISH_INTERVAL_MS = 150;
/** Loaded while the user is still typing the first letters. */
const PRELOADED_TRANSCRIPT_COUNT = 30;

export interface TranscriptResult {
  transcript: Transcript;
  hits: TestimonyHit[];
  hitCount: number;
  isUnreadable: boolean;
}

interface SearchState {
  findPhrase: FindPhrase | null;
  /** One entry for each transcript searched so far. */
  results: TranscriptResult[];
}

const NO_RESULTS: TranscriptResult[] = [];

/** Searches the transcripts in order of name, a few at a time, and drops a search when the phrase changes. */
export function useTestimonySearch(
  findPhrase: FindPhrase | null,
  getHitLimit: (transcriptId: string) => number,
  { isPaused }: { isPaused: boolean },
) {
  const device = useDevice();
  const caseId = useCaseData((caseData) => caseData.details.id);
  const transcripts = sortTranscripts(useCaseData((caseData) => caseData.transcripts));
  const loadIndex = useMemo(() => createTestimonyIndexLoader(device, caseId), [device, caseId]);
  const [state, setState] = useState<SearchState>({ findPhrase: null, results: NO_RESULTS });

  useEffect(() => {
    if (isPaused) return;
    let isCurrent = true;

    /** After "Show all", the earlier results for the same phrase stay on screen until they are replaced. */
    function publishResults(results: TranscriptResult[]) {
      setState((previous) => {
        const earlierResults = previous.findPhrase === findPhrase ? previous.results : [];
        return {
          findPhrase,
          results: [...results, ...earlierResults.slice(results.length, transcripts.length)],
        };
      });
    }

    async function runSearch() {
      // The matching records are painted first.
      await waitForPaint();
      if (!isCurrent) return;
      const results: TranscriptResult[] = [];
      let sliceEndTime = Date.now() + TIME_SLICE_MS;
      let nextPublishTime = 0;
      for (const transcript of findPhrase ? transcripts : transcripts.slice(0, PRELOADED_TRANSCRIPT_COUNT)) {
        const index = await loadIndex(transcript).catch(() => null);
        if (!isCurrent) return;
        const matches = index && findPhrase && searchTestimony(index, findPhrase, getHitLimit(transcript.id));
        results.push({ transcript, hits: [], hitCount: 0, ...matches, isUnreadable: index === null });
        if (Date.now() < sliceEndTime) continue;

        if (findPhrase && Date.now() >= nextPublishTime) {
          publishResults([...results]);
          // The first hits are shown without delay.
          if (results.some(({ hitCount }) => hitCount > 0))
            nextPublishTime = Date.now() + PUBLISH_INTERVAL_MS;
        }
        await yieldToUi();
        sliceEndTime = Date.now() + TIME_SLICE_MS;
      }
      if (isCurrent) publishResults(results);
    }

    void runSearch();
    return () => {
      isCurrent = false;
    };
  }, [findPhrase, getHitLimit, isPaused, loadIndex, transcripts]);

  const results = state.findPhrase === findPhrase ? state.results : NO_RESULTS;
  return { results, remainingCount: findPhrase ? Math.max(0, transcripts.length - results.length) : 0 };
}
