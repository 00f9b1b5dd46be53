import type { CaseData } from '../../types/caseData';
import type { CiteRange } from '../../types/cite';
import type { Clip } from '../../types/clip';
import type { Transcript } from '../../types/transcript';
import { memoizeByReference } from '../../utils/memoize';
import { findCites } from '../cites/citeParsing';
import { compareRanges, containsRange, formatCite } from '../cites/cites';
import { getSourceKey } from '../transcripts/transcriptLookup';
import { findNamedSourceKeys } from './sourceNames';

/** A clip typed by hand stands in for a transcript that was never imported. */
export type CiteSource = Transcript | Clip;

export interface CiteLink {
  label: string;
  range: CiteRange;
  /** Null when the text does not settle the source, so the user must choose among `candidates`. */
  source: CiteSource | null;
  /** The sources that hold the range, those of the examined witness first. */
  candidates: CiteSource[];
}

type Testimony = Pick<CaseData, 'transcripts' | 'clips'>;

export function isTranscript(source: CiteSource): source is Transcript {
  return 'textFile' in source;
}

export function getSourceName(source: CiteSource): string {
  return isTranscript(source) ? source.name : source.source;
}

const listSourceKeys = memoizeByReference((sources: readonly CiteSource[]) =>
  [...new Set(sources.map(getSourceName))].map(getSourceKey),
);

function isFromTranscript(clip: Clip, { name, date }: Transcript): boolean {
  return getSourceKey(clip.source) === getSourceKey(name) && (!clip.date || !date || clip.date === date);
}

function listSourcesWithRange({ transcripts, clips }: Testimony, range: CiteRange): CiteSource[] {
  const matchingTranscripts = transcripts.filter(
    ({ firstPage, lastPage }) => firstPage <= range.startPage && range.endPage <= lastPage,
  );
  const typedClips = clips.filter(
    (clip) =>
      clip.transcriptId === null &&
      containsRange(clip, range) &&
      !matchingTranscripts.some((transcript) => isFromTranscript(clip, transcript)),
  );
  return [...matchingTranscripts, ...typedClips];
}

/** A clip with the same name and range settles which of two volumes is meant. */
function listClippedSources(
  { clips }: Testimony,
  sources: CiteSource[],
  range: CiteRange,
  sourceKey: string,
) {
  const sourceIds = clips
    .filter((clip) => compareRanges(clip, range) === 0 && getSourceKey(clip.source) === sourceKey)
    .map((clip) => clip.transcriptId ?? clip.id);
  return sources.filter(({ id }) => sourceIds.includes(id));
}

function resolveNamedCite(testimony: Testimony, range: CiteRange, sourceKey: string) {
  const sources = listSourcesWithRange(testimony, range);
  const [clippedSource, ...otherClippedSources] = listClippedSources(testimony, sources, range, sourceKey);
  if (clippedSource && otherClippedSources.length === 0)
    return { source: clippedSource, candidates: [clippedSource] };

  // "Lee Dep." can also mean "Lee Dep. Vol. 2".
  const candidates = sources.filter((source) => getSourceKey(getSourceName(source)).startsWith(sourceKey));
  const [source] = candidates;
  const isCertain = source && candidates.length === 1 && getSourceKey(getSourceName(source)) === sourceKey;
  return { source: isCertain ? source : null, candidates };
}

/** Returns a function that finds the cites in one line of the outline of `witnessId`. It never guesses a source. */
export function createCiteLinkFinder(
  testimony: Testimony,
  witnessId: string | null,
): (text: string) => CiteLink[] {
  const { transcripts, clips } = testimony;
  const sourceKeys = new Set([...listSourceKeys(transcripts), ...listSourceKeys(clips)]);
  const getRank = (source: CiteSource) => (source.witnessId === witnessId ? 0 : 1);

  return function findCiteLinks(text) {
    const cites = findCites(text);
    const namedKeys = findNamedSourceKeys(text, cites, sourceKeys);
    return cites.flatMap(({ range }, index) => {
      const sourceKey = namedKeys[index];
      const pageClips = clips.filter(
        (clip) => clip.startPage <= range.startPage && range.endPage <= clip.endPage,
      );
      const pageTestimony = { transcripts, clips: pageClips };
      const { source, candidates } = sourceKey
        ? resolveNamedCite(pageTestimony, range, sourceKey)
        : { source: null, candidates: listSourcesWithRange(pageTestimony, range) };
      // With no name and no source that holds it, "10:30" is more likely a time of day.
      if (!sourceKey && candidates.length === 0) return [];
      candidates.sort((first, second) => getRank(first) - getRank(second));
      return { label: formatCite(source ? getSourceName(source) : '', range), range, source, candidates };
    });
  };
}

/** The link for a clip that a step lists. */
export function createClipLink({ transcripts }: Pick<CaseData, 'transcripts'>, clip: Clip): CiteLink {
  const source = transcripts.find(({ id }) => id === clip.transcriptId) ?? clip;
  return { label: formatCite(clip.source, clip), range: clip, source, candidates: [source] };
}
