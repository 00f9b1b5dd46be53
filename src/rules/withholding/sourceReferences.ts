import type { CaseData } from '../../types/caseData';
import type { TimelineEvent } from '../../types/timelineEvent';
import type { TrialStep } from '../../types/trialStep';
import type { Witness } from '../../types/witness';
import { isConfidential } from '../confidentiality';
import { findRecord, findRecords, updateRecord } from '../records';

/** The ids and texts by which a record can draw on an exhibit or a clip. */
export interface SourceReferences {
  ids: string[];
  texts: string[];
}

export function getEventReferences({
  exhibitIds,
  clipIds,
  title,
  description,
}: TimelineEvent): SourceReferences {
  return { ids: [...exhibitIds, ...clipIds], texts: [title, description] };
}

export function getStepReferences({ exhibitIds, clipIds, title, hotCue }: TrialStep): SourceReferences {
  return { ids: [...exhibitIds, ...clipIds], texts: [title, hotCue] };
}

/** Current links count too, because a user can type a linked item's content into the outline by hand. */
export function getOutlineReferences({
  outlineSourceIds,
  exhibitIds,
  clipIds,
  outline,
  outlineEdited,
}: Witness): SourceReferences {
  return {
    ids: [...outlineSourceIds, ...(outlineEdited ? [...exhibitIds, ...clipIds] : [])],
    texts: [outline],
  };
}

/** A source that was deleted while its form was a draft has no known level, so it counts as confidential. */
export function hasUnknownSource({ exhibits, clips }: CaseData, sourceIds: readonly string[]): boolean {
  return sourceIds.some((id) => !findRecord(exhibits, id) && !findRecord(clips, id));
}

/** Text outlives its source, so a record that drew on a removed confidential one is marked to stay withheld. */
export function markRemovedSources(
  caseData: CaseData,
  hasRemovedSource: (references: SourceReferences) => boolean,
): CaseData {
  let result = caseData;
  for (const { id } of caseData.events.filter((event) => hasRemovedSource(getEventReferences(event))))
    result = updateRecord(result, 'events', id, { hasDeletedConfidentialSource: true });
  for (const { id } of caseData.steps.filter((step) => hasRemovedSource(getStepReferences(step))))
    result = updateRecord(result, 'steps', id, { hasDeletedConfidentialSource: true });
  for (const { id } of caseData.witnesses.filter((witness) =>
    hasRemovedSource(getOutlineReferences(witness)),
  ))
    result = updateRecord(result, 'witnesses', id, { outlineHasDeletedConfidentialSource: true });
  return result;
}

/** Call it before the records with `deletedIds` are removed. */
export function markDeletedSources(caseData: CaseData, deletedIds: readonly string[]): CaseData {
  const exhibits = findRecords(caseData.exhibits, deletedIds).filter(isConfidential);
  const clips = findRecords(caseData.clips, deletedIds).filter(isConfidential);
  const sourceIds = new Set([...exhibits, ...clips].map(({ id }) => id));
  if (sourceIds.size === 0) return caseData;
  return markRemovedSources(caseData, ({ ids }) => ids.some((id) => sourceIds.has(id)));
}
