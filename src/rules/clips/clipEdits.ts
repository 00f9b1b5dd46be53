import type { CaseData } from '../../types/caseData';
import type { CiteRange } from '../../types/cite';
import { CLIP_DEFAULTS, type Clip } from '../../types/clip';
import type { EditContext } from '../../types/edit';
import type { Confidentiality } from '../../types/fields';
import type { TranscriptPage } from '../../types/transcript';
import { UserError } from '../../utils/errors';
import { compareRanges } from '../cites/cites';
import { getHigherConfidentiality } from '../confidentiality';
import { upsertRecords } from '../links';
import { findRecord } from '../records';
import { getMinimumClipLevel, requireTranscript } from '../transcripts/transcriptLookup';
import { getRangeText } from '../transcripts/transcriptLines';

/** Moves each clip whose speaker has changed from the previous speaker's linked clips to the new one's. */
function linkClipsToSpeakers(
  caseData: CaseData,
  clips: readonly Clip[],
  previousClips: readonly Clip[],
): CaseData {
  const changes = clips
    .map(({ id, witnessId }) => ({ id, witnessId, previousId: findRecord(previousClips, id)?.witnessId }))
    .filter(({ witnessId, previousId }) => witnessId !== previousId);
  const changedWitnesses = caseData.witnesses.flatMap((witness) => {
    const ownChanges = changes.filter(({ witnessId, previousId }) =>
      [witnessId, previousId].includes(witness.id),
    );
    if (ownChanges.length === 0) return [];
    const clipIds = new Set(witness.clipIds);
    for (const { id, witnessId } of ownChanges) {
      if (witnessId === witness.id) clipIds.add(id);
      else clipIds.delete(id);
    }
    return { ...witness, clipIds: [...clipIds] };
  });
  return upsertRecords(caseData, 'witnesses', changedWitnesses);
}

function getProtectedLevel({ transcripts }: CaseData, clip: Clip): Confidentiality {
  return getHigherConfidentiality(clip.confidentiality, getMinimumClipLevel(transcripts, clip));
}

/** Every clip is written through this, so that it is linked to its speaker and never below its transcript. */
export function upsertClips(caseData: CaseData, clips: readonly Clip[]): CaseData {
  const protectedClips = clips.map((clip) => ({
    ...clip,
    confidentiality: getProtectedLevel(caseData, clip),
  }));
  return linkClipsToSpeakers(upsertRecords(caseData, 'clips', protectedClips), clips, caseData.clips);
}

/** Call it after changing a transcript. It also raises typed clips whose source is that transcript's name. */
export function raiseClipsToTranscriptLevels(caseData: CaseData): CaseData {
  return upsertClips(
    caseData,
    caseData.clips.filter((clip) => getProtectedLevel(caseData, clip) !== clip.confidentiality),
  );
}

interface TranscriptClipRequest {
  transcriptId: string;
  pages: readonly TranscriptPage[];
  range: CiteRange;
  issueIds: string[];
}

/** Clips `range` of a transcript. If exactly that range is already a clip, it gains `issueIds` instead. */
export function clipTranscriptRange(
  caseData: CaseData,
  { transcriptId, pages, range, issueIds }: TranscriptClipRequest,
  context: EditContext,
): CaseData {
  const { name, date, witnessId } = requireTranscript(caseData, transcriptId);
  const clip = caseData.clips.find(
    (other) => other.transcriptId === transcriptId && compareRanges(other, range) === 0,
  ) ?? {
    ...CLIP_DEFAULTS,
    ...range,
    id: context.createId(),
    transcriptId,
    source: name,
    date,
    witnessId,
    text: getRangeText(pages, range),
  };
  if (clip.text === '') throw new UserError('These lines are blank.');
  return upsertClips(caseData, [{ ...clip, issueIds: [...new Set([...clip.issueIds, ...issueIds])] }]);
}
