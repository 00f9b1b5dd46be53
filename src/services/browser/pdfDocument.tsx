import '../../utils/polyfills';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { PagedDocument, PageProps } from '../../types/presentation';
import { createPageRenderer, type PageRenderer } from './pdfPageRenderer';

/** scripts/copyPdfFonts.ts fills these directories. */
const FONT_OPTIONS = { standardFontDataUrl: '/pdfjs/standard_fonts/', cMapUrl: '/pdfjs/cmaps/' };

export async function loadPdfRenderer(): Promise<void> {
  const { getResolvedPDFJS, registerImageDecoders } = await import('unpdf');
  // Without the decoders, CCITT, JBIG2 and JPEG 2000 scans render blank and raise no error.
  registerImageDecoders();
  await getResolvedPDFJS();
}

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
  await loadPdfRenderer();
  const { getDocumentProxy } = await import('unpdf');
  const pdf = await getDocumentProxy(new URL(uri), FONT_OPTIONS);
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
