import { listCaseFiles } from '../../rules/case/caseFiles';
import { copyCase } from '../../rules/case/copyCase';
import type { Device } from '../../types/device';
import type { ReportProgress } from '../../types/progress';
import { UserError } from '../../utils/errors';
import { getStageProgress } from '../../utils/progress';
import { createEditContext } from '../editContext';
import { addCase, runWithCaseLock } from './caseLifecycle';
import { loadCase } from './loadCase';
import { saveCase } from './saveCase';
import type { StoredCase } from './storedCase';

/** Copying the records, copying the files and saving the records. */
const DUPLICATE_STAGE_COUNT = 3;

function runWithIntactCase(
  device: Device,
  caseId: string,
  operation: (storedCase: StoredCase) => Promise<unknown>,
): Promise<void> {
  return runWithCaseLock(device, caseId, async () => {
    const result = await loadCase(device, caseId);
    if (result.status !== 'ready')
      throw new UserError('This case can’t be read in full. Open it to see why.');
    await operation(result.storedCase);
  });
}

export function renameCase(device: Device, caseId: string, name: string): Promise<void> {
  return runWithIntactCase(device, caseId, (storedCase) => {
    const details = { ...storedCase.caseData.details, name, updatedAt: createEditContext(device).now };
    return saveCase(device, storedCase, { ...storedCase.caseData, details });
  });
}

export function duplicateCase(device: Device, caseId: string, reportProgress: ReportProgress): Promise<void> {
  return runWithIntactCase(device, caseId, async ({ caseData }) => {
    const name = `${caseData.details.name} (copy)`;
    const copy = await copyCase(
      caseData,
      name,
      createEditContext(device),
      getStageProgress(reportProgress, 0, DUPLICATE_STAGE_COUNT),
    );
    async function copyFiles() {
      const files = listCaseFiles(caseData);
      for (const [index, { storedName }] of files.entries()) {
        await reportProgress(1 + index / files.length, DUPLICATE_STAGE_COUNT);
        // A file that is missing from the original is missing from the copy, and shows the same placeholder.
        const bytes = await device.files.readFile(caseId, storedName);
        if (bytes) await device.files.writeFile(copy.details.id, storedName, bytes);
      }
    }
    await addCase(device, copy, copyFiles, getStageProgress(reportProgress, 2, DUPLICATE_STAGE_COUNT));
  });
}
