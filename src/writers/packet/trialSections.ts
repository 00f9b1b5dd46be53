import {
  EXAM_TYPE_LABELS,
  PREP_STATUS_LABELS,
  STEP_TYPE_LABELS,
  WITNESS_SIDE_LABELS,
} from '../../constants/labels';
import { formatCite } from '../../rules/cites/cites';
import { getConfidentialityLabel } from '../../rules/confidentiality';
import {
  formatClipCites,
  formatExhibitLabels,
  formatIssueCodes,
  formatOptionalDate,
  getWitnessName,
} from '../../rules/papers/cells';
import { REPLACED_OUTLINE_NOTE } from '../../rules/papers/legends';
import { listOutlineParagraphs } from '../../rules/papers/witnessOutline';
import { sortEvents } from '../../rules/timeline/timeline';
import { getStepTotals } from '../../rules/trial/steps';
import { groupItemsByIssue } from '../../rules/witnesses/linkedItems';
import type { CaseData } from '../../types/caseData';
import type { Clip } from '../../types/clip';
import type { FilteredCase } from '../../types/filteredCase';
import type { Witness } from '../../types/witness';
import { formatCalendarDate } from '../../utils/calendarDates';
import { formatCount, joinFacts } from '../../utils/text';
import { renderHtml, type Markup } from './html';
import { createTableSection, type PacketSection } from './section';

function renderWitness({ caseData, replacedOutlineWitnessIds }: FilteredCase, witness: Witness): Markup {
  const { name, role, side, examType, prepStatus } = witness;
  const facts = joinFacts([
    role,
    WITNESS_SIDE_LABELS[side],
    EXAM_TYPE_LABELS[examType],
    PREP_STATUS_LABELS[prepStatus],
  ]);
  const paragraphs = listOutlineParagraphs(caseData, witness).map(({ text, style }) =>
    style === 'heading' ? renderHtml`<h4>${text}</h4>` : renderHtml`<p class="${style}">${text}</p>`,
  );
  return renderHtml`<h3>${name}</h3><p class="muted">${facts}</p>${[
    replacedOutlineWitnessIds.has(witness.id) && renderHtml`<p class="notice">${REPLACED_OUTLINE_NOTE}</p>`,
    paragraphs.length > 0 ? paragraphs : renderHtml`<p>No outline.</p>`,
  ]}\n`;
}

export function createOutlineSection(filteredCase: FilteredCase): PacketSection {
  const pieces = filteredCase.caseData.witnesses.map((witness) => () => renderWitness(filteredCase, witness));
  return { id: 'outlines', title: 'Witness outlines', pieces };
}

function renderClip(caseData: CaseData, clip: Clip): Markup {
  const facts = joinFacts([
    getWitnessName(caseData, clip.witnessId),
    formatOptionalDate(clip.date),
    getConfidentialityLabel(clip),
  ]);
  return renderHtml`<figure>${[
    renderHtml`<figcaption><b>${formatCite(clip.source, clip)}</b>${facts && ` · ${facts}`}</figcaption>`,
    renderHtml`<blockquote><p>${clip.text}</p></blockquote>`,
    clip.note && renderHtml`<p class="muted">Note: ${clip.note}</p>`,
  ]}</figure>\n`;
}

export function createClipSection(caseData: CaseData): PacketSection {
  const pieces = groupItemsByIssue(caseData.issues, { exhibits: [], clips: caseData.clips })
    .filter(({ clips }) => clips.length > 0)
    .flatMap(({ issue, clips }) => [
      () => renderHtml`<h3>${issue.code}</h3>`,
      ...clips.map((clip) => () => renderClip(caseData, clip)),
    ]);
  return { id: 'clips', title: 'Clips by issue', pieces };
}

function formatEvidence(
  caseData: CaseData,
  { exhibitIds, clipIds }: Pick<Witness, 'exhibitIds' | 'clipIds'>,
): string {
  return `${formatExhibitLabels(caseData, exhibitIds)}\n${formatClipCites(caseData, clipIds)}`.trim();
}

export function createTimelineSection(caseData: CaseData): PacketSection {
  return createTableSection({
    id: 'timeline',
    title: 'Timeline',
    widthsByHeading: { Date: 15, Event: 48, Issues: 14, Evidence: 23 },
    items: sortEvents(caseData.events),
    listCells: (event) => [
      formatCalendarDate(event.date, event.precision),
      renderHtml`<b>${event.title}</b>${event.description && `\n${event.description}`}`,
      formatIssueCodes(caseData, event.issueIds),
      formatEvidence(caseData, event),
    ],
  });
}

export function createTrialRunSection(caseData: CaseData): PacketSection {
  const { steps } = caseData;
  return createTableSection({
    id: 'trial-run',
    title: 'Trial run',
    summary: `${formatCount(getStepTotals(steps).plannedMin, 'minute')} planned`,
    widthsByHeading: { 'No.': 6, Step: 41, Type: 11, Minutes: 14, Evidence: 21, Done: 7 },
    items: steps,
    listCells: (step, index) => [
      index + 1,
      [
        renderHtml`<b>${step.title}</b>`,
        step.witnessId !== null && `\nWitness: ${getWitnessName(caseData, step.witnessId)}`,
        step.hotCue && `\nHot cue: ${step.hotCue}`,
      ],
      [STEP_TYPE_LABELS[step.type], step.trialDay !== null && `\nDay ${step.trialDay}`],
      [`${step.plannedMin} planned`, step.actualMin !== null && `\n${step.actualMin} actual`],
      formatEvidence(caseData, step),
      step.done && 'Yes',
    ],
  });
}
