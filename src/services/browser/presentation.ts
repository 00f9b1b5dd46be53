import type { Presentation } from '../../types/presentation';
import { acquireWakeLock } from '../keepAwake';
import { createAudienceChannel } from './audienceChannel';

/** A browser releases a wake lock when the tab is hidden, so it is acquired again on return. */
function keepScreenAwake() {
  let releaseWakeLock = acquireWakeLock();

  function renewWakeLock() {
    if (document.hidden) return;
    releaseWakeLock();
    releaseWakeLock = acquireWakeLock();
  }

  document.addEventListener('visibilitychange', renewWakeLock);
  return () => {
    document.removeEventListener('visibilitychange', renewWakeLock);
    releaseWakeLock();
  };
}

/**
 * Chromium starts a fling after a swipe even where `touch-action` forbids scrolling, and drops the next tap
 * in order to stop it. Gesture handlers set `touch-action` inline and use pointer events, so they still work.
 */
function suppressTouchFlings() {
  function preventFling(event: TouchEvent) {
    const isInGestureArea =
      event.target instanceof Element && event.target.closest('[style*="touch-action: none"]');
    if (isInGestureArea && event.cancelable) event.preventDefault();
  }

  document.addEventListener('touchmove', preventFling, { passive: false });
  return () => document.removeEventListener('touchmove', preventFling);
}

export const browserPresentation: Presentation = {
  keepScreenAwake,
  suppressTouchFlings,
  // A failure here recurs in openPdf, which reports it.
  preloadPdfRenderer: () =>
    void Promise.allSettled([import('./pdfDocument').then(({ startPdfWorker }) => startPdfWorker())]),
  openPdf: async (uri) => (await import('./pdfDocument')).openPdf(uri),
  audience: createAudienceChannel(),
};
