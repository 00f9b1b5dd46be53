import { FileCheckScreen } from '../../screens/exhibits/FileCheckScreen';
import { ExhibitFormScreen } from '../../screens/exhibits/form/ExhibitFormScreen';
import { LinkedItemsScreen } from '../../screens/links/LinkedItemsScreen';
import { WitnessProfileScreen } from '../../screens/witnesses/profile/WitnessProfileScreen';
import type { ExhibitRouteParams } from '../../types/routes/exhibitRoutes';
import type { RouteTable } from '../../types/routes/navigation';

export const EXHIBIT_ROUTES: RouteTable<ExhibitRouteParams> = {
  ExhibitForm: { component: ExhibitFormScreen },
  FileCheck: { component: FileCheckScreen },
  WitnessProfile: { component: WitnessProfileScreen },
  LinkedItems: { component: LinkedItemsScreen },
};
