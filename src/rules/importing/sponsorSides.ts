import type { CaseData } from '../../types/caseData';
import type { Exhibit } from '../../types/exhibit';
import type { Witness } from '../../types/witness';
import { getListingParty, isOpposingExhibit } from '../exhibits/exhibitParty';

/** Our witnesses go on our witness list, so one who sponsors only the other side's exhibits must not be ours. */
export function assignSponsorSides(
  caseData: CaseData,
  newWitnesses: readonly Witness[],
  importedExhibits: readonly Exhibit[],
): Witness[] {
  const parties = new Set(
    [...caseData.exhibits, ...importedExhibits].map((exhibit) => getListingParty(caseData, exhibit)),
  );
  const isSideUnknown =
    caseData.details.ourSide === null && parties.has('plaintiff') && parties.has('defendant');
  if (isSideUnknown) return newWitnesses.map((witness) => ({ ...witness, side: 'neutral' }));

  const ourExhibits = importedExhibits.filter((exhibit) => !isOpposingExhibit(caseData, exhibit));
  const ourSponsorIds = new Set(ourExhibits.map(({ sponsorWitnessId }) => sponsorWitnessId));
  return newWitnesses.map((witness) =>
    ourSponsorIds.has(witness.id) ? witness : { ...witness, side: 'opposing', examType: 'cross' },
  );
}
