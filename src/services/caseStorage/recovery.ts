import { listCaseFiles } from '../../rules/case/caseFiles';
import type { CaseData } from '../../types/caseData';
import type { Device } from '../../types/device';
import type { ReportProgress } from '../../types/progress';
import { writeAndShareFile } from '../sharing';
import { getHeadKey, getSetAsideHeadKey, listPageIds, parseCaseId } from './keys';
import { saveCase } from './saveCase';
import { createUnsavedCase, type StoredCase } from './storedCase';
import { readText } from './values';

/** Saves `caseData` over a damaged case, after setting its head, pages and unnamed files aside. */
export async function replaceDamagedCase(
  device: Device,
  caseData: CaseData,
  reportProgress?: ReportProgress,
): Promise<StoredCase> {
  const { storage, files } = device;
  const caseId = caseData.details.id;

  // A failed read rejects here, so that a head that could not be copied is never overwritten.
  const headText = await storage.getItem(getHeadKey(caseId));
  if (headText !== null) await storage.setItem(getSetAsideHeadKey(caseId, device.createId()), headText);

  const namedFiles = new Set(listCaseFiles(caseData).map((file) => file.storedName));
  const setAside = {
    pageIds: listPageIds(await storage.getAllKeys(), caseId),
    fileNames: (await files.listFileNames(caseId)).filter((fileName) => !namedFiles.has(fileName)),
  };
  return saveCase(device, { ...createUnsavedCase(caseData), setAside }, caseData, reportProgress);
}

/** Shares every stored value of a case as text, each under its key. */
export function shareRawCaseData(device: Device, caseId: string): Promise<void> {
  return writeAndShareFile(device, {
    fileName: 'Casebound raw case data - CONFIDENTIAL.txt',
    writeContent: async (writeChunk) => {
      const caseKeys = (await device.storage.getAllKeys()).filter((key) => parseCaseId(key) === caseId);
      for (const key of caseKeys) {
        const text = (await readText(device.storage, key)) ?? '(could not be read)';
        await writeChunk(new TextEncoder().encode(`===== ${key}\n${text.trimEnd()}\n\n`));
      }
    },
  });
}
