import '../../../src/utils/polyfills';
import { getDocumentProxy } from 'unpdf';
import { createBinderFormat } from '../../../src/services/binder/binderFormat';
import { DEFAULT_BINDER_SETTINGS } from '../../../src/types/binder';
import { writeCaseFiles } from '../../builders/storedAttachments';
import { createTestDevice } from '../../standIns/testDevice';
import { runTestExport } from '../exports/exportTestSupport';

export async function exportFormat(format, caseWithFiles, { device = createTestDevice(), ...options } = {}) {
  await writeCaseFiles(device, caseWithFiles);
  const { file, warnings } = await runTestExport(format, caseWithFiles.caseData, { device, ...options });
  return { ...file, warnings };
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
