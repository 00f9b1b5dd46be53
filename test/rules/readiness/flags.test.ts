import { listOpenFlags } from '../../../src/rules/readiness/flags';
import { buildExhibit, buildWitness } from '../../builders/caseRecords';

const OPEN_FLAG = { open: true, text: 'Find the original' };
const NO_FOUNDATION = 'Needs Foundation, with no foundation notes';

test.each([
  ['no flag', {}, []],
  ['a resolved flag', { flag: { ...OPEN_FLAG, open: false } }, []],
  ['an open flag', { flag: OPEN_FLAG }, [[OPEN_FLAG.text]]],
  ['Needs Foundation and notes', { status: 'needsFoundation', foundationNotes: 'Lee signed it.' }, []],
  [
    'Needs Foundation and blank notes',
    { status: 'needsFoundation', foundationNotes: ' \n' },
    [[NO_FOUNDATION]],
  ],
  ['both reasons', { status: 'needsFoundation', flag: OPEN_FLAG }, [[OPEN_FLAG.text, NO_FOUNDATION]]],
])('an exhibit with %s', (_name, fields, expectedReasons) => {
  expect(listOpenFlags([buildExhibit(fields)], []).map(({ reasons }) => reasons)).toEqual(expectedReasons);
});

test('lists a witness with an open flag', () => {
  expect(listOpenFlags([], [buildWitness({ flag: OPEN_FLAG }), buildWitness()])).toMatchObject([
    { kind: 'witness' },
  ]);
});
