import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { CaseData } from '../../types/caseData';
import { useRequiredContext } from '../../utils/useRequiredContext';
import { createMarkupSlice, type MarkupSlice } from './markupSlice';
import { createSceneSlice, type SceneSlice } from './sceneSlice';

export type BoardState = SceneSlice & MarkupSlice;

/** The store lives as long as the board is open, so leaving the board ends every Reveal. */
export function createBoardStore(getCaseData: () => CaseData): StoreApi<BoardState> {
  return createStore<BoardState>((_set, _get, store) => ({
    ...createSceneSlice(store, getCaseData),
    ...createMarkupSlice(store, getCaseData),
  }));
}

export const BoardStoreContext = createContext<StoreApi<BoardState> | null>(null);

export function useBoardStore(): StoreApi<BoardState> {
  return useRequiredContext(BoardStoreContext, 'BoardStoreContext');
}

export function useBoardState<Selection>(select: (state: BoardState) => Selection): Selection {
  return useStore(useBoardStore(), select);
}
