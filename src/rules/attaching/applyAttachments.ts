import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import { EXHIBIT_DEFAULTS, type Attachment, type Exhibit } from '../../types/exhibit';
import type { ExhibitNumber } from '../../types/numberSeries';
import { removeExtension } from '../../utils/fileExtensions';
import { getBatesError } from '../exhibits/bates';
import { upsertExhibits } from '../exhibits/exhibitEdits';
import {
  createExhibitNumber,
  getNumberKey,
  parseExhibitNumber,
  suggestExhibitNumber,
} from '../numbering/exhibitNumbers';
import { parseBatesCell } from '../importing/listBates';
import { findRecord } from '../records';

export interface AttachmentTarget {
  /** Null for a file that becomes a new exhibit. */
  exhibitId: string | null;
  /** The number in the file's name, which a new exhibit takes if it is free. */
  number: ExhibitNumber | null;
}

export interface StoredAttachment extends AttachmentTarget {
  attachment: Attachment;
}

// "HM000100", "HM_000100-HM_000105", but not a camera's or scanner's "IMG_0042"
const BATES_NAME_PATTERN = /^(?!IMG|DSC|PXL|VID|MOV|SCAN)[A-Z][A-Z_-]*0\d{4,}(-[A-Z_-]*\d+)?$/;
// "DX-4 Lease", where the case has no DX series yet
const USUAL_NUMBER_PATTERN = /^[PDJG]T?X[ _-]?\d+[A-Z]?(?![A-Z\d])/i;
const LEADING_YEAR_PATTERN = /^(19|20)\d\d\D/;
// The number that starts "PX-12 - Lease", "Exhibit 12A_Lease" or "012. Lease"
const LEADING_NUMBER_PATTERN = /^([A-Z]+[ ._-]*)?\d+(-?[A-Z]|\.\d+)?[\s._)-]+/i;

function readOwnNumber({ number, attachment }: StoredAttachment, caseData: CaseData): ExhibitNumber | null {
  if (
    LEADING_YEAR_PATTERN.test(attachment.originalName) &&
    number?.number === parseInt(attachment.originalName, 10)
  )
    return null;
  return (
    number ?? parseExhibitNumber(USUAL_NUMBER_PATTERN.exec(attachment.originalName)?.[0] ?? '', caseData)
  );
}

function readNameFields({ originalName }: Attachment, hasOwnNumber: boolean): Partial<Exhibit> {
  const stem = removeExtension(originalName);
  if (BATES_NAME_PATTERN.test(stem)) {
    const { batesStart, batesEnd } = parseBatesCell(stem);
    return { title: stem, batesStart, batesEnd: getBatesError({ batesStart, batesEnd }) ? '' : batesEnd };
  }
  const title = (hasOwnNumber ? stem.replace(LEADING_NUMBER_PATTERN, '') : stem)
    .replace(/[_\s]+/g, ' ')
    .trim();
  return { title: title || originalName };
}

/** Files with a free number in their name keep it, and the others follow the highest number under `barePrefix`. */
function createExhibits(
  caseData: CaseData,
  files: readonly StoredAttachment[],
  barePrefix: string,
  context: EditContext,
): Exhibit[] {
  const usedKeys = new Set(caseData.exhibits.map(getNumberKey));
  let nextNumber = suggestExhibitNumber(caseData, barePrefix).number;
  const ownNumbers = files.map((file) => {
    const number = readOwnNumber(file, caseData);
    if (!number || usedKeys.has(getNumberKey(number))) return null;
    usedKeys.add(getNumberKey(number));
    if (number.prefix === barePrefix) nextNumber = Math.max(nextNumber, number.number + 1);
    return number;
  });

  return files.map(({ attachment }, index) => ({
    ...EXHIBIT_DEFAULTS,
    ...readNameFields(attachment, ownNumbers[index] !== null),
    ...(ownNumbers[index] ??
      createExhibitNumber({ prefix: barePrefix, number: nextNumber++, suffix: '' }, caseData.numberSeries)),
    id: context.createId(),
    updatedAt: context.now,
    attachment,
  }));
}

export function applyAttachments(
  caseData: CaseData,
  files: readonly StoredAttachment[],
  barePrefix: string,
  context: EditContext,
): CaseData {
  const changedExhibits = files.flatMap(({ exhibitId, attachment }) => {
    const exhibit = findRecord(caseData.exhibits, exhibitId);
    return exhibit ? { ...exhibit, attachment } : [];
  });
  const newExhibits = createExhibits(
    caseData,
    files.filter(({ exhibitId }) => exhibitId === null),
    barePrefix,
    context,
  );
  return upsertExhibits(caseData, [...changedExhibits, ...newExhibits], context);
}
