import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import { isActiveExhibit } from '../../../rules/exhibits/exhibitStatus';
import { listBoardExhibits } from '../../../rules/presenting/board';
import { parsePageParam } from '../../../rules/presenting/pages';
import { getActivePane } from '../../../rules/presenting/scenes';
import { findRecord } from '../../../rules/records';
import type { BoardState } from '../../../stores/board/boardStore';
import { useCaseStore } from '../../../stores/StoreProvider';
import type { BoardParams, ScreenProps } from '../../../types/navigation';
import { useShowConfirmation } from './useShowConfirmation';

function getBoardParams(state: BoardState): BoardParams {
  const pane = getActivePane(state);
  if (!pane) return { display: 'empty' };
  const params = { exhibitId: pane.exhibitId, page: String(pane.pageNumber) };
  return state.isBlank ? { ...params, display: 'blank' } : params;
}

/** Opens the exhibit that the route names, then keeps the route current, so that a reload returns to the page. */
export function useBoardRoute(
  boardStore: StoreApi<BoardState>,
  { navigation, route }: ScreenProps<'Board'>,
): void {
  const caseStore = useCaseStore();
  const confirmShow = useShowConfirmation();

  const openInitialExhibit = useEffectEvent(async () => {
    const { exhibitId, page, display } = route.params ?? {};
    const { caseData } = caseStore.getState();
    const exhibit = exhibitId ? findRecord(caseData.exhibits, exhibitId) : listBoardExhibits(caseData)[0];
    if (!exhibit || display === 'empty') return;
    boardStore.setState({ isBlank: display === 'blank' });
    if (isActiveExhibit(exhibit) || (await confirmShow(exhibit))) {
      boardStore.getState().openExhibit(exhibit, parsePageParam(exhibit, page));
    }
  });

  useLayoutEffect(() => void openInitialExhibit(), []);

  useEffect(
    () =>
      boardStore.subscribe((state, previousState) => {
        const params = getBoardParams(state);
        if (!shallow(params, getBoardParams(previousState))) navigation.replaceParams(params);
      }),
    [boardStore, navigation],
  );
}
