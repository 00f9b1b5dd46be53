import type { Designation } from '../../types/designation';
import type { Party } from '../../types/fields';
import type { Transcript } from '../../types/transcript';
import { groupItems } from '../../utils/groupItems';
import { memoizeByReference } from '../../utils/memoize';
import { compareRanges } from '../cites/cites';
import { sortTranscripts } from '../transcripts/transcriptLookup';
import { isRulingPending } from './designationRulings';

const NO_DESIGNATIONS: readonly Designation[] = [];

const groupByTranscript = memoizeByReference((designations: readonly Designation[]) => {
  const groups = groupItems(designations, ({ transcriptId }) => transcriptId);
  for (const group of groups.values()) group.sort(compareRanges);
  return groups;
});

/** Returns one transcript's designations in cite order. The result is cached, so a selector can return it. */
export function listTranscriptDesignations(
  designations: readonly Designation[],
  transcriptId: string,
): readonly Designation[] {
  return groupByTranscript(designations).get(transcriptId) ?? NO_DESIGNATIONS;
}

export interface DesignationFilter {
  transcriptId: string | null;
  party: Party | null;
  isPendingOnly: boolean;
}

/** Returns each transcript that has a match, followed by its matching designations. */
export function listDesignationRows(
  transcripts: readonly Transcript[],
  designations: readonly Designation[],
  { transcriptId, party, isPendingOnly }: DesignationFilter,
): (Transcript | Designation)[] {
  return sortTranscripts(transcripts)
    .filter(({ id }) => transcriptId === null || id === transcriptId)
    .flatMap((transcript) => {
      const matches = listTranscriptDesignations(designations, transcript.id).filter(
        (designation) =>
          (party === null || designation.party === party) && (!isPendingOnly || isRulingPending(designation)),
      );
      return matches.length === 0 ? [] : [transcript, ...matches];
    });
}
