export type ExhibitRouteParams = {
  ExhibitForm: { exhibitId?: string } | undefined;
  FileCheck: undefined;
  WitnessProfile: { witnessId?: string } | undefined;
  /** The exhibits and clips behind a coverage row (`issueId`) or a matrix cell (both ids). */
  LinkedItems: { issueId: string; witnessId?: string };
};
