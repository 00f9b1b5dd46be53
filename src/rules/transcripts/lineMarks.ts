import type { CitedLine } from '../../types/cite';
import type { Clip } from '../../types/clip';
import type { Designation } from '../../types/designation';
import { partySchema, type Party } from '../../types/fields';
import type { Issue } from '../../types/issue';
import { containsPosition } from '../cites/cites';
import { hasRulingOnLine } from '../designations/designationRulings';

/** All issues of the case, and the clips and designations of one transcript. */
export interface MarkSources {
  issues: readonly Issue[];
  clips: readonly Clip[];
  designations: readonly Designation[];
}

export interface LineMarks {
  isClipped: boolean;
  /** The issues of every clip that holds the line. */
  issues: Issue[];
  /** The parties whose designation of the line has not been withdrawn. */
  parties: Party[];
  /** An objection to the line was sustained. */
  isStruck: boolean;
}

export function getLineMarks(line: CitedLine, { issues, clips, designations }: MarkSources): LineMarks {
  const lineClips = clips.filter((clip) => containsPosition(clip, line));
  const lineDesignations = designations.filter(
    (designation) => containsPosition(designation, line) && !hasRulingOnLine(designation, 'withdrawn', line),
  );
  return {
    isClipped: lineClips.length > 0,
    issues: issues.filter(({ id }) => lineClips.some(({ issueIds }) => issueIds.includes(id))),
    parties: partySchema.options.filter((party) =>
      lineDesignations.some((designation) => designation.party === party),
    ),
    isStruck: lineDesignations.some((designation) => hasRulingOnLine(designation, 'sustained', line)),
  };
}
