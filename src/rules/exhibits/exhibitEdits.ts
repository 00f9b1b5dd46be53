import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import type { Exhibit } from '../../types/exhibit';
import type { Witness } from '../../types/witness';
import type { FieldErrors } from '../../utils/errors';
import { groupItems } from '../../utils/groupItems';
import { isBlank } from '../../utils/text';
import { getBatesError } from './bates';
import { isOpposingExhibit } from './exhibitParty';
import { findExhibitByNumber, getNumberKey } from '../numbering/exhibitNumbers';
import { upsertRecords } from '../links';
import { createRecordEntry, getStatusChangeKind } from '../trial/recordEntries';
import { recordReusedNumbers, releaseRestoredExhibits } from '../withholding/deletedExhibits';
import { findRecord } from '../records';

/** The checks that the Exhibit Form and the list import share. */
export function validateExhibit(exhibits: readonly Exhibit[], exhibit: Exhibit): FieldErrors {
  const errors: FieldErrors = {};
  // An edit that keeps its number cannot take another's, so it need not index every exhibit by number.
  const savedExhibit = findRecord(exhibits, exhibit.id);
  const hasNewNumber = !savedExhibit || getNumberKey(savedExhibit) !== getNumberKey(exhibit);
  if (hasNewNumber && findExhibitByNumber(exhibits, exhibit)) errors.label = 'Number already used.';
  if (isBlank(exhibit.title)) errors.title = 'Title is required.';
  const batesError = getBatesError(exhibit);
  if (batesError) errors.batesEnd = batesError;
  return errors;
}

/** We use an exhibit with the witness who sponsors it, so a new sponsor links it. `caseData` is before the edit. */
function listNewSponsors(caseData: CaseData, exhibits: readonly Exhibit[]): Witness[] {
  const sponsoredExhibits = exhibits.filter(
    (exhibit) =>
      exhibit.sponsorWitnessId !== findRecord(caseData.exhibits, exhibit.id)?.sponsorWitnessId &&
      !isOpposingExhibit(caseData, exhibit),
  );
  return [...groupItems(sponsoredExhibits, ({ sponsorWitnessId }) => sponsorWitnessId)].flatMap(
    ([witnessId, group]) => {
      const witness = findRecord(caseData.witnesses, witnessId);
      if (!witness) return [];
      return { ...witness, exhibitIds: [...new Set([...witness.exhibitIds, ...group.map(({ id }) => id)])] };
    },
  );
}

/** Every form, bulk edit and import writes exhibits through this, so that status and record never disagree. */
export function upsertExhibits(
  caseData: CaseData,
  exhibits: readonly Exhibit[],
  context: EditContext,
): CaseData {
  const entries = exhibits.flatMap(({ id, status }) => {
    const kind = getStatusChangeKind(findRecord(caseData.exhibits, id)?.status, status);
    if (!kind) return [];
    const entry = createRecordEntry(caseData, { exhibitId: id, kind }, context);
    return { ...entry, isUndated: entry.trialDay === null };
  });
  let next = recordReusedNumbers(releaseRestoredExhibits(caseData, exhibits), exhibits);
  next = upsertRecords(
    next,
    'exhibits',
    exhibits.map((exhibit) => ({ ...exhibit, updatedAt: context.now })),
  );
  next = upsertRecords(next, 'witnesses', listNewSponsors(caseData, exhibits));
  return upsertRecords(next, 'recordEntries', entries);
}
