import type { Clip } from '../../types/clip';
import type { Exhibit } from '../../types/exhibit';
import type { Issue } from '../../types/issue';
import type { Witness } from '../../types/witness';
import { compareExhibitNumbers } from '../numbering/exhibitNumbers';
import { findRecords } from '../records';

export type WitnessLinks = Pick<Witness, 'exhibitIds' | 'clipIds'>;

export interface LinkedItems {
  exhibits: Exhibit[];
  clips: Clip[];
}

interface IssueGroup extends LinkedItems {
  issue: Issue;
}

/** Stands for "no issue" in outlines and the Prep Matrix. */
export const OTHER_ISSUE: Issue = { id: 'other', code: 'Other', label: 'Items with no issue' };

// The locale is fixed so that an outline is the same on every device.
const sourceCollator = new Intl.Collator('en');

function compareClips(first: Clip, second: Clip): number {
  return (
    (first.source === second.source ? 0 : sourceCollator.compare(first.source, second.source)) ||
    first.startPage - second.startPage ||
    first.startLine - second.startLine
  );
}

export function listWitnessItems(caseData: LinkedItems, witness: WitnessLinks): LinkedItems {
  return {
    exhibits: findRecords(caseData.exhibits, witness.exhibitIds),
    clips: findRecords(caseData.clips, witness.clipIds),
  };
}

export function listIssueIds({ issueIds }: Exhibit | Clip): string[] {
  return issueIds.length > 0 ? issueIds : [OTHER_ISSUE.id];
}

/** Returns the exhibits sorted by number, and the clips by source and cite. */
export function filterItemsByIssue({ exhibits, clips }: LinkedItems, issueId: string): LinkedItems {
  const hasIssue = (item: Exhibit | Clip) => listIssueIds(item).includes(issueId);
  return {
    exhibits: exhibits.filter(hasIssue).sort(compareExhibitNumbers),
    clips: clips.filter(hasIssue).sort(compareClips),
  };
}

/** Returns a group for each issue and a last one for `OTHER_ISSUE`. An item with two issues is in both. */
export function groupItemsByIssue(issues: readonly Issue[], items: LinkedItems): IssueGroup[] {
  return [...issues, OTHER_ISSUE].map((issue) => ({ issue, ...filterItemsByIssue(items, issue.id) }));
}
