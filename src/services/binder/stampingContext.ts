import type { ReadExhibitFile } from '../../types/binder';
import type { Device } from '../../types/device';
import type { ExportContext } from '../../types/exportFormat';
import type { StampingContext } from '../../writers/binder/exhibitStamper';
import { loadPdfFontFiles } from '../exports/pdfFontFiles';

function createExhibitFileReader(device: Device, caseId: string): ReadExhibitFile {
  return async ({ storedName, sha256 }) => {
    const bytes = await device.files.readFile(caseId, storedName).catch(() => null);
    return bytes && (await device.computeSha256(bytes)) === sha256 ? bytes : null;
  };
}

export async function loadStampingContext(
  caseId: string,
  { device, reportProgress }: ExportContext,
): Promise<StampingContext> {
  return {
    fontFiles: await loadPdfFontFiles(device),
    readFile: createExhibitFileReader(device, caseId),
    reportProgress,
  };
}
