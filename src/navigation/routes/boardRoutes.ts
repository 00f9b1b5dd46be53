import { BoardScreen } from '../../screens/board/BoardScreen';
import { BoardSetupScreen } from '../../screens/board/setup/BoardSetupScreen';
import { ExhibitViewerScreen } from '../../screens/viewer/ExhibitViewerScreen';
import type { BoardRouteParams } from '../../types/routes/boardRoutes';
import type { RouteTable } from '../../types/routes/navigation';

// On the viewer and the board, a swipe to the right turns back, so the iOS swipe that leaves a screen is off.
export const BOARD_ROUTES: RouteTable<BoardRouteParams> = {
  ExhibitViewer: { component: ExhibitViewerScreen, options: { gestureEnabled: false } },
  BoardSetup: { component: BoardSetupScreen },
  Board: {
    component: BoardScreen,
    options: { gestureEnabled: false, animation: 'none', autoHideHomeIndicator: true },
    isPublic: true,
  },
};
