import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { PagedDocument, PageProps } from '../../types/presentation';
import { createPageRenderer, type PageRenderer } from './pdfPageRenderer';
import { loadPdfInWorker } from './pdfWorker';

export { startPdfWorker } from './pdfWorker';

interface PdfPageProps extends PageProps {
  renderer: PageRenderer;
}

/** Shows the page's last raster at once, and swaps in a new one when it is ready at this `width`. */
function PdfPage({ renderer, pageNumber, width, height, onLoad, onError }: PdfPageProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportError = useEffectEvent(onError);
  const showRaster = useEffectEvent((raster: HTMLCanvasElement | undefined) => {
    const canvas = canvasRef.current;
    if (!canvas || !raster) return;
    canvas.width = raster.width;
    canvas.height = raster.height;
    canvas.getContext('2d')?.drawImage(raster, 0, 0);
    onLoad();
  });

  useLayoutEffect(() => showRaster(renderer.getCachedRaster(pageNumber)), [renderer, pageNumber]);

  useEffect(() => {
    const controller = new AbortController();
    renderer.renderPage(pageNumber, { width, height }, controller.signal).then(
      (raster) => showRaster(raster),
      () => !controller.signal.aborted && reportError(),
    );
    return () => controller.abort();
  }, [renderer, pageNumber, width, height]);

  return <canvas ref={canvasRef} style={{ width, height }} />;
}

export async function openPdf(uri: string): Promise<PagedDocument> {
  const pdf = await loadPdfInWorker(uri);
  const renderer = createPageRenderer(pdf);
  return {
    Page: (pageProps) => <PdfPage renderer={renderer} {...pageProps} />,
    getPageSize: async (pageNumber) => {
      const { width, height } = (await pdf.getPage(pageNumber)).getViewport({ scale: 1 });
      return { width, height };
    },
    preloadPage: (pageNumber) => {
      const controller = new AbortController();
      const windowSize = { width: window.innerWidth, height: window.innerHeight };
      // A failure here recurs when the page is displayed, which reports it.
      if (!renderer.getCachedRaster(pageNumber)) {
        void Promise.allSettled([renderer.renderPage(pageNumber, windowSize, controller.signal)]);
      }
      return () => controller.abort();
    },
    close: () => void pdf.loadingTask.destroy(),
  };
}
