import { PaperColumnsScreen } from '../../screens/export/PaperColumnsScreen';
import { PaperScreen } from '../../screens/export/PaperScreen';
import type { ExportRouteParams } from '../../types/routes/exportRoutes';
import type { RouteTable } from '../../types/routes/navigation';

export const EXPORT_ROUTES: RouteTable<ExportRouteParams> = {
  ExportPaper: { component: PaperScreen },
  PaperColumns: { component: PaperColumnsScreen },
};
