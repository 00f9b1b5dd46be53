import '../../utils/polyfills';
import { useEffect, useEffectEvent, useRef } from 'react';
import { getDocumentProxy, getResolvedPDFJS, registerImageDecoders } from 'unpdf';
import type { PDFDocumentProxy } from 'unpdf/pdfjs';
import type { PagedDocument, PageProps } from '../../types/presentation';

/** scripts/copyPdfFonts.ts fills these directories. */
const FONT_OPTIONS = { standardFontDataUrl: '/pdfjs/standard_fonts/', cMapUrl: '/pdfjs/cmaps/' };

export async function loadPdfRenderer(): Promise<void> {
  // Without the decoders, CCITT, JBIG2 and JPEG 2000 scans render blank and raise no error.
  registerImageDecoders();
  await getResolvedPDFJS();
}

async function renderPage(pdf: PDFDocumentProxy, pageNumber: number, width: number, signal: AbortSignal) {
  const page = await pdf.getPage(pageNumber);
  signal.throwIfAborted();
  const scale = (width * window.devicePixelRatio) / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(viewport.width);
  canvas.height = Math.round(viewport.height);
  canvas.style.cssText = 'display: block; width: 100%; height: 100%';

  const renderTask = page.render({ canvas, viewport });
  signal.addEventListener('abort', () => renderTask.cancel());
  await renderTask.promise;
  return canvas;
}

interface PdfPageProps extends PageProps {
  pdf: PDFDocumentProxy;
}

/** Renders off screen and then swaps canvases, so that the page stays visible while a zoom sharpens. */
function PdfPage({ pdf, pageNumber, width, height, onLoad, onError }: PdfPageProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportLoad = useEffectEvent(onLoad);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    renderPage(pdf, pageNumber, width, controller.signal).then(
      (canvas) => {
        containerRef.current?.replaceChildren(canvas);
        reportLoad();
      },
      () => !controller.signal.aborted && reportError(),
    );
    return () => controller.abort();
  }, [pdf, pageNumber, width]);

  // pdf.js keeps a page's decoded images until `cleanup`, which in a long scan would exhaust memory.
  useEffect(() => {
    const pagePromise = pdf.getPage(pageNumber).catch(() => null);
    return () => void pagePromise.then((page) => page?.cleanup());
  }, [pdf, pageNumber]);

  return <div ref={containerRef} style={{ width, height }} />;
}

export async function openPdf(uri: string): Promise<PagedDocument> {
  await loadPdfRenderer();
  const pdf = await getDocumentProxy(new URL(uri), FONT_OPTIONS);
  return {
    Page: (pageProps) => <PdfPage pdf={pdf} {...pageProps} />,
    getPageSize: async (pageNumber) => {
      const { width, height } = (await pdf.getPage(pageNumber)).getViewport({ scale: 1 });
      return { width, height };
    },
    close: () => void pdf.loadingTask.destroy(),
  };
}
