import { PARTY_LABELS } from '../../constants/labels';
import type { CitePosition, CiteRange } from '../../types/cite';
import type { Designation } from '../../types/designation';
import { isBlank } from '../../utils/text';
import { containsPosition, formatCiteRanges } from '../cites/cites';

export const DESIGNATION_KIND_LABELS: Record<Designation['kind'], string> = {
  designation: 'Designation',
  counter: 'Counter',
};

export const RULING_LABELS: Record<NonNullable<Designation['ruling']>, string> = {
  sustained: 'Sustained',
  overruled: 'Overruled',
  withdrawn: 'Withdrawn',
};

/** Returns the ranges that `designation.ruling` covers. */
export function listRuledRanges(designation: Designation): CiteRange[] {
  if (designation.ruling === null) return [];
  return designation.rulingRanges.length > 0 ? designation.rulingRanges : [designation];
}

export function hasRulingOnLine(
  designation: Designation,
  ruling: Designation['ruling'],
  line: CitePosition,
): boolean {
  return (
    designation.ruling === ruling &&
    listRuledRanges(designation).some((range) => containsPosition(range, line))
  );
}

/**
 * An objection sustained in part lets the rest be read. One overruled in part, or to a designation
 * withdrawn in part, leaves the rest undecided.
 */
export function isRulingPending({ objection, ruling, rulingRanges }: Designation): boolean {
  if (isBlank(objection)) return false;
  return ruling === null || (ruling !== 'sustained' && rulingRanges.length > 0);
}

/** "Sustained", "Sustained as to 45:5–8", "Pending", or "" when there is nothing to rule on. */
export function formatRuling(designation: Designation): string {
  const { ruling, rulingRanges } = designation;
  const isPending = isRulingPending(designation);
  if (ruling === null) return isPending ? 'Pending' : '';
  if (rulingRanges.length === 0) return RULING_LABELS[ruling];
  return `${RULING_LABELS[ruling]} as to ${formatCiteRanges(rulingRanges)}${isPending ? ', otherwise pending' : ''}`;
}

/** "Plaintiff’s designation", "Defendant’s counter" */
export function formatDesignationKind({ party, kind }: Pick<Designation, 'party' | 'kind'>): string {
  return `${PARTY_LABELS[party]}’s ${DESIGNATION_KIND_LABELS[kind].toLowerCase()}`;
}
