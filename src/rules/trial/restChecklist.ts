import type { CaseData } from '../../types/caseData';
import type { Exhibit } from '../../types/exhibit';
import type { Issue } from '../../types/issue';
import type { Witness } from '../../types/witness';
import { sortExhibits } from '../numbering/exhibitNumbers';
import { getExhibitRecord } from './exhibitRecord';
import { isOpposingExhibit } from '../exhibits/exhibitParty';
import { isActiveExhibit } from '../exhibits/exhibitStatus';

export interface RestChecklist {
  shownNotOffered: Exhibit[];
  awaitingRuling: Exhibit[];
  plannedUnused: Exhibit[];
  uncalledWitnesses: Witness[];
  issuesWithoutAdmittedExhibit: Issue[];
}

/** Exhibits that we linked to one of our steps or witnesses, or that our side expects to offer. */
function collectPlannedExhibitIds(caseData: CaseData): Set<string> {
  const { steps, witnesses, exhibits } = caseData;
  // A defendant can have kept the default prefix, PX, and a missed exhibit costs more than an extra one.
  const canBeOurs = (exhibit: Exhibit) =>
    !isOpposingExhibit(caseData, exhibit) ||
    (exhibit.offeringParty === null && exhibit.prefix === caseData.details.defaultPrefix);
  return new Set([
    ...steps.flatMap((step) => (step.chargedSide === 'them' ? [] : step.exhibitIds)),
    ...witnesses.flatMap(({ exhibitIds }) => exhibitIds),
    ...exhibits
      .filter((exhibit) => exhibit.plannedUse === 'expect' && canBeOurs(exhibit))
      .map(({ id }) => id),
  ]);
}

/** A witness counts as called once a Witness step of theirs is done. */
function listUncalledWitnesses({ steps, witnesses }: CaseData): Witness[] {
  const calledIds = new Set(
    steps.filter(({ done, type }) => done && type === 'witness').map(({ witnessId }) => witnessId),
  );
  return witnesses.filter(({ id, side }) => side === 'ours' && !calledIds.has(id));
}

export function buildRestChecklist(caseData: CaseData): RestChecklist {
  const exhibits = sortExhibits(caseData.exhibits);
  const getRecord = ({ id }: Exhibit) => getExhibitRecord(caseData.recordEntries, id);
  const unofferedExhibits = exhibits.filter(
    (exhibit) =>
      isActiveExhibit(exhibit) && exhibit.status !== 'admitted' && !getRecord(exhibit).isAwaitingRuling,
  );
  const plannedIds = collectPlannedExhibitIds(caseData);
  const admittedIssueIds = new Set(
    exhibits.flatMap(({ status, issueIds }) => (status === 'admitted' ? issueIds : [])),
  );
  return {
    shownNotOffered: unofferedExhibits.filter((exhibit) => getRecord(exhibit).firstShown),
    awaitingRuling: exhibits.filter((exhibit) => getRecord(exhibit).isAwaitingRuling),
    plannedUnused: unofferedExhibits.filter(
      (exhibit) => plannedIds.has(exhibit.id) && !getRecord(exhibit).firstShown,
    ),
    uncalledWitnesses: listUncalledWitnesses(caseData),
    issuesWithoutAdmittedExhibit: caseData.issues.filter(({ id }) => !admittedIssueIds.has(id)),
  };
}
