import { BackupScreen } from '../../screens/backup/BackupScreen';
import type { BinderRouteParams } from '../../types/routes/binderRoutes';
import type { RouteTable } from '../../types/routes/navigation';

export const BINDER_ROUTES: RouteTable<BinderRouteParams> = {
  Backup: { component: BackupScreen },
};
