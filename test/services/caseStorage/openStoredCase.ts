import { addCase } from '../../../src/services/caseStorage/caseLifecycle';
import { createCaseStore } from '../../../src/stores/caseStore';
import { buildCase, buildExhibit } from '../../builders/caseRecords';
import { createTestDevice } from '../../standIns/testDevice';

export const FILE_NAME = 'contract.pdf';

export function buildExhibitWithFile() {
  const attachment = {
    storedName: FILE_NAME,
    originalName: FILE_NAME,
    byteSize: 3,
    sha256: '',
    mimeType: 'application/pdf',
    kind: 'pdf',
    pageCount: 1,
    rendition: null,
  };
  return buildExhibit({ attachment });
}

/** Stores a case with one file, lets `alterStorage` change the raw entries, and opens the case. */
export async function openStoredCase(collections = {}, alterStorage = () => {}) {
  const device = createTestDevice();
  const caseData = buildCase({ exhibits: [buildExhibitWithFile()], ...collections });
  const caseId = caseData.details.id;
  await addCase(device, caseData, () => device.files.writeFile(caseId, FILE_NAME, [1, 2, 3]));

  const { entries } = device.storage;
  const headKey = `case:${caseId}`;
  const exhibitPageKey = [...entries.keys()].find((key) =>
    entries.get(key).includes('"collection":"exhibits"'),
  );
  alterStorage({ entries, headKey, exhibitPageKey });

  const store = createCaseStore(device);
  await store.getState().openCase(caseId);
  return { device, store, caseData, caseId, entries };
}
