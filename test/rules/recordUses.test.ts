import { listRecordUses } from '../../src/rules/recordUses';
import { buildCase, buildEvent, buildStep, buildWitness } from '../builders/caseRecords';

const caseData = buildCase({
  witnesses: [buildWitness({ id: 'witness', exhibitIds: ['exhibit'] })],
  events: [buildEvent({ precision: 'month', exhibitIds: ['exhibit'], clipIds: ['clip'] })],
  steps: [buildStep(), buildStep({ witnessId: 'witness', clipIds: ['clip'] })],
});

test.each([
  ['exhibit', ['Witness · Direct', 'Timeline · March 2024']],
  ['clip', ['Timeline · March 2024', 'Trial Run · Step 2']],
  ['witness', ['Trial Run · Step 2']],
  ['unused', []],
])('lists the records that link "%s"', (recordId, expectedFacts) => {
  expect(listRecordUses(caseData, recordId).map(({ facts }) => facts)).toEqual(expectedFacts);
});
