import type { CaseData } from '../../types/caseData';
import { formatCalendarDate } from '../../utils/calendarDates';
import { formatCite } from '../cites/cites';
import { compareExhibitNumbers } from '../numbering/exhibitNumbers';
import { findRecord, findRecords } from '../records';

export function formatOptionalDate(date: string | null): string {
  return date === null ? '' : formatCalendarDate(date);
}

/** In the case's issue order: "Breach; Damages". */
export function formatIssueCodes({ issues }: Pick<CaseData, 'issues'>, issueIds: readonly string[]): string {
  return issues
    .filter(({ id }) => issueIds.includes(id))
    .map(({ code }) => code)
    .join('; ');
}

export function formatExhibitLabels({ exhibits }: CaseData, exhibitIds: readonly string[]): string {
  return findRecords(exhibits, exhibitIds)
    .sort(compareExhibitNumbers)
    .map(({ label }) => label)
    .join(', ');
}

export function formatClipCites({ clips }: CaseData, clipIds: readonly string[]): string {
  return findRecords(clips, clipIds)
    .map((clip) => formatCite(clip.source, clip))
    .join('; ');
}

export function getWitnessName({ witnesses }: CaseData, witnessId: string | null): string {
  return findRecord(witnesses, witnessId)?.name ?? '';
}
