import type { Exhibit } from '../../types/exhibit';

import { groupItems } from '../../utils/groupItems';
import { compareExhibitNumbers, sortExhibits } from '../numbering/exhibitNumbers';
import { findRecord } from '../records';
import type { AttachmentTarget } from './applyAttachments';
import type { NamedFile } from './matchFiles';

export interface AttachOptions {
  /** The user's corrections, by file id: an exhibit's id, or null to match the file to none. */
  assignments: ReadonlyMap<string, string | null>;
  replacesFiles: boolean;
  createsExhibits: boolean;
}

export interface PlannedFile extends NamedFile, AttachmentTarget {
  /** `keep` leaves the file that the exhibit already has. `skip` leaves an unmatched file out. */
  action: 'attach' | 'replace' | 'keep' | 'create' | 'skip';
  exhibit?: Exhibit;
  /** Why the file matches no exhibit. */
  reason?: string;
}

export interface AttachmentPlan {
  /** In number order. */
  matchedFiles: PlannedFile[];
  unmatchedFiles: PlannedFile[];
  filesToStore: PlannedFile[];
  /** The exhibits that have no file and would get none. */
  exhibitsWithoutFile: Exhibit[];
  /** The counts of the files that `replacesFiles` and `createsExhibits` apply to. */
  replaceableCount: number;
  creatableCount: number;
}

const MAX_NAMED_CANDIDATES = 3;

function describeMismatch({ candidates, number }: NamedFile): string {
  if (candidates.length === 0) {
    return number
      ? `The binder has no ${number.label}.`
      : 'No exhibit’s number or Bates start is in the name.';
  }
  if (candidates.length === 1) return 'You removed its match.';
  const labels = candidates.slice(0, MAX_NAMED_CANDIDATES).map(({ label }) => label);
  return `Could be ${labels.join(' or ')}${candidates.length > labels.length ? ', among others' : ''}.`;
}

/** It never guesses: a file that fits two exhibits, and two files that fit one exhibit, stay unmatched. */
export function planAttachments(
  exhibits: readonly Exhibit[],
  files: readonly NamedFile[],
  { assignments, replacesFiles, createsExhibits }: AttachOptions,
): AttachmentPlan {
  function findTarget({ id, candidates }: NamedFile): Exhibit | undefined {
    if (assignments.has(id)) return findRecord(exhibits, assignments.get(id));
    return candidates.length === 1 ? candidates[0] : undefined;
  }
  const isCreatable = ({ id, candidates }: NamedFile) =>
    assignments.has(id) ? assignments.get(id) === null : candidates.length === 0;
  const replaceAction = replacesFiles ? 'replace' : 'keep';

  const matchedFiles: (PlannedFile & { exhibit: Exhibit })[] = [];
  const unmatchedFiles: PlannedFile[] = [];
  for (const [exhibit, targetFiles] of groupItems(files, findTarget)) {
    const assignedFiles = targetFiles.filter(({ id }) => assignments.has(id));
    const [chosenFile, otherFile] = assignedFiles.length > 0 ? assignedFiles : targetFiles;
    for (const file of targetFiles) {
      if (exhibit && file === chosenFile && !otherFile) {
        matchedFiles.push({
          ...file,
          exhibit,
          exhibitId: exhibit.id,
          action: exhibit.attachment ? replaceAction : 'attach',
        });
      } else {
        const reason = exhibit ? `Another file also fits ${exhibit.label}.` : describeMismatch(file);
        unmatchedFiles.push({
          ...file,
          reason,
          exhibitId: null,
          action: createsExhibits && isCreatable(file) ? 'create' : 'skip',
        });
      }
    }
  }
  matchedFiles.sort((first, second) => compareExhibitNumbers(first.exhibit, second.exhibit));

  const matchedIds = new Set(matchedFiles.map(({ exhibitId }) => exhibitId));
  return {
    matchedFiles,
    unmatchedFiles,
    filesToStore: [...matchedFiles, ...unmatchedFiles].filter(
      ({ action }) => action !== 'keep' && action !== 'skip',
    ),
    exhibitsWithoutFile: sortExhibits(exhibits).filter(
      ({ id, attachment }) => !attachment && !matchedIds.has(id),
    ),
    replaceableCount: matchedFiles.filter(({ exhibit }) => exhibit.attachment).length,
    creatableCount: unmatchedFiles.filter(isCreatable).length,
  };
}
