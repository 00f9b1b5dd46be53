import type { ReportProgress } from '../types/progress';
import { CancelledError } from './errors';
import { yieldToUi } from './yieldToUi';

/** Without a JIT, an `await` for each item would cost as much as mapping it. */
const ITEMS_PER_REPORT = 20;
const POLL_INTERVAL_MS = 50;
const BACKGROUND_YIELD_INTERVAL_MS = 12;

/** The reporter for a caller that shows no progress. */
export async function ignoreProgress(): Promise<void> {}

/** Returns the reporter for one stage of a task, which moves the bar from `startFraction` to `endFraction`. */
export function scaleProgress(
  reportProgress: ReportProgress,
  startFraction: number,
  endFraction: number,
): ReportProgress {
  return (completedCount, totalCount) =>
    reportProgress(startFraction + ((endFraction - startFraction) * completedCount) / (totalCount || 1), 1);
}

/** Returns the reporter for stage `stageIndex` of a task that has `stageCount` stages of equal length. */
export function getStageProgress(
  reportProgress: ReportProgress,
  stageIndex: number,
  stageCount: number,
): ReportProgress {
  return (completedCount, totalCount) =>
    reportProgress(stageIndex + completedCount / (totalCount || 1), stageCount);
}

/** Returns the reporter for a task that shows no progress bar, and runs while the user works. */
export function createBackgroundProgress(isCancelled: () => boolean): ReportProgress {
  let nextYieldTime = Date.now() + BACKGROUND_YIELD_INTERVAL_MS;
  return async () => {
    if (Date.now() >= nextYieldTime) {
      await yieldToUi();
      nextYieldTime = Date.now() + BACKGROUND_YIELD_INTERVAL_MS;
    }
    if (isCancelled()) throw new CancelledError('The result of the background task is no longer needed.');
  };
}

/** `Array.prototype.map` for a list that is too long to map between two checks for Cancel. */
export async function mapWithProgress<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  reportProgress: ReportProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.length % ITEMS_PER_REPORT === 0) await reportProgress(results.length, items.length);
    results.push(mapItem(item, results.length));
  }
  return results;
}

/**
 * Awaits an operation that reports no progress of its own, and calls `reportProgress` while it is pending
 * and once after it. Cancel does not stop the operation, so it must be one whose result is safe to discard.
 */
export async function waitCancellably<Result>(
  operation: Promise<Result>,
  reportProgress: () => Promise<void>,
): Promise<Result> {
  const settlement = Promise.allSettled([operation]);
  let isSettled = false;
  while (!isSettled) {
    isSettled = await new Promise<boolean>((resolve) => {
      const timer = setTimeout(() => resolve(false), POLL_INTERVAL_MS);
      void settlement.then(() => {
        clearTimeout(timer);
        resolve(true);
      });
    });
    await reportProgress();
  }
  return operation;
}
