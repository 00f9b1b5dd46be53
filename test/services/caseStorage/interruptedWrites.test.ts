import fc from 'fast-check';
import isEqual from 'fast-deep-equal';
import { deleteRecords, upsertRecord, upsertRecords } from '../../../src/rules/links';
import { moveRecord, updateRecord } from '../../../src/rules/records';
import { addCase } from '../../../src/services/caseStorage/caseLifecycle';
import { loadCase } from '../../../src/services/caseStorage/loadCase';
import { createCaseStore } from '../../../src/stores/caseStore';
import {
  buildBoardItem,
  buildCase,
  buildClip,
  buildEvent,
  buildExhibit,
  buildIssue,
  buildStep,
  buildWitness,
} from '../../builders/caseRecords';
import { createMemoryStorage } from '../../standIns/memoryStorage';
import { createTestDevice } from '../../standIns/testDevice';

const SEED = 20270301;
const LONG_TEXT = 'x'.repeat(22_000);

const pickIds = (records, index) => (records.length === 0 ? [] : [records[index % records.length].id]);
const pickLinks = ({ exhibits, clips }, index) => ({
  exhibitIds: pickIds(exhibits, index),
  clipIds: pickIds(clips, index),
});

const EDITS = {
  addIssue: (caseData) => upsertRecord(caseData, 'issues', buildIssue()),
  importExhibits: (caseData, index) =>
    upsertRecords(
      caseData,
      'exhibits',
      [1, 2].map(() => buildExhibit({ description: LONG_TEXT, issueIds: pickIds(caseData.issues, index) })),
    ),
  editExhibit: (caseData, index) =>
    updateRecord(caseData, 'exhibits', pickIds(caseData.exhibits, index)[0], { title: `Title ${index}` }),
  addWitness: (caseData, index) =>
    upsertRecord(caseData, 'witnesses', buildWitness(pickLinks(caseData, index))),
  addClip: (caseData, index) =>
    upsertRecord(caseData, 'clips', buildClip({ witnessId: pickIds(caseData.witnesses, index)[0] ?? null })),
  addEvent: (caseData, index) => upsertRecord(caseData, 'events', buildEvent(pickLinks(caseData, index))),
  addStep: (caseData, index) => upsertRecord(caseData, 'steps', buildStep(pickLinks(caseData, index))),
  addBoardItem: (caseData, index) =>
    upsertRecords(
      caseData,
      'boardItems',
      pickIds(caseData.exhibits, index).map((exhibitId) => buildBoardItem({ exhibitId })),
    ),
  moveStep: (caseData, index) => moveRecord(caseData, 'steps', pickIds(caseData.steps, index)[0], 0),
  deleteExhibit: (caseData, index) => deleteRecords(caseData, pickIds(caseData.exhibits, index)),
  deleteSeveral: (caseData, index) =>
    deleteRecords(
      caseData,
      [caseData.issues, caseData.witnesses, caseData.clips].flatMap((records) => pickIds(records, index)),
    ),
};

const commandArbitrary = fc.record({
  editName: fc.constantFrom(...Object.keys(EDITS)),
  index: fc.nat(1000),
  fault: fc.constantFrom('none', 'none', 'none', 'reject', 'storeThenReject'),
  faultyWriteIndex: fc.nat(3),
  doesFaultPersist: fc.boolean(),
  relaunchesAfterEdit: fc.constantFrom(false, false, false, true),
});

// Written without the app's link rules, so that it also checks them.
function listDanglingIds({ details, ...collections }) {
  const records = Object.values(collections).flat();
  const knownIds = new Set(records.map(({ id }) => id));
  const linkedIds = records.flatMap((record) =>
    Object.entries(record).flatMap(([field, value]) => (/Ids?$/.test(field) && value ? value : [])),
  );
  return linkedIds.filter((id) => !knownIds.has(id));
}

/** Runs the commands, reopening the case after every single write. Returns the number of reopenings. */
async function runCommands(initialCase, commands) {
  const caseId = initialCase.details.id;
  const storage = createMemoryStorage();
  const readerDevice = createTestDevice({ storage });
  await addCase(readerDevice, initialCase);

  let acceptableCases = [initialCase];
  let activeCommand = null;
  let writeIndex = 0;
  let checkCount = 0;

  async function runWrite(write) {
    const { fault = 'none', faultyWriteIndex, doesFaultPersist } = activeCommand ?? {};
    const isFirstFault = fault !== 'none' && writeIndex === faultyWriteIndex;
    const isFaulty = isFirstFault || (fault !== 'none' && doesFaultPersist && writeIndex > faultyWriteIndex);
    writeIndex += 1;
    if (!isFaulty || (isFirstFault && fault === 'storeThenReject')) await write();
    await checkReopenedCase();
    if (isFaulty) throw new Error('Injected write failure');
  }

  // The store catches errors thrown during a write, so violations are collected and asserted afterwards.
  const violations = [];
  async function checkReopenedCase() {
    checkCount += 1;
    const { status, storedCase } = await loadCase(readerDevice, caseId);
    if (status !== 'ready') return violations.push(`status is ${status}`);
    if (!acceptableCases.some((caseData) => isEqual(caseData, storedCase.caseData)))
      violations.push('neither the case before nor after');
    violations.push(...listDanglingIds(storedCase.caseData));
  }

  const faultyStorage = {
    ...storage,
    setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
    removeItem: (key) => runWrite(() => storage.removeItem(key)),
  };
  const store = createCaseStore(createTestDevice({ storage: faultyStorage }));
  await store.getState().openCase(caseId);

  for (const command of commands) {
    const before = store.getState().caseData;
    const after = EDITS[command.editName](before, command.index);
    if (after === before) continue;
    // After a rejected write, storage may hold either case until a later edit commits.
    acceptableCases = [...acceptableCases, after];
    activeCommand = command;
    writeIndex = 0;
    const [{ status }] = await Promise.allSettled([
      store.getState().editCase({ label: 'Edit', rule: () => after }),
    ]);
    activeCommand = null;
    if (status === 'fulfilled') acceptableCases = [after];
    if (!isEqual(store.getState().caseData, status === 'fulfilled' ? after : before))
      violations.push('wrong case in the store');

    if (command.relaunchesAfterEdit) {
      await store.getState().openCase(caseId);
      if (!acceptableCases.some((caseData) => isEqual(caseData, store.getState().caseData)))
        violations.push('wrong case after relaunch');
      acceptableCases = [store.getState().caseData];
    }
  }
  expect(violations).toEqual([]);
  return checkCount;
}

test('at 10,000 interruption points the stored case is the one before or after the edit', async () => {
  const commandLists = fc.sample(fc.array(commandArbitrary, { minLength: 40, maxLength: 40 }), {
    seed: SEED,
    numRuns: 120,
  });
  let checkCount = 0;
  for (const commands of commandLists) checkCount += await runCommands(buildCase(), commands);
  expect(checkCount).toBeGreaterThanOrEqual(10_000);
});

test('the same holds for a case larger than the 2 MB value limit', async () => {
  const exhibits = Array.from({ length: 120 }, (_, index) =>
    buildExhibit({ number: index + 1, description: LONG_TEXT }),
  );
  const checkCount = await runCommands(
    buildCase({ exhibits }),
    fc.sample(commandArbitrary, { seed: SEED, numRuns: 40 }),
  );
  expect(checkCount).toBeGreaterThan(40);
});
