import isEqual from 'fast-deep-equal';
import type { CaseData } from '../../types/caseData';
import type { Clip } from '../../types/clip';
import type { Transcript } from '../../types/transcript';
import { ValidationError } from '../../utils/errors';
import { isBlank } from '../../utils/text';
import { raiseClipsToTranscriptLevels, upsertClips } from '../clips/clipEdits';
import { upsertRecord } from '../links';
import { findClipTranscript, requireTranscript } from './transcriptLookup';

export type TranscriptFormValues = Pick<Transcript, 'name' | 'date' | 'witnessId' | 'confidentiality'>;

/** A field follows the transcript unless the user gave the clip its own value. */
function applyTranscriptChanges(clip: Clip, previous: Transcript, next: Transcript): Clip {
  return {
    ...clip,
    source: clip.source === previous.name ? next.name : clip.source,
    date: clip.date === previous.date ? next.date : clip.date,
    witnessId: clip.witnessId === previous.witnessId ? next.witnessId : clip.witnessId,
  };
}

/** Also updates the transcript's clips, including typed clips whose source is its name. */
export function saveTranscriptForm(caseData: CaseData, id: string, values: TranscriptFormValues): CaseData {
  const previous = requireTranscript(caseData, id);
  const next = { ...previous, ...values, name: values.name.trim() };
  const nextCase = upsertRecord(caseData, 'transcripts', next);
  const nameError = next.name === previous.name ? null : getTranscriptNameError(next, nextCase.transcripts);
  if (nameError) throw new ValidationError({ name: nameError });

  const changedClips = caseData.clips
    .filter((clip) => clip.transcriptId === id || findClipTranscript(caseData.transcripts, clip) === previous)
    .flatMap((clip) => {
      const nextClip = applyTranscriptChanges(clip, previous, next);
      return isEqual(nextClip, clip) ? [] : nextClip;
    });
  return raiseClipsToTranscriptLevels(upsertClips(nextCase, changedClips));
}

/** `transcripts` includes `transcript`. Returns null when its name is fit for cites. */
export function getTranscriptNameError(
  transcript: Transcript,
  transcripts: readonly Transcript[],
): string | null {
  if (isBlank(transcript.name)) return 'Name is required.';
  const isUnique =
    findClipTranscript(transcripts, { source: transcript.name, transcriptId: null }) !== undefined;
  return isUnique ? null : 'Another transcript has this name, so cites would be ambiguous.';
}
