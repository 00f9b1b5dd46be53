import { OFFERING_PARTY_LABELS, PLANNED_USE_LABELS, RECORD_ENTRY_LABELS } from '../../constants/labels';
import type { CourtExhibit } from '../../types/courtCase';
import type { DataColumn } from '../../types/paperDefinition';
import { formatBatesRange } from '../exhibits/bates';
import { isAdmitted } from '../trial/exhibitRecord';
import { isCourtStub } from '../withholding/courtExhibits';
import { formatOptionalDate } from './cells';

function formatRulingCell({ ruling }: CourtExhibit): string {
  return ruling ? `${RECORD_ENTRY_LABELS[ruling.kind]}\n${formatOptionalDate(ruling.date)}`.trim() : '';
}

function formatAdmittedCell(exhibit: CourtExhibit): string {
  const { ruling } = exhibit;
  if (!ruling) return '';
  if (!isAdmitted(exhibit)) return RECORD_ENTRY_LABELS[ruling.kind];
  const text = formatOptionalDate(ruling.date) || 'Yes';
  return ruling.kind === 'admittedLimited' ? `${text}\n(limited purpose)` : text;
}

/** The record has no "marked" entry. An exhibit counts as marked once it is shown, offered or ruled on. */
function isMarked({ markedDate, ruling }: CourtExhibit): boolean {
  return markedDate !== null || (ruling !== null && ruling.kind !== 'withdrawn');
}

const EXHIBIT_COLUMNS = {
  number: { heading: 'No.', width: 54, formatCell: ({ label }) => label },
  plaintiffNumber: {
    heading: 'Plf. No.',
    width: 56,
    formatCell: ({ party, label }) => (party === 'defendant' ? '' : label),
  },
  defendantNumber: {
    heading: 'Def. No.',
    width: 56,
    formatCell: ({ party, label }) => (party === 'plaintiff' ? '' : label),
  },
  description: {
    heading: 'Description',
    width: 140,
    isFlexible: true,
    formatCell: ({ description }) => description,
  },
  date: { heading: 'Date', width: 68, formatCell: ({ date }) => formatOptionalDate(date) },
  bates: {
    heading: 'Bates Range',
    width: 90,
    formatCell: (exhibit) => formatBatesRange(exhibit).replace('–', ' – '),
  },
  pages: { heading: 'Pages', width: 38, formatCell: ({ file }) => String(file?.pageCount ?? '') },
  party: {
    heading: 'Offered By',
    width: 58,
    formatCell: (exhibit) => (isCourtStub(exhibit) ? '' : OFFERING_PARTY_LABELS[exhibit.party]),
  },
  sponsor: { heading: 'Sponsoring Witness', width: 76, formatCell: ({ sponsorName }) => sponsorName },
  use: {
    heading: 'Use',
    width: 66,
    formatCell: ({ plannedUse }) => (plannedUse ? PLANNED_USE_LABELS[plannedUse] : ''),
  },
  objection: {
    heading: 'Objection',
    width: 78,
    isFlexible: true,
    formatCell: ({ servedObjection }) => servedObjection,
  },
  offered: {
    heading: 'Date Offered',
    width: 68,
    formatCell: ({ offeredDate }) => formatOptionalDate(offeredDate),
  },
  marked: { heading: 'Marked', width: 48, formatCell: (exhibit) => (isMarked(exhibit) ? 'Yes' : '') },
  admitted: { heading: 'Admitted', width: 68, formatCell: formatAdmittedCell },
  ruling: { heading: 'Ruling', width: 68, formatCell: formatRulingCell },
} satisfies Record<string, Omit<DataColumn<CourtExhibit>, 'key'>>;

type ExhibitColumnKey = keyof typeof EXHIBIT_COLUMNS;

export function selectExhibitColumns(
  visibleKeys: ExhibitColumnKey[],
  hiddenKeys: ExhibitColumnKey[],
): DataColumn<CourtExhibit>[] {
  return [...visibleKeys, ...hiddenKeys].map((key) => ({
    ...EXHIBIT_COLUMNS[key],
    key,
    isHiddenByDefault: hiddenKeys.includes(key),
  }));
}
