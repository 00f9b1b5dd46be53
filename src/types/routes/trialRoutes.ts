export type TrialRouteParams = {
  StepForm: { stepId?: string } | undefined;
};
