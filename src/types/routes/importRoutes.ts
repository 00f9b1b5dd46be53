export type ImportRouteParams = {
  ImportExhibits: undefined;
  AttachFiles: undefined;
  Numbering: undefined;
  /** With no `prefix`, the form adds a series. */
  SeriesForm: { prefix?: string } | undefined;
  Renumber: undefined;
};
