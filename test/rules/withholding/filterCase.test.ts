import { deleteRecords, removeDanglingLinks } from '../../../src/rules/links';
import { saveEventForm, toEventFormValues } from '../../../src/rules/timeline/eventForm';
import { saveStep, toStepFormValues } from '../../../src/rules/trial/stepForm';
import { filterCase } from '../../../src/rules/withholding/filterCase';
import { formatWithheldCounts } from '../../../src/rules/withholding/summary';
import {
  buildCase,
  buildClip,
  buildEditContext,
  buildEvent,
  buildExhibit,
  buildStep,
  buildWitness,
} from '../../builders/caseRecords';
import { buildCaseWithFiles } from '../../builders/storedAttachments';
import { buildMarkedCase } from '../../leaks/markedCase';
import { createTestDevice, ignoreProgress } from '../../standIns/testDevice';

const confidentialExhibit = buildExhibit({
  title: 'Secret pricing memo',
  confidentiality: 'confidential',
  status: 'ready',
});
const publicExhibit = buildExhibit({ number: 2, title: 'Invoice' });
const confidentialClip = buildClip({ confidentiality: 'attorneysEyesOnly' });

async function filterRecords({ exhibits = [publicExhibit], clips = [], ...collections } = {}) {
  const caseData = buildCase({
    exhibits: [confidentialExhibit, ...exhibits],
    clips: [confidentialClip, ...clips],
    ...collections,
  });
  const { filteredCase, withheldItems } = await filterCase(
    caseData,
    { includesConfidential: false },
    ignoreProgress,
  );
  return { ...filteredCase, ...filteredCase.caseData, withheldItems };
}

test('leaves out exhibits and clips of every level above None', async () => {
  expect(await filterRecords()).toMatchObject({ exhibits: [publicExhibit], clips: [] });
});

test('leaves out a clip whose transcript is confidential', async () => {
  const transcripts = [{ id: 'transcript', name: 'Lee Dep.', confidentiality: 'confidential' }];
  const { clips } = await filterRecords({ transcripts, clips: [buildClip({ transcriptId: 'transcript' })] });
  expect(clips).toEqual([]);
});

test('returns the whole case when confidential items are included', async () => {
  const caseData = buildCase({ exhibits: [confidentialExhibit] });
  const { filteredCase } = await filterCase(caseData, { includesConfidential: true }, ignoreProgress);
  expect(filteredCase.caseData).toEqual(caseData);
});

test('the score is that of the whole case', async () => {
  expect((await filterRecords()).score).toBe(50);
});

test.each([
  [{ exhibitIds: [publicExhibit.id, confidentialExhibit.id] }, 'Draws on PX-1'],
  [{ clipIds: [confidentialClip.id] }, 'Draws on Lee Dep. 45:3–20'],
  [{ description: 'The secret pricing memo circulates' }, 'Names PX-1'],
])('leaves out the event %j and says why', async (eventFields, reason) => {
  const { events, withheldItems } = await filterRecords({ events: [buildEvent(eventFields)] });
  expect(events).toEqual([]);
  expect(withheldItems.at(-1)).toMatchObject({ kind: 'event', reason });
});

test('a withheld step keeps its index, type and minutes', async () => {
  const step = buildStep({ type: 'exhibit', plannedMin: 15, actualMin: 17, hotCue: 'Show PX-1' });
  const { steps } = await filterRecords({ steps: [step, buildStep()] });
  expect(steps).toMatchObject([
    { title: '[withheld]', hotCue: '', type: 'exhibit', plannedMin: 15, actualMin: 17 },
    { title: 'Opening statement' },
  ]);
});

test.each([
  ['drew on an item since unlinked', { outlineSourceIds: [confidentialExhibit.id] }],
  ['drew on an item since deleted', { outlineHasDeletedConfidentialSource: true }],
  ['belongs to a witness who links an item', { clipIds: [confidentialClip.id] }],
  ['names an exhibit', { outline: 'Ask about PX-1' }],
])('a generated outline replaces an edited one that %s', async (_, witnessFields) => {
  const witness = buildWitness({
    outline: 'Ask about price',
    outlineEdited: true,
    exhibitIds: [publicExhibit.id],
    ...witnessFields,
  });
  const { witnesses, replacedOutlineWitnessIds } = await filterRecords({ witnesses: [witness] });
  expect(witnesses[0].outline).toBe('Other\n• PX-2 Invoice');
  expect([...replacedOutlineWitnessIds]).toEqual([witness.id]);
});

