import { screen } from '@testing-library/react-native';
import { buildCase, buildExhibit, buildIssue } from '../builders/caseRecords';
import { fillField, pressControl, renderApp, renderCase } from './renderApp';

test('creates a case and opens its Command Center', async () => {
  renderApp();
  await pressControl('New case');
  await fillField('Name', 'Smith v. Acme');
  await pressControl('Save');
  expect(await screen.findByLabelText('Readiness score —')).toBeOnTheScreen();
});

test('blocks a case with no name', async () => {
  renderApp();
  await pressControl('New case');
  await pressControl('Save');
  expect(await screen.findByText('Name is required.')).toBeOnTheScreen();
});

test('a failed write shows a toast and keeps the form open', async () => {
  const { device } = await renderCase(buildCase());
  await pressControl('Edit case');
  await fillField('Court', 'D. Or.');
  device.storage.failWrites = true;
  await pressControl('Save');
  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Court')).toHaveDisplayValue('D. Or.');
});

test('removing an issue warns with the count of affected items', async () => {
  const issue = buildIssue();
  await renderCase(buildCase({ issues: [issue], exhibits: [buildExhibit({ issueIds: [issue.id] })] }));
  await pressControl('Edit case');
  await pressControl('Remove issue 1');
  expect(await screen.findByText(/removed from 1 item\./)).toBeOnTheScreen();
});

test('the open flag count leads to the flagged items', async () => {
  await renderCase(
    buildCase({ exhibits: [buildExhibit({ flag: { open: true, text: 'Find the original' } })] }),
  );
  await pressControl('1 Open flags');
  expect(await screen.findByText('Find the original')).toBeOnTheScreen();
});

test('About states the privacy terms', async () => {
  renderApp();
  await pressControl('About');
  expect(await screen.findByText(/no account, no server and no tracking/)).toBeOnTheScreen();
});

test('the Command Center of a case with no exhibits leads to the binder', async () => {
  await renderCase(buildCase());
  await pressControl('Start with exhibits');
  expect(await screen.findByRole('button', { name: 'Import list' })).toBeOnTheScreen();
});
