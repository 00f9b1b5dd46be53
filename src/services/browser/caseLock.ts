import type { Device } from '../../types/device';

/** A reloading tab can still hold its previous lock for a moment. */
const LOCK_TIMEOUT_MS = 1_500;

/** The browser releases a Web Lock when its tab closes or crashes. */
export const acquireCaseLock: Device['acquireCaseLock'] = (caseId) =>
  new Promise((resolve) => {
    const holdUntilReleased = () => new Promise<void>((releaseLock) => resolve(releaseLock));
    navigator.locks
      .request(`casebound:${caseId}`, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, holdUntilReleased)
      .catch(() => resolve(null));
  });
