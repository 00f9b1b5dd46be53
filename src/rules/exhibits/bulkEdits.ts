import isEqual from 'fast-deep-equal';
import type { CaseData } from '../../types/caseData';
import type { EditContext } from '../../types/edit';
import type { Exhibit } from '../../types/exhibit';
import { upsertExhibits } from './exhibitEdits';
import { sortExhibits } from '../numbering/exhibitNumbers';
import { findRecord, findRecords, updateRecord } from '../records';

export type GetExhibitChanges = (
  exhibit: Exhibit,
) => Partial<Pick<Exhibit, 'status' | 'confidentiality' | 'issueIds'>>;

/** Writes only the exhibits that `getChanges` really changes. */
export function updateExhibits(
  caseData: CaseData,
  exhibitIds: readonly string[],
  getChanges: GetExhibitChanges,
  context: EditContext,
): CaseData {
  const changedExhibits = findRecords(caseData.exhibits, exhibitIds).flatMap((exhibit) => {
    const nextExhibit = { ...exhibit, ...getChanges(exhibit) };
    return isEqual(nextExhibit, exhibit) ? [] : nextExhibit;
  });
  return upsertExhibits(caseData, changedExhibits, context);
}

export function addIssues(issueIds: readonly string[]): GetExhibitChanges {
  return (exhibit) => ({ issueIds: [...new Set([...exhibit.issueIds, ...issueIds])] });
}

export function removeIssues(issueIds: readonly string[]): GetExhibitChanges {
  return (exhibit) => ({ issueIds: exhibit.issueIds.filter((id) => !issueIds.includes(id)) });
}

/** Returns the ids in number order, whatever the order in which they were selected. */
export function sortExhibitIds({ exhibits }: CaseData, exhibitIds: readonly string[]): string[] {
  return sortExhibits(findRecords(exhibits, exhibitIds)).map(({ id }) => id);
}

export function linkExhibitsToWitness(
  caseData: CaseData,
  exhibitIds: readonly string[],
  witnessId: string,
): CaseData {
  const linkedIds = findRecord(caseData.witnesses, witnessId)?.exhibitIds ?? [];
  const nextIds = [...new Set([...linkedIds, ...sortExhibitIds(caseData, exhibitIds)])];
  if (nextIds.length === linkedIds.length) return caseData;
  return updateRecord(caseData, 'witnesses', witnessId, { exhibitIds: nextIds });
}
