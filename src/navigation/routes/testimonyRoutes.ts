import type { TestimonyRouteParams } from '../../types/routes/testimonyRoutes';
import type { RouteTable } from '../../types/routes/navigation';

export const TESTIMONY_ROUTES: RouteTable<TestimonyRouteParams> = {};
