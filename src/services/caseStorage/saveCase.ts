import { getReadiness } from '../../rules/readiness/readiness';
import { COLLECTION_NAMES, FORMAT_VERSION, type CaseData } from '../../types/caseData';
import type { Device } from '../../types/device';
import type { ReportProgress } from '../../types/progress';
import { getHeadKey, getPageKey } from './keys';
import { writePages } from './paging';
import type { StoredCase } from './storedCase';
import { writeJsonText } from './values';

function writeHead({ storage }: Device, { caseData, revision, pages, setAside }: StoredCase): Promise<void> {
  const head = {
    formatVersion: FORMAT_VERSION,
    revision,
    details: caseData.details,
    readiness: getReadiness(caseData).score,
    pageIds: Object.fromEntries(
      COLLECTION_NAMES.map((name) => [name, pages[name]?.map(({ id }) => id) ?? []]),
    ),
    setAside,
  };
  return writeJsonText(storage, getHeadKey(caseData.details.id), JSON.stringify(head));
}

/**
 * Writes the changed pages under new keys, then the head, which commits the edit, then removes the
 * replaced pages. An interruption at any point leaves either `previous` or `caseData` in storage.
 */
export async function saveCase(
  device: Device,
  previous: StoredCase,
  caseData: CaseData,
  reportProgress?: ReportProgress,
): Promise<StoredCase> {
  const caseId = caseData.details.id;
  const next = { ...previous, caseData, revision: previous.revision + 1, pages: { ...previous.pages } };
  const replacedPageIds: string[] = [];
  const changedNames = COLLECTION_NAMES.filter(
    (name) => !previous.pages[name] || previous.caseData[name] !== caseData[name],
  );
  const totalCount = changedNames.reduce((count, name) => count + caseData[name].length, 0);
  let completedCount = 0;

  for (const name of changedNames) {
    const previousPages = previous.pages[name] ?? [];
    const pages = await writePages(previousPages, caseData[name], {
      createId: device.createId,
      async writePage({ id, offset, serializedRecords }) {
        await reportProgress?.(completedCount + offset, totalCount);
        const pageText = `{"collection":"${name}","revision":${next.revision},"offset":${offset},"records":[${serializedRecords.join(',')}]}`;
        await writeJsonText(device.storage, getPageKey(caseId, id), pageText);
      },
    });
    const keptPages = new Set(pages);
    for (const page of previousPages) if (!keptPages.has(page)) replacedPageIds.push(page.id);
    next.pages[name] = pages;
    completedCount += caseData[name].length;
  }

  try {
    await writeHead(device, next);
  } catch (error) {
    // The rejected head may have been stored, so try to put the previous one back. Both heads' pages remain.
    if (previous.revision > 0) await Promise.allSettled([writeHead(device, previous)]);
    throw error;
  }

  // The edit is committed. A page that cannot be removed now is removed when the case is next opened.
  void Promise.allSettled(replacedPageIds.map((id) => device.storage.removeItem(getPageKey(caseId, id))));
  return next;
}