describe.each([
  ['links', { exhibitIds: [confidentialExhibit.id] }, 'Margin of 40%'],
  ['names', {}, 'Margin of 40% in PX-1'],
])('text that %s a confidential exhibit', (_, links, text) => {
  const { events, steps, witnesses, deletedExhibits } = deleteRecords(
    buildCase({
      exhibits: [confidentialExhibit],
      events: [buildEvent({ ...links, description: text })],
      steps: [buildStep({ ...links, hotCue: text })],
      witnesses: [buildWitness({ ...links, outline: text, outlineEdited: true })],
    }),
    [confidentialExhibit.id],
  );

  test('stays withheld after the exhibit is deleted', async () => {
    const { filteredCase } = await filterCase(
      buildCase({ events, steps, witnesses, deletedExhibits }),
      {},
      ignoreProgress,
    );
    expect(JSON.stringify(filteredCase.caseData)).not.toContain('Margin');
  });

  test.each([
    [text, 2],
    ['Prices rose', 0],
  ])('saved as %j after the deletion leaves %i records withheld', async (savedText, expectedCount) => {
    const eventValues = { ...toEventFormValues(events[0]), description: savedText };
    const stepValues = { ...toStepFormValues(steps[0], 0), hotCue: savedText };
    const caseWithEvent = saveEventForm(
      buildCase({ events, steps, deletedExhibits }),
      events[0].id,
      eventValues,
    );
    const caseData = saveStep(caseWithEvent, steps[0].id, stepValues, buildEditContext());
    expect((await filterCase(caseData, {}, ignoreProgress)).withheldItems).toHaveLength(expectedCount);
  });
});

test('an event and a step drafted with a link that has since been deleted are withheld', async () => {
  const links = { exhibitIds: ['deleted'] };
  const caseWithEvent = saveEventForm(buildCase(), 'event', toEventFormValues(buildEvent(links)));
  const caseData = saveStep(
    caseWithEvent,
    undefined,
    toStepFormValues(buildStep(links), 0),
    buildEditContext(),
  );
  const { withheldItems } = await filterCase(caseData, {}, ignoreProgress);
  expect(withheldItems.map(({ kind }) => kind)).toEqual(['event', 'step']);
});

test('keeps an edited outline that never drew on a confidential item', async () => {
  const witness = buildWitness({ outline: 'Ask about PX-2', outlineEdited: true });
  expect((await filterRecords({ witnesses: [witness] })).witnesses[0].outline).toBe('Ask about PX-2');
});

test('replaces only the note that names a withheld exhibit', async () => {
  const exhibit = buildExhibit({ number: 2, description: 'Attached to PX-1', authNotes: 'Stipulated' });
  const { exhibits } = await filterRecords({ exhibits: [exhibit] });
  expect(exhibits).toEqual([{ ...exhibit, description: '[withheld]' }]);
});

test('a public exhibit keeps its title, and a public clip its testimony, whatever they name', async () => {
  const records = {
    exhibits: [buildExhibit({ number: 2, title: 'Cover letter for PX-1' })],
    clips: [buildClip({ text: 'I read the secret pricing memo.' })],
  };
  expect(await filterRecords(records)).toMatchObject(records);
});

test('a public exhibit stays without a file that a confidential exhibit also has', async () => {
  const { caseData } = buildCaseWithFiles([
    { content: 'Memo', confidentiality: 'confidential' },
    { content: 'Memo' },
  ]);
  const { filteredCase, withheldItems } = await filterCase(caseData, {}, ignoreProgress);
  expect(filteredCase.caseData.exhibits).toMatchObject([{ label: 'PX-2', attachment: null }]);
  expect(withheldItems.at(-1)).toMatchObject({ kind: 'file', reason: 'Same file as PX-1' });
});

test('the filtered copy has no dangling link', async () => {
  const markedCase = await buildMarkedCase(createTestDevice());
  const { filteredCase } = await filterCase(markedCase, { includesConfidential: false }, ignoreProgress);
  expect(removeDanglingLinks(filteredCase.caseData)).toBe(filteredCase.caseData);
});

test('counts the withheld items by kind', async () => {
  const { withheldItems } = await filterRecords({
    witnesses: [buildWitness({ role: 'Wrote PX-1', notes: 'PX-1' })],
  });
  expect(formatWithheldCounts(withheldItems)).toBe('1 exhibit, 1 clip, 2 notes');
});
