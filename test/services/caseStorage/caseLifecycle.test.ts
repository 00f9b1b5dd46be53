import { rebuildCaseIndex } from '../../../src/services/caseStorage/caseIndex';
import { deleteCase, removeIncompleteCases } from '../../../src/services/caseStorage/caseLifecycle';
import { duplicateCase } from '../../../src/services/caseStorage/closedCases';
import { loadCase } from '../../../src/services/caseStorage/loadCase';
import { createDraftStorage } from '../../../src/services/drafts';
import { buildWitness } from '../../builders/caseRecords';
import { ignoreProgress } from '../../standIns/testDevice';
import { buildExhibitWithFile, FILE_NAME, openStoredCase } from './openStoredCase';

const rejectOperation = () => Promise.reject(new Error('Interrupted'));

async function duplicateAndLoad(device, caseId) {
  await duplicateCase(device, caseId, ignoreProgress);
  const summary = (await rebuildCaseIndex(device)).find(({ id }) => id !== caseId);
  return (await loadCase(device, summary.id)).storedCase.caseData;
}

test('deleting a case leaves no key, draft or file', async () => {
  const { device, caseId, entries } = await openStoredCase();
  await createDraftStorage(device.storage, caseId, 'exhibit:new').writeDraft({ title: 'Draft' });
  await deleteCase(device, caseId);
  expect([...entries.keys(), ...device.files.entries.keys()]).toEqual([]);
});

test('a case can be deleted on a full disk', async () => {
  const { device, caseId, entries } = await openStoredCase();
  device.storage.failWrites = true;
  await deleteCase(device, caseId);
  expect([...entries.keys(), ...device.files.entries.keys()]).toEqual([]);
});

test('an interrupted delete is finished at the next launch', async () => {
  const { device, caseId, entries } = await openStoredCase();
  await expect(
    deleteCase({ ...device, files: { deleteCaseDirectory: rejectOperation } }, caseId),
  ).rejects.toThrow();
  await removeIncompleteCases(device);
  expect([...entries.keys(), ...device.files.entries.keys()]).toEqual([]);
});

test('a case that is open in another tab is not deleted', async () => {
  const { device, caseId } = await openStoredCase();
  await expect(deleteCase({ ...device, acquireCaseLock: async () => null }, caseId)).rejects.toThrow(
    'another tab',
  );
  expect((await loadCase(device, caseId)).status).toBe('ready');
});

test('a duplicate has new ids and keeps its links', async () => {
  const exhibit = buildExhibitWithFile();
  const { device, caseId } = await openStoredCase({
    exhibits: [exhibit],
    witnesses: [buildWitness({ exhibitIds: [exhibit.id] })],
  });
  const copy = await duplicateAndLoad(device, caseId);
  expect(copy.exhibits[0].id).not.toBe(exhibit.id);
  expect(copy.witnesses[0].exhibitIds).toEqual([copy.exhibits[0].id]);
});

test('a duplicate keeps its files when the original is deleted', async () => {
  const { device, caseId } = await openStoredCase();
  const copy = await duplicateAndLoad(device, caseId);
  await deleteCase(device, caseId);
  expect(await device.files.readFile(copy.details.id, FILE_NAME)).toEqual(new Uint8Array([1, 2, 3]));
});

test('an interrupted duplicate is removed at the next launch', async () => {
  const { device, caseId, entries } = await openStoredCase();
  const keysBefore = [...entries.keys(), ...device.files.entries.keys()];
  const interruptedDevice = { ...device, storage: { ...device.storage, removeItem: rejectOperation } };
  await expect(duplicateCase(interruptedDevice, caseId, ignoreProgress)).rejects.toThrow();
  await removeIncompleteCases(device);
  expect([...entries.keys(), ...device.files.entries.keys()]).toEqual(keysBefore);
});

test('a duplicate on a full disk leaves nothing behind', async () => {
  const { device, caseId, entries } = await openStoredCase();
  const entriesBefore = new Map(entries);
  device.files.failWrites = true;
  await expect(duplicateCase(device, caseId, ignoreProgress)).rejects.toThrow('ENOSPC');
  expect(entries).toEqual(entriesBefore);
});
