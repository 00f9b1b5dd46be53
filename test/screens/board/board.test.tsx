import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildBoardCase, CONFIDENTIAL_MARKER, OPEN_COURT_DAY } from '../../builders/boardCase';
import { buildBoardItem } from '../../builders/caseRecords';
import { fillField, pressControl } from '../renderApp';
import { fireGesture, layOutStage, renderBoard, renderBoardSetup } from './renderBoard';

const CONFIDENTIAL_TITLE = `${CONFIDENTIAL_MARKER} prices`;
const listBoardIds = ({ boardItems }) => boardItems.map(({ exhibitId }) => exhibitId);

async function highlightPage() {
  await layOutStage();
  await pressControl('Highlight', 'switch');
  await fireGesture('tool-drag', { x: 153, y: 198 }, { x: 306, y: 396 });
}

async function revealConfidentialExhibit() {
  await pressControl('Next exhibit');
  await pressControl('Reveal');
  await screen.findByText(CONFIDENTIAL_TITLE);
}

test('adds an exhibit to the board', async () => {
  const { readStoredCase } = await renderBoardSetup();
  await pressControl('Add exhibits');
  await pressControl(/Broken coupling/, 'checkbox');
  expect(listBoardIds(await readStoredCase())).toEqual(['px-1', 'px-2', 'px-3', 'px-4']);
});

test('tells the PDF renderer that a file has annotations', async () => {
  const boardCase = buildBoardCase();
  // The setup screen opens the first exhibit's file before the spy is installed.
  boardCase.caseData.exhibits[2].attachment.hasAnnotations = true;
  const { device } = await renderBoardSetup(boardCase);
  const openPdf = jest.spyOn(device.presentation, 'openPdf');
  await pressControl('Present');
  await waitFor(() => expect(openPdf).toHaveBeenCalledWith(expect.any(String), true));
});

test('reorders the board', async () => {
  const { readStoredCase } = await renderBoardSetup();
  await pressControl('Move PX-3 up');
  expect(listBoardIds(await readStoredCase())).toEqual(['px-1', 'px-3', 'px-2']);
});

test('keeps the screen awake only while the board is open', async () => {
  const { device } = await renderBoard();
  expect(device.presentation.keepAwakeCount).toBe(1);
  await pressControl('Leave the board');
  expect(device.presentation.keepAwakeCount).toBe(0);
});

test('closes every file on leaving the board and its setup screen', async () => {
  const { device } = await renderBoard();
  expect(device.presentation.openPdfUris.size).toBe(2);
  await pressControl('Leave the board');
  await pressControl('Continue in private');
  await pressControl('Back');
  expect(device.presentation.openPdfUris.size).toBe(0);
});

test('renders the next page before it is requested', async () => {
  await renderBoard();
  await layOutStage();
  expect(await screen.findByTestId('pdf-page-2', { includeHiddenElements: true })).not.toBeVisible();
});

test('a missing file shows a placeholder', async () => {
  await renderBoard({ ...buildBoardCase(), files: {} });
  expect(await screen.findByText(/This file is missing/)).toBeOnTheScreen();
});

test('a swipe ends Reveal', async () => {
  await renderBoard();
  await revealConfidentialExhibit();
  await fireGesture('swipe', { translationX: 200 });
  await fireGesture('swipe', { translationX: -200 });
  expect(screen.getByRole('button', { name: 'Reveal' })).toBeOnTheScreen();
});

test('backgrounding ends Reveal', async () => {
  AppState.addEventListener.mockClear();
  await renderBoard();
  await revealConfidentialExhibit();
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('inactive')));
  expect(screen.queryByText(CONFIDENTIAL_TITLE)).toBeNull();
});

test('calling up an Excluded exhibit asks first, without naming its status or title', async () => {
  await renderBoard();
  await pressControl('Call up');
  await fillField('Exhibit or Bates number', '2');
  await act(async () => fireEvent(screen.getByLabelText('Exhibit or Bates number'), 'submitEditing'));
  expect(await screen.findByText('Show PX-2?')).toBeOnTheScreen();
  expect(screen.queryByText(/Excluded|Settlement/)).toBeNull();
});

test('saves a highlight in page coordinates', async () => {
  const { readStoredCase } = await renderBoard();
  await highlightPage();
  await pressControl('Board actions');
  await pressControl('Save mark-up');
  await screen.findByText('Mark-up saved.');
  const [{ points }] = (await readStoredCase()).boardItems[0].markup.marks;
  expect(points).toEqual([
    { x: 0.25, y: 0.25 },
    { x: 0.5, y: 0.5 },
  ]);
});

test('Next exhibit is disabled once saved mark-up has made the open exhibit the last board item', async () => {
  const boardItems = ['px-4', 'px-3'].map((exhibitId) => buildBoardItem({ exhibitId }));
  await renderBoard(buildBoardCase({ boardItems }));
  await pressControl('Call up');
  await fillField('Exhibit or Bates number', '1');
  await pressControl(/PX-1/);
  await highlightPage();
  await pressControl('Board actions');
  await pressControl('Save mark-up');
  await screen.findByText('Mark-up saved.');
  expect(screen.getByRole('button', { name: 'Next exhibit' })).toBeDisabled();
});

test('a failed save on leaving keeps the board and its mark-up', async () => {
  const { device } = await renderBoard();
  await highlightPage();
  device.storage.failWrites = true;
  await pressControl('Leave the board');
  await pressControl('Save and leave');
  await screen.findByText(/Couldn’t save the mark-up/);
  expect(screen.getByTestId('highlight-mark')).toBeOnTheScreen();
});

test('logs Shown during a court day', async () => {
  const { readStoredCase } = await renderBoard(buildBoardCase({ courtDays: [OPEN_COURT_DAY] }));
  await waitFor(async () =>
    expect((await readStoredCase()).recordEntries).toMatchObject([{ exhibitId: 'px-1', kind: 'shown' }]),
  );
});
