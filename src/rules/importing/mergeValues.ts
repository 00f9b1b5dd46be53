import { CONFIDENTIALITY_LABELS, EXHIBIT_STATUS_LABELS } from '../../constants/labels';
import type { Exhibit } from '../../types/exhibit';
import type { ImportOptions } from '../../types/exhibitList';
import { isLowerConfidentiality } from '../confidentiality';
import { getBatesKey } from '../exhibits/bates';
import { getStatusChangeKind } from '../trial/recordEntries';

export function lowersConfidentiality(previous: Exhibit, { confidentiality }: Partial<Exhibit>): boolean {
  return confidentiality !== undefined && isLowerConfidentiality(confidentiality, previous.confidentiality);
}

function mergeNotes(previousNote: string, listNote = ''): string {
  if (previousNote.includes(listNote)) return previousNote;
  return listNote.includes(previousNote) ? listNote : `${previousNote}\n${listNote}`;
}

/** Applies a row to an existing exhibit. It loses no note or issue, clears no ruling, and lowers no level unasked. */
export function mergeValues(
  previous: Exhibit,
  values: Partial<Exhibit>,
  options: ImportOptions,
): { exhibit: Exhibit; warnings: string[] } {
  const warnings: string[] = [];
  const exhibit = {
    ...previous,
    ...values,
    authNotes: mergeNotes(previous.authNotes, values.authNotes),
    foundationNotes: mergeNotes(previous.foundationNotes, values.foundationNotes),
    issueIds: [...new Set([...previous.issueIds, ...(values.issueIds ?? [])])],
  };

  if (
    getBatesKey(exhibit.batesStart) !== getBatesKey(previous.batesStart) &&
    !values.batesEnd &&
    previous.batesEnd
  ) {
    warnings.push(`The list has no Bates end for the new start, so it stays ${previous.batesEnd}.`);
  }
  if (lowersConfidentiality(previous, values) && !options.allowsLowerConfidentiality) {
    exhibit.confidentiality = previous.confidentiality;
    warnings.push(
      `Stays ${CONFIDENTIALITY_LABELS[previous.confidentiality]}, although the list has a lower level.`,
    );
  }
  if (getStatusChangeKind(previous.status, exhibit.status) === 'reopened') {
    warnings.push(
      `Stays ${EXHIBIT_STATUS_LABELS[previous.status]}, although the list says ${EXHIBIT_STATUS_LABELS[exhibit.status]}.`,
    );
    exhibit.status = previous.status;
  }
  return { exhibit, warnings };
}
