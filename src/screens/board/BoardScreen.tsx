import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../components/DeviceContext';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { PaletteContext } from '../../components/theme';
import { DARK_PALETTE } from '../../constants/palette';
import { BoardStoreContext, createBoardStore } from '../../stores/board/boardStore';
import { useMirrorState } from '../../stores/mirrorStore';
import { useCaseStore } from '../../stores/StoreProvider';
import type { ScreenProps } from '../../types/navigation';
import { BoardView } from './BoardView';
import { useBoardRoute } from './hooks/useBoardRoute';

/** The board is dark in both colour schemes, so that the exhibit is the brightest thing on a projector. */
export function BoardScreen(screenProps: ScreenProps<'Board'>) {
  const { presentation } = useDevice();
  const caseStore = useCaseStore();
  const setIsCovered = useMirrorState((state) => state.setIsCovered);
  const [boardStore] = useState(() => createBoardStore(() => caseStore.getState().caseData));

  useBoardRoute(boardStore, screenProps);
  useLayoutEffect(() => setIsCovered(true), [setIsCovered]);
  useEffect(() => presentation.keepScreenAwake(), [presentation]);
  useEffect(() => presentation.preloadPdfRenderer(), [presentation]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') boardStore.getState().concealAllPanes();
    });
    return () => subscription.remove();
  }, [boardStore]);

  // Each page turn changes the route, which renders this screen again. The element is memoized and not the
  // component, because React 19.2 leaves `useEffectEvent` callbacks stale inside `memo`.
  const { goBack } = screenProps.navigation;
  const boardView = useMemo(() => <BoardView onLeave={goBack} />, [goBack]);

  return (
    <PaletteContext value={DARK_PALETTE}>
      <BoardStoreContext value={boardStore}>
        <FocusedStatusBar hidden style="light" />
        {boardView}
      </BoardStoreContext>
    </PaletteContext>
  );
}
