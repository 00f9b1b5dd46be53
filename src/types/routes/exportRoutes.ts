export type ExportRouteParams = {
  ExportPaper: { paperKey: string };
};
