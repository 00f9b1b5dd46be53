import { CONFIDENTIALITY_LABELS } from '../../constants/labels';
import type { Exhibit } from '../../types/exhibit';
import { memoizeByReference } from '../../utils/memoize';
import { isConfidential } from '../confidentiality';

const indexConfidentialExhibitsByHash = memoizeByReference(
  (exhibits: readonly Exhibit[]) =>
    new Map(exhibits.filter(isConfidential).map((exhibit) => [exhibit.attachment?.sha256, exhibit])),
);

/** Returns a confidential exhibit that has the file of `exhibit`. Both sides often list one document. */
export function findConfidentialCopy(
  exhibits: readonly Exhibit[],
  { attachment }: Exhibit,
): Exhibit | undefined {
  return attachment ? indexConfidentialExhibitsByHash(exhibits).get(attachment.sha256) : undefined;
}

/** Returns why the file of `exhibit` is confidential: "Confidential", "same file as PX-4", or null. */
export function describeFileProtection(exhibits: readonly Exhibit[], exhibit: Exhibit): string | null {
  if (isConfidential(exhibit)) return CONFIDENTIALITY_LABELS[exhibit.confidentiality];
  const copy = findConfidentialCopy(exhibits, exhibit);
  return copy ? `same file as ${copy.label}` : null;
}
