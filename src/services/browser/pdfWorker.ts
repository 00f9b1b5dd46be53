import '../../utils/polyfills';
import type { PDFDocumentProxy } from 'unpdf/pdfjs';

// scripts/copyPdfjsAssets.ts creates these paths.
const WORKER_URL = '/pdfjs/pdf.worker.min.js';
const ASSET_OPTIONS = {
  standardFontDataUrl: '/pdfjs/standard_fonts/',
  cMapUrl: '/pdfjs/cmaps/',
  // Without these decoders, CCITT, JBIG2 and JPEG 2000 scans render blank and raise no error.
  wasmUrl: '/pdfjs/wasm/',
};

async function createPdfWorker() {
  const { getResolvedPDFJS } = await import('unpdf');
  const port = new Worker(WORKER_URL, { type: 'module' });
  // The worker's first message says that it is ready. pdf.js would wait forever for one that failed to load.
  const startup = new Promise((resolve, reject) => {
    port.addEventListener('message', resolve, { once: true });
    port.addEventListener('error', () => reject(new Error(`Worker ${WORKER_URL} failed to start.`)));
  });
  const [{ PDFWorker }] = await Promise.all([getResolvedPDFJS(), startup]);
  return PDFWorker.create({ port });
}

let sharedWorker: ReturnType<typeof createPdfWorker> | undefined;

/** Starts the one worker that parses every PDF and decodes its scans. A failed start is retried on the next call. */
export function startPdfWorker() {
  sharedWorker ??= createPdfWorker().catch((error: unknown) => {
    sharedWorker = undefined;
    throw error;
  });
  return sharedWorker;
}

export async function loadPdfInWorker(uri: string): Promise<PDFDocumentProxy> {
  const { getDocumentProxy } = await import('unpdf');
  return getDocumentProxy(new URL(uri), { ...ASSET_OPTIONS, worker: await startPdfWorker() });
}
