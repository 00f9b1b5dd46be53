import { useWatch, type Control } from 'react-hook-form';
import type { ClipFormValues } from '../../../rules/clips/clipForm';
import { findClipTranscript } from '../../../rules/transcripts/transcriptLookup';
import { useCaseData } from '../../../stores/StoreProvider';
import type { Transcript } from '../../../types/transcript';

/** Returns the transcript that the form's current values name or link. */
export function useClipTranscript(control: Control<ClipFormValues>): Transcript | undefined {
  const [source, transcriptId] = useWatch({ control, name: ['source', 'transcriptId'] });
  return useCaseData((caseData) => findClipTranscript(caseData.transcripts, { source, transcriptId }));
}
