import { getPrintableFile } from '../../rules/binder/binderContents';
import { getJuryFile, listJurySetEntries } from '../../rules/binder/jurySet';
import type { CaseCaption, CourtExhibit } from '../../types/courtCase';
import type { WriteChunk } from '../../types/files';
import { rethrowIfCancelled, UserError } from '../../utils/errors';
import { flattenPdf } from '../flattenedPdf';
import { removeImageMetadata } from '../imageMetadata';
import { writeZip } from '../zip';
import { createExhibitStamper, writeStampedExhibit, type StampingContext } from './exhibitStamper';

interface JurySet {
  caption: CaseCaption;
  exhibits: CourtExhibit[];
  addsStickers: boolean;
}

/** Rejects with a `UserError` that names every exhibit whose file is missing or unreadable. */
export function writeJurySet(
  { caption, exhibits, addsStickers }: JurySet,
  context: StampingContext,
  writeChunk: WriteChunk,
): Promise<void> {
  let completedCount = 0;
  const reportProgress = () => context.reportProgress(completedCount, exhibits.length);
  const stamper = createExhibitStamper(
    { caption, exhibits, batesSequence: null },
    { ...context, reportProgress },
  );
  const { unreadableLabels } = stamper.result;

  /** Resolves to null for a damaged file. A spreadsheet or a video is itself the exhibit, and stays as it is. */
  async function removeMetadata({ file }: CourtExhibit, bytes: Uint8Array): Promise<Uint8Array | null> {
    if (file?.kind === 'image') return removeImageMetadata(bytes);
    if (file?.kind !== 'pdf') return bytes;
    return flattenPdf(bytes, context.fontFiles.regular, reportProgress).catch(rethrowIfCancelled);
  }

  async function getExhibitParts(exhibit: CourtExhibit): Promise<Uint8Array[] | null> {
    if (addsStickers && getPrintableFile(exhibit)) return writeStampedExhibit(stamper, exhibit);
    const file = getJuryFile(exhibit);
    const storedBytes = file && (await context.readFile(file, reportProgress));
    const bytes = storedBytes && (await removeMetadata(exhibit, storedBytes));
    return bytes && [bytes];
  }

  async function reportAndWriteChunk(chunk: Uint8Array) {
    await reportProgress();
    await writeChunk(chunk);
  }

  return writeZip(reportAndWriteChunk, async (addEntry) => {
    for (const { exhibit, directory, fileName } of listJurySetEntries(exhibits, addsStickers)) {
      await reportProgress();
      const parts = await getExhibitParts(exhibit);
      if (!parts) unreadableLabels.push(exhibit.label);
      // After a failure the remaining files are only read, so that the error names all of them.
      else if (unreadableLabels.length === 0) await addEntry(`${directory}/${fileName}`, parts);
      completedCount += 1;
    }
    if (unreadableLabels.length > 0) {
      throw new UserError(
        `No jury set was made, because the files of these admitted exhibits are missing or damaged: ${unreadableLabels.join(', ')}. Attach them again.`,
      );
    }
  });
}
