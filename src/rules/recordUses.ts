import { EXAM_TYPE_LABELS } from '../constants/labels';
import type { CaseData } from '../types/caseData';
import { formatCalendarDate } from '../utils/calendarDates';
import { joinFacts } from '../utils/text';

export interface RecordUse {
  /** The id of the witness, event or step. */
  id: string;
  kind: 'witness' | 'event' | 'step';
  title: string;
  facts: string;
}

/** Returns the witnesses, events and steps that link the exhibit, clip or witness with `recordId`. */
export function listRecordUses(
  { witnesses, events, steps }: Pick<CaseData, 'witnesses' | 'events' | 'steps'>,
  recordId: string,
): RecordUse[] {
  const hasLink = (record: { exhibitIds: string[]; clipIds: string[]; witnessId?: string | null }) =>
    record.exhibitIds.includes(recordId) ||
    record.clipIds.includes(recordId) ||
    record.witnessId === recordId;

  const uses: RecordUse[] = [];
  for (const { id, name, examType } of witnesses.filter(hasLink)) {
    uses.push({
      id,
      kind: 'witness',
      title: name,
      facts: joinFacts(['Witness', EXAM_TYPE_LABELS[examType]]),
    });
  }
  for (const { id, title, date, precision } of events.filter(hasLink)) {
    uses.push({
      id,
      kind: 'event',
      title,
      facts: joinFacts(['Timeline', formatCalendarDate(date, precision)]),
    });
  }
  for (const [index, step] of steps.entries()) {
    if (!hasLink(step)) continue;
    uses.push({
      id: step.id,
      kind: 'step',
      title: step.title,
      facts: joinFacts(['Trial Run', `Step ${index + 1}`]),
    });
  }
  return uses;
}
