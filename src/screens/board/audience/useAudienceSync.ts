import { useEffect } from 'react';
import { useDevice } from '../../../components/DeviceContext';
import { EMPTY_AUDIENCE_FRAME } from '../../../constants/board';
import { getAudienceFrame } from '../../../rules/presenting/publicContent';
import { useBoardStore } from '../../../stores/board/boardStore';
import { useCaseStore } from '../../../stores/StoreProvider';

/** Sends the published scene to the audience window, and returns that window to the cover on leaving. */
export function useAudienceSync(): void {
  const { audience } = useDevice().presentation;
  const boardStore = useBoardStore();
  const caseStore = useCaseStore();

  useEffect(() => {
    const { setHasAudienceWindow } = boardStore.getState();
    if (!audience) return setHasAudienceWindow(false);

    const unsubscribeFromBoard = boardStore.subscribe((state) => {
      if (!state.hasAudienceWindow) return;
      const { details, exhibits } = caseStore.getState().caseData;
      audience.sendFrame(getAudienceFrame(details.id, exhibits, state));
    });
    const unsubscribeFromWindow = audience.subscribeToWindowState(setHasAudienceWindow);
    return () => {
      unsubscribeFromWindow();
      unsubscribeFromBoard();
      audience.sendFrame(EMPTY_AUDIENCE_FRAME);
    };
  }, [audience, boardStore, caseStore]);
}
