import {
  createExhibitFormValues,
  saveExhibitForm,
  suggestNumberForLabel,
  toExhibitFormValues,
} from '../../../src/rules/exhibits/exhibitForm';
import { exhibitSchema } from '../../../src/types/exhibit';
import { buildCase, buildEditContext, buildExhibit, buildStep } from '../../builders/caseRecords';

const exhibit = buildExhibit({ formerLabels: ['JX-1', 'JX-2'] });
const caseData = buildCase({ exhibits: [exhibit], steps: [buildStep({ hotCue: 'Offer PX-1, not PX-12.' })] });
const CUSTODY_ENTRY = { date: '2024-03-14', from: 'Acme', to: 'Counsel', note: '' };

function addExhibit(values) {
  const formValues = { ...createExhibitFormValues('PX-2'), title: 'Invoice', ...values };
  return saveExhibitForm(caseData, 'new-id', formValues, buildEditContext()).exhibits[1];
}

function editExhibit(values, currentCase = caseData) {
  const formValues = { ...toExhibitFormValues(currentCase.exhibits[0]), ...values };
  return saveExhibitForm(currentCase, exhibit.id, formValues, buildEditContext());
}

test.each([
  [{ label: 'PX-1' }, { label: 'Number already used.' }],
  [{ label: ' px 001 ' }, { label: 'Number already used.' }],
  [{ label: '' }, { label: 'Enter a number, such as PX-2.' }],
  [{ label: 'DX-' }, { label: 'Enter a number, such as DX-1.' }],
  [{ title: ' ' }, { title: 'Title is required.' }],
  [{ batesStart: 'ABC0100', batesEnd: 'ABC0050' }, { batesEnd: 'Bates end must not be below Bates start.' }],
  [{ batesStart: ' ', batesEnd: 'ABC0050' }, { batesEnd: 'A Bates end needs a Bates start.' }],
  [
    { custodyEntries: [CUSTODY_ENTRY, { ...CUSTODY_ENTRY, date: null }] },
    { 'custodyEntries.1.date': 'Date is required.' },
  ],
])('rejects %j', (values, fieldErrors) => {
  expect(() => addExhibit(values)).toThrow(expect.objectContaining({ fieldErrors }));
});

test('stores a typed number in its standard form', () => {
  expect(addExhibit({ label: 'dx 012a' })).toMatchObject({
    prefix: 'DX',
    number: 12,
    suffix: 'A',
    label: 'DX-12A',
  });
});

test('stores exactly the fields of the schema', () => {
  const addedExhibit = addExhibit({ custodyEntries: [CUSTODY_ENTRY] });
  expect(exhibitSchema.parse(addedExhibit)).toEqual(addedExhibit);
});

test('drops list entries that were left empty', () => {
  const values = {
    objectionResponses: [{ objection: ' ', response: '' }],
    custodyEntries: [{ date: '2024-03-14', from: '', to: '', note: '' }],
  };
  expect(addExhibit(values)).toMatchObject({ objectionResponses: [], custodyEntries: [] });
});

test('saving an unchanged form changes nothing', () => {
  expect(editExhibit({})).toEqual(caseData);
});

test('another spelling of the same number is not a renumbering', () => {
  expect(editExhibit({ label: 'px 01' })).toEqual(caseData);
});

test('a new number keeps the former one, with the other changes of the form', () => {
  expect(editExhibit({ label: 'PX-7', title: 'Lease' }).exhibits).toMatchObject([
    { label: 'PX-7', title: 'Lease', formerLabels: ['JX-1', 'JX-2', 'PX-1'] },
  ]);
});

test('typed mentions follow a new number', () => {
  expect(editExhibit({ label: 'PX-7' }).steps[0].hotCue).toBe('Offer PX-7, not PX-12.');
});

test('a status change into or out of a ruling is logged in the record', () => {
  const { recordEntries } = editExhibit({ status: 'ready' }, editExhibit({ status: 'admitted' }));
  expect(recordEntries.map(({ kind }) => kind)).toEqual(['admitted', 'reopened']);
});

test.each([
  ['', 'PX-2'],
  ['9', 'PX-2'],
  ['dx', 'DX-1'],
  ['JX-4', 'JX-1'],
])('for the typed number "%s" it suggests %s', (typedLabel, expectedLabel) => {
  expect(suggestNumberForLabel(caseData, typedLabel).label).toBe(expectedLabel);
});
