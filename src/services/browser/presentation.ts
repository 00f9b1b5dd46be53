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

export const browserPresentation: Presentation = {
  keepScreenAwake,
  // A failure here recurs in openPdf, which reports it.
  preloadPdfRenderer: () =>
    void Promise.allSettled([import('./pdfDocument').then(({ loadPdfRenderer }) => loadPdfRenderer())]),
  openPdf: async (uri) => (await import('./pdfDocument')).openPdf(uri),
  audience: createAudienceChannel(),
};
