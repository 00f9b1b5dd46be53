export type TestimonyRouteParams = {
  ClipForm: { clipId?: string } | undefined;
  /** `cite` is the position or range to scroll to and mark: "45:12", "45:12–46:3". */
  TranscriptReader: { transcriptId: string; cite?: string };
  TranscriptForm: { transcriptId: string };
  AddDesignations: { transcriptId?: string } | undefined;
  DesignationForm: { designationId: string };
  ReadInScript: { transcriptId: string };
  EventForm: { eventId?: string } | undefined;
};
