import { listCaseFiles } from '../../rules/case/caseFiles';
import type { Device } from '../../types/device';
import { getDraftKey, getPageKey, listPageIds } from './keys';
import type { StoredCase } from './storedCase';

/**
 * Removes the pages and files that nothing names. It runs only when an intact case is opened, because
 * Undo needs the files of deleted records while the case stays open.
 */
export async function removeUnreferencedData(
  { storage, files }: Device,
  { caseData, pages, setAside }: StoredCase,
): Promise<void> {
  const caseId = caseData.details.id;
  const [allKeys, fileNames] = await Promise.all([storage.getAllKeys(), files.listFileNames(caseId)]);

  const keptPageIds = new Set([
    ...setAside.pageIds,
    ...Object.values(pages)
      .flat()
      .map(({ id }) => id),
  ]);
  for (const pageId of listPageIds(allKeys, caseId)) {
    if (!keptPageIds.has(pageId)) await storage.removeItem(getPageKey(caseId, pageId));
  }

  const draftKeys = allKeys.filter((key) => key.startsWith(getDraftKey(caseId, '')));
  const draftText = (await Promise.all(draftKeys.map((key) => storage.getItem(key)))).join('');
  const keptFileNames = new Set([
    ...setAside.fileNames,
    ...listCaseFiles(caseData).map((file) => file.storedName),
  ]);
  for (const fileName of fileNames) {
    if (!keptFileNames.has(fileName) && !draftText.includes(fileName))
      await files.deleteFile(caseId, fileName);
  }
}
