import { parseCiteRange } from '../../../src/rules/cites/citeParsing';
import { formatCiteRanges } from '../../../src/rules/cites/cites';
import {
  addDesignations,
  saveDesignationForm,
  toDesignationFormValues,
} from '../../../src/rules/designations/designationEdits';
import { listAcceptedEntries } from '../../../src/rules/designations/designationPaste';
import { buildCase, buildDesignation, buildEditContext } from '../../builders/caseRecords';
import { buildDeposition } from '../../builders/deposition';

const { transcript, pages } = buildDeposition();
const designation = buildDesignation({ transcriptId: transcript.id, objection: '402' });
const caseData = buildCase({ transcripts: [transcript], designations: [designation] });

function addSameRange(party, remark) {
  const group = { transcriptId: transcript.id, party, kind: 'designation' };
  return addDesignations(caseData, group, [{ range: parseCiteRange('45:3-20'), remark }], buildEditContext())
    .designations;
}

function saveChanges(changes) {
  return saveDesignationForm(
    caseData,
    designation,
    { ...toDesignationFormValues(designation), ...changes },
    pages,
  ).designations[0];
}

test('a range outside the transcript blocks a pasted list', () => {
  expect(() => listAcceptedEntries({ listText: '45:1-2\n90:1-2', omitsRejected: false }, pages)).toThrow(
    /1 piece can’t be used/,
  );
});

test('remarks can be left out of a pasted list', () => {
  expect(listAcceptedEntries({ listText: '45:1-2 great for us', keepsRemarks: false }, pages)).toMatchObject([
    { remark: '' },
  ]);
});

test('pasting a range again only adds its new objection', () => {
  expect(addSameRange('plaintiff', '802')).toEqual([{ ...designation, objection: '402; 802' }]);
});

test('the other party can designate the same range', () => {
  expect(addSameRange('defendant', '')).toHaveLength(2);
});

test.each([
  ['45:5-8, 12', '45:5–8; 45:12'],
  ['45:3-10, 11-20', ''],
])('a ruling as to %j is stored as %j', (rulingCites, expected) => {
  expect(formatCiteRanges(saveChanges({ ruling: 'sustained', rulingCites }).rulingRanges)).toBe(expected);
});

test.each([
  [{ cite: '45:20-3' }, /must not come before/],
  [{ cite: '45:3-48:1' }, /48:1 isn’t in this transcript/],
  [{ ruling: 'sustained', rulingCites: '45:18-22' }, /outside this designation/],
  [{ ruling: 'sustained', rulingCites: 'the first answer' }, /can’t be read/],
])('the form rejects %j', (changes, message) => {
  expect(() => saveChanges(changes)).toThrow(message);
});
