import '../../../src/utils/polyfills';
import { unzipSync } from 'fflate';
import { extractText } from 'unpdf';
import { EXPORT_FORMATS } from '../../../src/services/exports/exportFormats';
import { runExport } from '../../../src/services/exports/runExport';
import { DEFAULT_EXPORT_OPTIONS } from '../../../src/types/exportFormat';
import { createTestDevice, ignoreProgress } from '../../standIns/testDevice';

/** Runs `format`, and returns the files that it shared and the warnings that it reported. */
export async function runTestExport(
  format,
  caseData,
  { device = createTestDevice(), reportProgress = ignoreProgress, ...options } = {},
) {
  const warnings = [];
  const context = { device, reportProgress, reportWarning: (message) => warnings.push(message) };
  await runExport(format, caseData, { ...DEFAULT_EXPORT_OPTIONS, ...options }, context);
  const files = device.sharedFiles.splice(0);
  return { files, file: files[0], warnings };
}

export function exportCase(formatKey, caseData, options) {
  const format = EXPORT_FORMATS.find(({ key }) => key === formatKey);
  return runTestExport(format, caseData, options);
}

export async function readPdfPageTexts(bytes) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

export function readZipPart(bytes, path) {
  return Buffer.from(unzipSync(new Uint8Array(bytes))[path]).toString();
}
