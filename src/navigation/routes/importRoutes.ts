import type { ImportRouteParams } from '../../types/routes/importRoutes';
import type { RouteTable } from '../../types/routes/navigation';

export const IMPORT_ROUTES: RouteTable<ImportRouteParams> = {};
