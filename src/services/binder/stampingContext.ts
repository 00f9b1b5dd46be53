import type { ExportContext } from '../../types/exportFormat';
import { rethrowIfCancelled } from '../../utils/errors';
import { waitCancellably } from '../../utils/progress';
import type { StampingContext } from '../../writers/binder/exhibitStamper';
import { loadPdfFontFiles } from '../exports/pdfFontFiles';
import { readVerifiedFile } from '../storedFiles';

export async function loadStampingContext(
  caseId: string,
  { device, reportProgress }: ExportContext,
): Promise<StampingContext> {
  return {
    fontFiles: await waitCancellably(loadPdfFontFiles(device), () => reportProgress(0, 1)),
    readFile: (file, reportFileProgress) =>
      readVerifiedFile(device, caseId, file, reportFileProgress).catch(rethrowIfCancelled),
    reportProgress,
  };
}
