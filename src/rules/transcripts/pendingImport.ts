import type { CaseData } from '../../types/caseData';
import type { StoredFile } from '../../types/storedFile';
import type { ParsedTranscript, Transcript, TranscriptCover, TranscriptPage } from '../../types/transcript';
import { formatCalendarDate } from '../../utils/calendarDates';
import { listTranscriptsNamed } from './transcriptLookup';
import { getSurname, matchWitness } from '../witnesses/witnessNames';

/** A file that has been read and waits for the user to confirm its details. */
export interface PendingImport {
  fileName: string;
  transcript: Transcript;
  /** The witness to add when `transcript.witnessId` is null. A blank name adds nobody. */
  newWitnessName: string;
  /** The first, a middle and the last page. */
  previewPages: TranscriptPage[];
  warnings: string[];
}

interface ReadFile extends ParsedTranscript {
  id: string;
  fileName: string;
  textFile: StoredFile;
}

const PROCEEDING_ABBREVIATIONS = { deposition: 'Dep.', trial: 'Trial Tr.', hearing: 'Hearing Tr.' };

function suggestName({ witnessName, proceeding }: TranscriptCover, fileName: string): string {
  if (witnessName)
    return `${getSurname(witnessName)} ${proceeding ? PROCEEDING_ABBREVIATIONS[proceeding] : 'Tr.'}`;
  if (proceeding && proceeding !== 'deposition') return PROCEEDING_ABBREVIATIONS[proceeding];
  return (
    fileName
      .replace(/\.\w{1,4}$/, '')
      .replaceAll('_', ' ')
      .trim() || 'Transcript'
  );
}

/** A second "Lee Dep." becomes "Lee Dep. (May 9, 2026)", or else "Lee Dep. (2)". */
function makeNameUnique(transcript: Transcript, others: readonly Transcript[]): Transcript {
  const { name, date } = transcript;
  const isTaken = (candidate: Transcript) => listTranscriptsNamed(others, candidate.name).length > 0;
  let candidate = transcript;
  if (date && isTaken(candidate))
    candidate = { ...transcript, name: `${name} (${formatCalendarDate(date)})` };
  for (let count = 2; isTaken(candidate); count += 1)
    candidate = { ...transcript, name: `${name} (${count})` };
  return candidate;
}

function formatPageRange(firstPage: number, lastPage: number): string {
  return firstPage === lastPage ? `${firstPage}` : `${firstPage}–${lastPage}`;
}

function listPageWarnings(pages: readonly TranscriptPage[]): string[] {
  const gaps = pages.flatMap(({ page }, index) => {
    const nextPage = pages[index + 1]?.page ?? page;
    return nextPage > page + 1 ? formatPageRange(page + 1, nextPage - 1) : [];
  });
  const pagesWithoutLines = pages.filter(({ lines }) => lines.length === 0).map(({ page }) => page);
  return [
    gaps.length > 0 && `Missing pages: ${gaps.join(', ')}.`,
    pagesWithoutLines.length > 0 &&
      `Pages left out for having no line numbers: ${pagesWithoutLines.join(', ')}.`,
  ].filter((warning) => warning !== false);
}

/** `transcripts` are those of the case and of the other pending imports. */
export function createPendingImport(
  { id, fileName, textFile, pages, cover, warnings }: ReadFile,
  { transcripts, witnesses }: Pick<CaseData, 'transcripts' | 'witnesses'>,
): PendingImport {
  const citablePages = pages.filter(({ lines }) => lines.length > 0);
  const witness = cover.witnessName ? matchWitness(witnesses, cover.witnessName) : undefined;
  const transcript: Transcript = {
    id,
    name: suggestName(cover, fileName),
    date: cover.date,
    witnessId: witness?.id ?? null,
    confidentiality: cover.confidentiality,
    textFile,
    firstPage: citablePages[0]?.page ?? 0,
    lastPage: citablePages.at(-1)?.page ?? 0,
    pageCount: citablePages.length,
    readingPosition: null,
  };
  const previewIndexes = [0, Math.floor(citablePages.length / 2), citablePages.length - 1];
  const duplicate = transcripts.find((other) => other.textFile.sha256 === textFile.sha256);
  return {
    fileName,
    transcript: makeNameUnique(transcript, transcripts),
    newWitnessName: cover.witnessName ?? '',
    previewPages: citablePages.filter((_page, index) => previewIndexes.includes(index)),
    warnings: [
      ...(duplicate ? [`This has the same text as ${duplicate.name}, so you may not need it.`] : []),
      ...listPageWarnings(pages),
      ...warnings,
    ],
  };
}
