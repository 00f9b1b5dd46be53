import { copyCase } from '../../../src/rules/case/copyCase';
import { deleteRecords, upsertRecord } from '../../../src/rules/links';
import { renumberExhibits } from '../../../src/rules/numbering/renumberExhibits';
import { filterCase } from '../../../src/rules/withholding/filterCase';
import { buildCase, buildEditContext, buildExhibit, buildWitness } from '../../builders/caseRecords';
import { buildMarkedCase, CONFIDENTIAL_STEM, findMarkers } from '../../leaks/markedCase';
import { createTestDevice, ignoreProgress } from '../../standIns/testDevice';

const memo = buildExhibit({
  title: 'Secret pricing memo',
  batesStart: 'ABC0050',
  confidentiality: 'confidential',
});
const invoice = buildExhibit({ title: 'Invoice' });
const witness = buildWitness();

function deleteMemo(notes = 'PX-1 shows a 40% margin.') {
  return deleteRecords(buildCase({ exhibits: [memo], witnesses: [{ ...witness, notes }] }), [memo.id]);
}

async function getExportedCase(caseData) {
  return (await filterCase(caseData, { includesConfidential: false }, ignoreProgress)).filteredCase.caseData;
}

async function listExportedNotes(caseData) {
  return (await getExportedCase(caseData)).witnesses.map(({ notes }) => notes);
}

test('no field that named a deleted confidential exhibit is exported', async () => {
  const caseData = await buildMarkedCase(createTestDevice());
  const exportedCase = await getExportedCase(deleteRecords(caseData, [caseData.exhibits[0].id]));
  expect(findMarkers(JSON.stringify(exportedCase), CONFIDENTIAL_STEM)).toEqual([]);
});

test.each([
  ['PX-1 shows a 45% margin.', '[withheld]'],
  ['ABC0050 shows the margin.', '[withheld]'],
  ['The secret pricing memo shows it.', '[withheld]'],
  ['Ask about the delay.', 'Ask about the delay.'],
])('the note edited to "%s" is exported as "%s"', async (notes, expected) => {
  const caseData = upsertRecord(deleteMemo(), 'witnesses', { ...witness, notes });
  expect(await listExportedNotes(caseData)).toEqual([expected]);
});

test('when another exhibit takes the number, only the earlier note is withheld', async () => {
  const caseData = upsertRecord(deleteMemo(), 'exhibits', invoice);
  const laterWitness = buildWitness({ notes: 'Show PX-1.' });
  expect(await listExportedNotes(upsertRecord(caseData, 'witnesses', laterWitness))).toEqual([
    '[withheld]',
    'Show PX-1.',
  ]);
});

test('the note stays withheld when the exhibit that took the number is renumbered', async () => {
  const changes = [
    { exhibitId: invoice.id, newNumber: { prefix: 'PX', number: 9, suffix: '', label: 'PX-9' } },
  ];
  const caseData = renumberExhibits(
    upsertRecord(deleteMemo(), 'exhibits', invoice),
    changes,
    buildEditContext(),
  );
  expect(await listExportedNotes(caseData)).toEqual(['[withheld]']);
});

test('the note stays withheld in a duplicate of the case', async () => {
  const copy = await copyCase(deleteMemo(), 'Copy', buildEditContext(), ignoreProgress);
  expect(await listExportedNotes(copy)).toEqual(['[withheld]']);
});

test('the note is released when the document is back as a public exhibit', async () => {
  const caseData = upsertRecord(deleteMemo('Show PX-1.'), 'exhibits', {
    ...memo,
    id: 'again',
    confidentiality: 'none',
  });
  expect(await listExportedNotes(caseData)).toEqual(['Show PX-1.']);
});

test('a later note that holds its Bates number is withheld', async () => {
  const caseData = upsertRecord(deleteMemo(''), 'witnesses', { ...witness, notes: 'See ABC0050.' });
  expect(await listExportedNotes(caseData)).toEqual(['[withheld]']);
});
