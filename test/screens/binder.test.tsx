import { screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { buildExhibitPdf } from '../builders/exhibitPdfs';
import { buildCaseWithFiles, writeCaseFiles } from '../builders/storedAttachments';
import { createTestDevice } from '../standIns/testDevice';
import { fillField, pressControl, renderCase } from './renderApp';

const ADMITTED = { status: 'admitted', content: buildExhibitPdf() };

async function openExport(linkName, exhibits) {
  const device = createTestDevice();
  const caseWithFiles = buildCaseWithFiles(exhibits);
  await writeCaseFiles(device, caseWithFiles);
  await renderCase(caseWithFiles.caseData, { tab: 'Export', device });
  await pressControl(linkName);
  return device;
}

async function listSharedPaths(device) {
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  return Object.keys(unzipSync(device.sharedFiles[0].bytes));
}

test('exports a typed selection as stamped files', async () => {
  const device = await openExport(/Stamped binder/, [ADMITTED, ADMITTED, ADMITTED]);
  await pressControl('Selection', 'radio');
  await fillField('Exhibit numbers', '2-3');
  await pressControl('Add numbers');
  await pressControl('Separate files', 'radio');
  await pressControl('Export stamped files');
  expect(await listSharedPaths(device)).toEqual(['PX-2 Contract.pdf', 'PX-3 Contract.pdf']);
});

test('a first Bates number with no digits blocks the binder', async () => {
  await openExport(/Stamped binder/, [ADMITTED]);
  await fillField('First Bates number', 'ABC');
  await pressControl('Export binder');
  expect(await screen.findByText(/Type the whole first number/)).toBeOnTheScreen();
});

test('an admitted exhibit with no file blocks the jury set', async () => {
  await openExport(/Jury set/, [ADMITTED, { status: 'admitted' }]);
  await screen.findByText('1 exhibit needs a file');
  expect(screen.getByRole('button', { name: 'Export jury set' })).toBeDisabled();
});

test('an undecided confidential exhibit blocks the jury set', async () => {
  await openExport(/Jury set/, [
    ADMITTED,
    { ...ADMITTED, content: 'Secret', confidentiality: 'confidential' },
  ]);
  await screen.findByText('1_Contract.pdf');
  expect(screen.getByRole('button', { name: 'Export jury set' })).toBeDisabled();
});

test('the jury set holds a confidential exhibit once it is included', async () => {
  const device = await openExport(/Jury set/, [{ ...ADMITTED, confidentiality: 'confidential' }]);
  await pressControl('Include', 'radio');
  await pressControl('Export jury set');
  expect(await listSharedPaths(device)).toEqual(['Plaintiff/1_Confidential document.pdf']);
});

test('an exhibit with the file of a confidential one can be left out of the jury set', async () => {
  const device = await openExport(/Jury set/, [
    ADMITTED,
    { ...ADMITTED, content: 'Secret' },
    { content: 'Secret', confidentiality: 'confidential' },
  ]);
  await screen.findByText(/PX-2 Contract \(same file as PX-3\)/);
  await pressControl('Leave out', 'radio');
  await pressControl('Export jury set');
  expect(await listSharedPaths(device)).toEqual(['Plaintiff/1_Contract.pdf']);
});
