import { BeforeYouRestScreen } from '../../screens/trialRun/record/BeforeYouRestScreen';
import { CompareWithClerkScreen } from '../../screens/trialRun/record/CompareWithClerkScreen';
import { RecordEntryFormScreen } from '../../screens/trialRun/record/RecordEntryFormScreen';
import { RecordLogScreen } from '../../screens/trialRun/record/RecordLogScreen';
import { RecordScreen } from '../../screens/trialRun/record/RecordScreen';
import { RunModeScreen } from '../../screens/trialRun/runMode/RunModeScreen';
import { StepFormScreen } from '../../screens/trialRun/steps/StepFormScreen';
import type { RouteTable } from '../../types/routes/navigation';
import type { TrialRouteParams } from '../../types/routes/trialRoutes';

export const TRIAL_ROUTES: RouteTable<TrialRouteParams> = {
  StepForm: { component: StepFormScreen },
  RunMode: { component: RunModeScreen },
  Record: { component: RecordScreen },
  RecordLog: { component: RecordLogScreen },
  RecordEntryForm: { component: RecordEntryFormScreen },
  CompareWithClerk: { component: CompareWithClerkScreen },
  BeforeYouRest: { component: BeforeYouRestScreen },
};
