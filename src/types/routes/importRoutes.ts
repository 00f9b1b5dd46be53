export type ImportRouteParams = {
  ImportExhibits: undefined;
  AttachFiles: undefined;
  Numbering: undefined;
};
