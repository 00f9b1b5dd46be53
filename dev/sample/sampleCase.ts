import { createEmptyCase } from '../../src/rules/emptyCase';
import { addCase } from '../../src/services/caseStorage/caseLifecycle';
import type { Device } from '../../src/types/device';

export function addSampleCase(device: Device): Promise<void> {
  const caseData = createEmptyCase(device.createId(), device.getCurrentTime().toISOString());
  return addCase(device, {
    ...caseData,
    details: { ...caseData.details, name: 'Harbor Mill v. Penrose Freight' },
  });
}
