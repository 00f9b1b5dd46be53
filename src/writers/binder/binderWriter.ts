import { splitIntoVolumes } from '../../rules/binder/binderContents';
import type { Binder, BinderSettings } from '../../types/binder';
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

interface BinderWriter {
  result: StampingResult;
  reportWrittenChunk: ExhibitStamper['reportWrittenChunk'];
  /** Passes each finished PDF to `writeFile` before the next is started, so that one is in memory at a time. */
  writeFiles: (writeFile: WriteFile) => Promise<void>;
}

type WriteFile = (fileName: string, parts: readonly Uint8Array[]) => Promise<void>;

async function writeVolume(stamper: ExhibitStamper, binder: Binder, volume: Volume): Promise<Uint8Array[]> {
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

/** Each volume has its own cover, index and bookmarks. */
async function writeVolumes(stamper: ExhibitStamper, binder: Binder, writeFile: WriteFile): Promise<void> {
  const volumes = splitIntoVolumes(binder.exhibits);
  for (const [index, exhibits] of volumes.entries()) {
    const name = `Volume ${index + 1} of ${volumes.length}`;
    const parts = await writeVolume(stamper, binder, { exhibits, name: volumes.length > 1 ? name : '' });
    await writeFile(`${toSafeFileName(binder.title)} - ${name}.pdf`, parts);
  }
}

async function writeSeparateFiles(
  stamper: ExhibitStamper,
  binder: Binder,
  writeFile: WriteFile,
): Promise<void> {
  for (const exhibit of binder.exhibits) {
    const fileName = `${toSafeFileName(`${exhibit.label} ${exhibit.description}`)}.pdf`;
    await writeFile(fileName, await writeStampedExhibit(stamper, exhibit));
  }
}

export function createBinderWriter(
  binder: Binder,
  output: BinderSettings['output'],
  context: StampingContext,
): BinderWriter {
  const stamper = createExhibitStamper(binder, context);
  const writeOutput = output === 'binder' ? writeVolumes : writeSeparateFiles;
  return {
    result: stamper.result,
    reportWrittenChunk: stamper.reportWrittenChunk,
    writeFiles: (writeFile) => writeOutput(stamper, binder, writeFile),
  };
}
