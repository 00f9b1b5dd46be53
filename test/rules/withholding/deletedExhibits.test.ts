import { copyCase } from '../../../src/rules/case/copyCase';
import { upsertExhibits } from '../../../src/rules/exhibits/exhibitEdits';
import { deleteRecords, upsertRecord } from '../../../src/rules/links';
import { parseExhibitNumber } from '../../../src/rules/numbering/exhibitNumbers';
import { renumberExhibits } from '../../../src/rules/numbering/renumberExhibits';
import { captureNumbering, createNumberingUpdater } from '../../../src/rules/numbering/textNumbering';
import { filterCase } from '../../../src/rules/withholding/filterCase';
import { saveWitnessForm, toWitnessFormValues } from '../../../src/rules/witnesses/witnessEdits';
import { buildCase, buildEditContext, buildExhibit, buildWitness } from '../../builders/caseRecords';
import { buildMarkedCase, CONFIDENTIAL_STEM, findMarkers } from '../../leaks/markedCase';
import { createTestDevice, ignoreProgress } from '../../standIns/testDevice';

const memo = buildExhibit({
  title: 'Secret pricing memo',
  batesStart: 'ABC0050',
  confidentiality: 'confidential',
});
const invoice = buildExhibit({ title: 'Invoice' });
const lease = buildExhibit({ number: 2, title: 'Lease' });
const witness = buildWitness();

function deleteMemo(notes = 'PX-1 shows a 40% margin.', otherExhibits = []) {
  const caseData = buildCase({ exhibits: [memo, ...otherExhibits], witnesses: [{ ...witness, notes }] });
  return deleteRecords(caseData, [memo.id]);
}

function saveExhibit(caseData, exhibit) {
  return upsertExhibits(caseData, [exhibit], buildEditContext());
}

function saveNotes(caseData, notes) {
  return upsertRecord(caseData, 'witnesses', { ...witness, notes });
}

/** Saves `text` as the user's edit of a newly generated outline. */
function saveOutline(caseData, text, sourceIds) {
  const outline = { text, generatedText: '', sourceIds, hasDeletedConfidentialSource: false };
  return saveWitnessForm(caseData, witness.id, { ...toWitnessFormValues(witness), outline });
}

function renumberExhibit(caseData, { id }, label) {
  const changes = [{ exhibitId: id, newNumber: parseExhibitNumber(label, caseData) }];
  return renumberExhibits(caseData, changes, buildEditContext());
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
  const caseData = saveNotes(deleteMemo(), notes);
  expect(await listExportedNotes(caseData)).toEqual([expected]);
});

test.each(['See ABC0050.', 'See PX-1.'])('the later note "%s" is withheld', async (notes) => {
  expect(await listExportedNotes(saveNotes(deleteMemo(''), notes))).toEqual(['[withheld]']);
});

describe('when another exhibit takes the number', () => {
  const caseData = saveExhibit(deleteMemo(), invoice);

  test('only the earlier note is withheld', async () => {
    const laterWitness = buildWitness({ notes: 'Show PX-1.' });
    expect(await listExportedNotes(upsertRecord(caseData, 'witnesses', laterWitness))).toEqual([
      '[withheld]',
      'Show PX-1.',
    ]);
  });

  test('the note stays withheld after that exhibit is renumbered', async () => {
    expect(await listExportedNotes(renumberExhibit(caseData, invoice, 'PX-9'))).toEqual(['[withheld]']);
  });

  test('the note stays withheld in a duplicate of the case', async () => {
    const copy = await copyCase(caseData, 'Copy', buildEditContext(), ignoreProgress);
    expect(await listExportedNotes(copy)).toEqual(['[withheld]']);
  });

  test('a note that was a draft meanwhile is withheld', async () => {
    const numbering = captureNumbering(buildCase({ exhibits: [memo] }), ['See PX-1.']);
    const reusedCase = saveExhibit(deleteMemo(''), invoice);
    const notes = createNumberingUpdater(numbering, reusedCase)?.('See PX-1.') ?? 'See PX-1.';
    expect(await listExportedNotes(saveNotes(reusedCase, notes))).toEqual(['[withheld]']);
  });

  test('an earlier outline is withheld', async () => {
    const outlinedCase = saveExhibit(saveOutline(deleteMemo(''), 'PX-1: 40% margin?', []), invoice);
    expect((await getExportedCase(outlinedCase)).witnesses[0].outline).toBe('');
  });

  test('an outline that is generated again can name that exhibit', async () => {
    const witnesses = [{ ...witness, outline: 'PX-1 Secret pricing memo' }];
    const reusedCase = saveExhibit(
      deleteRecords(buildCase({ exhibits: [memo], witnesses }), [memo.id]),
      invoice,
    );
    const outlinedCase = saveOutline(reusedCase, 'PX-1: who paid?', [invoice.id]);
    expect((await getExportedCase(outlinedCase)).witnesses[0].outline).toBe('PX-1: who paid?');
  });

  test('a later outline that copies a withheld foundation note is withheld', async () => {
    const foundationNotes = 'PX-1 shows a 40% margin.';
    const reusedCase = saveExhibit(deleteMemo('', [{ ...lease, foundationNotes }]), invoice);
    const outlinedCase = saveOutline(reusedCase, `PX-2 Lease – ${foundationNotes}`, [lease.id]);
    expect((await getExportedCase(outlinedCase)).witnesses[0].outline).not.toContain('margin');
  });
});

test('a former number that another exhibit had at the delete is free for later notes', async () => {
  const exhibits = [{ ...memo, formerLabels: ['PX-2'] }, lease];
  const caseData = deleteRecords(buildCase({ exhibits }), [memo.id]);
  expect(await listExportedNotes(saveNotes(caseData, 'Show PX-2.'))).toEqual(['Show PX-2.']);
});

test.each([
  ['PX-1–2 show it.', 'PX-7', 'PX-7, PX-1 [old number] show it.'],
  ['PX-2 and 1 show it.', 'JX-7', 'JX-7 and PX-1 [old number] show it.'],
  ['PX-2 and 1 show it.', 'PX-1', 'PX-1 and PX-1 [old number] show it.'],
])('the note "%s" keeps the deleted number when PX-2 becomes %s', (notes, label, expected) => {
  expect(renumberExhibit(deleteMemo(notes, [lease]), lease, label).witnesses[0].notes).toBe(expected);
});

test('a public version with the same title and Bates start does not release the number', async () => {
  const redactedMemo = { ...lease, title: memo.title, batesStart: memo.batesStart };
  expect(await listExportedNotes(deleteMemo('PX-1 shows a 40% margin.', [redactedMemo]))).toEqual([
    '[withheld]',
  ]);
});

test('the note is released when the document is back as a public exhibit', async () => {
  const caseData = saveExhibit(deleteMemo('Show PX-1.'), { ...memo, id: 'again', confidentiality: 'none' });
  expect(await listExportedNotes(caseData)).toEqual(['Show PX-1.']);
});
