import type { ExhibitRouteParams } from '../../types/routes/exhibitRoutes';
import type { RouteTable } from '../../types/routes/navigation';

export const EXHIBIT_ROUTES: RouteTable<ExhibitRouteParams> = {};
