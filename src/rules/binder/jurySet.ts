import { OFFERING_PARTY_LABELS } from '../../constants/labels';
import type { CourtCase, CourtExhibit } from '../../types/courtCase';
import type { StoredFile } from '../../types/storedFile';
import { toSafeFileName } from '../../utils/fileNames';

export interface JurySetEntry {
  exhibit: CourtExhibit;
  /** The path without an extension: "Plaintiff/12-a_Supply agreement". */
  basePath: string;
}

export function listAdmittedExhibits({ exhibits }: CourtCase): CourtExhibit[] {
  return exhibits.filter(({ ruling }) => ruling?.kind === 'admitted' || ruling?.kind === 'admittedLimited');
}

function isLettered({ label, prefix }: CourtExhibit): boolean {
  return !/^-\d/.test(label.slice(prefix.length));
}

/** The name must start with a number, so DX-B becomes 2 and keeps its label in the description. */
function formatBaseName(exhibit: CourtExhibit): string {
  const part = exhibit.suffix === '' ? '' : `-${exhibit.suffix.replace('.', '').toLowerCase()}`;
  const description = isLettered(exhibit) ? `${exhibit.label} ${exhibit.description}` : exhibit.description;
  return `${exhibit.number}${part}_${toSafeFileName(description.replaceAll('_', ' '))}`;
}

/** A party with several prefixes gets a directory for each, because PX-5 and DX-5 would both be exhibit 5. */
export function listJurySetEntries(exhibits: readonly CourtExhibit[]): JurySetEntry[] {
  const prefixesByParty = new Map<string, Set<string>>();
  for (const { party, prefix } of exhibits) {
    prefixesByParty.set(party, (prefixesByParty.get(party) ?? new Set<string>()).add(prefix));
  }
  return exhibits.map((exhibit) => {
    const partyName = OFFERING_PARTY_LABELS[exhibit.party];
    const hasOnePrefix = prefixesByParty.get(exhibit.party)?.size === 1;
    const directory = hasOnePrefix ? partyName : `${partyName} (${toSafeFileName(exhibit.prefix)})`;
    return { exhibit, basePath: `${directory}/${formatBaseName(exhibit)}` };
  });
}

/** Returns the file that goes to the jury: the original, or the JPEG copy of an image that needs one. */
export function getJuryFile({ file }: CourtExhibit): StoredFile | null {
  return file?.rendition ?? file;
}

/** Appends the extension of the exhibit's file, or ".pdf" for one that is stamped. */
export function getJuryPath({ exhibit, basePath }: JurySetEntry, addsStickers: boolean): string {
  if (addsStickers && exhibit.file?.kind === 'image') return `${basePath}.pdf`;
  return basePath + (getJuryFile(exhibit)?.storedName.replace(/^[^.]*/, '') ?? '');
}
