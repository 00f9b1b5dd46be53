import { upsertRecord } from '../../src/rules/links';
import { CancelledError } from '../../src/utils/errors';
import { buildExhibit, buildWitness } from '../builders/caseRecords';
import { openStoredCase } from '../services/caseStorage/openStoredCase';

test('an edit that is cancelled after its first page is written changes nothing', async () => {
  const { store, caseData, caseId } = await openStoredCase();
  const edit = store.getState().editCase({
    label: 'Imported',
    rule: (previous) =>
      upsertRecord(
        upsertRecord(previous, 'exhibits', buildExhibit({ number: 2 })),
        'witnesses',
        buildWitness(),
      ),
    reportProgress: async (completedCount) => {
      if (completedCount > 0) throw new CancelledError();
    },
  });
  await expect(edit).rejects.toThrow(CancelledError);
  expect(store.getState().caseData).toEqual(caseData);
  await store.getState().openCase(caseId);
  expect(store.getState().caseData).toEqual(caseData);
});
