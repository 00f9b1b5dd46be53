import isEqual from 'fast-deep-equal';
import type { CaseData } from '../../types/caseData';
import type { Clip } from '../../types/clip';
import type { Transcript } from '../../types/transcript';
import { ValidationError } from '../../utils/errors';
import { raiseClipsToTranscriptLevels, upsertClips } from '../clips/clipEdits';
import { upsertRecord } from '../links';
import { findClipTranscript, listTranscriptsNamed, requireTranscript } from './transcriptLookup';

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
  if (next.name === '') throw new ValidationError({ name: 'Name is required.' });
  if (
    next.name !== previous.name &&
    listTranscriptsNamed(caseData.transcripts, next.name).some((other) => other !== previous)
  )
    throw new ValidationError({ name: 'Another transcript has this name, so cites would be ambiguous.' });

  const nextCase = upsertRecord(caseData, 'transcripts', next);
  const changedClips = caseData.clips
    .filter((clip) => clip.transcriptId === id || findClipTranscript(caseData.transcripts, clip) === previous)
    .flatMap((clip) => {
      const nextClip = applyTranscriptChanges(clip, previous, next);
      return isEqual(nextClip, clip) ? [] : nextClip;
    });
  return raiseClipsToTranscriptLevels(upsertClips(nextCase, changedClips));
}
