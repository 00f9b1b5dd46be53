import { BackupScreen } from '../../screens/backup/BackupScreen';
import { BinderScreen } from '../../screens/binder/BinderScreen';
import { JurySetScreen } from '../../screens/binder/JurySetScreen';
import type { BinderRouteParams } from '../../types/routes/binderRoutes';
import type { RouteTable } from '../../types/routes/navigation';

export const BINDER_ROUTES: RouteTable<BinderRouteParams> = {
  Binder: { component: BinderScreen },
  JurySet: { component: JurySetScreen },
  Backup: { component: BackupScreen },
};
