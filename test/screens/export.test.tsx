import { screen, waitFor } from '@testing-library/react-native';
import { buildCase, buildEvent, buildExhibit, buildWitness } from '../builders/caseRecords';
import { createTestDevice } from '../standIns/testDevice';
import { fillField, pressControl, renderCase } from './renderApp';

const CONFIDENTIAL_SWITCH = 'Include confidential items';

function renderExportTab(device) {
  const exhibits = [
    buildExhibit(),
    buildExhibit({ number: 2, title: 'Pricing memo', confidentiality: 'confidential' }),
    buildExhibit({ number: 3, plannedUse: 'impeachmentOnly' }),
  ];
  return renderCase(buildCase({ exhibits, events: [buildEvent({ description: 'See PX-2' })] }), {
    tab: 'Export',
    device,
  });
}

async function exportFile(device, buttonLabel) {
  await pressControl(buttonLabel);
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  return device.sharedFiles[0];
}

test('the manifest leaves confidential exhibits out by default', async () => {
  const { device } = await renderExportTab();
  const { bytes } = await exportFile(device, 'Export CSV manifest');
  expect(bytes.toString().match(/PX-\d/g)).toEqual(['PX-1', 'PX-3']);
});

test('the packet holds confidential exhibits on request', async () => {
  const { device } = await renderExportTab();
  await pressControl(CONFIDENTIAL_SWITCH, 'switch');
  const { bytes } = await exportFile(device, 'Export HTML packet');
  expect(bytes.toString()).toContain('Pricing memo');
});

test('the confidential switch is off again after leaving the tab', async () => {
  await renderExportTab();
  await pressControl(CONFIDENTIAL_SWITCH, 'switch');
  await pressControl('Center', 'tab');
  await pressControl('Export', 'tab');
  expect(screen.getByRole('switch', { name: CONFIDENTIAL_SWITCH })).not.toBeChecked();
});

test('shows what is withheld and why', async () => {
  await renderExportTab();
  await pressControl('Withheld');
  expect(screen.getByText('Exhibit · Marked Confidential')).toBeOnTheScreen();
  expect(screen.getByText('Event · Names PX-2')).toBeOnTheScreen();
});

test('a failed share shows a toast', async () => {
  const rejectShare = () => Promise.reject(new Error('Sharing is unavailable.'));
  await renderExportTab(
    createTestDevice({ createExportFile: async () => ({ writeChunk: async () => {}, share: rejectShare }) }),
  );
  await pressControl('Export CSV manifest');
  expect(await screen.findByText(/Couldn’t share the file/)).toBeOnTheScreen();
});

test('an exhibit list counts the impeachment-only exhibits that it leaves out', async () => {
  await renderExportTab();
  await pressControl(/Joint exhibit list/);
  expect(await screen.findByText('1 exhibit left out, not yet offered.')).toBeOnTheScreen();
});

test.each([
  ['PDF', 'pdf'],
  ['Word', 'docx'],
  ['Excel', 'xlsx'],
])('shares a paper as %s', async (fileType, extension) => {
  const { device } = await renderExportTab();
  await pressControl(/Joint exhibit list/);
  await pressControl(fileType, 'radio');
  expect((await exportFile(device, `Export as ${fileType}`)).fileName).toBe(
    `Smith v. Acme - Joint Exhibit List.${extension}`,
  );
});

test('a dialog names a character that the PDF font lacks', async () => {
  await renderCase(buildCase({ exhibits: [buildExhibit({ title: 'Letter from 王' })] }), { tab: 'Export' });
  await pressControl(/Joint exhibit list/);
  await pressControl('Export as PDF');
  expect(await screen.findByText(/can’t print 王/)).toBeOnTheScreen();
});

test('a case with no transcript lists no designation paper', async () => {
  await renderExportTab();
  await screen.findByText('Joint exhibit list');
  expect(screen.queryByText(/Designation chart|Read-in script/)).toBeNull();
});

test('a paper with no rows says what to do and cannot be shared', async () => {
  await renderCase(buildCase({ witnesses: [buildWitness({ side: 'opposing' })] }), { tab: 'Export' });
  await pressControl(/Witness list/);
  expect(await screen.findByText(/No witnesses to list/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export as PDF' })).toBeDisabled();
});

test('the case remembers a renamed and moved column', async () => {
  const { readStoredCase } = await renderExportTab();
  await pressControl(/Joint exhibit list/);
  await pressControl('Edit columns');
  await fillField('Heading for Description', 'Document');
  await pressControl('Move Description up');
  await pressControl('Save');
  await screen.findByText('Document');
  const [layout] = (await readStoredCase()).paperLayouts;
  expect(layout.columns[0]).toEqual({ key: 'description', heading: 'Document', mode: 'filled' });
});
