import { AttachFilesScreen } from '../../screens/attaching/AttachFilesScreen';
import { ImportExhibitsScreen } from '../../screens/importing/ImportExhibitsScreen';
import { NumberingScreen } from '../../screens/numbering/NumberingScreen';
import { RenumberScreen } from '../../screens/numbering/RenumberScreen';
import { SeriesFormScreen } from '../../screens/numbering/SeriesFormScreen';
import type { ImportRouteParams } from '../../types/routes/importRoutes';
import type { RouteTable } from '../../types/routes/navigation';

export const IMPORT_ROUTES: RouteTable<ImportRouteParams> = {
  ImportExhibits: { component: ImportExhibitsScreen },
  AttachFiles: { component: AttachFilesScreen },
  Numbering: { component: NumberingScreen },
  SeriesForm: { component: SeriesFormScreen },
  Renumber: { component: RenumberScreen },
};
