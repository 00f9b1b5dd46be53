export type ExportRouteParams = {
  ExportPaper: { paperKey: string };
  PaperColumns: { paperKey: string };
};
