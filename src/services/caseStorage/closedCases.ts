import { listCaseFiles } from '../../rules/case/caseFiles';
import { copyCase } from '../../rules/case/copyCase';
import type { Device } from '../../types/device';
import type { ReportProgress } from '../../types/progress';
import { UserError } from '../../utils/errors';
import { createEditContext } from '../editContext';
import { addCase, runWithCaseLock } from './caseLifecycle';
import { loadCase } from './loadCase';
import { saveCase } from './saveCase';
import type { StoredCase } from './storedCase';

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
  return runWithIntactCase(device, caseId, ({ caseData }) => {
    const copy = copyCase(caseData, `${caseData.details.name} (copy)`, createEditContext(device));
    return addCase(device, copy, async () => {
      const files = listCaseFiles(caseData);
      for (const [index, { storedName }] of files.entries()) {
        await reportProgress(index, files.length);
        // A file that is missing from the original is missing from the copy, and shows the same placeholder.
        const bytes = await device.files.readFile(caseId, storedName);
        if (bytes) await device.files.writeFile(copy.details.id, storedName, bytes);
      }
    });
  });
}
