import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

/** Each call has its own tag, so that one caller's release leaves the others' locks held. */
export function acquireWakeLock(): () => void {
  lockCount += 1;
  const tag = `casebound-${lockCount}`;
  // The platform can refuse the lock, for example on a low battery. The screen then sleeps as usual.
  const activation = Promise.allSettled([activateKeepAwakeAsync(tag)]);
  return () => void Promise.allSettled([activation.then(() => deactivateKeepAwake(tag))]);
}
