import type { CaseData } from '../../types/caseData';
import type { Exhibit } from '../../types/exhibit';
import type { StoredFile } from '../../types/storedFile';
import { sortExhibits } from '../numbering/exhibitNumbers';
import { isActiveExhibit } from './exhibitStatus';
import { indexExhibitWarnings } from './exhibitWarnings';

export type FileStatus = 'intact' | 'missing' | 'changed' | 'unreadable';

/** Keyed by `StoredFile.storedName`. */
export type FileStatuses = ReadonlyMap<string, FileStatus>;

export interface FileFinding {
  /** The id of the exhibit or transcript. */
  id: string;
  /** Null for a transcript. */
  exhibitLabel: string | null;
  title: string;
  messages: string[];
}

interface FileReport {
  /** The exhibits and transcripts whose files passed the hash check. */
  intactExhibitCount: number;
  intactTranscriptCount: number;
  failures: FileFinding[];
  warnings: FileFinding[];
  /** Active exhibits with no attachment. */
  withoutFile: FileFinding[];
}

const FAILURE_MESSAGES: Record<Exclude<FileStatus, 'intact'>, string> = {
  missing: 'The file is missing from this device.',
  changed: 'The file has changed since it was added.',
  unreadable: 'The file could not be read.',
};

function createExhibitFinding({ id, label, title }: Exhibit, messages: string[]): FileFinding {
  return { id, exhibitLabel: label, title, messages };
}

/** A file that `statuses` lacks, such as one attached after the check, is neither intact nor a failure. */
export function buildFileReport(
  { exhibits, transcripts }: Pick<CaseData, 'exhibits' | 'transcripts'>,
  statuses: FileStatuses,
): FileReport {
  const getStatus = (file: StoredFile | null | undefined) =>
    file ? statuses.get(file.storedName) : undefined;
  const report: FileReport = {
    intactExhibitCount: 0,
    intactTranscriptCount: 0,
    failures: [],
    warnings: [],
    withoutFile: [],
  };

  for (const exhibit of sortExhibits(exhibits)) {
    const { attachment } = exhibit;
    const originalStatus = getStatus(attachment);
    const status =
      originalStatus === 'intact' ? (getStatus(attachment?.rendition) ?? 'intact') : originalStatus;
    if (status === 'intact') report.intactExhibitCount += 1;
    else if (status) report.failures.push(createExhibitFinding(exhibit, [FAILURE_MESSAGES[status]]));

    const warnings = indexExhibitWarnings(exhibits).get(exhibit.id);
    if (warnings) report.warnings.push(createExhibitFinding(exhibit, warnings));
    if (!attachment && isActiveExhibit(exhibit)) report.withoutFile.push(createExhibitFinding(exhibit, []));
  }

  for (const { id, name, textFile } of transcripts) {
    const status = getStatus(textFile);
    if (status === 'intact') report.intactTranscriptCount += 1;
    else if (status) {
      report.failures.push({ id, exhibitLabel: null, title: name, messages: [FAILURE_MESSAGES[status]] });
    }
  }
  return report;
}
