import type { CaseData } from '../../types/caseData';
import type { TimelineEvent } from '../../types/timelineEvent';
import { TRIAL_STEP_DEFAULTS, type TrialStep } from '../../types/trialStep';
import type { Witness } from '../../types/witness';
import { findRecords } from '../records';
import { generateOutline } from '../witnesses/outline';
import { createNoteFilter, WITHHELD_TEXT, type WithholdingContext } from './notes';
import {
  getEventReferences,
  getOutlineReferences,
  getStepReferences,
  type SourceReferences,
} from './sourceReferences';

const DELETED_SOURCE_REASON = 'Draws on a confidential item that has been deleted';

/** Text that names a withheld exhibit counts as a link to it. */
function findLinkReason(recordId: string, { ids, texts }: SourceReferences, context: WithholdingContext) {
  const withheldId = ids.find((id) => context.withheldLabels.has(id));
  if (withheldId) return `Draws on ${context.withheldLabels.get(withheldId)}`;
  return texts.map((text) => context.findNamingReason(text, recordId)).find(Boolean) ?? null;
}

/** Returns null for a withheld event. */
export function filterEvent(event: TimelineEvent, context: WithholdingContext): TimelineEvent | null {
  const reason = event.hasDeletedConfidentialSource
    ? DELETED_SOURCE_REASON
    : findLinkReason(event.id, getEventReferences(event), context);
  if (!reason) return event;
  context.reportItem({ kind: 'event', recordId: event.id, title: event.title, reason });
  return null;
}

export function filterStep(step: TrialStep, context: WithholdingContext): TrialStep {
  const reason = step.hasDeletedConfidentialSource
    ? DELETED_SOURCE_REASON
    : findLinkReason(step.id, getStepReferences(step), context);
  // The keys of `outlineProgress` are derived from the text of an outline, which may be withheld.
  if (!reason) return { ...step, outlineProgress: null };
  context.reportItem({ kind: 'step', recordId: step.id, title: step.title, reason });
  const { id, type, plannedMin, actualMin, done, trialDay } = step;
  return { ...TRIAL_STEP_DEFAULTS, id, type, plannedMin, actualMin, done, trialDay, title: WITHHELD_TEXT };
}

function findOutlineReason(
  witness: Witness,
  filteredExhibits: CaseData['exhibits'],
  context: WithholdingContext,
): string | null {
  if (!witness.outlineEdited) return null;
  if (witness.outlineHasDeletedConfidentialSource) return DELETED_SOURCE_REASON;
  // An outline copies foundation notes, so a reused number that counts in those counts in the outline too.
  const noteSources = findRecords(filteredExhibits, witness.outlineSourceIds).filter(
    ({ foundationNotes }) => foundationNotes === WITHHELD_TEXT,
  );
  const references = getOutlineReferences(witness);
  return (
    [witness, ...noteSources].map(({ id }) => findLinkReason(id, references, context)).find(Boolean) ?? null
  );
}

/** `sources` are the filtered issues, exhibits and clips, from which a replacement outline is generated. */
export function filterWitness(
  witness: Witness,
  sources: Pick<CaseData, 'issues' | 'exhibits' | 'clips'>,
  context: WithholdingContext,
): Witness {
  const filterNote = createNoteFilter(context, witness.id, witness.name);
  const filterIds = (ids: readonly string[]) => ids.filter((id) => !context.withheldLabels.has(id));
  const links = { exhibitIds: filterIds(witness.exhibitIds), clipIds: filterIds(witness.clipIds) };

  const reason = findOutlineReason(witness, sources.exhibits, context);
  if (reason) context.reportItem({ kind: 'outline', recordId: witness.id, title: witness.name, reason });
  const keepsOutline = witness.outlineEdited && !reason;
  const generatedOutline = generateOutline(sources, links);

  return {
    ...witness,
    ...links,
    role: filterNote('role', witness.role),
    notes: filterNote('notes', witness.notes),
    flag: { open: witness.flag.open, text: filterNote('flag', witness.flag.text) },
    outline: keepsOutline ? witness.outline : generatedOutline,
    outlineEdited: keepsOutline,
    generatedOutline,
    outlineSourceIds: filterIds(witness.outlineSourceIds),
    outlineHasDeletedConfidentialSource: false,
  };
}
