import '../../../src/utils/polyfills';
import { getDocumentProxy } from 'unpdf';
import { createBinderFormat } from '../../../src/services/binder/binderFormat';
import { runExport } from '../../../src/services/exports/runExport';
import { DEFAULT_BINDER_SETTINGS } from '../../../src/types/binder';
import { DEFAULT_EXPORT_OPTIONS } from '../../../src/types/exportFormat';
import { writeCaseFiles } from '../../builders/storedAttachments';
import { createTestDevice, ignoreProgress } from '../../standIns/testDevice';

export async function exportFormat(
  format,
  caseWithFiles,
  { device = createTestDevice(), reportProgress = ignoreProgress, ...options } = {},
) {
  const warnings = [];
  await writeCaseFiles(device, caseWithFiles);
  const context = { device, reportProgress, reportWarning: (message) => warnings.push(message) };
  await runExport(format, caseWithFiles.caseData, { ...DEFAULT_EXPORT_OPTIONS, ...options }, context);
  return { ...device.sharedFiles[0], warnings };
}

export function exportBinder(caseWithFiles, settings = {}, options = {}) {
  return exportFormat(
    createBinderFormat({ ...DEFAULT_BINDER_SETTINGS, ...settings }),
    caseWithFiles,
    options,
  );
}

/** Reads a PDF with pdf.js, which shares no code with the library that wrote it. */
export async function readPdf(bytes) {
  const document = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    const items = (await page.getTextContent()).items.filter(({ str }) => str.trim() !== '');
    const findItem = (text) => {
      const { transform, width, height } = items.find(({ str }) => str === text);
      const degrees = (Math.round((Math.atan2(transform[1], transform[0]) * 180) / Math.PI) + 360) % 360;
      return { x: transform[4], y: transform[5], width, height, degrees };
    };
    pages.push({ page, findItem, text: items.map(({ str }) => str).join('\n') });
  }
  return { document, pages };
}
