import type { TrialRouteParams } from '../../types/routes/trialRoutes';
import type { RouteTable } from '../../types/routes/navigation';

export const TRIAL_ROUTES: RouteTable<TrialRouteParams> = {};
