import { screen } from '@testing-library/react-native';
import { buildCase } from '../builders/caseRecords';
import { createTestDevice } from '../standIns/testDevice';
import { pressControl, renderApp, renderCase } from './renderApp';

function renderAppWithHead(headText) {
  const device = createTestDevice();
  device.storage.entries.set('case:stored', headText);
  renderApp(device);
}

test('a crash in one screen offers a way back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const DateInput = () => {
    throw new Error('Injected render failure');
  };
  await renderCase(buildCase(), { device: createTestDevice({ DateInput }) });
  await pressControl('Edit case');
  await pressControl('Go back');
  expect(await screen.findByText('Issue coverage')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('an unreadable case opens empty under a notice', async () => {
  renderAppWithHead('not JSON');
  await pressControl(/^Unreadable case/);
  expect(await screen.findByText(/It is read-only/)).toBeOnTheScreen();
  expect(screen.getByText('No witnesses yet.')).toBeOnTheScreen();
});

test('a case from a newer release is refused', async () => {
  renderAppWithHead('{"formatVersion":2}');
  await pressControl(/^Unreadable case/);
  expect(await screen.findByText('This case needs a newer version of Casebound.')).toBeOnTheScreen();
});
