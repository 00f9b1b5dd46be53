import { createEmptyCase } from '../../rules/case/emptyCase';
import { removeDanglingLinks } from '../../rules/links';
import {
  caseCollectionsSchema,
  COLLECTION_NAMES,
  type CaseData,
  type CaseRecord,
  type CollectionName,
} from '../../types/caseData';
import type { Device } from '../../types/device';
import type { ReportProgress } from '../../types/progress';
import { parseJson } from '../../utils/json';
import { ignoreProgress } from '../../utils/progress';
import { getLastKnownDetails, readCaseIndex } from './caseIndex';
import { getHeadKey, getPageKey, listPageIds } from './keys';
import { headSchema, newerHeadSchema, pageSchema, type Head, type Page, type StoredCase } from './storedCase';
import { readText } from './values';

/** The results of concurrent reads are parsed with no pause between them, which delays Cancel. */
const PAGES_PER_BATCH = 40;

export type LoadResult =
  | { status: 'ready'; storedCase: StoredCase }
  /** `caseData` holds the records that could be read. */
  | { status: 'damaged'; caseData: CaseData }
  | { status: 'missing' | 'newerFormat' };

interface LoadedPage extends Page {
  collection: CollectionName;
  revision: number;
  offset: number;
  hasInvalidRecords: boolean;
}

async function loadPage({ storage }: Device, caseId: string, id: string): Promise<LoadedPage | null> {
  const pageText = await readText(storage, getPageKey(caseId, id));
  const page = pageSchema.safeParse(parseJson(pageText)).data;
  if (!pageText || !page) return null;

  const recordSchema = caseCollectionsSchema.shape[page.collection].element;
  const records = page.records.flatMap(
    (record): CaseRecord | [] => recordSchema.safeParse(record).data ?? [],
  );
  const hasInvalidRecords = records.length < page.records.length;
  return { ...page, id, records, characterCount: pageText.length, hasInvalidRecords };
}

async function loadPages(
  device: Device,
  caseId: string,
  pageIds: readonly string[],
  reportProgress: ReportProgress,
) {
  const pages: (LoadedPage | null)[] = [];
  while (pages.length < pageIds.length) {
    const batchIds = pageIds.slice(pages.length, pages.length + PAGES_PER_BATCH);
    pages.push(...(await Promise.all(batchIds.map((id) => loadPage(device, caseId, id)))));
    await reportProgress(pages.length, pageIds.length);
  }
  return pages;
}

async function loadCaseFromHead(
  device: Device,
  head: Head,
  reportProgress: ReportProgress,
): Promise<LoadResult> {
  const { details, revision, setAside } = head;
  const caseData = { ...createEmptyCase(details.id, details.createdAt), details };
  const pages: StoredCase['pages'] = {};

  const pageIds = COLLECTION_NAMES.flatMap((name) => head.pageIds[name]);
  const remainingPages = await loadPages(device, details.id, pageIds, reportProgress);
  const intactFlags = COLLECTION_NAMES.map((name) => {
    const loadedPages = remainingPages.splice(0, head.pageIds[name].length);
    const readablePages = loadedPages.filter((page): page is LoadedPage => page?.collection === name);
    pages[name] = readablePages;
    Object.assign(caseData, { [name]: readablePages.flatMap((page) => page.records) });
    return (
      readablePages.length === loadedPages.length && !readablePages.some((page) => page.hasInvalidRecords)
    );
  });

  if (intactFlags.includes(false)) return { status: 'damaged', caseData: removeDanglingLinks(caseData) };
  return { status: 'ready', storedCase: { caseData, revision, pages, setAside } };
}

/** With no head to list the current pages, reads all of them and keeps the newest version of each record. */
async function salvageCase(
  device: Device,
  caseId: string,
  pageIds: string[],
  reportProgress: ReportProgress,
): Promise<CaseData> {
  const loadedPages = await loadPages(device, caseId, pageIds, reportProgress);
  const pages = loadedPages
    .filter((page) => page !== null)
    .sort((first, second) => first.revision - second.revision);
  const caseData = createEmptyCase(caseId, device.getCurrentTime().toISOString());
  Object.assign(caseData.details, getLastKnownDetails(await readCaseIndex(device), caseId));

  for (const name of COLLECTION_NAMES) {
    const newestEntries = new Map<string, { record: CaseRecord; index: number }>();
    for (const page of pages.filter(({ collection }) => collection === name)) {
      page.records.forEach((record, index) =>
        newestEntries.set(record.id, { record, index: page.offset + index }),
      );
    }
    const entries = [...newestEntries.values()].sort((first, second) => first.index - second.index);
    Object.assign(caseData, { [name]: entries.map(({ record }) => record) });
  }
  return removeDanglingLinks(caseData);
}

/** Reads a case and writes nothing. */
export async function loadCase(
  device: Device,
  caseId: string,
  reportProgress: ReportProgress = ignoreProgress,
): Promise<LoadResult> {
  const headJson = parseJson(await readText(device.storage, getHeadKey(caseId)));
  if (newerHeadSchema.safeParse(headJson).success) return { status: 'newerFormat' };

  const head = headSchema.safeParse(headJson).data;
  if (head?.details.id === caseId) return loadCaseFromHead(device, head, reportProgress);

  const allKeys = await device.storage.getAllKeys();
  const pageIds = listPageIds(allKeys, caseId);
  if (pageIds.length === 0 && !allKeys.includes(getHeadKey(caseId))) return { status: 'missing' };
  return { status: 'damaged', caseData: await salvageCase(device, caseId, pageIds, reportProgress) };
}
