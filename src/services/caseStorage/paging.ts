import type { CaseRecord } from '../../types/caseData';
import type { Page } from './storedCase';

const PAGE_CHARACTER_TARGET = 64_000;

interface NewPage {
  id: string;
  /** The index in the collection of the page's first record. */
  offset: number;
  serializedRecords: string[];
}

interface PagePlan {
  pages: Page[];
  newPages: NewPage[];
}

function appendNewPages(
  plan: PagePlan,
  records: readonly CaseRecord[],
  offset: number,
  createId: () => string,
) {
  let serializedRecords: string[] = [];
  let characterCount = 0;
  records.forEach((record, index) => {
    const serializedRecord = JSON.stringify(record);
    serializedRecords.push(serializedRecord);
    characterCount += serializedRecord.length;
    if (characterCount < PAGE_CHARACTER_TARGET && index < records.length - 1) return;

    const id = createId();
    const startIndex = index + 1 - serializedRecords.length;
    plan.pages.push({ id, records: records.slice(startIndex, index + 1), characterCount });
    plan.newPages.push({ id, offset: offset + startIndex, serializedRecords });
    serializedRecords = [];
    characterCount = 0;
  });
}

/** Splits a collection into pages, reusing each previous page whose records are unchanged and still adjacent. */
export function planPages(
  previousPages: readonly Page[],
  records: readonly CaseRecord[],
  createId: () => string,
): PagePlan {
  const pagesByFirstRecord = new Map(previousPages.map((page) => [page.records[0], page]));
  const plan: PagePlan = { pages: [], newPages: [] };

  const appendChangedRange = (startIndex: number, endIndex: number) => {
    if (startIndex === endIndex) return;
    // Rewriting a small preceding page too keeps each added record from getting a page of its own.
    const precedingPage = plan.pages.at(-1);
    const isMerged = precedingPage !== undefined && precedingPage.characterCount < PAGE_CHARACTER_TARGET / 2;
    if (isMerged) plan.pages.pop();
    const offset = isMerged ? startIndex - precedingPage.records.length : startIndex;
    appendNewPages(plan, records.slice(offset, endIndex), offset, createId);
  };

  let changedStartIndex = 0;
  let index = 0;
  while (index < records.length) {
    const page = pagesByFirstRecord.get(records[index]);
    if (page?.records.every((record, pageIndex) => record === records[index + pageIndex])) {
      appendChangedRange(changedStartIndex, index);
      plan.pages.push(page);
      index += page.records.length;
      changedStartIndex = index;
    } else {
      index += 1;
    }
  }
  appendChangedRange(changedStartIndex, records.length);
  return plan;
}
