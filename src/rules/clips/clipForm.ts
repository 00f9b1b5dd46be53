import type { CaseData } from '../../types/caseData';
import type { CiteRange } from '../../types/cite';
import { CLIP_DEFAULTS, type Clip } from '../../types/clip';
import type { TranscriptPage } from '../../types/transcript';
import { ValidationError, type FieldErrors } from '../../utils/errors';
import { isBlank } from '../../utils/text';
import { getCiteRangeError, matchSingleCite } from '../cites/citeParsing';
import {
  createCiteRange,
  formatCitePosition,
  getRangeEnd,
  getRangeStart,
  isSingleLine,
} from '../cites/cites';
import { getMissingRangeError } from '../transcripts/transcriptLines';
import { findClipTranscript, listTranscriptsNamed } from '../transcripts/transcriptLookup';
import { upsertClips } from './clipEdits';

export interface ClipFormValues extends Omit<Clip, 'id' | keyof CiteRange> {
  /** "45:3", or a whole range when `end` is blank. */
  start: string;
  end: string;
}

export function toClipFormValues(clip: Clip | undefined): ClipFormValues {
  const { source, date, text, issueIds, witnessId, note, confidentiality, transcriptId } =
    clip ?? CLIP_DEFAULTS;
  const start = clip ? formatCitePosition(getRangeStart(clip)) : '';
  const end = clip ? formatCitePosition(getRangeEnd(clip)) : '';
  return { source, date, text, issueIds, witnessId, note, confidentiality, transcriptId, start, end };
}

/** `range` is null exactly when `errors` has an entry. */
export function parseClipRange(start: string, end: string): { range: CiteRange | null; errors: FieldErrors } {
  const rejectField = (field: 'start' | 'end', message: string) => ({
    range: null,
    errors: { [field]: message },
  });

  const startRange = matchSingleCite(start);
  if (!startRange) return rejectField('start', 'Enter page:line, such as 45:3.');
  const startError = getCiteRangeError(startRange);
  if (startError) return rejectField('start', startError);
  if (isBlank(end)) return { range: startRange, errors: {} };
  if (!isSingleLine(startRange))
    return rejectField('end', 'Clear this, because the start holds a whole range.');

  const endRange = matchSingleCite(end);
  if (!endRange || !isSingleLine(endRange)) return rejectField('end', 'Enter page:line, such as 45:20.');
  const range = createCiteRange(getRangeStart(startRange), getRangeEnd(endRange));
  const rangeError = getCiteRangeError(range);
  return rangeError ? rejectField('end', rangeError) : { range, errors: {} };
}

/**
 * `pages` are those of the transcript that `findClipTranscript` returns for `values`, or null when there is
 * none or its file is unreadable. A typed clip can cite pages that an imported excerpt lacks.
 */
export function saveClipForm(
  caseData: CaseData,
  id: string,
  { start, end, ...values }: ClipFormValues,
  pages: readonly TranscriptPage[] | null,
): CaseData {
  const { range, errors } = parseClipRange(start, end);
  const transcript = findClipTranscript(caseData.transcripts, values);
  const missingRangeError = range && pages && getMissingRangeError(pages, range);
  if (missingRangeError && values.transcriptId !== null) errors.start = missingRangeError;
  else if (isBlank(values.text)) errors.text = 'Quoted text is required.';
  if (!range || Object.keys(errors).length > 0) throw new ValidationError(errors);

  const transcriptId = transcript && !missingRangeError ? transcript.id : null;
  // "lee dep" is cited as "Lee Dep.".
  const source = listTranscriptsNamed(caseData.transcripts, values.source)[0]?.name ?? values.source.trim();
  return upsertClips(caseData, [{ ...values, ...range, id, transcriptId, source, text: values.text.trim() }]);
}
