import type { CaseRecord } from '../../types/caseData';
import type { Page } from './storedCase';

const PAGE_CHARACTER_TARGET = 64_000;

interface NewPage {
  id: string;
  /** The index in the collection of the page's first record. */
  offset: number;
  serializedRecords: string[];
}

interface PageWriter {
  createId: () => string;
  writePage: (page: NewPage) => Promise<void>;
}

async function writeNewPages(
  records: readonly CaseRecord[],
  offset: number,
  { createId, writePage }: PageWriter,
) {
  const pages: Page[] = [];
  let serializedRecords: string[] = [];
  let characterCount = 0;
  for (const [index, record] of records.entries()) {
    const serializedRecord = JSON.stringify(record);
    serializedRecords.push(serializedRecord);
    characterCount += serializedRecord.length;
    if (characterCount < PAGE_CHARACTER_TARGET && index < records.length - 1) continue;

    const id = createId();
    const startIndex = index + 1 - serializedRecords.length;
    pages.push({ id, records: records.slice(startIndex, index + 1), characterCount });
    await writePage({ id, offset: offset + startIndex, serializedRecords });
    serializedRecords = [];
    characterCount = 0;
  }
  return pages;
}

/** Writes a collection as pages, reusing each previous page whose records are unchanged and still adjacent. */
export async function writePages(
  previousPages: readonly Page[],
  records: readonly CaseRecord[],
  pageWriter: PageWriter,
): Promise<Page[]> {
  const pagesByFirstRecord = new Map(previousPages.map((page) => [page.records[0], page]));
  const pages: Page[] = [];

  async function writeChangedRange(startIndex: number, endIndex: number) {
    // Rewriting a small preceding page too keeps each added record from getting a page of its own.
    const precedingPage = pages.at(-1);
    const isMerged = precedingPage !== undefined && precedingPage.characterCount < PAGE_CHARACTER_TARGET / 2;
    if (isMerged) pages.pop();
    const offset = isMerged ? startIndex - precedingPage.records.length : startIndex;
    pages.push(...(await writeNewPages(records.slice(offset, endIndex), offset, pageWriter)));
  }

  let changedStartIndex = 0;
  let index = 0;
  while (index < records.length) {
    const page = pagesByFirstRecord.get(records[index]);
    if (page?.records.every((record, pageIndex) => record === records[index + pageIndex])) {
      if (changedStartIndex < index) await writeChangedRange(changedStartIndex, index);
      pages.push(page);
      index += page.records.length;
      changedStartIndex = index;
    } else {
      index += 1;
    }
  }
  if (changedStartIndex < records.length) await writeChangedRange(changedStartIndex, records.length);
  return pages;
}
