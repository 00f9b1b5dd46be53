import { useKeyPress } from '../../../components/useKeyPress';
import { getWorkingScene } from '../../../rules/presenting/scenes';
import { useBoardStore, type BoardState } from '../../../stores/board/boardStore';
import type { KeyPress } from '../../../types/device';
import { getViewportUpdateForKey, PAGE_OFFSET_BY_KEY } from '../../viewer/page/pageKeys';

type BoardCommand = (board: BoardState) => void;

const COMMAND_BY_KEY: Partial<Record<string, BoardCommand>> = {
  b: (board) => board.toggleBlank(),
  // A clicker's blank button sends B or a period.
  '.': (board) => board.toggleBlank(),
  escape: (board) => {
    board.closeCallout();
    board.selectTool(null);
  },
  s: (board) => {
    const { panes, activeIndex } = getWorkingScene(board);
    if (panes.length > 1) board.activatePane(1 - activeIndex);
  },
};

function getCommand(keyPress: KeyPress): BoardCommand | undefined {
  const key = keyPress.key.toLowerCase();
  if (keyPress.hasCommandModifier) {
    if (key === 'enter') return (board) => board.publishPreview();
    return key === 'z' ? (board) => board.undoMarkChange() : undefined;
  }

  const viewportUpdate = getViewportUpdateForKey(keyPress);
  if (viewportUpdate) return (board) => board.updateViewport(viewportUpdate);

  const offset = PAGE_OFFSET_BY_KEY[keyPress.key];
  return offset ? (board) => board.advancePresentation(offset) : COMMAND_BY_KEY[key];
}

/** A digit or a slash calls `onCallUp` with the text that the call-up field starts with. */
export function useBoardKeys(isEnabled: boolean, onCallUp: (initialQuery: string) => void): void {
  const boardStore = useBoardStore();
  useKeyPress((keyPress) => {
    if (!isEnabled) return;
    const command = getCommand(keyPress);
    if (command) {
      keyPress.preventDefault();
      command(boardStore.getState());
    } else if (!keyPress.hasCommandModifier && /^[\d/]$/.test(keyPress.key)) {
      keyPress.preventDefault();
      onCallUp(keyPress.key.replace('/', ''));
    }
  });
}
