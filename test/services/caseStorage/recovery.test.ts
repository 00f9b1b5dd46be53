import { rebuildCaseIndex } from '../../../src/services/caseStorage/caseIndex';
import { shareRawCaseData } from '../../../src/services/caseStorage/recovery';
import { buildWitness } from '../../builders/caseRecords';
import { buildExhibitWithFile, FILE_NAME, openStoredCase } from './openStoredCase';

const DAMAGED_TEXT = '{"half a note';
const damagePage = ({ entries, exhibitPageKey }) => entries.set(exhibitPageKey, DAMAGED_TEXT);
const damageHead = ({ entries, headKey }) => entries.set(headKey, DAMAGED_TEXT);
const CLEAR_WITNESSES = { label: 'Edit', rule: (caseData) => ({ ...caseData, witnesses: [] }) };

describe.each([
  ['page', damagePage],
  ['head', damageHead],
])('a damaged %s', (_name, damageStorage) => {
  test('makes the case read-only', async () => {
    const { store, entries } = await openStoredCase({}, damageStorage);
    const entriesBefore = new Map(entries);
    await expect(store.getState().editCase(CLEAR_WITNESSES)).rejects.toThrow('read-only');
    expect(entries).toEqual(entriesBefore);
  });

  test('is in the raw data export', async () => {
    const { device, caseId } = await openStoredCase({}, damageStorage);
    await shareRawCaseData(device, caseId);
    expect(device.sharedFiles[0].bytes.toString()).toContain(DAMAGED_TEXT);
  });

  test('is kept, with the files, through recovery, an edit and a reopening', async () => {
    const { device, store, caseId, entries } = await openStoredCase({}, damageStorage);
    await store.getState().recoverCase();
    await store.getState().editCase(CLEAR_WITNESSES);
    await store.getState().openCase(caseId);
    expect(store.getState().status).toBe('ready');
    expect([...entries.values()]).toContain(DAMAGED_TEXT);
    expect(await device.files.listFileNames(caseId)).toEqual([FILE_NAME]);
  });
});

test.each([
  ['exhibits', 'damaged'],
  ['deletedExhibits', 'ready'],
])('a head with no page list for %s loads as %s', async (collectionName, expectedStatus) => {
  const { store } = await openStoredCase({}, ({ entries, headKey }) => {
    const head = JSON.parse(entries.get(headKey));
    delete head.pageIds[collectionName];
    entries.set(headKey, JSON.stringify(head));
  });
  expect(store.getState().status).toBe(expectedStatus);
});

test('records on other pages are read, without their links to lost records', async () => {
  const exhibit = buildExhibitWithFile();
  const witness = buildWitness({ exhibitIds: [exhibit.id] });
  const { store } = await openStoredCase({ exhibits: [exhibit], witnesses: [witness] }, damagePage);
  expect(store.getState().caseData.witnesses).toEqual([{ ...witness, exhibitIds: [] }]);
});

test('an outline that drew on a lost record is treated as confidential', async () => {
  const exhibit = buildExhibitWithFile();
  const witnesses = [buildWitness({ outlineSourceIds: [exhibit.id] })];
  const { store } = await openStoredCase({ exhibits: [exhibit], witnesses }, damagePage);
  expect(store.getState().caseData.witnesses[0].outlineHasDeletedConfidentialSource).toBe(true);
});

test('records are rebuilt from their pages when the head is missing', async () => {
  const { store, caseData } = await openStoredCase({}, ({ entries, headKey }) => entries.delete(headKey));
  expect(store.getState()).toMatchObject({ status: 'damaged', caseData: { exhibits: caseData.exhibits } });
});

test('a case with a damaged head keeps the name that the index holds', async () => {
  const { device, store, caseId, entries } = await openStoredCase();
  await rebuildCaseIndex(device);
  entries.set(`case:${caseId}`, DAMAGED_TEXT);
  await store.getState().openCase(caseId);
  expect(store.getState().caseData.details.name).toBe('Smith v. Acme');
});

test('a newer format is refused and left untouched', async () => {
  const { store, entries } = await openStoredCase({}, ({ entries, headKey }) =>
    entries.set(headKey, '{"formatVersion":2}'),
  );
  const entriesBefore = new Map(entries);
  await store.getState().recoverCase();
  expect(store.getState().status).toBe('newerFormat');
  expect(entries).toEqual(entriesBefore);
});

test.each([
  ['missing', null],
  ['unreadable', DAMAGED_TEXT],
  ['stale', '[]'],
])('a %s index hides no case', async (_name, indexText) => {
  const { device, caseId } = await openStoredCase(
    {},
    ({ entries }) => indexText && entries.set('case-index', indexText),
  );
  expect(await rebuildCaseIndex(device)).toMatchObject([
    { id: caseId, name: 'Smith v. Acme', problem: null },
  ]);
});

test('cases are listed on a full disk', async () => {
  const { device } = await openStoredCase();
  device.storage.failWrites = true;
  expect(await rebuildCaseIndex(device)).toHaveLength(1);
});
