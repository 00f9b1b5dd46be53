import { splitIntoVolumes } from '../../rules/binder/binderContents';
import type { Binder } from '../../types/binder';
import { toSafeFileName } from '../../utils/fileNames';
import { joinFacts } from '../../utils/text';
import { insertCover, type Volume } from './cover';
import {
  createExhibitStamper,
  writeStampedExhibit,
  type ExhibitStamper,
  type StampingContext,
  type StampingResult,
} from './exhibitStamper';
import { insertIndex, type IndexEntry } from './indexPages';
import { setBookmarks, setPageLabels } from './navigation';

/** Receives each finished PDF before the next is started, so that one is in memory at a time. */
type WriteFile = (fileName: string, bytes: Uint8Array) => Promise<void>;

async function writeVolume(stamper: ExhibitStamper, binder: Binder, volume: Volume): Promise<Uint8Array> {
  const document = stamper.createDocument();
  const { pdf } = document;
  const entries: IndexEntry[] = [];
  for (const exhibit of volume.exhibits) {
    const pageNumber = pdf.getPageCount() + 1;
    const [page] = await stamper.addExhibit(document, exhibit, pageNumber);
    if (page) entries.push({ exhibit, page, pageNumber });
  }

  const exhibitPageCount = pdf.getPageCount();
  const indexPage = await insertIndex(document, entries, stamper.reportProgress);
  const coverPage = insertCover(document, binder, volume);
  setPageLabels(pdf, pdf.getPageCount() - exhibitPageCount);
  setBookmarks(pdf, [
    { title: 'Cover', page: coverPage },
    { title: 'Index', page: indexPage },
    ...entries.map(({ exhibit, page }) => ({ title: `${exhibit.label}: ${exhibit.description}`, page })),
  ]);
  return stamper.saveDocument(document, joinFacts([binder.caption.name, binder.title, volume.name]));
}

/** Writes one PDF for each volume, with its own cover, index and bookmarks. */
export async function writeBinderVolumes(
  binder: Binder,
  context: StampingContext,
  writeFile: WriteFile,
): Promise<StampingResult> {
  const stamper = createExhibitStamper(binder, context);
  const volumes = splitIntoVolumes(binder.exhibits);
  for (const [index, exhibits] of volumes.entries()) {
    const name = `Volume ${index + 1} of ${volumes.length}`;
    const volume = { exhibits, name: volumes.length > 1 ? name : '' };
    await writeFile(
      `${toSafeFileName(binder.title)} - ${name}.pdf`,
      await writeVolume(stamper, binder, volume),
    );
  }
  return stamper.result;
}

/** Writes one PDF for each exhibit. */
export async function writeSeparateFiles(
  binder: Binder,
  context: StampingContext,
  writeFile: WriteFile,
): Promise<StampingResult> {
  const stamper = createExhibitStamper(binder, context);
  for (const exhibit of binder.exhibits) {
    const fileName = `${toSafeFileName(`${exhibit.label} ${exhibit.description}`)}.pdf`;
    await writeFile(fileName, await writeStampedExhibit(stamper, exhibit));
  }
  return stamper.result;
}
