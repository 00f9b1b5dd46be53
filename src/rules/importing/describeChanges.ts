import isEqual from 'fast-deep-equal';
import { LIST_FIELD_LABELS } from '../../constants/exhibitList';
import {
  CONFIDENTIALITY_LABELS,
  EXHIBIT_STATUS_LABELS,
  OFFERING_PARTY_LABELS,
  PLANNED_USE_LABELS,
} from '../../constants/labels';
import type { CaseData } from '../../types/caseData';
import { EXHIBIT_DEFAULTS, type Exhibit } from '../../types/exhibit';
import type { AcceptedRow, ListField } from '../../types/exhibitList';
import { formatCalendarDate } from '../../utils/calendarDates';
import { listKeys } from '../../utils/collections';
import { findRecord, findRecords } from '../records';

/** The case's issues and witnesses, with those that the import adds. */
export type LinkTargets = Pick<CaseData, 'issues' | 'witnesses'>;
type ExhibitField = ListField & keyof typeof EXHIBIT_DEFAULTS;

const EXHIBIT_FIELDS = listKeys(LIST_FIELD_LABELS).filter(
  (field): field is ExhibitField => field in EXHIBIT_DEFAULTS,
);
const FIELD_LABELS = { ...LIST_FIELD_LABELS, batesStart: 'Bates start', plannedUse: 'Planned use' };

function formatValue(exhibit: Exhibit, field: ExhibitField, { issues, witnesses }: LinkTargets) {
  switch (field) {
    case 'date':
      return exhibit.date && formatCalendarDate(exhibit.date);
    case 'status':
      return EXHIBIT_STATUS_LABELS[exhibit.status];
    case 'confidentiality':
      return CONFIDENTIALITY_LABELS[exhibit.confidentiality];
    case 'offeringParty':
      return exhibit.offeringParty && OFFERING_PARTY_LABELS[exhibit.offeringParty];
    case 'plannedUse':
      return exhibit.plannedUse && PLANNED_USE_LABELS[exhibit.plannedUse];
    case 'issueIds':
      return findRecords(issues, exhibit.issueIds)
        .map(({ code }) => code)
        .join(', ');
    case 'sponsorWitnessId':
      return findRecord(witnesses, exhibit.sponsorWitnessId)?.name;
    default:
      return exhibit[field];
  }
}

/** One line for each field that the row changes: "Custodian: Lee → Ortiz". */
export function describeChanges({ previous, exhibit }: AcceptedRow, targets: LinkTargets): string[] {
  if (!previous) return [];
  return EXHIBIT_FIELDS.filter((field) => !isEqual(previous[field], exhibit[field])).map((field) => {
    const [oldText, newText] = [previous, exhibit].map(
      (version) => formatValue(version, field, targets) || 'empty',
    );
    return `${FIELD_LABELS[field]}: ${oldText} → ${newText}`;
  });
}
