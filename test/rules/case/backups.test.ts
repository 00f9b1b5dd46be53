import { getBackupStatus } from '../../../src/rules/case/backupStatus';
import { listCaseDifferences } from '../../../src/rules/case/caseDifferences';
import { ignoreProgress } from '../../../src/utils/progress';
import { buildCase, buildExhibit, buildStep, TEST_TIMESTAMP } from '../../builders/caseRecords';

test.each([
  [null, false, /^Never backed up/],
  [TEST_TIMESTAMP, true, /No changes since/],
  ['2027-02-01T12:00:00.000Z', false, /Changed since/],
])('with lastBackupAt %s, isCurrent is %s', (lastBackupAt, isCurrent, summary) => {
  expect(getBackupStatus({ lastBackupAt, updatedAt: TEST_TIMESTAMP })).toEqual({
    isCurrent,
    summary: expect.stringMatching(summary),
  });
});

const exhibits = [1, 2, 3, 4, 5, 6, 7, 8].map((number) => buildExhibit({ number }));
const deviceCase = buildCase({ exhibits, steps: [buildStep(), buildStep()] });

test.each([
  ['timestamps alone', { details: { ...deviceCase.details, lastBackupAt: TEST_TIMESTAMP } }, []],
  ['a changed detail', { details: { ...deviceCase.details, court: 'D. Or.' } }, ['Changed']],
  [
    'an added record',
    { exhibits: [...exhibits, buildExhibit({ number: 9 })] },
    ['1 only in the backup: PX-9'],
  ],
  [
    'a changed record',
    { exhibits: [{ ...exhibits[0], title: 'Memo' }, ...exhibits.slice(1)] },
    ['1 changed: PX-1'],
  ],
  [
    'many removed records',
    { exhibits: [] },
    ['8 only on this device: PX-1, PX-2, PX-3, PX-4, PX-5, PX-6 and 2 more'],
  ],
  ['reordered records', { steps: [...deviceCase.steps].reverse() }, ['In a different order']],
])('describes a backup that differs by %s', async (_description, changes, expectedLines) => {
  const differences = await listCaseDifferences(deviceCase, { ...deviceCase, ...changes }, ignoreProgress);
  expect(differences.flatMap(({ lines }) => lines)).toEqual(expectedLines);
});
