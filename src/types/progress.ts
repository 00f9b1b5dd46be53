/**
 * Long operations await this between units of work. It updates the progress bar, yields to the UI thread
 * when a frame is due, and rejects with `CancelledError` after the user presses Cancel.
 */
export type ReportProgress = (completedCount: number, totalCount: number) => Promise<void>;
