import { toCourtCase } from '../../rules/withholding/courtCase';
import type { CaseData } from '../../types/caseData';
import type { ExportContext, ExportFormat, ExportOptions } from '../../types/exportFormat';
import { scaleProgress } from '../../utils/progress';
import { loadWithholding } from './loadWithholding';

/** The part of the progress bar that filtering takes. */
const FILTER_FRACTION = 0.15;

/** Gives `format` the view of the case that its audience may see. Screens reach writers only through this. */
export async function runExport(
  format: ExportFormat,
  caseData: CaseData,
  options: ExportOptions,
  context: ExportContext,
): Promise<void> {
  if (format.audience === 'backup') return format.exportFiles(caseData, context);
  const withholding = await loadWithholding(
    caseData,
    options,
    scaleProgress(context.reportProgress, 0, FILTER_FRACTION),
  );
  const writeContext = {
    ...context,
    reportProgress: scaleProgress(context.reportProgress, FILTER_FRACTION, 1),
  };
  return format.audience === 'team'
    ? format.exportFiles(withholding.filteredCase, writeContext)
    : format.exportFiles(toCourtCase(withholding, options), writeContext);
}
