export type TranscriptRouteParams = {
  ImportTranscripts: undefined;
  Find: undefined;
};
