import { deleteRecords, upsertRecord } from '../../src/rules/links';
import { updateRecord } from '../../src/rules/records';
import { createDraftStorage } from '../../src/services/drafts';
import { buildExhibit, buildWitness, TEST_TIMESTAMP } from '../builders/caseRecords';
import { buildExhibitWithFile, FILE_NAME, openStoredCase } from '../services/caseStorage/openStoredCase';

const DELETE_FIRST_EXHIBIT = {
  label: 'Deleted exhibit',
  rule: (caseData) => deleteRecords(caseData, [caseData.exhibits[0].id]),
};
const createAddEdit = (exhibit) => ({
  label: 'Added exhibit',
  rule: (caseData) => upsertRecord(caseData, 'exhibits', exhibit),
});

test('a failed write puts the previous case back', async () => {
  const { device, store, caseData } = await openStoredCase();
  device.storage.failWrites = true;
  await expect(store.getState().editCase(DELETE_FIRST_EXHIBIT)).rejects.toThrow('full');
  expect(store.getState().caseData).toEqual(caseData);
});

test('undo brings back a deleted exhibit with its links and file', async () => {
  const exhibit = buildExhibitWithFile();
  const { device, store, caseData, caseId } = await openStoredCase({
    exhibits: [exhibit],
    witnesses: [buildWitness({ exhibitIds: [exhibit.id] })],
  });
  await store.getState().editCase(DELETE_FIRST_EXHIBIT);
  await store.getState().undoEdit();
  await store.getState().openCase(caseId);
  expect(store.getState().caseData).toEqual(caseData);
  expect(await device.files.listFileNames(caseId)).toEqual([FILE_NAME]);
});

test('redo brings back undone edits in order', async () => {
  const { store } = await openStoredCase();
  const { editCase, undoEdit, redoEdit } = store.getState();
  await editCase(createAddEdit(buildExhibit({ number: 2 })));
  await editCase(createAddEdit(buildExhibit({ number: 3 })));
  const { exhibits } = store.getState().caseData;
  await Promise.all([undoEdit(), undoEdit(), redoEdit(), redoEdit()]);
  expect(store.getState().caseData.exhibits).toBe(exhibits);
});

test('redo cannot overwrite an edit made after the undo', async () => {
  const { store } = await openStoredCase();
  await store.getState().editCase(DELETE_FIRST_EXHIBIT);
  await store.getState().undoEdit();
  await store.getState().editCase(createAddEdit(buildExhibit({ number: 2 })));
  expect(await store.getState().redoEdit()).toBeNull();
});

test('undo skips a bookkeeping edit and keeps its result', async () => {
  const { store } = await openStoredCase();
  const applyChange = (caseData) => ({
    ...caseData,
    details: { ...caseData.details, lastBackupAt: TEST_TIMESTAMP },
  });
  await store.getState().editCase(DELETE_FIRST_EXHIBIT);
  await store.getState().editCase({ label: 'Backed up', rule: applyChange, isBookkeeping: true });
  expect(await store.getState().undoEdit()).toBe('Deleted exhibit');
  expect(store.getState().caseData.details.lastBackupAt).toBe(TEST_TIMESTAMP);
});

test('a file that nothing names is removed when the case is next opened', async () => {
  const { device, store, caseId } = await openStoredCase();
  await store.getState().editCase(DELETE_FIRST_EXHIBIT);
  await store.getState().openCase(caseId);
  expect(await device.files.listFileNames(caseId)).toEqual([]);
});

test('a file that only a draft names is kept', async () => {
  const { device, store, caseId } = await openStoredCase();
  await createDraftStorage(device.storage, caseId, 'exhibit:new').writeDraft({
    attachment: { storedName: FILE_NAME },
  });
  await store.getState().editCase(DELETE_FIRST_EXHIBIT);
  await store.getState().openCase(caseId);
  expect(await device.files.listFileNames(caseId)).toEqual([FILE_NAME]);
});

test('editing one of 6,000 exhibits writes one page and the head', async () => {
  const exhibits = Array.from({ length: 6_000 }, (_, index) => buildExhibit({ number: index + 1 }));
  const { device, store } = await openStoredCase({ exhibits });
  const setItem = jest.spyOn(device.storage, 'setItem');
  await store.getState().editCase({
    label: 'Edit',
    rule: (caseData) => updateRecord(caseData, 'exhibits', exhibits[3_000].id, { title: 'Lease' }),
  });
  expect(setItem).toHaveBeenCalledTimes(2);
});

test('records added one at a time share a page', async () => {
  const { store, entries } = await openStoredCase();
  for (let number = 2; number <= 20; number += 1)
    await store.getState().editCase(createAddEdit(buildExhibit({ number })));
  expect([...entries.keys()].filter((key) => key.includes(':page:'))).toHaveLength(1);
});

test('a record too large for Android to read back is refused', async () => {
  const { store } = await openStoredCase();
  const edit = createAddEdit(buildExhibit({ number: 2, description: '語'.repeat(700_000) }));
  await expect(store.getState().editCase(edit)).rejects.toThrow('too long');
});

test('the head is longer than the values that iOS keeps in its shared file', async () => {
  const { entries, caseId } = await openStoredCase();
  expect(entries.get(`case:${caseId}`).length).toBeGreaterThan(1_024);
});
