import { EXHIBIT_STATUS_LABELS } from '../../constants/labels';
import type { CaseData } from '../../types/caseData';
import type { Clip } from '../../types/clip';
import type { Exhibit } from '../../types/exhibit';
import { isBlank } from '../../utils/text';
import { formatCiteRange } from '../cites/cites';
import { isActiveExhibit } from '../exhibits/exhibitStatus';
import { findRecord } from '../records';
import { groupItemsByIssue, listWitnessItems, type WitnessLinks } from './linkedItems';

function collapseWhitespace(text: string): string {
  // A single space is not matched, so that typical text is not rebuilt word by word.
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** "p.45:3–20: I signed it. (Lee Dep.)" */
function formatClipLine(clip: Clip): string {
  const line = `p.${formatCiteRange(clip)}: ${collapseWhitespace(clip.text)}`;
  const source = collapseWhitespace(clip.source);
  return source === '' ? line : `${line} (${source})`;
}

/** "PX-4 Invoice [Excluded] – Business record" */
function formatExhibitLine(exhibit: Exhibit): string {
  const statusMark = isActiveExhibit(exhibit) ? '' : ` [${EXHIBIT_STATUS_LABELS[exhibit.status]}]`;
  const line = `${exhibit.label} ${collapseWhitespace(exhibit.title)}${statusMark}`;
  const notes = collapseWhitespace(exhibit.foundationNotes);
  return notes === '' ? line : `${line} – ${notes}`;
}

/**
 * Returns one section for each issue: its code, then a "• " line for each clip and exhibit. A blank line
 * separates sections. The result is empty when nothing is linked.
 */
export function generateOutline(
  caseData: Pick<CaseData, 'issues' | 'exhibits' | 'clips'>,
  witness: WitnessLinks,
): string {
  return groupItemsByIssue(caseData.issues, listWitnessItems(caseData, witness))
    .filter(({ clips, exhibits }) => clips.length + exhibits.length > 0)
    .map(({ issue, clips, exhibits }) => {
      const lines = [...clips.map(formatClipLine), ...exhibits.map(formatExhibitLine)];
      return [issue.code, ...lines.map((line) => `• ${line}`)].join('\n');
    })
    .join('\n\n');
}

/** Returns the witness's saved outline, or else one generated from their links. */
export function getExaminationOutline(caseData: CaseData, witnessId: string | null): string {
  const witness = findRecord(caseData.witnesses, witnessId);
  if (!witness) return '';
  return isBlank(witness.outline) ? generateOutline(caseData, witness) : witness.outline;
}
