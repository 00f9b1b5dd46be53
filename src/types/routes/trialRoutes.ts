export type TrialRouteParams = {
  StepForm: { stepId?: string } | undefined;
  RunMode: undefined;
  Record: undefined;
  RecordLog: undefined;
  RecordEntryForm: { entryId: string };
  CompareWithClerk: undefined;
  BeforeYouRest: undefined;
};
