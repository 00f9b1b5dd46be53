import { act, screen } from '@testing-library/react-native';
import { showErrorToast } from '../../../src/components/toast';
import { buildBoardCase, PRIVATE_MARKER } from '../../builders/boardCase';
import { createTestDevice } from '../../standIns/testDevice';
import { pressControl, renderApp, renderCase } from '../renderApp';
import { renderBoard } from './renderBoard';

const COVER_HEADING = 'No exhibit on display';
const INCLUDING_HIDDEN = { includeHiddenElements: true };

async function startMirroring() {
  await pressControl('Board actions');
  await pressControl('This screen is mirrored');
  await screen.findByText(/· Mirrored/);
}

async function restartWhileMirrored() {
  const { device } = await renderBoard();
  await startMirroring();
  screen.unmount();
  renderApp(device);
  await screen.findByText(COVER_HEADING);
}

function createDeviceWithMirroringRead(readMirroring) {
  const device = createTestDevice();
  const { getItem } = device.storage;
  device.storage.getItem = (key) => (key === 'mirroring' ? readMirroring() : getItem(key));
  return device;
}

test('leaving the board arrives at the cover, and Continue returns to the previous screen', async () => {
  await renderBoard();
  await pressControl('Leave the board');
  expect(screen.queryByText('Settlement letter')).toBeNull();
  await pressControl('Continue in private');
  expect(screen.getByText('Settlement letter')).toBeVisible();
});

test('an error toast waits until the cover is dismissed', async () => {
  await renderBoard();
  act(() => showErrorToast(new Error(), PRIVATE_MARKER));
  await pressControl('Leave the board');
  expect(screen.queryByText(PRIVATE_MARKER)).toBeNull();
  await pressControl('Continue in private');
  expect(screen.getByText(PRIVATE_MARKER)).toBeVisible();
});

test('no private screen is mounted while mirrored', async () => {
  await renderBoard();
  await startMirroring();
  await pressControl('Leave the board');
  expect(screen.queryAllByText(new RegExp(PRIVATE_MARKER), INCLUDING_HIDDEN)).toEqual([]);
});

test('after a restart, the case list stays covered until mirroring is stopped', async () => {
  await restartWhileMirrored();
  expect(screen.queryByText('Smith v. Acme', INCLUDING_HIDDEN)).toBeNull();
  await pressControl('This screen is no longer mirrored');
  await pressControl('Yes, it’s private');
  expect(await screen.findByText('Smith v. Acme')).toBeOnTheScreen();
});

test('stopping mirroring returns to the tab where it started', async () => {
  await renderCase(buildBoardCase().caseData, { tab: 'Trial Run' });
  await pressControl('Record', 'tab');
  await pressControl('Start court day');
  await pressControl('Start, screen is mirrored');
  await pressControl('This screen is no longer mirrored');
  await pressControl('Yes, it’s private');
  expect(await screen.findByRole('tab', { name: 'Trial Run' })).toBeSelected();
});

test('after a restart, the cover reopens the board of the presented case', async () => {
  await restartWhileMirrored();
  await pressControl('Open the board');
  await pressControl('Next exhibit');
  expect(screen.getByText('Supply agreement')).toBeOnTheScreen();
});

test('the cover warns when mirroring could not be stored', async () => {
  const { device } = await renderBoard();
  device.storage.failWrites = true;
  await startMirroring();
  await pressControl('Leave the board');
  expect(screen.getByText(/Couldn’t save that this screen is mirrored/)).toBeOnTheScreen();
});

test('no screen renders until the mirroring key has been read', async () => {
  let resolveRead;
  renderApp(createDeviceWithMirroringRead(() => new Promise((resolve) => (resolveRead = resolve))));
  await expect(screen.findByText('New case', INCLUDING_HIDDEN, { timeout: 500 })).rejects.toThrow();
  await act(async () => resolveRead(null));
  expect(await screen.findByText('New case')).toBeOnTheScreen();
});

test('the app starts on the cover when the mirroring key cannot be read', async () => {
  renderApp(createDeviceWithMirroringRead(() => Promise.reject(new Error('I/O error'))));
  expect(await screen.findByText(COVER_HEADING)).toBeOnTheScreen();
});
