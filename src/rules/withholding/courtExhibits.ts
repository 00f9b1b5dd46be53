import type { CaseData } from '../../types/caseData';
import type { CourtExhibit, CourtFile, CourtRuling } from '../../types/courtCase';
import type { Attachment, Exhibit } from '../../types/exhibit';
import { isBlank } from '../../utils/text';
import { isConfidential } from '../confidentiality';
import { getListingParty } from '../exhibits/exhibitParty';
import { isRuledStatus } from '../exhibits/exhibitStatus';
import { findRecord } from '../records';
import { getExhibitRecord } from '../trial/exhibitRecord';

function getCourtDescription(exhibit: Exhibit): string {
  if (!isBlank(exhibit.neutralDescription)) return exhibit.neutralDescription;
  return isConfidential(exhibit) ? 'Confidential document' : exhibit.title;
}

function getCourtRuling({ recordEntries }: CaseData, { id, status }: Exhibit): CourtRuling | null {
  const { ruling } = getExhibitRecord(recordEntries, id);
  const date = ruling && !ruling.isUndated ? ruling.date : null;
  const trialDay = ruling?.trialDay ?? null;
  if (ruling?.kind === 'admittedLimited' || ruling?.kind === 'reserved')
    return { kind: ruling.kind, date, trialDay };
  const isRuled = isRuledStatus(status);
  return isRuled ? { kind: status, date, trialDay } : null;
}

function toCourtFile({
  storedName,
  byteSize,
  sha256,
  mimeType,
  kind,
  pageCount,
  rendition,
}: Attachment): CourtFile {
  return { storedName, byteSize, sha256, mimeType, kind, pageCount, rendition };
}

/** A ruling implies an offer, but a withdrawal does not. */
export function isUnofferedImpeachment(caseData: CaseData, exhibit: Exhibit): boolean {
  if (exhibit.plannedUse !== 'impeachmentOnly') return false;
  const ruling = getCourtRuling(caseData, exhibit);
  const hasOffer = getExhibitRecord(caseData.recordEntries, exhibit.id).offer !== null;
  return !hasOffer && (ruling === null || ruling.kind === 'withdrawn');
}

/** A stub has only its number, Bates range, description and ruling. */
export function isCourtStub(exhibit: CourtExhibit): boolean {
  return exhibit.isWithheld && isConfidential(exhibit);
}

/** `party` stays only to put the number on the right side's list. */
export function toWithheldCourtExhibit(caseData: CaseData, exhibit: Exhibit): CourtExhibit {
  const { id, prefix, number, suffix, label, batesStart, batesEnd, confidentiality } = exhibit;
  return {
    id,
    prefix,
    number,
    suffix,
    label,
    batesStart,
    batesEnd,
    confidentiality,
    description: getCourtDescription(exhibit),
    party: getListingParty(caseData, exhibit),
    ruling: getCourtRuling(caseData, exhibit),
    date: null,
    plannedUse: null,
    servedObjection: '',
    sponsorName: '',
    markedDate: null,
    offeredDate: null,
    file: null,
    isWithheld: true,
  };
}

export function toCourtExhibit(caseData: CaseData, exhibit: Exhibit, isFileWithheld: boolean): CourtExhibit {
  const { entries, offer } = getExhibitRecord(caseData.recordEntries, exhibit.id);
  return {
    ...toWithheldCourtExhibit(caseData, exhibit),
    date: exhibit.date,
    plannedUse: exhibit.plannedUse,
    servedObjection: exhibit.servedObjection,
    sponsorName: findRecord(caseData.witnesses, exhibit.sponsorWitnessId)?.name ?? '',
    markedDate: entries.find(({ kind }) => kind === 'shown' || kind === 'offered')?.date ?? null,
    offeredDate: offer?.date ?? null,
    file: exhibit.attachment && toCourtFile(exhibit.attachment),
    isWithheld: isFileWithheld,
  };
}
