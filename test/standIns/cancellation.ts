import { CancelledError } from '../../src/utils/errors';

/** Returns a `ReportProgress` for a user who presses Cancel after `allowedCount` reports. */
export function cancelAfter(allowedCount) {
  let reportCount = 0;
  return async () => {
    reportCount += 1;
    if (reportCount > allowedCount) throw new CancelledError();
  };
}
