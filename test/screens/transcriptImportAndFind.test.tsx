import { screen } from '@testing-library/react-native';
import { buildCase, buildWitness } from '../builders/caseRecords';
import { buildDepositionText } from '../builders/depositionText';
import { createPickedFile } from '../standIns/memoryFiles';
import { fillField, pressControl, renderCase } from './renderApp';

async function chooseDeposition(caseData = buildCase()) {
  const rendered = await renderCase(caseData, { tab: /Clips/ });
  rendered.device.filesToPick = [createPickedFile('lee.txt', buildDepositionText())];
  await pressControl('Transcripts', 'tab');
  await pressControl('Import transcripts');
  await pressControl('Choose files');
  await screen.findByText('lee.txt');
  return rendered;
}

async function importAndOpenFind() {
  await pressControl('Import 1 transcript');
  await pressControl(/Center/, 'tab');
  await pressControl('Find');
}

test('an import saves the details on the cover and links the matching witness', async () => {
  const witness = buildWitness({ name: 'Dr. Dana Lee' });
  const { readStoredCase } = await chooseDeposition(buildCase({ witnesses: [witness] }));
  await pressControl('Import 1 transcript');
  await screen.findByText('Imported 1 transcript');
  expect((await readStoredCase()).transcripts).toMatchObject([
    {
      name: 'Lee Dep.',
      date: '2026-03-04',
      witnessId: witness.id,
      confidentiality: 'confidential',
      pageCount: 3,
    },
  ]);
});

test('Find cites a phrase that crosses a page', async () => {
  await chooseDeposition();
  await importAndOpenFind();
  await fillField('Search this case', "trailer wasn't cold");
  expect(await screen.findByText('Lee Dep. 45:4–46:1')).toBeOnTheScreen();
});

test('Find names a transcript that it could not search', async () => {
  const { device } = await chooseDeposition();
  device.files.entries.clear();
  await importAndOpenFind();
  await fillField('Search this case', 'trailer');
  expect(await screen.findByText(/Not searched.*Lee Dep\./)).toBeOnTheScreen();
});
