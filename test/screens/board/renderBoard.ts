import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildBoardCase } from '../../builders/boardCase';
import { writeCaseFiles } from '../../builders/storedAttachments';
import { createTestDevice } from '../../standIns/testDevice';
import { pressControl, renderCase } from '../renderApp';

export async function renderBoardSetup(boardCase = buildBoardCase()) {
  const device = createTestDevice();
  await writeCaseFiles(device, boardCase);
  const result = await renderCase(boardCase.caseData, { device });
  await pressControl('Courtroom Board');
  return result;
}

export async function renderBoard(boardCase = buildBoardCase()) {
  const result = await renderBoardSetup(boardCase);
  await pressControl('Present');
  return result;
}

/** Jest has no layout engine. The stage gets the size of a Letter page, so that a page fills it. */
export async function layOutStage() {
  const stage = await screen.findByTestId('document-stage');
  await act(async () => fireEvent(stage, 'layout', { nativeEvent: { layout: { width: 612, height: 792 } } }));
}

export async function fireGesture(testId, firstEvent, lastEvent = firstEvent) {
  // A gesture's callbacks are updated in an immediate after each render.
  await act(() => new Promise(setImmediate));
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...firstEvent, state: State.BEGAN },
      { ...firstEvent, state: State.ACTIVE },
      { ...lastEvent, state: State.ACTIVE },
      { ...lastEvent, state: State.END },
    ]),
  );
}
