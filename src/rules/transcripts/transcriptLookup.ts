import type { CaseData } from '../../types/caseData';
import type { Clip } from '../../types/clip';
import type { Confidentiality } from '../../types/fields';
import type { Transcript } from '../../types/transcript';
import { UserError } from '../../utils/errors';
import { foldText } from '../../utils/foldText';
import { groupItems } from '../../utils/groupItems';
import { memoizeByReference } from '../../utils/memoize';
import { createTextSearch } from '../../utils/textSearch';
import { getHigherConfidentiality } from '../confidentiality';
import { findRecord } from '../records';

/** Equal for "Lee Dep.", "lee depo" and "(Lee Deposition)". */
export function getSourceKey(name: string): string {
  return foldText(name)
    .replace(/\bdepo(?:sition)?\b/g, 'dep')
    .replace(/[^\p{L}\d]/gu, '');
}

type ClipOrigin = Pick<Clip, 'source' | 'transcriptId'>;

const indexTranscriptsByName = memoizeByReference((transcripts: readonly Transcript[]) =>
  groupItems(transcripts, ({ name }) => getSourceKey(name)),
);

export function listTranscriptsNamed(transcripts: readonly Transcript[], name: string): Transcript[] {
  return indexTranscriptsByName(transcripts).get(getSourceKey(name)) ?? [];
}

/** Returns the one transcript that `source` names, or else the one with `transcriptId`. */
export function findClipTranscript(
  transcripts: readonly Transcript[],
  { source, transcriptId }: ClipOrigin,
): Transcript | undefined {
  const namedTranscripts = listTranscriptsNamed(transcripts, source);
  return namedTranscripts.length === 1 ? namedTranscripts[0] : findRecord(transcripts, transcriptId);
}

/** The highest level among the transcripts that a clip links or names. */
export function getMinimumClipLevel(
  transcripts: readonly Transcript[],
  { source, transcriptId }: ClipOrigin,
): Confidentiality {
  return listTranscriptsNamed(transcripts, source)
    .map(({ confidentiality }) => confidentiality)
    .reduce(getHigherConfidentiality, findRecord(transcripts, transcriptId)?.confidentiality ?? 'none');
}

export function requireTranscript(caseData: CaseData, transcriptId: string): Transcript {
  const transcript = findRecord(caseData.transcripts, transcriptId);
  if (!transcript) throw new UserError('This transcript has been deleted.');
  return transcript;
}

/** By name. The sorted copy is cached, so callers must not mutate it. */
export const sortTranscripts = memoizeByReference(
  (transcripts: readonly Transcript[]): readonly Transcript[] => {
    const { compare } = new Intl.Collator('en', { numeric: true });
    return [...transcripts].sort((first, second) => compare(first.name, second.name));
  },
);

const searchByName = createTextSearch((transcript: Transcript) => [transcript.name]);

export function searchTranscripts(transcripts: readonly Transcript[], query: string): readonly Transcript[] {
  return searchByName(sortTranscripts(transcripts), query);
}

/** "Pages 1–300", or "Pages 4–88 (12 excerpted)" when some are missing. */
export function formatPageSpan({ firstPage, lastPage, pageCount }: Transcript): string {
  if (pageCount === 1) return `Page ${firstPage}`;
  const hasGaps = pageCount <= lastPage - firstPage;
  return `Pages ${firstPage}–${lastPage}${hasGaps ? ` (${pageCount} excerpted)` : ''}`;
}
