import { screen, waitFor } from '@testing-library/react-native';
import { buildCase, buildClip, buildExhibit, buildIssue, buildWitness } from '../builders/caseRecords';
import { fillField, pressControl, renderCase } from './renderApp';

const issue = buildIssue();
const exhibit = buildExhibit({ issueIds: [issue.id] });
const GENERATED_OUTLINE = 'Breach\n• PX-1 Contract';

function renderMatrix(witnesses) {
  const clips = [buildClip({ issueIds: [issue.id] })];
  return renderCase(buildCase({ issues: [issue], exhibits: [exhibit], clips, witnesses }), {
    tab: 'Witnesses',
  });
}

async function renderProfile(fields) {
  const result = await renderMatrix([buildWitness({ exhibitIds: [exhibit.id], ...fields })]);
  await pressControl(/^Dana Lee/);
  return result;
}

test('saves a new witness', async () => {
  const { readStoredCase } = await renderMatrix([]);
  await pressControl('Add witness');
  await fillField('Name', 'Dana Lee');
  await pressControl('Cross', 'radio');
  await pressControl('Court papers');
  await pressControl('May call', 'radio');
  await pressControl('Save');
  expect((await readStoredCase()).witnesses).toMatchObject([
    { name: 'Dana Lee', examType: 'cross', callPlan: 'may' },
  ]);
});

test('Generate outline asks for links when there are none', async () => {
  await renderProfile({ exhibitIds: [] });
  await pressControl('Generate outline');
  expect(await screen.findByText('Link exhibits or clips first.')).toBeOnTheScreen();
});

test('saves a generated outline with its sources', async () => {
  const { readStoredCase } = await renderProfile({});
  await pressControl('Generate outline');
  await pressControl('Save');
  expect((await readStoredCase()).witnesses).toMatchObject([
    { outline: GENERATED_OUTLINE, outlineEdited: false, outlineSourceIds: [exhibit.id] },
  ]);
});

test('regenerating overwrites edits only after confirmation', async () => {
  await renderProfile({});
  await fillField('Outline', 'My questions');
  await pressControl('Generate outline');
  expect(screen.getByLabelText('Outline', { includeHiddenElements: true })).toHaveDisplayValue(
    'My questions',
  );
  await pressControl('Overwrite');
  await waitFor(() => expect(screen.getByLabelText('Outline')).toHaveDisplayValue(GENERATED_OUTLINE));
});

test('the profile says when the sources have changed', async () => {
  await renderProfile({ outline: 'Breach\n• PX-1 Draft', generatedOutline: 'Breach\n• PX-1 Draft' });
  expect(await screen.findByText(/The sources have changed/)).toBeOnTheScreen();
});

test('a matrix cell opens only the items that it counts', async () => {
  await renderMatrix([buildWitness({ exhibitIds: [exhibit.id] })]);
  await pressControl('Breach, Dana Lee: 1 exhibit');
  await screen.findByText('Exhibits (1)');
  expect(screen.queryByText('Clips (1)')).toBeNull();
});
