import type { PDFDocumentProxy, PDFPageProxy } from 'unpdf/pdfjs';
import type { Size } from '../../types/geometry';
import { getFitScale } from '../../utils/pageGeometry';
import { waitForPaint } from '../../utils/waitForPaint';

/** The displayed page, the pages on either side of it, and one more. */
const MAX_CACHED_PAGE_COUNT = 4;

export interface PageRenderer {
  /** Rasterizes a page to fit `size`, which is in CSS pixels. */
  renderPage: (pageNumber: number, size: Size, signal: AbortSignal) => Promise<HTMLCanvasElement>;
  /** The page's most recent raster, at whatever size it was rendered. */
  getCachedRaster: (pageNumber: number) => HTMLCanvasElement | undefined;
}

export function createPageRenderer(pdf: PDFDocumentProxy): PageRenderer {
  const cache = new Map<number, { page: PDFPageProxy; canvas: HTMLCanvasElement }>();

  function cacheRaster(page: PDFPageProxy, canvas: HTMLCanvasElement) {
    cache.delete(page.pageNumber);
    cache.set(page.pageNumber, { page, canvas });
    for (const [pageNumber, entry] of [...cache].slice(0, -MAX_CACHED_PAGE_COUNT)) {
      cache.delete(pageNumber);
      // pdf.js keeps a page's decoded images until `cleanup`, which in a long scan would exhaust memory.
      entry.page.cleanup();
    }
  }

  async function renderPage(pageNumber: number, size: Size, signal: AbortSignal) {
    // pdf.js draws on the main thread, so the cached raster must reach the screen first.
    if (cache.has(pageNumber)) await waitForPaint();
    const page = await pdf.getPage(pageNumber);
    signal.throwIfAborted();
    const scale = getFitScale(page.getViewport({ scale: 1 }), size) * window.devicePixelRatio;
    const viewport = page.getViewport({ scale });
    const canvas = document.createElement('canvas');
    canvas.width = Math.round(viewport.width);
    canvas.height = Math.round(viewport.height);

    const renderTask = page.render({ canvas, viewport });
    signal.addEventListener('abort', () => renderTask.cancel());
    await renderTask.promise;
    cacheRaster(page, canvas);
    return canvas;
  }

  return { renderPage, getCachedRaster: (pageNumber) => cache.get(pageNumber)?.canvas };
}
