import type { PickedFile } from '../../types/files';
import type { ReportProgress } from '../../types/progress';
import { mapWithProgress } from '../../utils/progress';
import { parseParty } from '../importing/listChoices';
import { getSectionParty } from '../importing/listNumbers';
import type { NumberedCase } from '../numbering/numberIndex';
import { getPartyPrefix, listPrefixes } from '../numbering/series';
import { createFileNameMatcher, type NameMatch } from './fileNameMatching';

export interface NamedFile extends NameMatch {
  id: string;
  file: PickedFile;
}

/** The series that a zip entry's directory names: "DX/12.pdf", "Defendant's Exhibits/12.pdf". */
function getDirectoryPrefix(path: string, casePrefixes: readonly string[]): string | undefined {
  const directoryName = path.split('/').at(-2) ?? '';
  if (casePrefixes.includes(directoryName.toUpperCase())) return directoryName.toUpperCase();
  const party = parseParty(directoryName) ?? getSectionParty(directoryName);
  return party ? getPartyPrefix(party, casePrefixes) : undefined;
}

/** A number with no prefix takes that of its directory, or else `barePrefix`. */
export function matchFiles(
  caseData: NumberedCase,
  files: readonly (PickedFile & { path?: string })[],
  barePrefix: string,
  reportProgress: ReportProgress,
): Promise<NamedFile[]> {
  const casePrefixes = listPrefixes(caseData);
  const matchersByPrefix = new Map<string, (fileName: string) => NameMatch>();
  function matchFile(file: (typeof files)[number], index: number): NamedFile {
    const prefix = getDirectoryPrefix(file.path ?? '', casePrefixes) ?? barePrefix;
    const matchFileName = matchersByPrefix.get(prefix) ?? createFileNameMatcher(caseData, prefix);
    matchersByPrefix.set(prefix, matchFileName);
    return { ...matchFileName(file.name), id: String(index), file };
  }
  return mapWithProgress(files, matchFile, reportProgress);
}
