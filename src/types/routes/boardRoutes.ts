export interface BoardParams {
  /** Defaults to the first board item. */
  exhibitId?: string;
  page?: string;
  /** `blank` starts with Blank on, and `empty` starts with no exhibit. */
  display?: 'blank' | 'empty';
}

export type BoardRouteParams = {
  ExhibitViewer: { exhibitId: string; page?: string };
  BoardSetup: undefined;
  Board: BoardParams | undefined;
};
