import type { ExportRouteParams } from '../../types/routes/exportRoutes';
import type { RouteTable } from '../../types/routes/navigation';

export const EXPORT_ROUTES: RouteTable<ExportRouteParams> = {};
