import type { BoardRouteParams } from '../../types/routes/boardRoutes';
import type { RouteTable } from '../../types/routes/navigation';

export const BOARD_ROUTES: RouteTable<BoardRouteParams> = {};
