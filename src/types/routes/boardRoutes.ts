export type BoardRouteParams = {
  ExhibitViewer: { exhibitId: string; page?: string };
  BoardSetup: undefined;
  /** Presents `exhibitId`, or else the first board item. */
  Board: { exhibitId?: string } | undefined;
};
