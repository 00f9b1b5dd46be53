import type { ReportProgress } from '../types/progress';

/** Returns the reporter for one stage of a task, which moves the bar from `startFraction` to `endFraction`. */
export function scaleProgress(
  reportProgress: ReportProgress,
  startFraction: number,
  endFraction: number,
): ReportProgress {
  return (completedCount, totalCount) =>
    reportProgress(startFraction + ((endFraction - startFraction) * completedCount) / (totalCount || 1), 1);
}
