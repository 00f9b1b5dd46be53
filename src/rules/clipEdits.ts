import type { CaseData } from '../types/caseData';
import type { CiteRange } from '../types/cite';
import { CLIP_DEFAULTS, type Clip } from '../types/clip';
import type { EditContext } from '../types/edit';
import type { Transcript, TranscriptPage } from '../types/transcript';
import { UserError } from '../utils/errors';
import { compareRanges } from './cites';
import { getHigherConfidentiality } from './confidentiality';
import { upsertRecords } from './links';
import { findRecord } from './records';
import { findClipTranscript, requireTranscript } from './transcriptLookup';
import { getRangeText } from './transcriptLines';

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

/** Every clip is written through this, so that it is linked to its speaker and never below its transcript. */
export function upsertClips(caseData: CaseData, clips: readonly Clip[]): CaseData {
  const protectedClips = clips.map((clip) => {
    const minimumLevel = getHigherConfidentiality(
      findRecord(caseData.transcripts, clip.transcriptId)?.confidentiality ?? 'none',
      findClipTranscript(caseData.transcripts, clip)?.confidentiality ?? 'none',
    );
    return { ...clip, confidentiality: getHigherConfidentiality(clip.confidentiality, minimumLevel) };
  });
  return linkClipsToSpeakers(upsertRecords(caseData, 'clips', protectedClips), clips, caseData.clips);
}

/** The fields that a clip takes from its transcript. */
function getInheritedClipFields({ id, name, date, witnessId }: Transcript) {
  return { transcriptId: id, source: name, date, witnessId };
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
  const clip = caseData.clips.find(
    (other) => other.transcriptId === transcriptId && compareRanges(other, range) === 0,
  ) ?? {
    ...CLIP_DEFAULTS,
    ...getInheritedClipFields(requireTranscript(caseData, transcriptId)),
    ...range,
    id: context.createId(),
    text: getRangeText(pages, range),
  };
  if (clip.text === '') throw new UserError('These lines are blank.');
  return upsertClips(caseData, [{ ...clip, issueIds: [...new Set([...clip.issueIds, ...issueIds])] }]);
}
