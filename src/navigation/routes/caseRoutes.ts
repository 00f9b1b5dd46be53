import { EditCaseScreen } from '../../screens/cases/EditCaseScreen';
import { FlagsScreen } from '../../screens/center/FlagsScreen';
import type { CaseStackParams, RouteTable } from '../../types/routes/navigation';
import { CaseTabs } from '../CaseTabs';
import { BINDER_ROUTES } from './binderRoutes';
import { BOARD_ROUTES } from './boardRoutes';
import { EXHIBIT_ROUTES } from './exhibitRoutes';
import { EXPORT_ROUTES } from './exportRoutes';
import { IMPORT_ROUTES } from './importRoutes';
import { TESTIMONY_ROUTES } from './testimonyRoutes';
import { TRANSCRIPT_ROUTES } from './transcriptRoutes';
import { TRIAL_ROUTES } from './trialRoutes';

export const CASE_ROUTES: RouteTable<CaseStackParams> = {
  Tabs: { component: CaseTabs },
  EditCase: { component: EditCaseScreen },
  Flags: { component: FlagsScreen },
  ...EXHIBIT_ROUTES,
  ...IMPORT_ROUTES,
  ...TRANSCRIPT_ROUTES,
  ...TESTIMONY_ROUTES,
  ...BOARD_ROUTES,
  ...TRIAL_ROUTES,
  ...EXPORT_ROUTES,
  ...BINDER_ROUTES,
};
