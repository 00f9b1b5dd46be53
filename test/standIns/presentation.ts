import { createElement, useEffect } from 'react';

const LETTER_PAGE_SIZE = { width: 612, height: 792 };

/** Tests read `keepAwakeCount` and `openPdfUris`. A PDF page renders as a view with the test id `pdf-page-N`. */
export function createTestPresentation() {
  function Page({ pageNumber, width, height, onLoad }) {
    useEffect(() => onLoad(), [onLoad]);
    return createElement('View', { testID: `pdf-page-${pageNumber}`, style: { width, height } });
  }

  const presentation = {
    keepAwakeCount: 0,
    openPdfUris: new Set(),
    audience: null,
    keepScreenAwake() {
      presentation.keepAwakeCount += 1;
      return () => {
        presentation.keepAwakeCount -= 1;
      };
    },
    suppressTouchFlings: () => () => {},
    preloadPdfRenderer() {},
    async openPdf(uri) {
      presentation.openPdfUris.add(uri);
      return {
        Page,
        getPageSize: async () => LETTER_PAGE_SIZE,
        close: () => presentation.openPdfUris.delete(uri),
      };
    },
  };
  return presentation;
}
