import type { CaseData } from '../../types/caseData';
import type { StoredFile } from '../../types/storedFile';

/** Every file that the case's records name, once each. Backups, duplicates and cleanup all use this list. */
export function listCaseFiles(caseData: CaseData): StoredFile[] {
  const files = [
    ...caseData.exhibits.flatMap(({ attachment }) => [attachment, attachment?.rendition ?? null]),
    ...caseData.transcripts.map((transcript) => transcript.textFile),
  ].filter((file) => file !== null);
  return [...new Map(files.map((file) => [file.storedName, file])).values()];
}
