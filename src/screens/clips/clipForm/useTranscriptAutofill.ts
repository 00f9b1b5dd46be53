import { useEffect, useEffectEvent, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { ClipFormValues } from '../../../rules/clips/clipForm';
import { hasSameWords } from '../../../rules/clips/clips';
import { getHigherConfidentiality } from '../../../rules/confidentiality';
import type { Transcript } from '../../../types/transcript';
import { isBlank } from '../../../utils/text';

/**
 * Keeps the quoted text, date and witness in step with the cite until the user changes them.
 * `transcriptText` is "" when the cite is not in `transcript`, and null while no pages are loaded.
 * Returns a function that replaces the quoted text on request.
 */
export function useTranscriptAutofill(
  { getValues, setValue, clearErrors }: UseFormReturn<ClipFormValues>,
  transcript: Transcript | undefined,
  transcriptText: string | null,
): () => void {
  const lastFillRef = useRef<{ transcript: Transcript; text: string }>(null);

  function fillFromTranscript() {
    if (!transcript || transcriptText === null) return;
    const { date, witnessId, confidentiality } = getValues();
    const previous = lastFillRef.current?.transcript;
    if (previous?.id !== transcript.id) {
      if (date === null || date === previous?.date) setValue('date', transcript.date);
      if (witnessId === null || witnessId === previous?.witnessId)
        setValue('witnessId', transcript.witnessId);
    }
    // The text keeps its level even if the transcript is unlinked afterwards.
    if (transcriptText !== '')
      setValue('confidentiality', getHigherConfidentiality(confidentiality, transcript.confidentiality));
    setValue('text', transcriptText);
    clearErrors('text');
    lastFillRef.current = { transcript, text: transcriptText };
  }

  const fillUnlessEdited = useEffectEvent(() => {
    if (!transcript || transcriptText === null) return;
    const text = getValues('text');
    if (isBlank(text) || hasSameWords(text, lastFillRef.current?.text ?? '')) fillFromTranscript();
    else if (hasSameWords(text, transcriptText)) lastFillRef.current = { transcript, text };
  });
  useEffect(() => fillUnlessEdited(), [transcript?.id, transcriptText]);

  return fillFromTranscript;
}
