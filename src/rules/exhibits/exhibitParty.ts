import type { CaseData } from '../../types/caseData';
import type { Exhibit, OfferingParty } from '../../types/exhibit';
import { getPrefixParty } from '../numbering/series';

/** With no offering party the prefix decides, and a prefix of no party counts as our side's. */
export function getListingParty({ details }: CaseData, { offeringParty, prefix }: Exhibit): OfferingParty {
  return offeringParty ?? getPrefixParty(prefix) ?? details.ourSide ?? 'plaintiff';
}

/** False for a joint exhibit, and for every exhibit until the case says which side is ours. */
export function isOpposingExhibit(caseData: CaseData, exhibit: Exhibit): boolean {
  const { ourSide } = caseData.details;
  return ourSide !== null && ![ourSide, 'joint'].includes(getListingParty(caseData, exhibit));
}
