// For each kind of record, the text that a renumbering rewrites, in the record and in a draft of its form.
// Testimony and deposition exhibit numbers are part of the court's record, so they are never rewritten.
import type { CaseData } from '../../types/caseData';
import type { Designation } from '../../types/designation';
import type { Exhibit } from '../../types/exhibit';
import type { TimelineEvent } from '../../types/timelineEvent';
import type { TrialStep } from '../../types/trialStep';
import { findRecords } from '../records';
import type { WitnessFormValues } from '../witnesses/witnessEdits';
import type { RewriteText } from './rewriteMentions';

export type RewriteFields<Values> = (
  values: Values,
  rewriteText: RewriteText,
  caseData: CaseData,
) => Partial<Values>;

type ExhibitWording = 'title' | 'description' | 'source' | 'neutralDescription' | 'servedObjection';
type ExhibitNotes = 'authNotes' | 'foundationNotes' | 'objectionResponses' | 'flag';

export function rewriteExhibitText<CustodyEntry extends { note: string }>(
  exhibit: Pick<Exhibit, ExhibitWording | ExhibitNotes> & { custodyEntries: CustodyEntry[] },
  rewriteText: RewriteText,
) {
  const rewriteWording = (text: string) => rewriteText(text, { requiresPrefix: true });
  return {
    title: rewriteWording(exhibit.title),
    description: rewriteWording(exhibit.description),
    source: rewriteWording(exhibit.source),
    neutralDescription: rewriteWording(exhibit.neutralDescription),
    servedObjection: rewriteWording(exhibit.servedObjection),
    authNotes: rewriteText(exhibit.authNotes),
    foundationNotes: rewriteText(exhibit.foundationNotes),
    objectionResponses: exhibit.objectionResponses.map(({ objection, response }) => ({
      objection: rewriteText(objection),
      response: rewriteText(response),
    })),
    custodyEntries: exhibit.custodyEntries.map((entry) => ({ ...entry, note: rewriteText(entry.note) })),
    flag: { ...exhibit.flag, text: rewriteText(exhibit.flag.text) },
  };
}

export function rewriteWitnessText(
  { notes, flag, outline, clipIds, exhibitIds }: WitnessFormValues,
  rewriteText: RewriteText,
  { clips, exhibits }: CaseData,
) {
  const sourceIds = [...new Set([...outline.sourceIds, ...clipIds, ...exhibitIds])];
  const quotations = [
    ...findRecords(clips, sourceIds).map(({ text }) => text),
    ...findRecords(exhibits, sourceIds)
      .map(({ title }) => title)
      .filter((title) => title === rewriteText(title, { requiresPrefix: true })),
  ];
  return {
    notes: rewriteText(notes, { quotations }),
    flag: { ...flag, text: rewriteText(flag.text) },
    outline: {
      ...outline,
      text: rewriteText(outline.text, { quotations }),
      generatedText: rewriteText(outline.generatedText, { quotations }),
    },
  };
}

/** For a clip or a record entry. */
export function rewriteNoteText({ note }: { note: string }, rewriteText: RewriteText) {
  return { note: rewriteText(note) };
}

export function rewriteDesignationText(
  { objection, response }: Pick<Designation, 'objection' | 'response'>,
  rewriteText: RewriteText,
) {
  return {
    objection: rewriteText(objection, { requiresPrefix: true }),
    response: rewriteText(response, { requiresPrefix: true }),
  };
}

export function rewriteEventText(
  { title, description }: Pick<TimelineEvent, 'title' | 'description'>,
  rewriteText: RewriteText,
) {
  return { title: rewriteText(title), description: rewriteText(description) };
}

export function rewriteStepText(
  { title, hotCue }: Pick<TrialStep, 'title' | 'hotCue'>,
  rewriteText: RewriteText,
) {
  return { title: rewriteText(title), hotCue: rewriteText(hotCue) };
}
