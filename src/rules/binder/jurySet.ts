import { OFFERING_PARTY_LABELS } from '../../constants/labels';
import type { CourtCase, CourtExhibit } from '../../types/courtCase';
import type { StoredFile } from '../../types/storedFile';
import { toSafeFileName } from '../../utils/fileNames';
import { isAdmitted } from '../trial/exhibitRecord';

interface JurySetEntry {
  exhibit: CourtExhibit;
  directory: string;
  /** "12-a_Supply agreement.pdf" */
  fileName: string;
}

export function listAdmittedExhibits({ exhibits }: CourtCase): CourtExhibit[] {
  return exhibits.filter(isAdmitted);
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

function getEntryExtension(exhibit: CourtExhibit, addsStickers: boolean): string {
  if (addsStickers && exhibit.file?.kind === 'image') return '.pdf';
  return getJuryFile(exhibit)?.storedName.replace(/^[^.]*/, '') ?? '';
}

/** A party with several prefixes gets a directory for each, because PX-5 and DX-5 would both be exhibit 5. */
export function listJurySetEntries(exhibits: readonly CourtExhibit[], addsStickers: boolean): JurySetEntry[] {
  const prefixesByParty = new Map<string, Set<string>>();
  for (const { party, prefix } of exhibits) {
    prefixesByParty.set(party, (prefixesByParty.get(party) ?? new Set<string>()).add(prefix));
  }
  return exhibits.map((exhibit) => {
    const partyName = OFFERING_PARTY_LABELS[exhibit.party];
    const hasOnePrefix = prefixesByParty.get(exhibit.party)?.size === 1;
    const directory = hasOnePrefix ? partyName : `${partyName} (${toSafeFileName(exhibit.prefix)})`;
    return {
      exhibit,
      directory,
      fileName: formatBaseName(exhibit) + getEntryExtension(exhibit, addsStickers),
    };
  });
}

/** Returns the file that goes to the jury: the original, or the JPEG copy of an image that needs one. */
export function getJuryFile({ file }: CourtExhibit): StoredFile | null {
  return file?.rendition ?? file;
}
