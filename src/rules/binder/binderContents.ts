import type { Binder, BinderScope, BinderSettings } from '../../types/binder';
import type { CaseData } from '../../types/caseData';
import type { CourtCase, CourtExhibit } from '../../types/courtCase';
import type { StoredFile } from '../../types/storedFile';
import { toSafeFileName } from '../../utils/fileNames';
import { isConfidential } from '../confidentiality';
import { findRecord } from '../records';
import { isCourtStub } from '../withholding/courtExhibits';

/** A volume is built in memory, which peaks at several times its size. */
const MAX_VOLUME_BYTES = 50 * 1024 * 1024;
const MAX_VOLUME_PAGES = 3_000;

/** Leaves room in a file name for the binder's title. */
const MAX_CASE_NAME_LENGTH = 30;

/** Returns the PDF or image that a binder prints, or null when the exhibit gets a slip sheet. */
export function getPrintableFile({ file }: CourtExhibit): StoredFile | null {
  return file === null || file.kind === 'other' ? null : (file.rendition ?? file);
}

/** A slip sheet is one page. */
export function countExhibitPages({ file }: CourtExhibit): number {
  return file?.pageCount ?? 1;
}

/** The exhibits linked to a witness, and those that the witness sponsors. */
function listWitnessExhibitIds(
  { witnesses, exhibits }: Pick<CaseData, 'witnesses' | 'exhibits'>,
  witnessId: string | null,
): string[] {
  const witness = findRecord(witnesses, witnessId);
  if (!witness) return [];
  const sponsoredIds = exhibits
    .filter((exhibit) => exhibit.sponsorWitnessId === witness.id)
    .map(({ id }) => id);
  return [...new Set([...witness.exhibitIds, ...sponsoredIds])];
}

export function resolveBinderScope(
  caseData: CaseData,
  { kind, selectedIds, witnessId }: BinderScope,
): Pick<BinderSettings, 'exhibitIds' | 'witnessId'> {
  if (kind === 'witness') return { exhibitIds: listWitnessExhibitIds(caseData, witnessId), witnessId };
  return { exhibitIds: kind === 'selection' ? selectedIds : null, witnessId: null };
}

/** A withheld confidential exhibit is left out whole: it has no index row and no slip sheet. */
export function createBinder(courtCase: CourtCase, settings: BinderSettings): Binder {
  const selectedIds = settings.exhibitIds && new Set(settings.exhibitIds);
  const witness = findRecord(courtCase.witnesses, settings.witnessId);
  const generalTitle = selectedIds ? 'Selected Trial Exhibits' : 'Trial Exhibits';
  return {
    caption: courtCase.caption,
    title: witness ? `Exhibits for ${witness.name}` : generalTitle,
    exhibits: courtCase.exhibits.filter(
      (exhibit) => !isCourtStub(exhibit) && (selectedIds?.has(exhibit.id) ?? true),
    ),
    batesSequence: settings.batesSequence,
  };
}

/** The name of the shared file, without its extension. */
export function formatExportName({ caption, title, exhibits }: Omit<Binder, 'batesSequence'>): string {
  const name = toSafeFileName(`${toSafeFileName(caption.name, MAX_CASE_NAME_LENGTH)} - ${title}`);
  return exhibits.some(isConfidential) ? `${name} - CONFIDENTIAL` : name;
}

/** An exhibit is never split, so one past a limit gets a volume of its own. */
export function splitIntoVolumes(exhibits: readonly CourtExhibit[]): CourtExhibit[][] {
  const volumes: { exhibits: CourtExhibit[]; byteSize: number; pageCount: number }[] = [];
  for (const exhibit of exhibits) {
    const byteSize = getPrintableFile(exhibit)?.byteSize ?? 0;
    const pageCount = countExhibitPages(exhibit);
    const volume = volumes.at(-1);
    if (
      volume &&
      volume.byteSize + byteSize <= MAX_VOLUME_BYTES &&
      volume.pageCount + pageCount <= MAX_VOLUME_PAGES
    ) {
      volume.exhibits.push(exhibit);
      volume.byteSize += byteSize;
      volume.pageCount += pageCount;
    } else {
      volumes.push({ exhibits: [exhibit], byteSize, pageCount });
    }
  }
  return volumes.map((volume) => volume.exhibits);
}
